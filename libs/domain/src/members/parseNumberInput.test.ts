import { parseNumberInput } from './parseNumberInput';

it.each([
  ['34', 34],
  [' 0 ', 0],
  ['1.5', 1.5],
  ['1,5', 1.5],
  [',5', 0.5],
  ['0,125', 0.125],
  ['-3', -3],
  ['−2,75', -2.75],
  ['１２', 12],
])('parses "%s" as %d', (input, expectedNumber) => {
  expect(parseNumberInput(input)).toBe(expectedNumber);
});

it('parses blank text as null', () => {
  expect(parseNumberInput('  ')).toBeNull();
});

it.each(['twelve', '12ish', '1e5', '0x10', 'Infinity', '-', '1,2,3', '1.000,5', '20-25', '10²'])(
  'refuses "%s"',
  (input) => {
    expect(() => parseNumberInput(input)).toThrow('Enter a number');
  },
);

it('names both readings of a comma before three digits', () => {
  expect(() => parseNumberInput('1,250')).toThrow('Enter 1250 or 1.250.');
});

it('refuses a number that would be rounded', () => {
  expect(() => parseNumberInput('9007199254740993')).toThrow('Use 15 digits or fewer.');
});
