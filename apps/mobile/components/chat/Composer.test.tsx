import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useOutbox } from '@/lib/outbox/queue';
import { forgetMember } from '@/lib/storage/forget-member';
import { Composer } from './Composer';

const field = () => screen.getByLabelText('Message');
const sendButton = () => screen.getByRole('button', { name: 'Send' });

beforeEach(forgetMember);

test('sending queues the trimmed text and clears the field', async () => {
  render(<Composer friendshipId="f" />);
  fireEvent.changeText(field(), ' Park at 5? ');
  fireEvent.press(sendButton());
  await waitFor(() =>
    expect(useOutbox.getState().writes).toMatchObject([
      { input: { friendshipId: 'f', body: 'Park at 5?' } },
    ]),
  );
  expect(field()).toHaveDisplayValue('');
});

test('an empty or over-long message cannot be sent', () => {
  render(<Composer friendshipId="f" />);
  expect(sendButton()).toBeDisabled();
  fireEvent.changeText(field(), 'x'.repeat(2001));
  expect(sendButton()).toBeDisabled();
  expect(screen.getByText('Use at most 2000 characters.')).toBeVisible();
});

test('a draft stays with its own chat', () => {
  render(<Composer friendshipId="f" />);
  fireEvent.changeText(field(), 'Half a thought');
  screen.rerender(<Composer friendshipId="other" />);
  expect(field()).toHaveDisplayValue('');
  screen.rerender(<Composer friendshipId="f" />);
  expect(field()).toHaveDisplayValue('Half a thought');
});
