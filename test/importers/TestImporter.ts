import { randomUUID } from 'node:crypto';
import { InMemoryFileSystem } from '@covey/dev/fakes/InMemoryFileSystem';
import { createFakeImageEncoder } from '@covey/dev/import/createFakeImageEncoder';
import {
  compareStrings,
  ZERO_HLC,
  type Member,
  type RecordOf,
  type RecordType,
} from '@covey/domain';
import {
  applyImport,
  DEFAULT_IMPORT_CHOICES,
  previewImport,
  readImportFile,
  type ImportChoices,
  type ImportPreview,
  type ImportReport,
} from '@covey/importers';
import { AttachmentStore, iterateStoredRecords } from '@covey/storage';
import { createTestStore } from '../storage/createTestStore';
import { encodeFile } from './exportFixtures';

export function getWarningCounts({ warnings }: ImportReport): Record<string, number> {
  return Object.fromEntries(warnings.map(({ code, count }) => [code, count]));
}

/** A new device that imports files and describes its records by name. */
export class TestImporter {
  readonly store = createTestStore();
  readonly files = new InMemoryFileSystem();
  readonly attachments = new AttachmentStore(this.files, randomUUID);
  readonly images = createFakeImageEncoder(this.files);

  async writeFile(content: object | string): Promise<string> {
    const path = `/picked/${randomUUID()}`;
    await this.files.writeBytes(path, 0, encodeFile(content));
    return path;
  }

  async previewFile(
    content: object | string,
    choices: Partial<ImportChoices> = {},
  ): Promise<ImportPreview> {
    const [source] = await readImportFile(this.files, await this.writeFile(content));
    return previewImport(this.store, source, { ...DEFAULT_IMPORT_CHOICES, ...choices });
  }

  async importFile(
    content: object | string,
    choices?: Partial<ImportChoices>,
  ): Promise<ImportReport> {
    return applyImport(await this.previewFile(content, choices), this);
  }

  /** Returns the live records other than the built-in defaults, oldest first. */
  listRecords<Type extends RecordType>(type: Type): RecordOf<Type>[] {
    return this.store
      .findRecords(type)
      .filter(({ hlc }) => hlc !== ZERO_HLC)
      .sort((first, second) => compareStrings(first.createdAt, second.createdAt));
  }

  listMemberNames(): string[] {
    return this.listRecords('Member')
      .map(({ name }) => name)
      .sort();
  }

  getByName<Type extends 'Member' | 'Group' | 'Channel'>(type: Type, name: string): RecordOf<Type> {
    const record = this.store.findRecords(type).find((candidate) => candidate.name === name);
    if (record === undefined) throw new Error(`No ${type} record has name ${name}`);
    return record;
  }

  getMember(name: string): Member {
    return this.getByName('Member', name);
  }

  /** Returns a member's custom field values by label. */
  getFieldValues(name: string): Record<string, unknown> {
    return Object.fromEntries(
      this.getMember(name).customFields.map(({ fieldId, value }) => [
        this.store.requireRecordOrTombstone('CustomFieldDef', fieldId).label,
        value,
      ]),
    );
  }

  /** Returns sorted texts such as "Ash 9-11" and "Bo 10-open co-front", with UTC hours. */
  describeSessions(): string[] {
    const descriptions = this.listRecords('FrontSession').map(
      ({ memberId, start, end, isCofront }) => {
        const name = this.store.getRecord('Member', memberId)?.name ?? 'deleted';
        const endHour = end === null ? 'open' : new Date(end).getUTCHours();
        return `${name} ${new Date(start).getUTCHours()}-${endHour}${isCofront ? ' co-front' : ''}`;
      },
    );
    return descriptions.sort();
  }

  /** Returns sorted texts such as "Ash: Yes". */
  describeVotes(): string[] {
    const descriptions = this.listRecords('Vote').map(({ pollId, voterMemberId, optionIds }) => {
      const { options } = this.store.requireRecordOrTombstone('Poll', pollId);
      const labels = options.filter(({ id }) => optionIds.includes(id)).map(({ label }) => label);
      return `${this.store.getRecord('Member', voterMemberId)?.name ?? 'unknown'}: ${labels.join(', ')}`;
    });
    return descriptions.sort();
  }

  /** Returns every stored record, with its clocks, as text. */
  serializeRecords(): string {
    return JSON.stringify([...iterateStoredRecords(this.store)]);
  }
}
