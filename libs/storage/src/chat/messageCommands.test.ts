import { randomUUID } from 'node:crypto';
import { DEFAULT_CHANNEL_ID, EMPTY_MESSAGE_DRAFT, type MessageInput } from '@covey/domain';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore, TEST_START_TIME } from '@covey/test/storage/createTestStore';
import { deleteRecord, setLocalValue, type RecordStore } from '../records';
import { editMessage, sendMessage, toggleMessageReaction } from './messageCommands';
import { getMessageDraft, getMessageDraftKey } from './messageDrafts';
import { getMessage } from './messageQueries';

let store: RecordStore;
let atlasId: string;
let beeId: string;

const sendAsAtlas = (values: Partial<MessageInput> = {}, channelId = DEFAULT_CHANNEL_ID) =>
  sendMessage(store, channelId, {
    authorMemberId: atlasId,
    text: 'Hello',
    replyToId: null,
    attachment: null,
    ...values,
  });

const buildVoice = (durationSec: number) => ({
  kind: 'voice' as const,
  path: `${randomUUID()}.m4a`,
  durationSec,
  waveform: [],
});

const saveDraft = (text: string) =>
  setLocalValue(store, getMessageDraftKey(DEFAULT_CHANNEL_ID), { ...EMPTY_MESSAGE_DRAFT, text });

beforeEach(() => {
  store = createTestStore();
  atlasId = insertTestRecord(store, 'Member').id;
  beeId = insertTestRecord(store, 'Member').id;
});

describe('sendMessage', () => {
  it('stores the trimmed text with its author', () => {
    const { id } = sendAsAtlas({ text: ' Hello\n' });

    expect(getMessage(store, id)).toMatchObject({
      text: 'Hello',
      authorMemberId: atlasId,
      editedAt: null,
    });
  });

  it('refuses a message with neither text nor attachment', () => {
    expect(() => sendAsAtlas({ text: ' ' })).toThrow('Write a message first.');
  });

  it('accepts a voice message of 300 seconds without text', () => {
    expect(sendAsAtlas({ text: '', attachment: buildVoice(300) }).text).toBeNull();
  });

  it('refuses a voice message of 301 seconds', () => {
    expect(() => sendAsAtlas({ attachment: buildVoice(301) })).toThrow('up to 5 minutes');
  });

  it('refuses an author who is not in the channel', () => {
    const channel = insertTestRecord(store, 'Channel', { memberIds: [beeId] });

    expect(() => sendAsAtlas({}, channel.id)).toThrow('Choose someone who is in this channel.');
  });

  it('refuses a deleted channel', () => {
    const channel = insertTestRecord(store, 'Channel');
    deleteRecord(store, 'Channel', channel.id);

    expect(() => sendAsAtlas({}, channel.id)).toThrow('This channel was deleted.');
  });

  it('deletes the draft of the channel', () => {
    saveDraft('Hello');

    sendAsAtlas();

    expect(getMessageDraft(store, DEFAULT_CHANNEL_ID)).toBeNull();
  });

  it('refuses 10,001 characters and keeps the draft', () => {
    const text = 'a'.repeat(10_001);
    saveDraft(text);

    expect(() => sendAsAtlas({ text })).toThrow('Use 10,000 characters or fewer.');
    expect(getMessageDraft(store, DEFAULT_CHANNEL_ID)?.text).toBe(text);
  });
});

describe('editMessage', () => {
  it('sets editedAt when the text changes', () => {
    const { id } = sendAsAtlas();

    editMessage(store, id, { text: 'Goodbye' });

    expect(getMessage(store, id)).toMatchObject({ text: 'Goodbye', editedAt: TEST_START_TIME });
  });

  it('sets editedAt when the author changes', () => {
    const { id } = sendAsAtlas();

    editMessage(store, id, { authorMemberId: beeId });

    expect(getMessage(store, id)).toMatchObject({
      authorMemberId: beeId,
      editedAt: TEST_START_TIME,
    });
  });

  it('leaves editedAt null when nothing changes', () => {
    const { id } = sendAsAtlas({ text: 'Hello' });

    editMessage(store, id, { text: 'Hello ' });

    expect(getMessage(store, id)?.editedAt).toBeNull();
  });

  it('refuses to empty a message that has no attachment', () => {
    expect(() => editMessage(store, sendAsAtlas().id, { text: '' })).toThrow(
      'Write a message first.',
    );
  });

  it('edits the text of a deleted author', () => {
    const { id } = sendAsAtlas();
    deleteRecord(store, 'Member', atlasId);

    editMessage(store, id, { text: 'Goodbye' });

    expect(getMessage(store, id)?.text).toBe('Goodbye');
  });

  it('refuses a new author who is not in the channel', () => {
    const { id } = sendAsAtlas({}, insertTestRecord(store, 'Channel', { memberIds: [atlasId] }).id);

    expect(() => editMessage(store, id, { authorMemberId: beeId })).toThrow(
      'Choose someone who is in this channel.',
    );
  });
});

describe('toggleMessageReaction', () => {
  it('stores the reaction without setting editedAt', () => {
    const { id } = sendAsAtlas();
    const reaction = { emoji: '💜', memberId: beeId };

    toggleMessageReaction(store, id, reaction);

    expect(getMessage(store, id)).toMatchObject({ reactions: [reaction], editedAt: null });
  });

  it('refuses a deleted message', () => {
    const { id } = sendAsAtlas();
    deleteRecord(store, 'Message', id);

    expect(() => toggleMessageReaction(store, id, { emoji: '💜', memberId: beeId })).toThrow(
      'That message was deleted.',
    );
  });
});
