import {
  buildChatCollections,
  buildSimplyPluralExport,
  getFixtureTime,
  getFixtureTimestamp,
} from '@covey/test/importers/exportFixtures';
import { getWarningCounts, TestImporter } from '@covey/test/importers/TestImporter';

let importer;

beforeEach(() => {
  importer = new TestImporter();
});

const CIPHERTEXT = 'n/7kgQCd8A==';
const IV = 'AAAAAAAAAAAAAAAAAAAAAA==';

const buildChatExport = (messages, collections = {}) =>
  buildSimplyPluralExport({ ...buildChatCollections(messages), ...collections });
const listTexts = () => importer.listRecords('Message').map(({ text }) => text);

it('skips encrypted chat and shows a sample of it', async () => {
  const report = await importer.importFile(
    buildChatExport([{ message: CIPHERTEXT, iv: IV }, { message: 'Never encrypted' }]),
  );

  expect(listTexts()).toEqual(['Never encrypted']);
  expect(report.encryptedMessageSamples).toEqual([CIPHERTEXT]);
  expect(getWarningCounts(report)).toEqual({ encryptedMessage: 1 });
});

it('imports chat that looks encrypted when the user asks for it', async () => {
  await importer.importFile(buildChatExport([{ message: 'test', iv: IV }]), {
    includesEncryptedMessages: true,
  });

  expect(listTexts()).toEqual(['test']);
});

it('reads "test" as plaintext beside a message that is not base64', async () => {
  await importer.importFile(
    buildChatExport([
      { message: 'test', iv: IV },
      { message: 'It works!', iv: IV },
    ]),
  );

  expect(listTexts()).toEqual(['test', 'It works!']);
});

it('reads a file with a dataExports key as plaintext', async () => {
  await importer.importFile(buildChatExport([{ message: 'test', iv: IV }], { dataExports: [] }));

  expect(listTexts()).toEqual(['test']);
});

it('replaces a mention with the name', async () => {
  await importer.importFile(buildChatExport([{ message: 'Hi <###@bo###> and <###@gone###>' }]));

  expect(listTexts()).toEqual(['Hi @Bo and @unknown']);
});

it('reads an empty replyTo as no reply', async () => {
  const report = await importer.importFile(buildChatExport([{ message: 'Hi', replyTo: '' }]));

  expect(report.warnings).toEqual([]);
});

it('ignores server announcements', async () => {
  await importer.importFile(
    buildChatExport([], { messages: [{ _id: 'news', message: 'Downtime' }] }),
  );

  expect(listTexts()).toEqual([]);
});

it('reads channel-keyed messages with sender and timestamp', async () => {
  const messages = {
    kitchen: [{ _id: 'message', message: 'Hi', sender: 'bo', timestamp: getFixtureTime(9) }],
  };

  await importer.importFile(buildChatExport([], { messages }));

  expect(importer.listRecords('Message')).toMatchObject([
    {
      channelId: importer.getByName('Channel', 'Kitchen').id,
      authorMemberId: importer.getMember('Bo').id,
      createdAt: getFixtureTimestamp(9),
    },
  ]);
});

it('reports channel categories as omitted', async () => {
  const report = await importer.importFile(
    buildChatExport([], { channelCategories: [{ _id: 'home', name: 'Home' }] }),
  );

  expect(getWarningCounts(report)).toEqual({ channelCategory: 1 });
});
