import { readFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { files } from '../../platform/files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/My Caches',
  readFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const BACKUP = { name: 'backup.json', text: '{}' };
const CANCELLATION = { code: 'OPERATION_CANCELED' };

const textsByPath = new Map();

beforeEach(() => {
  textsByPath.clear();
  writeFile.mockImplementation(async (path, text) =>
    textsByPath.set(path, text),
  );
  readFile.mockImplementation(async path => textsByPath.get(path));
  unlink.mockImplementation(async path => textsByPath.delete(path));
});

test('saveFile hands the text to the system picker', async () => {
  let savedText;
  saveDocuments.mockImplementation(async ({ sourceUris }) => {
    savedText = textsByPath.get(
      decodeURI(sourceUris[0]).replace('file://', ''),
    );
    return [{ error: null }];
  });

  expect(await files.saveFile(BACKUP)).toBe(true);
  expect(savedText).toBe(BACKUP.text);
});

test('a cancelled saveFile resolves to false and leaves no copy', async () => {
  saveDocuments.mockRejectedValue(CANCELLATION);

  expect(await files.saveFile(BACKUP)).toBe(false);
  expect(textsByPath.size).toBe(0);
});

test('saveFile rejects when the system could not write the file', async () => {
  saveDocuments.mockResolvedValue([{ error: 'no space' }]);

  await expect(files.saveFile(BACKUP)).rejects.toThrow('no space');
});

test('a cancelled pickFile resolves to null', async () => {
  pick.mockRejectedValue(CANCELLATION);

  expect(await files.pickFile()).toBeNull();
});

test('a picked file is read through a local copy', async () => {
  pick.mockResolvedValue([{ uri: 'content://backup', size: 2 }]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///My%20Caches/restore.json' },
  ]);
  textsByPath.set('/My Caches/restore.json', '{}');

  const file = await files.pickFile();

  expect(await file.readText()).toBe('{}');
});
