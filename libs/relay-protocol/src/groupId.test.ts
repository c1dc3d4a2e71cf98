import { formatGroupId } from './groupId';

it('formats the first 16 bytes with the version and variant bits of a version 8 UUID', () => {
  const hash = Uint8Array.from({ length: 64 }, (_, index) => 0xf0 + index);

  expect(formatGroupId(hash)).toBe('f0f1f2f3-f4f5-86f7-b8f9-fafbfcfdfeff');
});

it('rejects a hash of another length', () => {
  expect(() => formatGroupId(new Uint8Array(32))).toThrow('must be 64 bytes, received 32');
});
