import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { z } from 'zod';
import { CallFailure } from '@/lib/failure';
import { forgetMember } from '@/lib/storage/forget-member';
import { useToast } from '@/stores/toast-store';
import { ComposerBar } from './ComposerBar';

function renderBar(onSend: () => Promise<void>) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, left: 0, right: 0, bottom: 34 }}>
      <ComposerBar draftKey="k" schema={z.string()} label="Text" sendLabel="Send" onSend={onSend} />
    </SafeAreaInsetsContext>,
  );
}

function moveKeyboard(way: 'Show' | 'Hide') {
  act(() => {
    for (const tense of ['Will', 'Did']) DeviceEventEmitter.emit(`keyboard${tense}${way}`, {});
  });
}

beforeEach(forgetMember);

test('text that could not be sent returns, before what was typed since', async () => {
  renderBar(() => Promise.reject(new CallFailure('forbidden', 'Not now.')));
  const field = screen.getByLabelText('Text');
  fireEvent.changeText(field, 'First');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  fireEvent.changeText(field, 'second');
  await waitFor(() => expect(field).toHaveDisplayValue('First second'));
  expect(useToast.getState().toast?.message).toBe('Not now.');
});

test('it keeps clear of the home bar only while the keyboard is closed', () => {
  renderBar(async () => {});
  moveKeyboard('Show');
  expect(screen.getByTestId('composer')).toHaveStyle({ paddingBottom: 8 });
  moveKeyboard('Hide');
  expect(screen.getByTestId('composer')).toHaveStyle({ paddingBottom: 42 });
});
