import { SYSTEM_ID, type FrontComment, type FrontSession, type Note } from '@covey/domain';
import { getSystem, type RecordReader } from '@covey/storage';
import { PLURALPORT_VERSION } from '../formats/pluralport/parsePluralPort';
import { COVEY_APP_ID } from '../source/appIds';
import { buildChatModule } from './buildChatModule';
import { buildCoveyExtension } from './buildCoveyExtension';
import { buildMemberCollections } from './buildMemberCollections';
import { StreamedArray } from './iterateJsonText';
import { iterateRows } from './iterateRows';
import { listAssetRows } from './listAssetRows';

const MODULES = [
  'systems',
  'members',
  'groups',
  'taxonomy',
  'custom_fields',
  'front_periods',
  'front_comments',
  'notes',
  'assets',
  'chat',
];

function convertSession(session: FrontSession): object {
  return {
    id: session.id,
    system_id: SYSTEM_ID,
    started_at: session.start,
    ended_at: session.end,
    note: session.note ?? undefined,
    assignments: [
      { member_id: session.memberId, front_role: session.isCofront ? 'co_front' : 'primary' },
    ],
    extensions: { covey: { is_cofront: session.isCofront } },
  };
}

function convertComment(comment: FrontComment): object {
  return {
    id: comment.id,
    system_id: SYSTEM_ID,
    front_period_id: comment.sessionId,
    author_member_id: comment.authorMemberId,
    body: comment.text,
    target_time: comment.createdAt,
    created_at: comment.createdAt,
  };
}

function convertNote(note: Note): object {
  return {
    id: note.id,
    system_id: SYSTEM_ID,
    title: note.title,
    body: note.body,
    member_id: note.memberId,
    author_member_ids: note.authorMemberId === null ? [] : [note.authorMemberId],
    created_at: note.createdAt,
    updated_at: note.updatedAt,
    extensions: {
      covey: { kind: note.kind, remind_at: note.remindAt, is_preview_hidden: note.isPreviewHidden },
    },
  };
}

/** Returns the content of `pluralport.json`, for `iterateJsonText`. Deleted records are left out. */
export function buildPluralPortDocument(
  reader: RecordReader,
  {
    appVersion,
    now,
    attachmentNames,
  }: { appVersion: string; now: Date; attachmentNames: string[] },
): object {
  const { name, memberTerm } = getSystem(reader);
  return {
    pluralport_version: PLURALPORT_VERSION,
    // For importers that know the format by its former name.
    openplural_version: PLURALPORT_VERSION,
    exported_at: now.toISOString(),
    producer: { app: 'Covey', app_id: COVEY_APP_ID, app_version: appVersion },
    capabilities: { modules: MODULES },
    systems: [{ id: SYSTEM_ID, name, extensions: { covey: { member_term: memberTerm } } }],
    ...buildMemberCollections(reader),
    front_periods: new StreamedArray(iterateRows(reader, 'FrontSession', convertSession)),
    front_comments: new StreamedArray(iterateRows(reader, 'FrontComment', convertComment)),
    notes: new StreamedArray(iterateRows(reader, 'Note', convertNote)),
    chat: buildChatModule(reader),
    assets: listAssetRows(reader, attachmentNames),
    extensions: { covey: buildCoveyExtension(reader) },
    warnings: [],
  };
}
