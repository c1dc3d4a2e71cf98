import { buildTestRecord } from '@covey/test/storage/buildTestRecord';
import fc from 'fast-check';
import { mergeRecord } from './mergeRecord';
import { applyAutomaticEdit, applyDeletionState, applyPurge, applyUserEdit } from './recordWrites';

const NODE_IDS = ['00000000000a', '00000000000b', '00000000000c'];
const PURGE_TIME = '2027-02-07T12:00:00.000Z';
const MEMBER = buildTestRecord('Member', { name: 'Wren', roles: ['Host'] });

function buildContext({ node = 0, minute }) {
  return { nodeId: NODE_IDS[node], now: new Date(Date.UTC(2027, 0, 8, 12, minute)) };
}

function editRecord(record, values, writer) {
  return applyUserEdit(record, { values, baseline: record }, buildContext(writer));
}

function deleteRecord(record, writer) {
  return applyDeletionState(record, PURGE_TIME, buildContext(writer));
}

it('keeps concurrent edits of different fields', () => {
  const renamed = editRecord(MEMBER, { name: 'Juno' }, { minute: 1 });
  const withPronouns = editRecord(MEMBER, { pronouns: 'she' }, { node: 1, minute: 2 });

  expect(mergeRecord(renamed, withPronouns)).toMatchObject({ name: 'Juno', pronouns: 'she' });
});

it('keeps the later edit of one field', () => {
  const earlier = editRecord(MEMBER, { name: 'Zed' }, { node: 1, minute: 1 });
  const later = editRecord(MEMBER, { name: 'Atlas' }, { minute: 2 });

  expect(mergeRecord(later, earlier).name).toBe('Atlas');
});

it('keeps concurrent additions to a set', () => {
  const withCook = editRecord(MEMBER, { roles: ['Host', 'Cook'] }, { minute: 1 });
  const withArtist = editRecord(MEMBER, { roles: ['Host', 'Artist'] }, { node: 1, minute: 2 });

  expect(mergeRecord(withCook, withArtist).roles).toEqual(['Host', 'Cook', 'Artist']);
});

it('keeps a removed set element removed', () => {
  expect(mergeRecord(MEMBER, editRecord(MEMBER, { roles: [] }, { minute: 1 })).roles).toEqual([]);
});

it('keeps the order of set elements that one write added', () => {
  const edited = editRecord(MEMBER, { roles: ['Protector', 'Planner'] }, { minute: 1 });

  expect(mergeRecord(MEMBER, edited).roles).toEqual(['Protector', 'Planner']);
});

it('prefers a tombstone to an older edit', () => {
  const edited = editRecord(MEMBER, { name: 'Juno' }, { minute: 1 });

  expect(mergeRecord(edited, deleteRecord(MEMBER, { node: 1, minute: 2 })).deleted).toBe(true);
});

it('returns all content when an edit is newer than a purged tombstone', () => {
  const purged = applyPurge('Member', deleteRecord(MEMBER, { minute: 1 }));
  const edited = editRecord(MEMBER, { pronouns: 'they' }, { node: 1, minute: 2 });

  expect(mergeRecord(purged, edited)).toEqual(edited);
});

it('prefers any user edit to an automatic edit', () => {
  const automatic = applyAutomaticEdit(MEMBER, { name: 'Zed' });
  const edited = editRecord(MEMBER, { name: 'Atlas' }, { minute: -600 });

  expect(mergeRecord(automatic, edited).name).toBe('Atlas');
});

describe('for any three replicas', () => {
  const nodeArbitrary = fc.integer({ min: 0, max: 2 });
  const stepArbitrary = fc.record({
    kind: fc.constantFrom('edit', 'edit', 'delete', 'purge', 'merge'),
    node: nodeArbitrary,
    sourceNode: nodeArbitrary,
    minute: fc.integer({ min: -2, max: 5 }),
    values: fc.record(
      {
        name: fc.constantFrom('Wren', 'Juno'),
        roles: fc.shuffledSubarray(['Host', 'Cook', 'a/b', 'Artist']),
      },
      { requiredKeys: [] },
    ),
  });

  function applyStep(replicas, step) {
    const record = replicas[step.node];
    const results = {
      edit: editRecord(record, step.values, step),
      delete: deleteRecord(record, step),
      purge: record.deleted ? applyPurge('Member', record) : record,
      merge: mergeRecord(record, replicas[step.sourceNode]),
    };
    return replicas.with(step.node, results[step.kind]);
  }

  const replicasArbitrary = fc
    .array(stepArbitrary, { maxLength: 20, size: 'max' })
    .map((steps) => steps.reduce(applyStep, [MEMBER, MEMBER, MEMBER]));

  it('is commutative', () => {
    fc.assert(
      fc.property(replicasArbitrary, ([first, second]) => {
        expect(mergeRecord(first, second)).toEqual(mergeRecord(second, first));
      }),
    );
  });

  it('is associative', () => {
    fc.assert(
      fc.property(replicasArbitrary, ([first, second, third]) => {
        expect(mergeRecord(mergeRecord(first, second), third)).toEqual(
          mergeRecord(first, mergeRecord(second, third)),
        );
      }),
    );
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(replicasArbitrary, ([record]) => {
        expect(mergeRecord(record, record)).toEqual(record);
      }),
    );
  });
});
