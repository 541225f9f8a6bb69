import { ReadableStream, WritableStream } from 'node:stream/web';
import { Directory } from 'expo-file-system';
import { saveArchive } from './save-archive';

jest.mock('expo-file-system', () => ({ Directory: { pickDirectoryAsync: jest.fn() } }));
const pickFolder = jest.mocked(Directory.pickDirectoryAsync);

function pickEmptyFolder() {
  const files = new Map<string, string>();
  const createFile = (name: string) => ({
    writableStream: () =>
      new WritableStream({ write: (part) => void files.set(name, (files.get(name) ?? '') + part) }),
    delete: () => files.delete(name),
  });
  pickFolder.mockResolvedValue({ createFile } as never);
  return files;
}

const downloadOf = (parts: (string | Error)[]) => async () => {
  const body = new ReadableStream({
    pull(stream) {
      const part = parts.shift();
      if (part instanceof Error) stream.error(part);
      else if (part) stream.enqueue(part);
      else stream.close();
    },
  });
  return { body } as unknown as Response;
};

test('the archive is written, part by part, to the folder that the member picks', async () => {
  const files = pickEmptyFolder();
  expect(await saveArchive('mine.zip', downloadOf(['PK', '..']))).toBe(true);
  expect([...files]).toEqual([['mine.zip', 'PK..']]);
});

test('a download that breaks off is reported, and leaves no file', async () => {
  const files = pickEmptyFolder();
  const saving = saveArchive('mine.zip', downloadOf(['PK', '..', '..', new Error('Cut off')]));
  await expect(saving).rejects.toThrow('Cut off');
  expect(files.size).toBe(0);
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'closing the picker (%s) is no failure, and downloads nothing',
  async (code) => {
    const download = jest.fn();
    pickFolder.mockRejectedValue({ code });
    expect(await saveArchive('mine.zip', download)).toBe(false);
    expect(download).not.toHaveBeenCalled();
  },
);
