import { buildSearchExcerpt, findBestMatchingLine } from './searchExcerpts';

describe('findBestMatchingLine', () => {
  it('prefers the line with the most terms', () => {
    expect(findBestMatchingLine('A card\nThe library card\nA library', ['library', 'card'])).toBe(
      'The library card',
    );
  });

  it('falls back to the first line that is not blank', () => {
    expect(findBestMatchingLine('\n  \nFirst\nSecond', ['title'])).toBe('First');
  });
});

describe('buildSearchExcerpt', () => {
  it('keeps a short line whole', () => {
    expect(buildSearchExcerpt('Lunch is in the fridge', ['fridge'])).toBe('Lunch is in the fridge');
  });

  it('starts at a word shortly before a late match', () => {
    const line = 'The light was good, so I stayed out longer than planned and drew the heron.';

    expect(buildSearchExcerpt(line, ['heron'])).toBe('…than planned and drew the heron.');
  });

  it('keeps context in a script without spaces', () => {
    expect(buildSearchExcerpt(`${'あ'.repeat(80)}桜`, ['桜'])).toBe(`…${'あ'.repeat(32)}桜`);
  });

  it('ends a long line between code points', () => {
    expect(buildSearchExcerpt(`a${'🦊'.repeat(200)}`, ['a'])).toBe(`a${'🦊'.repeat(159)}…`);
  });
});
