import { Directory } from 'expo-file-system';
import { saveJson } from './save-json';

jest.mock('expo-file-system', () => ({ Directory: { pickDirectoryAsync: jest.fn() } }));
const pickFolder = jest.mocked(Directory.pickDirectoryAsync);

test('the file is written to the folder that the member picks', async () => {
  const files: Record<string, string> = {};
  const createFile = (name: string) => ({ write: (text: string) => (files[name] = text) });
  pickFolder.mockResolvedValue({ createFile } as never);
  expect(await saveJson('mine.json', '{}')).toBe(true);
  expect(files).toEqual({ 'mine.json': '{}' });
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'closing the picker (%s) is no failure',
  async (code) => {
    pickFolder.mockRejectedValue({ code });
    expect(await saveJson('mine.json', '{}')).toBe(false);
  },
);

test('any other trouble is reported', async () => {
  pickFolder.mockRejectedValue(new Error('No space left'));
  await expect(saveJson('mine.json', '{}')).rejects.toThrow('No space left');
});
