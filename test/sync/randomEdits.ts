import { SYSTEM_ID, type RecordOf, type RecordType } from '@covey/domain';
import {
  deleteRecord,
  deleteRecordForever,
  INCLUDE_DELETED,
  purgeExpiredRecords,
  restoreRecord,
  type RecordStore,
} from '@covey/storage';
import type { TestDevice } from './TestDevice';

export interface EditContext {
  device: TestDevice;
  /** Selects among the device's records. */
  targetIndex: number;
  /** Unique within a schedule. */
  text: string;
  /** The texts that every device must hold at the end. */
  expectedTexts: string[];
}

function editTarget<Type extends RecordType>(
  { device, targetIndex }: EditContext,
  type: Type,
  applyEdit: (record: RecordOf<Type>) => unknown,
): void {
  const records = device.store.findRecords(type, { where: INCLUDE_DELETED });
  const record = records[targetIndex % records.length];
  if (record !== undefined) applyEdit(record);
}

function updateMember(
  context: EditContext,
  getValues: (member: RecordOf<'Member'>) => Partial<RecordOf<'Member'>>,
): void {
  editTarget(context, 'Member', (member) =>
    context.device.store.updateRecord('Member', member.id, getValues(member)),
  );
}

function createCommandEdit(
  type: RecordType,
  runCommand: (store: RecordStore, type: RecordType, id: string) => void,
): (context: EditContext) => void {
  return (context) =>
    editTarget(context, type, ({ id }) => runCommand(context.device.store, type, id));
}

/** The edits of a random schedule. No edit deletes a text that is in `expectedTexts`. */
export const RANDOM_EDITS = {
  renameSystem: ({ device, text }) =>
    device.store.updateRecord('System', SYSTEM_ID, { name: text }),
  createMember: ({ device, text }) => device.createRecord('Member', { name: text }),
  renameMember: (context) => updateMember(context, () => ({ name: context.text })),
  addRole: (context) => updateMember(context, ({ roles }) => ({ roles: [...roles, context.text] })),
  removeRole: (context) => updateMember(context, ({ roles }) => ({ roles: roles.slice(1) })),
  async setAvatar(context): Promise<void> {
    const avatarPath = await context.device.addAttachment(new TextEncoder().encode(context.text));
    updateMember(context, () => ({ avatarPath }));
  },
  deleteMember: createCommandEdit('Member', deleteRecord),
  deleteMemberForever: createCommandEdit('Member', deleteRecordForever),
  restoreMember: createCommandEdit('Member', restoreRecord),
  renameChannel: (context) =>
    editTarget(context, 'Channel', ({ id }) =>
      context.device.store.updateRecord('Channel', id, { name: context.text }),
    ),
  sendChannelMessage: (context) =>
    editTarget(context, 'Channel', ({ id }) =>
      context.device.createRecord('Message', { channelId: id, text: context.text }),
    ),
  deleteChannel: createCommandEdit('Channel', deleteRecord),
  deleteChannelForever: createCommandEdit('Channel', deleteRecordForever),
  restoreChannel: createCommandEdit('Channel', restoreRecord),
  purgeRecords: ({ device }) => purgeExpiredRecords(device.store),
  sendMessage({ device, text, expectedTexts }): void {
    device.createRecord('Message', { text });
    expectedTexts.push(text);
  },
  appendToNote(context): void {
    editTarget(context, 'Note', ({ id, body }) => {
      context.device.store.updateRecord('Note', id, { body: body + context.text });
      context.expectedTexts.push(context.text);
    });
  },
  switchFront(context): void {
    const { store } = context.device;
    const now = store.getNow().toISOString();
    for (const { id } of store.findRecords('FrontSession', { where: { isOpen: true } })) {
      store.updateRecord('FrontSession', id, { end: now });
    }
    editTarget(context, 'Member', ({ id }) =>
      context.device.createRecord('FrontSession', { memberId: id, start: now }),
    );
  },
} satisfies Record<string, (context: EditContext) => unknown>;

export type EditName = keyof typeof RANDOM_EDITS;
