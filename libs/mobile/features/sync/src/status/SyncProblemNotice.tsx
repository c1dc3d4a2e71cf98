import type { TypedRecord } from '@covey/domain';
import { formatList } from '@covey/mobile/core';
import { Notice } from '@covey/mobile/ui';
import { useSyncStatus } from '../SyncProvider';
import { SYNC_ERROR_TEXTS } from './syncErrorText';

function formatRecordName({ record }: TypedRecord): string {
  if ('name' in record) return `“${record.name}”`;
  if ('title' in record) return `the note “${record.title || 'Untitled'}”`;
  return 'channelId' in record ? 'a chat message' : 'one entry';
}

/** Explains an error and its way out, or names the records that are too large to send. */
export function SyncProblemNotice({ onReset }: { onReset: () => void }): React.JSX.Element | null {
  const status = useSyncStatus();

  if (status.name === 'error') {
    const { message, offersReset } = SYNC_ERROR_TEXTS[status.errorCode];
    const action = offersReset ? { label: 'Reset sync', onPress: onReset } : undefined;
    return <Notice kind="error" message={message} action={action} />;
  }
  if (status.name !== 'idle' || status.oversizedRecords.length === 0) return null;

  const names = formatList(status.oversizedRecords.map(formatRecordName));
  return (
    <Notice
      kind="warning"
      message={`Too large to sync: ${names}. Shorten the text to send it. Everything else is up to date.`}
    />
  );
}
