import type { UploadWatch } from './upload-file';

/** XMLHttpRequest, since `fetch` reports no upload progress. */
export async function postFile(
  url: string,
  uri: string,
  headers: Record<string, string>,
  { onProgress, signal }: UploadWatch,
): Promise<{ status: number; body: string }> {
  const form = new FormData();
  form.append('file', await (await fetch(uri, { signal })).blob(), 'file');
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = reject;
    signal?.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}
