import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openFile, shareText } from './share';

const mockWritten = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  function File(...parts) {
    const uri = parts.join('/');
    return { uri, create: () => mockWritten.set(uri, ''), write: (text) => mockWritten.set(uri, text) };
  }
  return { Paths: { cache: 'file:///cache' }, File: Object.assign(File, { downloadFileAsync: jest.fn() }) };
});

beforeEach(() => jest.clearAllMocks());

test("a downloaded file is offered under its name, inside the app's own folder", async () => {
  jest.mocked(File.downloadFileAsync).mockResolvedValue(undefined);
  await openFile('https://example.com/v1/files/1', '../Plán 1/2.pdf');
  expect(jest.mocked(shareAsync).mock.calls[0][0]).toBe('file:///cache/shared/Plán 1 2.pdf');
});

test('a failed download is told, and nothing is offered', async () => {
  jest.mocked(File.downloadFileAsync).mockRejectedValue(new Error('403'));
  await expect(openFile('https://example.com/v1/files/1', 'a.pdf')).rejects.toThrow('nepodarilo stiahnuť');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('text is saved exactly as given', async () => {
  await shareText('história.csv', '\ufeffCvik;Váha', 'text/csv');
  const [uri, { mimeType }] = jest.mocked(shareAsync).mock.calls[0];
  expect([mockWritten.get(uri), mimeType]).toEqual(['\ufeffCvik;Váha', 'text/csv']);
});
