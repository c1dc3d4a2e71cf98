import { DEFAULT_CHANNEL_ID, type Message } from '@covey/domain';
import { insertTestRecord } from '@covey/test/storage/buildTestRecord';
import { createTestStore } from '@covey/test/storage/createTestStore';
import { deleteRecord, type RecordStore } from '../records';
import { getMessageQuote, listNewerMessages, listOlderMessages } from './messageQueries';

const channelId = DEFAULT_CHANNEL_ID;

let store: RecordStore;
let messages: Message[];

const getDayTime = (day: number) => Date.UTC(2027, 0, day);

function readPages(listMessages: typeof listOlderMessages, anchorTime: number | null) {
  const pages = [];
  let cursor: number | null = null;
  do {
    const page = listMessages(store, { cursor, limit: 2 }, { channelId, anchorTime });
    pages.push(page.records.map(({ text }) => Number(text)));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return pages;
}

beforeEach(() => {
  store = createTestStore();
  messages = [1, 2, 3, 4, 5, 6].map((day) =>
    insertTestRecord(store, 'Message', {
      channelId,
      text: String(day),
      createdAt: new Date(getDayTime(day)).toISOString(),
    }),
  );
});

describe('listOlderMessages', () => {
  it('pages from the newest message when there is no anchor', () => {
    expect(readPages(listOlderMessages, null)).toEqual([
      [6, 5],
      [4, 3],
      [2, 1],
    ]);
  });

  it('starts with the message at anchorTime', () => {
    expect(readPages(listOlderMessages, getDayTime(3))).toEqual([[3, 2], [1]]);
  });

  it('skips the messages of other channels', () => {
    insertTestRecord(store, 'Message', {
      channelId: insertTestRecord(store, 'Channel').id,
      text: '7',
    });

    expect(readPages(listOlderMessages, null).flat()).toEqual([6, 5, 4, 3, 2, 1]);
  });
});

describe('listNewerMessages', () => {
  it('starts after the message at anchorTime', () => {
    expect(readPages(listNewerMessages, getDayTime(3))).toEqual([[4, 5], [6]]);
  });

  it('is empty when there is no anchor', () => {
    expect(readPages(listNewerMessages, null)).toEqual([[]]);
  });
});

describe('getMessageQuote', () => {
  it('previews the quoted message', () => {
    expect(getMessageQuote(store, channelId, messages[0]!.id)?.preview).toBe('1');
  });

  it('returns null for a deleted message', () => {
    deleteRecord(store, 'Message', messages[0]!.id);

    expect(getMessageQuote(store, channelId, messages[0]!.id)).toBeNull();
  });

  it('returns null for a message of another channel', () => {
    expect(
      getMessageQuote(store, insertTestRecord(store, 'Channel').id, messages[0]!.id),
    ).toBeNull();
  });
});
