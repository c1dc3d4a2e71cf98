import { parseInput } from '../validation';
import { buildNewMemberInput, memberInputSchema, type MemberInput } from './memberInput';

function parseMember(values: Partial<MemberInput>) {
  return parseInput(memberInputSchema, { ...buildNewMemberInput(0), name: 'Wren', ...values });
}

it('needs only a name', () => {
  expect(parseMember({ name: '  Wren ' }).name).toBe('Wren');
});

it('refuses a blank name', () => {
  expect(() => parseMember({ name: '   ' })).toThrow('Enter a name.');
});

it('accepts a name of 60 decorative letters', () => {
  expect(parseMember({ name: '𝓐'.repeat(60) }).name).toBe('𝓐'.repeat(60));
});

it.each([
  ['name', 61, 'Use 60 characters or fewer.'],
  ['pronouns', 101, 'Use 100 characters or fewer.'],
  ['description', 20_001, 'Use 20,000 characters or fewer.'],
])('refuses %s of %i characters', (field, length, expectedMessage) => {
  expect(() => parseMember({ [field]: 'a'.repeat(length) })).toThrow(expectedMessage);
});

it('stores blank optional text as null', () => {
  expect(parseMember({ pronouns: ' ', description: '' })).toMatchObject({
    pronouns: null,
    description: null,
  });
});

it('suggests different colors for consecutive members', () => {
  expect(buildNewMemberInput(0).color).not.toBe(buildNewMemberInput(1).color);
});
