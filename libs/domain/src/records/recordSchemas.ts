import { z } from 'zod';
import {
  attachmentNameSchema,
  colorSchema,
  hlcSchema,
  idSchema,
  localDateSchema,
  timestampSchema,
} from './fieldSchemas';

export const SYSTEM_FEATURES = ['habits', 'sleep', 'polls'] as const;
export const CUSTOM_FIELD_TYPES = ['text', 'number', 'date', 'toggle'] as const;
export const NOTE_KINDS = ['journal', 'thought', 'reminder'] as const;

const metadataSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
  /** When the content of a deleted record is erased. */
  purgeAt: timestampSchema.nullable(),
  /** The newest clock of the record. */
  hlc: hlcSchema,
  /** The clocks that differ from `hlc`, and the clocks of removed set elements. */
  fieldHlcs: z.record(z.string(), hlcSchema),
});

const attachmentSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('image'),
    path: attachmentNameSchema,
    /** Width divided by height, or null when unknown. */
    aspectRatio: z.number().positive().nullable(),
  }),
  z.object({
    kind: z.literal('voice'),
    path: attachmentNameSchema,
    durationSec: z.number().nonnegative(),
    /** Loudness samples from 0 to 1. */
    waveform: z.array(z.number()),
  }),
  z.object({ kind: z.literal('gif'), url: z.string() }),
]);

/**
 * The shape of every synced record. Limits and rules across fields belong to the input schemas and
 * commands, because a merge or a purge can produce a record that breaks them.
 */
export const RECORD_SCHEMAS = {
  System: metadataSchema.extend({
    name: z.string(),
    enabledFeatures: z.array(z.string()),
    /** The system's own word for members, or null for the default. */
    memberTerm: z.object({ singular: z.string(), plural: z.string() }).nullable(),
  }),
  Device: metadataSchema.extend({
    name: z.string(),
    platform: z.string(),
    pairedAt: timestampSchema,
  }),
  CustomFieldDef: metadataSchema.extend({
    label: z.string(),
    type: z.enum(CUSTOM_FIELD_TYPES),
    order: z.int(),
  }),
  Member: metadataSchema.extend({
    name: z.string(),
    pronouns: z.string().nullable(),
    description: z.string().nullable(),
    roles: z.array(z.string()),
    color: colorSchema,
    emoji: z.string().nullable(),
    avatarPath: attachmentNameSchema.nullable(),
    customFields: z.array(
      z.object({ fieldId: idSchema, value: z.union([z.string(), z.number(), z.boolean()]) }),
    ),
    archived: z.boolean(),
    /** A state such as "Not sure": it can front, but is left out of member counts and votes. */
    isCustomFront: z.boolean(),
    summaryReadAt: timestampSchema.nullable(),
  }),
  /** Its id derives from a member's id in another app, so that later imports find the member. */
  MemberAlias: metadataSchema.extend({ memberId: idSchema, sourceApp: z.string() }),
  Group: metadataSchema.extend({
    name: z.string(),
    color: colorSchema,
    parentId: idSchema.nullable(),
    memberIds: z.array(idSchema),
  }),
  FrontSession: metadataSchema.extend({
    memberId: idSchema,
    start: timestampSchema,
    end: timestampSchema.nullable(),
    isCofront: z.boolean(),
    note: z.string().nullable(),
  }),
  FrontComment: metadataSchema.extend({
    sessionId: idSchema,
    authorMemberId: idSchema.nullable(),
    text: z.string(),
  }),
  Channel: metadataSchema.extend({
    name: z.string(),
    /** Empty means every member. */
    memberIds: z.array(idSchema),
  }),
  Message: metadataSchema.extend({
    channelId: idSchema,
    authorMemberId: idSchema,
    text: z.string().nullable(),
    replyToId: idSchema.nullable(),
    attachment: attachmentSchema.nullable(),
    reactions: z.array(z.object({ emoji: z.string(), memberId: idSchema })),
    editedAt: timestampSchema.nullable(),
  }),
  Note: metadataSchema.extend({
    title: z.string(),
    body: z.string(),
    /** Version vector of `body`: node id to the newest clock of that node that it descends from. */
    bodyVersions: z.record(z.string(), hlcSchema),
    kind: z.enum(NOTE_KINDS),
    /** Null means the whole system. */
    memberId: idSchema.nullable(),
    authorMemberId: idSchema.nullable(),
    remindAt: timestampSchema.nullable(),
    isPreviewHidden: z.boolean(),
  }),
  Habit: metadataSchema.extend({
    name: z.string(),
    /** `days` counts from 0 (Sunday) to 6 (Saturday). */
    schedule: z.object({ type: z.enum(['daily', 'weekdays']), days: z.array(z.int()) }),
    /** Empty means the whole system. */
    assignedMemberIds: z.array(idSchema),
    color: colorSchema,
  }),
  HabitCompletion: metadataSchema.extend({
    habitId: idSchema,
    date: localDateSchema,
    memberId: idSchema.nullable(),
    /** Null if the time is unknown, as for a day that was marked afterwards. */
    completedAt: timestampSchema.nullable(),
  }),
  SleepLog: metadataSchema.extend({
    start: timestampSchema,
    end: timestampSchema,
    quality: z.int().min(1).max(5),
    memberId: idSchema.nullable(),
    note: z.string().nullable(),
  }),
  Poll: metadataSchema.extend({
    question: z.string(),
    options: z.array(z.object({ id: idSchema, label: z.string() })),
    multi: z.boolean(),
    anonymous: z.boolean(),
    expiresAt: timestampSchema.nullable(),
    closedAt: timestampSchema.nullable(),
  }),
  Vote: metadataSchema.extend({
    pollId: idSchema,
    optionIds: z.array(idSchema),
    voterMemberId: idSchema,
  }),
};

export type RecordMetadata = z.infer<typeof metadataSchema>;
