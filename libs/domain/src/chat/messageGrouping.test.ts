import { randomUUID } from 'node:crypto';
import { buildTestRecord } from '@covey/test/storage/buildTestRecord';
import { startsMessageGroup } from './messageGrouping';

const buildMessageAt = (time: string, values = {}) =>
  buildTestRecord('Message', { createdAt: `2027-01-08T${time}.000Z`, ...values });

it('starts a group at the first message', () => {
  expect(startsMessageGroup(buildMessageAt('12:00:00'), undefined)).toBe(true);
});

it('continues a group for the same author after five minutes', () => {
  expect(startsMessageGroup(buildMessageAt('12:05:00'), buildMessageAt('12:00:00'))).toBe(false);
});

it('starts a group after more than five minutes', () => {
  expect(startsMessageGroup(buildMessageAt('12:05:01'), buildMessageAt('12:00:00'))).toBe(true);
});

it('starts a group for another author', () => {
  const message = buildMessageAt('12:01:00', { authorMemberId: randomUUID() });

  expect(startsMessageGroup(message, buildMessageAt('12:00:00'))).toBe(true);
});

it('puts an edited message in a group of its own', () => {
  const editedMessage = buildMessageAt('12:01:00', { editedAt: '2027-01-08T13:00:00.000Z' });

  expect(startsMessageGroup(editedMessage, buildMessageAt('12:00:00'))).toBe(true);
  expect(startsMessageGroup(buildMessageAt('12:02:00'), editedMessage)).toBe(true);
});

it('starts a group at local midnight in Auckland', () => {
  setTimeZone('Pacific/Auckland');

  expect(startsMessageGroup(buildMessageAt('11:01:00'), buildMessageAt('10:59:00'))).toBe(true);
});
