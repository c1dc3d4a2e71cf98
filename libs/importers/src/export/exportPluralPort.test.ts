import { randomUUID } from 'node:crypto';
import {
  DEFAULT_CHANNEL_ID,
  getHabitCompletionId,
  getRecordFields,
  getVoteId,
  RECORD_TYPES,
} from '@covey/domain';
import { deleteRecord, renameSystem, setMemberTerm, TaskCancelledError } from '@covey/storage';
import { getFixtureTimestamp, PNG_BYTES } from '@covey/test/importers/exportFixtures';
import { TestImporter } from '@covey/test/importers/TestImporter';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { strFromU8, unzipSync } from 'fflate';
import { exportPluralPort } from './exportPluralPort';

const EXPORT_PATH = '/temporary/export.zip';
const OPTIONS = ['Tea', 'Cocoa'].map((label) => ({ id: randomUUID(), label }));

let device;

beforeEach(() => {
  device = new TestImporter();
});

const insertRecord = (type, values) => insertTestRecord(device.store, type, values).id;
const addAttachment = async (extension) =>
  device.attachments.addFile(await device.writeFile(PNG_BYTES), extension);
const runExport = (options = {}) =>
  exportPluralPort(EXPORT_PATH, { ...device, appVersion: '1.0.0', ...options });

async function exportZip() {
  await runExport();
  return (await device.files.requireFile(EXPORT_PATH)).bytes;
}

async function exportText() {
  return strFromU8(unzipSync(await exportZip())['pluralport.json']);
}

function insertVote(pollId, voterMemberId, options) {
  insertRecord('Vote', {
    id: getVoteId(pollId, voterMemberId),
    pollId,
    voterMemberId,
    optionIds: options.map(({ id }) => id),
  });
}

async function insertRecordOfEachType() {
  const [start, end] = [getFixtureTimestamp(1), getFixtureTimestamp(8)];
  renameSystem(device.store, { name: 'The Harbor' });
  setMemberTerm(device.store, { singular: 'headmate', plural: 'headmates' });
  device.store.updateRecord('Channel', DEFAULT_CHANNEL_ID, { name: 'Everyone' });
  const customFields = Object.entries({
    text: '007',
    number: -1.5,
    date: '1999-05-04',
    toggle: false,
  }).map(([type, value], order) => ({
    fieldId: insertRecord('CustomFieldDef', { label: type, type, order }),
    value,
  }));
  const memberId = insertRecord('Member', {
    name: 'Zoë',
    pronouns: 'she/her',
    description: '**Hi**',
    roles: ['Host', 'Cook'],
    emoji: '🌲',
    color: '#336699',
    archived: true,
    avatarPath: await addAttachment('jpg'),
    customFields,
  });
  insertRecord('Group', {
    name: 'Inner',
    parentId: insertRecord('Group', { name: 'Outer' }),
    memberIds: [memberId],
  });
  const sessionId = insertRecord('FrontSession', {
    memberId,
    start,
    end,
    isCofront: true,
    note: 'Calm',
    createdAt: start,
  });
  insertRecord('FrontComment', { sessionId, authorMemberId: memberId, text: 'Thanks' });
  const message = {
    channelId: insertRecord('Channel', { name: 'Kitchen', memberIds: [memberId] }),
    authorMemberId: memberId,
    createdAt: start,
  };
  const replyToId = insertRecord('Message', {
    ...message,
    text: 'Hi',
    editedAt: end,
    reactions: [{ emoji: '💜', memberId }],
  });
  insertRecord('Message', {
    ...message,
    replyToId,
    attachment: { kind: 'image', path: await addAttachment('jpg'), aspectRatio: 1.5 },
  });
  insertRecord('Message', {
    ...message,
    attachment: {
      kind: 'voice',
      path: await addAttachment('m4a'),
      durationSec: 2.5,
      waveform: [0, 1],
    },
  });
  insertRecord('Message', {
    ...message,
    attachment: { kind: 'gif', url: 'https://example.com/a.gif' },
  });
  insertRecord('Note', {
    title: 'Dentist',
    body: '  Tuesday\n',
    kind: 'reminder',
    memberId,
    authorMemberId: memberId,
    remindAt: end,
    isPreviewHidden: true,
    createdAt: start,
  });
  const habitId = insertRecord('Habit', {
    name: 'Walk',
    schedule: { type: 'weekdays', days: [1, 3] },
    assignedMemberIds: [memberId],
  });
  insertRecord('HabitCompletion', {
    id: getHabitCompletionId(habitId, '2026-03-02', memberId),
    habitId,
    date: '2026-03-02',
    completedAt: end,
    memberId,
  });
  insertRecord('SleepLog', { start, end, quality: 4, memberId, note: 'Dreams' });
  insertVote(
    insertRecord('Poll', {
      question: 'Drinks?',
      options: OPTIONS,
      multi: true,
      expiresAt: end,
      closedAt: start,
    }),
    memberId,
    OPTIONS,
  );
}

