import {
  CachesDirectoryPath,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

const rethrowUnlessCanceled = error => {
  if (error.code !== errorCodes.OPERATION_CANCELED) {
    throw error;
  }
  return [];
};

/** Resolves to false if the user cancels. */
const saveFile = async ({ name, text }) => {
  const path = `${CachesDirectoryPath}/${name}`;
  await writeFile(path, text, 'utf8');
  try {
    const [result] = await saveDocuments({
      sourceUris: [encodeURI(`file://${path}`)],
      fileName: name,
      mimeType: 'application/json',
      copy: true,
    }).catch(rethrowUnlessCanceled);
    if (result?.error) {
      throw new Error(`saveDocuments failed for ${name}: ${result.error}`);
    }
    return Boolean(result);
  } finally {
    await unlink(path);
  }
};

const readPickedFile = async uri => {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'restore.json' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri.replace('file://', ''));
  try {
    return await readFile(path, 'utf8');
  } finally {
    await unlink(path);
  }
};

/** Resolves to { sizeBytes, readText }, or null if the user cancels. */
const pickFile = async () => {
  // No type filter: mail and cloud apps often label a JSON file as something else.
  const [file] = await pick().catch(rethrowUnlessCanceled);
  return file
    ? { sizeBytes: file.size, readText: () => readPickedFile(file.uri) }
    : null;
};

export const files = { pickFile, saveFile };
