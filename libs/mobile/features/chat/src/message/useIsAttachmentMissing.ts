import { useAppSession } from '@covey/mobile/core';
import { useEffect, useState } from 'react';

/** False until the file is known to be absent, so that a placeholder never flashes. */
export function useIsAttachmentMissing(name: string | null): boolean {
  const { attachments } = useAppSession();
  const [missingName, setMissingName] = useState<string | null>(null);

  useEffect(() => {
    if (name === null) return;
    const checkFile = async (): Promise<void> => {
      setMissingName((await attachments.getByteLength(name)) === null ? name : null);
    };
    void checkFile();
    return attachments.subscribeToArrivals((arrivedName) => {
      if (arrivedName === name) void checkFile();
    });
  }, [attachments, name]);

  return name !== null && name === missingName;
}
