import { useEffect, useState } from 'react';
import { useAppSession } from './AppSessionContext';

/** Returns the URI of an attachment, or null while its file is not readable on this device. */
export function useAttachmentUri(name: string | null): string | null {
  const { attachments } = useAppSession();
  const [resolved, setResolved] = useState<{ name: string; uri: string } | null>(null);

  useEffect(() => {
    if (name === null) return;
    let isCurrent = true;
    const resolveUri = async (): Promise<void> => {
      if ((await attachments.getByteLength(name)) === null) return;
      const uri = await attachments.files.getFileUri(attachments.getPath(name));
      if (isCurrent) setResolved({ name, uri });
    };
    const unsubscribeFromArrivals = attachments.subscribeToArrivals((arrivedName) => {
      if (arrivedName === name) void resolveUri();
    });
    void resolveUri();
    return () => {
      isCurrent = false;
      unsubscribeFromArrivals();
    };
  }, [attachments, name]);

  return resolved?.name === name ? resolved.uri : null;
}
