import { BLANK_FIELDS, MAX_NAME_LENGTH, SYSTEM_ID } from '@covey/domain';
import { fitText } from './fitText';
import type { ImportRecord } from './ImportRecord';
import { normalizeAvatars } from './normalizeAvatars';
import { normalizeChat } from './normalizeChat';
import { normalizeFronting } from './normalizeFronting';
import { normalizeGroups } from './normalizeGroups';
import { normalizeHabits } from './normalizeHabits';
import { normalizeMembers } from './normalizeMembers';
import { normalizeNotes } from './normalizeNotes';
import { normalizePolls } from './normalizePolls';
import type { NormalizerContext } from './NormalizerContext';
import { normalizeSleepLogs } from './normalizeSleepLogs';

function normalizeSystem(context: NormalizerContext): ImportRecord {
  const { name, memberTerm = null } = context.data.system;
  const target = { maxLength: MAX_NAME_LENGTH, label: 'System name', rowId: SYSTEM_ID };
  return {
    type: 'System',
    id: SYSTEM_ID,
    fields: {
      ...BLANK_FIELDS.System,
      name: fitText(context, name?.trim() ?? '', target),
      memberTerm,
    },
  };
}

/** Yields the repaired records of a source one at a time, and counts each repair in `context`. */
export function* normalizeSource(context: NormalizerContext): Generator<ImportRecord> {
  yield normalizeSystem(context);
  yield* normalizeMembers(context);
  yield* normalizeAvatars(context);
  yield* normalizeGroups(context);
  yield* normalizeFronting(context);
  yield* normalizeChat(context);
  yield* normalizePolls(context);
  yield* normalizeHabits(context);
  yield* normalizeSleepLogs(context);
  yield* normalizeNotes(context);

  const tombstones = context.members.listTombstones();
  context.warnings.addWarning('deletedMember', tombstones.length);
  yield* tombstones;
}
