import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { localFiles } from '../localFiles';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF_CONTENT = { name: 'document-1.pdf', mimeType: 'application/pdf', base64: 'JVBERi0=' };

beforeEach(async () => {
  jest.clearAllMocks();
  await localFiles.deleteAllFiles();
});

test('reads back a written file by its name', async () => {
  await localFiles.writeFile(PDF_CONTENT);
  expect(await localFiles.readBase64(await localFiles.findFile('document-1.pdf'))).toBe('JVBERi0=');
});

test('deleteAllFiles deletes written files', async () => {
  await localFiles.writeFile(PDF_CONTENT);
  await localFiles.deleteAllFiles();
  expect(await localFiles.findFile('document-1.pdf')).toBeNull();
});

test("deleteAllFiles deletes the document picker's copies", async () => {
  const pickedFile = new File(Paths.cache, 'DocumentPicker', 'sick-note.pdf');
  pickedFile.create({ intermediates: true });
  await localFiles.deleteAllFiles();
  expect(pickedFile.exists).toBe(false);
});

test('shares a copy under a name without path separators', async () => {
  await localFiles.shareFile(await localFiles.writeFile(PDF_CONTENT), '../Payslip 05/2026.pdf');
  expect(new File(shareAsync.mock.lastCall[0]).name).toBe('-Payslip 05-2026.pdf');
});

test('ignores a second share while the sheet is open', async () => {
  const file = await localFiles.writeFile(PDF_CONTENT);
  await Promise.all([localFiles.shareFile(file, 'a.pdf'), localFiles.shareFile(file, 'a.pdf')]);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a download resolves false when the directory picker is cancelled', async () => {
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValue(new Error('File picking was cancelled by the user'));
  expect(await localFiles.downloadFile(await localFiles.writeFile(PDF_CONTENT), 'a.pdf')).toBe(
    false,
  );
});

test('numbers the repeated downloads of a name into one directory', async () => {
  const directory = new Directory(Paths.cache, 'downloads');
  directory.create();
  const createFile = jest.spyOn(directory, 'createFile');
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  const file = await localFiles.writeFile(PDF_CONTENT);
  for (let count = 0; count < 3; count += 1) await localFiles.downloadFile(file, 'a.pdf');
  expect(createFile.mock.calls.map(([name]) => name)).toEqual(['a.pdf', 'a (2).pdf', 'a (3).pdf']);
});

test('renders a PDF on A4 with margins, not on the default borderless US Letter', async () => {
  printToFileAsync.mockResolvedValue(await localFiles.writeFile(PDF_CONTENT));
  await localFiles.renderPdf('<p>Statement</p>');
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Statement</p>',
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});
