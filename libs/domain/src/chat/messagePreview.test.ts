import { getMessagePreview } from './messagePreview';

const attachment = { kind: 'image', path: 'photo.jpg', aspectRatio: 1 } as const;

it('puts the text on one line', () => {
  expect(getMessagePreview({ text: 'Lunch:\n\nsoup', attachment: null })).toBe('Lunch: soup');
});

it('names an attachment that has no text', () => {
  expect(getMessagePreview({ text: null, attachment })).toBe('Photo');
});

it('names the attachment before its caption', () => {
  expect(getMessagePreview({ text: 'The heron', attachment })).toBe('Photo · The heron');
});

it('truncates long text without splitting a surrogate pair', () => {
  expect(getMessagePreview({ text: `a${'🌿'.repeat(200)}`, attachment: null })).toBe(
    `a${'🌿'.repeat(159)}…`,
  );
});
