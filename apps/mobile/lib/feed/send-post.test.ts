import { callApi } from '@/lib/api/call-api';
import { uploadFile } from '@/lib/api/upload-file';
import { CallFailure } from '@/lib/failure';
import { dropKeptFiles } from './post-files';
import { sendPost, type QueuedPost } from './send-post';

jest.mock('@/lib/api/call-api', () => ({ callApi: jest.fn() }));
jest.mock('@/lib/api/upload-file', () => ({ uploadFile: jest.fn() }));
jest.mock('./post-files', () => ({
  findKeptFile: async (name: string) => name,
  dropKeptFiles: jest.fn(),
}));

const [call, upload] = [jest.mocked(callApi), jest.mocked(uploadFile)];
const lastBody = () => (call.mock.lastCall![1] as { body?: unknown }).body;

/** A queued post of two photos, which keeps its headway as the queue would. */
function queued(changes: Partial<QueuedPost> = {}) {
  let post: QueuedPost = {
    id: 'post',
    caption: '',
    dogId: 'rex',
    mediaType: 'photo',
    fileNames: ['a', 'b'],
    mediaKeys: [],
    ...changes,
  };
  const saveInput = async (saved: QueuedPost) => void (post = saved);
  return () => sendPost(post, { signal: new AbortController().signal, saveInput });
}

beforeEach(() => {
  jest.resetAllMocks();
  upload.mockImplementation(async (uri) => `key of ${uri}`);
  call.mockResolvedValue({ id: 'post' } as never);
});

test('a retry uploads only what is missing, and the files stay until the post is published', async () => {
  const send = queued();
  upload.mockResolvedValueOnce('key of a').mockRejectedValueOnce(new CallFailure('offline'));
  await expect(send()).rejects.toMatchObject({ code: 'offline' });
  expect(dropKeptFiles).not.toHaveBeenCalled();

  await send();
  expect(upload.mock.calls.map(([uri]) => uri)).toEqual(['a', 'b', 'b']);
  expect(lastBody()).toMatchObject({ mediaKeys: ['key of a', 'key of b'] });
  expect(dropKeptFiles).toHaveBeenCalledWith(['a', 'b']);
});

test('files that the server has swept are uploaded again', async () => {
  call.mockRejectedValueOnce(new CallFailure('media_gone'));
  await queued({ mediaKeys: ['swept'] })();
  expect(lastBody()).toMatchObject({ mediaKeys: ['key of a', 'key of b'] });
});

test('a server that never finds the files does not cause endless uploads', async () => {
  call.mockRejectedValue(new CallFailure('media_gone'));
  await expect(queued({ mediaKeys: ['swept'] })()).rejects.toMatchObject({ code: 'media_gone' });
  expect(call).toHaveBeenCalledTimes(2);
});

test('a post whose dog was deleted meanwhile goes out without the tag', async () => {
  call.mockRejectedValueOnce(
    new CallFailure('not_found', '', { dogId: 'This dog was not found.' }),
  );
  await queued()();
  expect(lastBody()).toMatchObject({ dogId: null });
  expect(upload).toHaveBeenCalledTimes(2);
});
