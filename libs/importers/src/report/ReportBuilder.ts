import type { RecordType } from '@covey/domain';
import type { ImportRecord } from '../normalizer/ImportRecord';
import type { NormalizerContext, StaleFront } from '../normalizer/NormalizerContext';
import type { PlannedWrite } from '../writer/WritePlanner';
import type { ImportWarning } from './WarningCounter';

const ENCRYPTED_SAMPLE_COUNT = 3;

/** `Member` counts the members who are not custom fronts. */
type ImportCountKey = RecordType | 'CustomFront' | 'Attachment';

/** What an import did, or in a preview what it would do. */
export interface ImportReport {
  addedCounts: Partial<Record<ImportCountKey, number>>;
  /** Stored records that gain a value which they lacked. */
  extendedCount: number;
  /** Records that are stored already, or that the user deleted. */
  keptCount: number;
  hasChanges: boolean;
  warnings: ImportWarning[];
  matchedMemberNames: string[];
  staleFront: StaleFront | null;
  encryptedMessageSamples: string[];
}

export class ReportBuilder {
  private readonly addedCounts: ImportReport['addedCounts'] = {};
  private extendedCount = 0;
  private keptCount = 0;
  private hasChanges = false;

  constructor(private readonly context: NormalizerContext) {}

  countAddition(key: ImportCountKey): void {
    this.addedCounts[key] = (this.addedCounts[key] ?? 0) + 1;
  }

  countWrite(record: ImportRecord, { action }: PlannedWrite): void {
    this.hasChanges ||= action === 'insert' || action === 'extend';
    if (action === 'reject') this.context.warnings.addWarning('oversizedRecord');

    const isShownToUsers =
      record.type !== 'MemberAlias' && record.type !== 'System' && !record.isTombstone;
    if (!isShownToUsers) return;
    if (action === 'extend') this.extendedCount += 1;
    if (action === 'keep') this.keptCount += 1;
    if (action === 'insert') {
      this.countAddition(
        record.type === 'Member' && record.fields.isCustomFront ? 'CustomFront' : record.type,
      );
    }
  }

  buildReport(): ImportReport {
    const { data, members, warnings, staleFront } = this.context;
    return {
      addedCounts: this.addedCounts,
      extendedCount: this.extendedCount,
      keptCount: this.keptCount,
      hasChanges: this.hasChanges,
      warnings: warnings.listWarnings(),
      matchedMemberNames: members.matchedSourceIds.map((id) => members.getName(id)),
      staleFront,
      encryptedMessageSamples: (data.messages ?? [])
        .filter(({ isEncrypted, text }) => isEncrypted && text)
        .slice(0, ENCRYPTED_SAMPLE_COUNT)
        .map(({ text }) => text ?? ''),
    };
  }
}
