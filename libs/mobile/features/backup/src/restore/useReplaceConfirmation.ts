import type { BackupPreview } from '@covey/backup';
import {
  formatCount,
  formatList,
  useDateFormatter,
  useMemberTerm,
  useRecordStore,
} from '@covey/mobile/core';
import { useConfirmation } from '@covey/mobile/ui';
import { getSyncState } from '@covey/storage';
import { listBackupCounts } from './listBackupCounts';

/** Returns a function that names what a replace removes and resolves to whether to go ahead. */
export function useReplaceConfirmation(preview: BackupPreview): () => Promise<boolean> {
  const store = useRecordStore();
  const memberTerm = useMemberTerm();
  const { formatDate } = useDateFormatter();
  const requestConfirmation = useConfirmation();

  return () => {
    const deletions = listBackupCounts(preview.localOnlyCounts, memberTerm).map(({ count, noun }) =>
      formatCount(count, noun),
    );
    const deletionDetail =
      deletions.length > 0 ? `, including ${formatList(deletions, Infinity)}` : '';
    const paragraphs = [
      `Everything that isn’t in this backup will be deleted${deletionDetail}.`,
      `Edits since it was made on ${formatDate(preview.createdAt, 'long')} will be lost for good.`,
    ];
    if (getSyncState(store) !== null) paragraphs.push('Your paired devices will change too.');

    return requestConfirmation({
      title: 'Replace your data?',
      message: paragraphs.join('\n\n'),
      confirmLabel: 'Replace everything',
      isDestructive: true,
    });
  };
}
