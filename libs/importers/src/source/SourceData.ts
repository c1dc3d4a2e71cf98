import type { CustomFieldType, HabitSchedule, MemberTerm, NoteKind } from '@covey/domain';

// The intermediate shape that every parser produces. Nothing in it is repaired yet. Ids are the
// file's own, and times are epoch milliseconds that may have a fraction.

/** A file in the imported ZIP (the first of `entryPaths` that exists), inline, or on the web. */
export interface SourceAsset {
  entryPaths?: string[];
  base64?: string | null;
  isRemote?: boolean;
  /** The file does not say that this asset exists, so its absence is not reported. */
  isOptional?: boolean;
  mimeType?: string | null;
  aspectRatio?: number | null;
  durationSec?: number | null;
  waveform?: number[];
}

/** The id of a member in `app`, which is a PluralPort app id. */
export interface MemberReference {
  app: string;
  id: string;
}

export interface SourceField {
  id: string;
  label: string | null;
  type: CustomFieldType;
}

export interface SourceMember {
  id: string;
  name: string | null;
  references?: MemberReference[];
  displayName?: string | null;
  pronouns?: string | null;
  description?: string | null;
  roles?: string[];
  color?: string | null;
  emoji?: string | null;
  avatar?: SourceAsset | null;
  /** YYYY-MM-DD, or free text. */
  birthday?: string | null;
  age?: string | null;
  otherNames?: string | null;
  archiveReason?: string | null;
  /** Values by `SourceField.id`. */
  fieldValues?: Map<string, string | null>;
  isArchived?: boolean;
  isCustomFront?: boolean;
  summaryReadAt?: number | null;
  time?: number | null;
}

export interface SourceGroup {
  id: string;
  name: string | null;
  memberIds: string[];
  description?: string | null;
  emoji?: string | null;
  color?: string | null;
  parentId?: string | null;
  time?: number | null;
}

export interface SourceSession {
  id: string;
  memberId: string;
  start: number | null;
  end: number | null;
  isOpen: boolean;
  /** Derived from the other sessions when absent. */
  isCofront?: boolean;
  note?: string | null;
}

export interface SourceComment {
  id: string;
  sessionId: string | null;
  text: string | null;
  time: number | null;
  authorId?: string | null;
}

export interface SourceChannel {
  id: string;
  name: string | null;
  description?: string | null;
  memberIds?: string[];
  time?: number | null;
}

export interface SourceMessage {
  id: string;
  channelId: string | null;
  authorId: string | null;
  text: string | null;
  time: number | null;
  editedAt: number | null;
  replyToId: string | null;
  isEncrypted?: boolean;
  assets?: SourceAsset[];
  gifUrl?: string | null;
  reactions?: { memberId: string | null; emoji: string }[];
}

export interface SourceNote {
  id: string;
  kind: NoteKind;
  title: string | null;
  body: string | null;
  time?: number | null;
  editedAt?: number | null;
  memberId?: string | null;
  authorId?: string | null;
  coauthorIds?: string[];
  remindAt?: number | null;
  isPreviewHidden?: boolean;
}

export interface SourceVote {
  memberId: string;
  optionIds: string[];
  comment?: string | null;
  time?: number | null;
}

export interface SourcePoll {
  id: string;
  question: string | null;
  /** `voteCount` is the total of an anonymous poll. */
  options: { id: string; label: string | null; voteCount?: number | null }[];
  votes: SourceVote[];
  description?: string | null;
  isMultipleChoice?: boolean;
  isAnonymous?: boolean;
  anonymousVoterCount?: number | null;
  expiresAt?: number | null;
  closedAt?: number | null;
  time?: number | null;
}

export interface SourceHabit {
  id: string;
  name: string | null;
  schedule: HabitSchedule;
  memberIds: string[];
  color: string | null;
  time: number | null;
  completions: {
    date: string;
    memberId: string | null;
    completedAt: number | null;
    time: number | null;
  }[];
}

export interface SourceSleepLog {
  id: string;
  start: number;
  end: number;
  quality: number;
  memberId: string | null;
  note: string | null;
  time: number | null;
}

export interface SourceData {
  /** The PluralPort app id of the app that wrote the file. */
  app: string;
  /** `id` separates the records of two systems that exported from the same app. */
  system: {
    id: string | null;
    name: string | null;
    description?: string | null;
    memberTerm?: MemberTerm | null;
  };
  /** In display order. */
  fields?: SourceField[];
  members: SourceMember[];
  /** Avatars for members that an earlier import created. */
  avatars?: { reference: MemberReference; asset: SourceAsset }[];
  groups?: SourceGroup[];
  sessions?: SourceSession[];
  comments?: SourceComment[];
  channels?: SourceChannel[];
  messages?: SourceMessage[];
  notes?: SourceNote[];
  polls?: SourcePoll[];
  habits?: SourceHabit[];
  sleepLogs?: SourceSleepLog[];
}
