import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { documents } from './documents';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function listFileNames(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileNames(entry) : entry.name));
}

const sharePdf = (fileName) =>
  documents.sharePdf({ title: 'Letter', fileName, html: '<p>Ani</p>' });

beforeEach(() => {
  printToFileAsync.mockImplementation(async () => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.create();
    return { uri: file.uri };
  });
});

test('an A4 PDF is shared under its file name', async () => {
  await sharePdf('Letter-Ani.pdf');

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/\/Letter-Ani\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('a new PDF replaces the last one', async () => {
  await sharePdf('first.pdf');
  await sharePdf('second.pdf');

  expect(listFileNames()).toEqual(['second.pdf']);
});

test('removeFiles leaves no PDF in the cache', async () => {
  await sharePdf('first.pdf');

  documents.removeFiles();

  expect(listFileNames()).toEqual([]);
});

test('a failed share rejects and leaves no PDF', async () => {
  shareAsync.mockRejectedValueOnce(new Error('no share target'));

  await expect(sharePdf('first.pdf')).rejects.toThrow('no share target');
  expect(listFileNames()).toEqual([]);
});
