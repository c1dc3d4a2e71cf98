import { parseInput } from '../validation';
import { buildNewPollInput, pollInputSchema } from './pollInput';

function parsePoll(labels, question = 'Lunch?') {
  const options = labels.map((label) => ({ label }));
  return parseInput(pollInputSchema, { ...buildNewPollInput(), question, options });
}

function buildLabels(labelCount) {
  return Array.from({ length: labelCount }, (_, index) => `Option ${index}`);
}

describe('pollInputSchema', () => {
  it('rejects a blank question', () => {
    expect(() => parsePoll(['Soup', 'Rice'], ' ')).toThrow('Enter a question.');
  });

  it.each([2, 10])('accepts %d options', (optionCount) => {
    expect(parsePoll(buildLabels(optionCount)).options).toHaveLength(optionCount);
  });

  it('rejects 1 option', () => {
    expect(() => parsePoll(['Soup'])).toThrow('at least 2 options');
  });

  it('rejects 11 options', () => {
    expect(() => parsePoll(buildLabels(11))).toThrow('10 options at most');
  });

  it('reports a blank option when fewer than two are filled', () => {
    expect(() => parsePoll(['Soup', ' '])).toThrow(
      expect.objectContaining({ message: 'Enter an option.', field: 'options.1.label' }),
    );
  });

  it('drops a blank option when two others are filled', () => {
    expect(parsePoll(['Soup', '', 'Rice']).options).toEqual([{ label: 'Soup' }, { label: 'Rice' }]);
  });

  it('rejects options that differ only in case and surrounding spaces', () => {
    expect(() => parsePoll(['Soup', ' soup '])).toThrow('already in the list');
  });
});
