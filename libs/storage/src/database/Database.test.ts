import { InMemoryEngine } from '@covey/dev/fakes/InMemoryEngine';
import { describeOnRealm } from '@covey/test/storage/describeOnRealm';
import { Database } from './Database';

function buildRow(id, values = {}) {
  return {
    id,
    groupId: '',
    deviceId: '',
    relayUrl: '',
    lastCursor: 0,
    lastNonce: '',
    lastSyncedAt: null,
    ...values,
  };
}

function defineContractTests(createEngine) {
  let database;

  function insertRows(...rows) {
    database.runTransaction(() => rows.forEach((row) => database.upsertRecord('SyncState', row)));
  }

  function findIds(query) {
    return database
      .findRecords('SyncState', { orderBy: { id: 'asc' }, ...query })
      .map(({ id }) => id);
  }

  beforeEach(() => {
    database = new Database(createEngine());
    insertRows(
      buildRow('a', { lastCursor: 3, relayUrl: 'north', lastSyncedAt: 100 }),
      buildRow('b', { lastCursor: 1, relayUrl: 'south' }),
      buildRow('c', { lastCursor: 3, relayUrl: 'north west', lastSyncedAt: 300 }),
    );
  });

  it('returns a row as a plain object', () => {
    expect(database.getRecord('SyncState', 'b')).toStrictEqual(
      buildRow('b', { lastCursor: 1, relayUrl: 'south' }),
    );
  });

  it('returns null for an unknown id', () => {
    expect(database.getRecord('SyncState', 'z')).toBeNull();
  });

  it('returns only the selected columns', () => {
    expect(
      database.findRecords('SyncState', { where: { id: 'b' }, select: ['lastCursor'] }),
    ).toEqual([{ lastCursor: 1 }]);
  });

  it('keeps the columns that an update omits', () => {
    database.runTransaction(() => database.updateColumns('SyncState', 'a', { lastSyncedAt: null }));

    expect(database.getRecord('SyncState', 'a')).toEqual(
      buildRow('a', { lastCursor: 3, relayUrl: 'north' }),
    );
  });

  it('rejects an update of an unknown id', () => {
    const updateUnknownRow = () => database.updateColumns('SyncState', 'z', { lastCursor: 1 });

    expect(() => database.runTransaction(updateUnknownRow)).toThrow('No SyncState row has id z');
  });

  it('updates a row that was deleted and inserted again after its last read', () => {
    database.runTransaction(() => {
      database.getRecord('SyncState', 'a');
      database.deleteRecord('SyncState', 'a');
      database.upsertRecord('SyncState', buildRow('a'));
      database.updateColumns('SyncState', 'a', { lastCursor: 9 });
    });

    expect(database.getRecord('SyncState', 'a').lastCursor).toBe(9);
  });

  it('rejects an update of a row that was read before its insert was rolled back', () => {
    const insertReadAndThrow = () => {
      database.upsertRecord('SyncState', buildRow('z'));
      database.getRecord('SyncState', 'z');
      throw new Error('Aborted');
    };
    const updateRow = () => database.updateColumns('SyncState', 'z', { lastCursor: 1 });
    expect(() => database.runTransaction(insertReadAndThrow)).toThrow('Aborted');

    expect(() => database.runTransaction(updateRow)).toThrow('No SyncState row has id z');
  });

  it('clears a column when an upsert writes null', () => {
    insertRows(buildRow('a', { lastSyncedAt: null }));

    expect(database.getRecord('SyncState', 'a').lastSyncedAt).toBeNull();
  });

  it.each([
    [{ lastCursor: 3 }, ['a', 'c']],
    [{ lastCursor: undefined }, ['a', 'b', 'c']],
    [{ lastSyncedAt: null }, ['b']],
    [{ lastSyncedAt: { not: null } }, ['a', 'c']],
    [{ lastSyncedAt: { not: 100 } }, ['b', 'c']],
    [{ lastSyncedAt: { gt: 100 } }, ['c']],
    [{ lastSyncedAt: { gte: 100, lt: 300 } }, ['a']],
    [{ lastSyncedAt: { lte: 300 } }, ['a', 'c']],
    [{ id: { gte: 'b' } }, ['b', 'c']],
    [{ id: { in: ['a', 'b'] } }, ['a', 'b']],
    [{ id: { in: [] } }, []],
    [{ relayUrl: { in: [] } }, []],
    [{ relayUrl: { containsAll: ['west', 'nor'] } }, ['c']],
    [{ relayUrl: { containsAll: ['North'] } }, []],
    [{ relayUrl: { containsAll: [] } }, ['a', 'b', 'c']],
    [{ relayUrl: { containsAll: ['" OR TRUEPREDICATE OR id == "'] } }, []],
    [{ lastCursor: 3, relayUrl: 'north' }, ['a']],
  ])('matches %j to the ids %j', (where, expectedIds) => {
    expect(findIds({ where })).toEqual(expectedIds);
  });

  it('sorts by several columns before it applies the limit', () => {
    expect(findIds({ orderBy: { lastCursor: 'desc', id: 'desc' }, limit: 2 })).toEqual(['c', 'a']);
  });

  it('sorts null before every value', () => {
    expect(findIds({ orderBy: { lastSyncedAt: 'asc' } })).toEqual(['b', 'a', 'c']);
  });

  it('counts matching rows', () => {
    expect(database.countRecords('SyncState', { lastCursor: 3 })).toBe(2);
  });

  it('deletes a row', () => {
    database.runTransaction(() => database.deleteRecord('SyncState', 'a'));

    expect(findIds()).toEqual(['b', 'c']);
  });

  it('stores a lone surrogate as U+FFFD', () => {
    insertRows(buildRow('a', { relayUrl: 'x\ud83d 🌿' }));

    expect(database.getRecord('SyncState', 'a').relayUrl).toBe('x\ufffd 🌿');
  });

  it('rolls back every write of a transaction that throws', () => {
    const writeThenThrow = () => {
      database.upsertRecord('SyncState', buildRow('d'));
      database.deleteRecord('SyncState', 'a');
      throw new Error('interrupted');
    };

    expect(() => database.runTransaction(writeThenThrow)).toThrow('interrupted');
    expect(findIds()).toEqual(['a', 'b', 'c']);
  });

  it('rolls back an asynchronous transaction that rejects after yielding', async () => {
    const transaction = database.runAsyncTransaction(async () => {
      database.upsertRecord('SyncState', buildRow('d'));
      await new Promise((resolve) => setTimeout(resolve, 0));
      throw new Error('interrupted');
    });

    await expect(transaction).rejects.toThrow('interrupted');
    expect(findIds()).toEqual(['a', 'b', 'c']);
  });

  it('refuses a nested transaction', () => {
    expect(() => database.runTransaction(() => insertRows(buildRow('d')))).toThrow('already open');
  });

  it('refuses a write outside a transaction', () => {
    expect(() => database.upsertRecord('SyncState', buildRow('d'))).toThrow(
      'outside a transaction',
    );
  });

  it('notifies a listener once per commit, with the changed tables', () => {
    const listener = jest.fn();
    database.subscribeToChanges(listener);

    insertRows(buildRow('d'), buildRow('e'));

    expect(listener.mock.calls).toEqual([[new Set(['SyncState'])]]);
  });
}

describe('Database in memory', () => {
  defineContractTests(() => new InMemoryEngine());
});

describeOnRealm('Database', (getRealms) =>
  defineContractTests(() => getRealms().openRealmEngine()),
);
