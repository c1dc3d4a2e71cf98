import type { DocumentPicker } from '@covey/mobile/core';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { convertUriToPath, getFileName, getParentDirectory } from './filePaths';
import { fileSystem } from './fileSystem';

// A document's own name comes from another app, so it never becomes part of a path.
const COPY_FILE_NAME = 'document';

async function copyToTemporaryDirectory(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);

  // The library creates one directory for each copy, named by a UUID.
  const copyPath = convertUriToPath(copy.localUri);
  const copyDirectory = getParentDirectory(copyPath);
  const temporaryPath = `${fileSystem.temporaryDirectory}/${getFileName(copyDirectory)}`;
  await fileSystem.moveFile(copyPath, temporaryPath);
  await fileSystem.deletePath(copyDirectory);
  return temporaryPath;
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      const [{ uri, name }] = await pick({ mode: 'import' });
      return { path: await copyToTemporaryDirectory(uri), name: name ?? COPY_FILE_NAME };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
