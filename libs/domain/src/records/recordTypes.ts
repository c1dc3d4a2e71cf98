import type { z } from 'zod';
import { RECORD_SCHEMAS, type RecordMetadata, type SYSTEM_FEATURES } from './recordSchemas';

export type RecordType = keyof typeof RECORD_SCHEMAS;

/** Every record type, each after the types that it references. */
export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

type RecordsByType = { [Type in RecordType]: z.infer<(typeof RECORD_SCHEMAS)[Type]> };
type FieldsByType = { [Type in RecordType]: Omit<RecordsByType[Type], keyof RecordMetadata> };

export type RecordOf<Type extends RecordType> = RecordsByType[Type];

/** The content of a record, without its metadata. */
export type FieldsOf<Type extends RecordType> = FieldsByType[Type];

/** A record together with its type, for collections that mix types. */
export type TypedRecord<Type extends RecordType = RecordType> = {
  [Key in Type]: { type: Key; record: RecordOf<Key> };
}[Type];

export type System = RecordOf<'System'>;
export type Device = RecordOf<'Device'>;
export type CustomFieldDef = RecordOf<'CustomFieldDef'>;
export type Member = RecordOf<'Member'>;
export type Group = RecordOf<'Group'>;
export type FrontSession = RecordOf<'FrontSession'>;
export type FrontComment = RecordOf<'FrontComment'>;
export type Channel = RecordOf<'Channel'>;
export type Message = RecordOf<'Message'>;
export type Note = RecordOf<'Note'>;
export type Habit = RecordOf<'Habit'>;
export type HabitCompletion = RecordOf<'HabitCompletion'>;
export type SleepLog = RecordOf<'SleepLog'>;
export type Poll = RecordOf<'Poll'>;
export type Vote = RecordOf<'Vote'>;

export type SystemFeature = (typeof SYSTEM_FEATURES)[number];
export type MemberTerm = NonNullable<System['memberTerm']>;
export type CustomFieldType = CustomFieldDef['type'];
export type CustomFieldValue = Member['customFields'][number];
export type Attachment = NonNullable<Message['attachment']>;
export type Reaction = Message['reactions'][number];
export type NoteKind = Note['kind'];
export type HabitSchedule = Habit['schedule'];
export type PollOption = Poll['options'][number];