/** An import gives attachments new names, so only their extensions are compared. */
function describeContent({ store }) {
  const entries = RECORD_TYPES.flatMap((type) =>
    store
      .findRecords(type)
      .map((record) => [record.id, { ...getRecordFields(record), createdAt: record.createdAt }]),
  );
  return JSON.parse(
    JSON.stringify(Object.fromEntries(entries)).replace(/[\da-f-]{36}\.(jpg|m4a)/g, '$1'),
  );
}

it('gives an empty app the same content', async () => {
  await insertRecordOfEachType();
  const emptyDevice = new TestImporter();

  const report = await emptyDevice.importFile(await exportZip());

  expect(report.warnings).toEqual([]);
  expect(describeContent(emptyDevice)).toEqual(describeContent(device));
});

it('adds nothing to the app that it came from', async () => {
  await insertRecordOfEachType();

  expect((await device.importFile(await exportZip())).hasChanges).toBe(false);
});

it('leaves out deleted records', async () => {
  deleteRecord(device.store, 'Note', insertRecord('Note', { body: 'SECRET' }));

  expect(await exportText()).not.toContain('SECRET');
});

it('counts an attachment that is not on this device', async () => {
  insertRecord('Member', { name: 'Ash', avatarPath: `${randomUUID()}.jpg` });

  expect((await runExport()).missingAttachmentCount).toBe(1);
});

it('makes a background write wait, so that the file is one snapshot', async () => {
  const noteCounts = [];
  const onProgress = () => {
    void device.store.runWhenIdle(() => insertRecord('Note', {}));
    noteCounts.push(device.store.countRecords('Note'));
  };

  await runExport({ onProgress });

  expect(noteCounts).toEqual([0]);
});

it('leaves no file when cancelled', async () => {
  await expect(runExport({ signal: AbortSignal.abort() })).rejects.toThrow(TaskCancelledError);
  expect(await device.files.getFileSize(EXPORT_PATH)).toBeNull();
});

it('omits a vote that was cast before its poll was edited', async () => {
  const pollId = insertRecord('Poll', { question: 'Drinks?', options: OPTIONS });
  insertVote(pollId, insertRecord('Member', { name: 'Ash' }), [{ id: randomUUID() }]);

  const [poll] = JSON.parse(await exportText()).extensions.covey.polls;

  expect(poll).toMatchObject({ voter_count: 0, votes: [] });
});

describe('an anonymous poll', () => {
  beforeEach(() => {
    const pollId = insertRecord('Poll', {
      question: 'Drinks?',
      options: OPTIONS,
      multi: true,
      anonymous: true,
    });
    insertVote(pollId, insertRecord('Member', { name: 'Ash' }), OPTIONS);
    insertVote(pollId, insertRecord('Member', { name: 'Bo' }), OPTIONS.slice(1));
  });

  it('exports totals only', async () => {
    const [poll] = JSON.parse(await exportText()).extensions.covey.polls;

    expect(poll).toMatchObject({
      voter_count: 2,
      options: [{ vote_count: 1 }, { vote_count: 2 }],
      votes: [],
    });
    expect(JSON.stringify(poll)).not.toContain(device.getMember('Ash').id);
  });

  it('gives an empty app the totals without the voters', async () => {
    const emptyDevice = new TestImporter();

    await emptyDevice.importFile(await exportZip());

    expect(emptyDevice.describeVotes()).toEqual(['unknown: Cocoa', 'unknown: Tea, Cocoa']);
  });

  it('does not double the votes in the app that it came from', async () => {
    await device.importFile(await exportZip());

    expect(device.listRecords('Vote')).toHaveLength(2);
  });
});
