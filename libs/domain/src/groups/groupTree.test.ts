import { findGroupMoveViolation } from './groupMoves';
import { buildGroupTree, listGroupSubtree, type GroupNode } from './groupTree';

function buildTree(parentIdsById: Record<string, string | null>) {
  return buildGroupTree(
    Object.entries(parentIdsById).map(([id, parentId]) => ({
      id,
      name: id,
      color: '#000000',
      parentId,
    })),
  );
}

function listPaths(nodes: GroupNode[]) {
  return nodes.map(({ id, ancestorIds }) => [...ancestorIds, id].join('/'));
}

describe('buildGroupTree', () => {
  it('lists groups depth first, with siblings in name order', () => {
    const tree = buildTree({ z: null, d: 'a', c: 'b', b: 'a', a: null });

    expect(listPaths(tree)).toEqual(['a', 'a/b', 'a/b/c', 'a/d', 'z']);
  });

  it('puts a group with a missing parent at the top level', () => {
    expect(buildTree({ a: 'missing' })).toMatchObject([{ id: 'a', parentId: null }]);
  });

  it('puts a group that is its own parent at the top level', () => {
    expect(listPaths(buildTree({ a: 'a' }))).toEqual(['a']);
  });

  it.each([
    { a: 'c', b: 'a', c: 'b' },
    { c: 'b', b: 'a', a: 'c' },
  ])('cuts the cycle %j at its smallest id', (parentIdsById) => {
    expect(listPaths(buildTree(parentIdsById))).toEqual(['a', 'a/b', 'a/b/c']);
  });

  it('keeps a group under a parent that is part of a cycle', () => {
    expect(listPaths(buildTree({ a: 'y', x: 'y', y: 'x' }))).toEqual(['x', 'x/y', 'x/y/a']);
  });

  it('keeps a fourth level', () => {
    expect(listPaths(buildTree({ a: null, b: 'a', c: 'b', d: 'c' }))).toContain('a/b/c/d');
  });
});

describe('listGroupSubtree', () => {
  it('returns a group and its descendants', () => {
    const tree = buildTree({ a: null, b: 'a', c: 'b', d: 'a' });

    expect(listPaths(listGroupSubtree(tree, 'b'))).toEqual(['a/b', 'a/b/c']);
  });
});

describe('findGroupMoveViolation', () => {
  const tree = buildTree({ a: null, b: 'a', c: 'b', x: null, y: 'x' });

  it.each([
    ['a move to the top level', 'b', null, null],
    ['a new group at the third level', null, 'b', null],
    ['a move of two levels under a top-level group', 'x', 'a', null],
    ['a move into the group itself', 'a', 'a', 'cycle'],
    ['a move into a descendant', 'a', 'c', 'cycle'],
    ['a new group at the fourth level', null, 'c', 'depthExceeded'],
    ['a move that takes a subgroup to the fourth level', 'x', 'b', 'depthExceeded'],
    ['a move into a deleted group', 'x', 'missing', 'missingParent'],
  ])('checks %s', (_, groupId, parentId, expectedViolation) => {
    expect(findGroupMoveViolation(tree, groupId, parentId)).toBe(expectedViolation);
  });
});
