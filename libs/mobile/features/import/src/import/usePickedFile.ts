import { useDeviceServices } from '@covey/mobile/core';

/** Returns a function that opens the file picker and passes the picked file to `readFile`. */
export function usePickedFile(): (readFile: (path: string) => Promise<void>) => Promise<void> {
  const { documentPicker, files } = useDeviceServices();

  return async (readFile) => {
    const document = await documentPicker.pickDocument();
    if (document === null) return;
    try {
      await readFile(document.path);
    } finally {
      // The picker's copy is not encrypted, and it can hold the other app's tokens.
      await files.deletePath(document.path);
    }
  };
}
