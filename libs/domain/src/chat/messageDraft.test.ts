import { EMPTY_MESSAGE_DRAFT, isMessageDraftEmpty, isMessageDraftSendable } from './messageDraft';

it('treats whitespace and a speaker as an empty draft', () => {
  expect(isMessageDraftEmpty({ ...EMPTY_MESSAGE_DRAFT, text: ' \n', speakerId: 'atlas' })).toBe(
    true,
  );
});

it('treats a reply without text as a draft', () => {
  expect(isMessageDraftEmpty({ ...EMPTY_MESSAGE_DRAFT, replyToId: 'message' })).toBe(false);
});

it('cannot send a reply without text', () => {
  expect(isMessageDraftSendable({ ...EMPTY_MESSAGE_DRAFT, replyToId: 'message' })).toBe(false);
});

it('can send an attachment without text', () => {
  const attachment = { kind: 'gif', url: 'https://gifs.example/a.gif' } as const;

  expect(isMessageDraftSendable({ ...EMPTY_MESSAGE_DRAFT, attachment })).toBe(true);
});
