export interface WarningText {
  kind: 'repaired' | 'omitted';
  title: string;
  detail: string;
}

function defineRepair(title: string, detail: string): WarningText {
  return { kind: 'repaired', title, detail };
}

function defineOmission(title: string, detail: string): WarningText {
  return { kind: 'omitted', title, detail };
}

/** What users read about each repair and omission, in display order. */
export const WARNING_TEXTS = {
  repeatedName: defineRepair(
    'Names that are already in Covey',
    'Each gets a second profile, because Covey never combines by name.',
  ),
  deletedMember: defineRepair(
    'Profiles deleted in the other app',
    'Their fronts, messages and votes are kept without a name.',
  ),
  differingProfile: defineRepair(
    'Profiles that differ between apps',
    'Covey’s version stays, and a note keeps this file’s.',
  ),
  reversedSession: defineRepair('Fronts that end before they start', 'The two times are swapped.'),
  overlappingSession: defineRepair(
    'Fronts logged twice for the same time',
    'All are kept, and no hour counts twice.',
  ),
  repeatedOpenSession: defineRepair(
    'Fronts left open twice',
    'The earlier one ends when the later one starts.',
  ),
  blankName: defineRepair('Missing names', 'They get their display name, or “Unnamed”.'),
  longName: defineRepair('Very long names', 'They are shortened. The profile keeps the full name.'),
  longText: defineRepair('Very long texts', 'They continue in another note or message.'),
  invalidColor: defineRepair('Colors that can’t be read', 'They get one of Covey’s colors.'),
  ambiguousColor: defineRepair('See-through colors', 'They become solid and may look different.'),
  textField: defineRepair('Custom fields with mixed values', 'They become text fields.'),
  orphanGroup: defineRepair('Groups inside a missing group', 'They move to the top level.'),
  groupCycle: defineRepair('Groups inside each other', 'One of them moves to the top level.'),
  deepGroup: defineRepair('Groups more than three levels deep', 'They move up to level three.'),
  largeGroup: defineRepair('Very large groups', 'They are split into numbered parts.'),
  orphanMessage: defineRepair('Messages from a missing channel', 'They go to “Imported chat”.'),
  orphanReply: defineRepair('Replies to a missing message', 'They become ordinary messages.'),
  orphanComment: defineRepair('Comments on a missing front', 'They become notes.'),
  postComment: defineRepair('Comments on posts', 'Each becomes a note.'),
  undatedMessage: defineRepair('Messages without a date', 'They get the file’s latest date.'),
  description: defineRepair(
    'System, group and channel descriptions',
    'They are kept together in one note.',
  ),
  pollDetails: defineRepair(
    'Polls with a description or comments',
    'Each gets a note that keeps them.',
  ),
  pollAsNote: defineRepair('Polls with under 2 or over 10 options', 'They become notes.'),
  repeatedVote: defineRepair('Votes that were changed', 'The last vote counts.'),
  unscheduledReminder: defineRepair(
    'Reminders',
    'They become notes and won’t alert you until you set a time.',
  ),

  encryptedMessage: defineOmission(
    'Scrambled chat messages',
    'Simply Plural exported them encrypted, and only it had the key.',
  ),
  missingAsset: defineOmission(
    'Pictures or audio not in this file',
    'If you have them in a ZIP from the same app, you can import it any time.',
  ),
  remoteAsset: defineOmission(
    'Pictures that are only web links',
    'Covey doesn’t go online to get them.',
  ),
  unreadableAsset: defineOmission(
    'Attachments that can’t be opened',
    'They are damaged, too large or of a kind that Covey doesn’t show.',
  ),
  unmatchedAvatar: defineOmission('Avatars that match no one', 'Their profiles aren’t in Covey.'),
  sessionWithoutStart: defineOmission('Fronts without a start', 'Covey doesn’t guess the time.'),
  sessionWithoutEnd: defineOmission('Past fronts without an end', 'Covey doesn’t guess the time.'),
  emptySession: defineOmission('Fronts with no length', 'They end the moment they start.'),
  emptyEntry: defineOmission('Empty entries', 'There is nothing in them to keep.'),
  orphanMembership: defineOmission('Deleted profiles listed in a group', 'The groups are kept.'),
  orphanFieldValue: defineOmission('Values of deleted custom fields', 'Their fields are gone.'),
  unmatchedVote: defineOmission('Votes for a removed option', 'A note about the poll lists them.'),
  duplicateRow: defineOmission('Entries that appear twice', 'The first copy is kept.'),
  unreadableRow: defineOmission('Entries that can’t be read', 'The rest of the file is fine.'),
  oversizedRecord: defineOmission('Entries too large to store', 'The rest of the file is fine.'),
  channelCategory: defineOmission('Channel categories', 'The channels in them are kept.'),
  proxyTags: defineOmission('Discord proxy tags', 'Covey doesn’t connect to Discord.'),
  unsupportedData: defineOmission(
    'Things Covey has no place for',
    'Such as banners, group icons and the other app’s own extras.',
  ),
} satisfies Record<string, WarningText>;

export type WarningCode = keyof typeof WARNING_TEXTS;
