import { BLANK_FIELDS, deriveId } from '@covey/domain';
import type { RecordReader } from '@covey/storage';
import type { ImportSource } from '../source/ImportSource';
import type { MemberReference, SourceMember } from '../source/SourceData';
import type { ImportRecord } from './ImportRecord';

export const FALLBACK_NAME = 'Unnamed';

export function getAliasId({ app, id }: MemberReference): string {
  return deriveId('MemberAlias', app, id);
}

interface MemberEntry {
  member: SourceMember;
  recordId: string;
  /** Whether this import is the first to combine the member with a stored one. */
  isNewlyCombined: boolean;
}

/** Resolves the member ids of a file to records, including those that another app's file created. */
export class MemberResolver {
  /** The members who match one from another app, whether or not the user combines them. */
  readonly matchedSourceIds: string[] = [];
  private readonly entriesBySourceId = new Map<string, MemberEntry>();
  private readonly danglingRecordIds = new Map<string, string>();

  constructor(
    private readonly source: ImportSource,
    private readonly reader: RecordReader,
    combinesMatchedMembers: boolean,
  ) {
    const { members } = source.data;
    // Two members of one file never share a record, even if both reference the same member.
    const claimedIds = new Set(members.map(({ id }) => this.findPreviousRecordId(id)));
    for (const member of members) {
      if (this.hasMember(member.id)) continue;
      const previousId = this.findPreviousRecordId(member.id);
      const matchedId =
        previousId === null
          ? this.listMatchedIds(member).find((id) => !claimedIds.has(id))
          : undefined;
      if (matchedId !== undefined) {
        claimedIds.add(matchedId);
        this.matchedSourceIds.push(member.id);
      }
      const isNewlyCombined = matchedId !== undefined && combinesMatchedMembers;
      const recordId = isNewlyCombined ? matchedId : (previousId ?? this.getOwnRecordId(member.id));
      this.entriesBySourceId.set(member.id, { member, recordId, isNewlyCombined });
    }
  }

  hasMember(sourceId: string): boolean {
    return this.entriesBySourceId.has(sourceId);
  }

  isNewlyCombined(sourceId: string): boolean {
    return this.entriesBySourceId.get(sourceId)?.isNewlyCombined ?? false;
  }

  getName(sourceId: string): string {
    const member = this.entriesBySourceId.get(sourceId)?.member;
    if (member === undefined) return 'A deleted profile';
    return (member.name ?? member.displayName ?? FALLBACK_NAME).trim();
  }

  /** An id that no member of the file has resolves to a tombstone. */
  resolveId(sourceId: string | null): string {
    const key = sourceId ?? 'unknown';
    const knownId = this.entriesBySourceId.get(key)?.recordId ?? this.danglingRecordIds.get(key);
    if (knownId !== undefined) return knownId;
    const recordId = this.findPreviousRecordId(key) ?? this.getOwnRecordId(key);
    this.danglingRecordIds.set(key, recordId);
    return recordId;
  }

  resolveOptionalId(sourceId: string | null = null): string | null {
    return sourceId === null ? null : this.resolveId(sourceId);
  }

  /** Returns a tombstone for each dangling id that `resolveId` has seen. */
  listTombstones(): ImportRecord[] {
    return [...this.danglingRecordIds.values()].map((id) => ({
      type: 'Member',
      id,
      fields: BLANK_FIELDS.Member,
      isTombstone: true,
    }));
  }

  /** Returns the aliases through which a later import, on any device, finds these members. */
  listAliases(): ImportRecord[] {
    return [...this.entriesBySourceId.values()].flatMap(({ member, recordId, isNewlyCombined }) => {
      const aliasIds = (member.references ?? []).map(getAliasId);
      if (isNewlyCombined) aliasIds.push(this.getOwnAliasId(member.id));
      const fields = { memberId: recordId, sourceApp: this.source.data.app };
      return aliasIds.map((id): ImportRecord => ({ type: 'MemberAlias', id, fields }));
    });
  }

  private getOwnRecordId(sourceId: string): string {
    return this.source.recordIds.getRecordId('Member', sourceId);
  }

  /** The id of the alias that records a combination, so that a repeated import repeats it. */
  private getOwnAliasId(sourceId: string): string {
    return deriveId('MemberAlias', this.getOwnRecordId(sourceId));
  }

  /** Returns the record that an earlier import of this system gave the member, even if deleted. */
  private findPreviousRecordId(sourceId: string): string | null {
    const ownId = this.getOwnRecordId(sourceId);
    if (this.reader.getRow('Member', ownId, []) !== null) return ownId;
    return this.reader.getRecord('MemberAlias', this.getOwnAliasId(sourceId))?.memberId ?? null;
  }

  private listMatchedIds({ references = [] }: SourceMember): string[] {
    const { app } = this.source.data;
    return references.flatMap((reference) => {
      const alias = this.reader.getRecord('MemberAlias', getAliasId(reference));
      // The same id in another system's file from the same app is another member.
      const isOtherSystem = reference.app === app && alias?.sourceApp === app;
      return alias === null || isOtherSystem ? [] : alias.memberId;
    });
  }
}
