import { memberEndpoints } from '@pet-friends/contracts/members';
import { useSession } from '@/stores/session-store';
import { callApi } from './call-api';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a server that does not answer is given up on after 15 s', async () => {
  jest.useFakeTimers();
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(
      (_url, request) =>
        new Promise((_resolve, reject) => request?.signal?.addEventListener('abort', reject)),
    );
  const failed = jest.fn();
  callApi(memberEndpoints.readOwn, {}).catch(failed);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

test('a refused token asks for sign-in, and the device stays that member’s', async () => {
  useSession.setState({ token: 'old', memberId: 'ada' });
  const text = async () =>
    JSON.stringify({ error: { code: 'unauthenticated', message: 'Sign in.' } });
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 401, text } as Response);
  await expect(callApi(memberEndpoints.readOwn, {})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  expect(useSession.getState()).toMatchObject({ token: null, memberId: 'ada' });
});
