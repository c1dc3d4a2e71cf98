import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
} from './textSchemas';
import { parseInput } from './ValidationError';

it('counts a decorative letter as one character', () => {
  expect(parseInput(createTextSchema(3), '𝓐𝓾𝓻')).toBe('𝓐𝓾𝓻');
});

it('refuses text over the limit instead of truncating it', () => {
  expect(() => parseInput(createTextSchema(3), 'Wren')).toThrow('Use 3 characters or fewer.');
});

it('refuses required text that is only whitespace', () => {
  expect(() => parseInput(createRequiredTextSchema(60, 'Enter a name.'), '  ')).toThrow(
    'Enter a name.',
  );
});

it('turns empty optional text into null', () => {
  expect(parseInput(createOptionalTextSchema(60), ' ')).toBeNull();
});
