import { NOT_SURE_MEMBER_ID } from '../records';
import { getMemberInitial } from './memberSummary';

it.each([
  ['cass', 'C'],
  ['✧ 𝓐𝓾𝓻𝓸𝓻𝓪 ✧', 'A'],
  ['e\u0301lan', 'É'],
  ['さくら', 'さ'],
  ['???', null],
])('takes the initial of %s as %s', (name, expectedInitial) => {
  expect(getMemberInitial({ name })).toBe(expectedInitial);
});

it('shows a question mark for "Not sure"', () => {
  expect(getMemberInitial({ id: NOT_SURE_MEMBER_ID, name: 'Not sure' })).toBe('?');
});
