import { renderHook } from '@testing-library/react-native';
import '@/lib/i18n/setup';
import { useQuestion } from '@/stores/question-store';
import { useAddressConfirmation } from './use-address-confirmation';

test('text without an address is published without a question', async () => {
  const { result } = renderHook(useAddressConfirmation);
  expect(await result.current('Meet us @ the park')).toBe(true);
  expect(useQuestion.getState().question).toBeNull();
});

test.each([true, false])('text with an address waits for the answer: %s', async (answer) => {
  const { result } = renderHook(useAddressConfirmation);
  const mayPublish = result.current('Write to ada (at) example (dot) com');
  const { question } = useQuestion.getState();
  expect(question?.title).toBe('Publish an e-mail address?');
  question?.answer(answer);
  expect(await mayPublish).toBe(answer);
});
