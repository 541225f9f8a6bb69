import { File, UploadType } from 'expo-file-system';
import type { UploadWatch } from './upload-file';

export async function postFile(
  url: string,
  uri: string,
  headers: Record<string, string>,
  { onProgress, signal }: UploadWatch,
): Promise<{ status: number; body: string }> {
  return new File(uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    // An iPhone's background session would wait days for a connection, and never fail.
    sessionType: 'foreground',
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
  });
}
