import type { RecordReader } from '@covey/storage';

const ACCOUNT_ID = '0123456789abcdef'.repeat(4);

/** Shortens a UUID to the 24 digits of a Simply Plural id. */
function formatObjectId(id: string): string {
  return id.replaceAll('-', '').slice(-24);
}

function buildRow({ id, createdAt }: { id: string; createdAt: string }, fields: object): object {
  return {
    _id: formatObjectId(id),
    ...fields,
    uid: ACCOUNT_ID,
    lastOperationTime: Date.parse(createdAt),
  };
}

/** Returns the records of `reader` as Simply Plural exported them, with all of its row fields. */
export function buildSimplyPluralDump(reader: RecordReader): object {
  return {
    users: [{ _id: ACCOUNT_ID, uid: ACCOUNT_ID, username: 'The Orchard' }],
    customFields: reader
      .findRecords('CustomFieldDef')
      .map((field) => buildRow(field, { name: field.label, type: 0, order: `0|${field.order}:` })),
    members: reader.findRecords('Member').map((member) =>
      buildRow(member, {
        name: member.name,
        pronouns: member.pronouns ?? '',
        desc: `${member.emoji ?? ''} ${member.description ?? ''}`,
        color: member.color,
        archived: member.archived,
        info: Object.fromEntries(
          member.customFields.map(({ fieldId, value }) => [formatObjectId(fieldId), String(value)]),
        ),
      }),
    ),
    groups: reader.findRecords('Group').map((group) =>
      buildRow(group, {
        name: group.name,
        color: group.color,
        parent: group.parentId === null ? 'root' : formatObjectId(group.parentId),
        members: group.memberIds.map(formatObjectId),
      }),
    ),
    frontHistory: reader.findRecords('FrontSession').map((session) =>
      buildRow(session, {
        member: formatObjectId(session.memberId),
        custom: false,
        live: session.end === null,
        startTime: Date.parse(session.start),
        endTime: session.end === null ? undefined : Date.parse(session.end),
        customStatus: session.note ?? '',
      }),
    ),
    channels: reader
      .findRecords('Channel')
      .map((channel) => buildRow(channel, { name: channel.name })),
    chatMessages: reader.findRecords('Message').map((message) =>
      buildRow(message, {
        channel: formatObjectId(message.channelId),
        writer: formatObjectId(message.authorMemberId),
        message: message.text ?? '',
        writtenAt: Date.parse(message.createdAt),
        replyTo: message.replyToId === null ? undefined : formatObjectId(message.replyToId),
        iv: `${formatObjectId(message.id).slice(2)}==`,
      }),
    ),
    notes: reader.findRecords('Note').map((note) =>
      buildRow(note, {
        title: note.title,
        note: note.body,
        member: note.memberId === null ? '' : formatObjectId(note.memberId),
        date: Date.parse(note.createdAt),
      }),
    ),
  };
}
