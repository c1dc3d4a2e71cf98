import { randomUUID } from 'node:crypto';
import {
  buildNewMemberInput,
  MAX_CUSTOM_FIELD_COUNT,
  MAX_CUSTOM_FIELD_TOTAL_TEXT_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PRONOUNS_LENGTH,
  MAX_ROLE_COUNT,
} from '@covey/domain';
import { createTestStore } from '@covey/test/storage/createTestStore';
import { encodeRecordBatches, MAX_PAYLOAD_BYTE_LENGTH } from '../payloads';
import { createMember } from './memberCommands';

// JSON escapes a control character as six bytes, more than any other character takes.
const LARGEST_CHARACTER = '\u0001';

it('keeps a member at every limit within one sync payload', () => {
  const store = createTestStore();
  const { id } = createMember(store, {
    ...buildNewMemberInput(0),
    name: LARGEST_CHARACTER.repeat(MAX_NAME_LENGTH),
    emoji: LARGEST_CHARACTER.repeat(MAX_NAME_LENGTH),
    pronouns: LARGEST_CHARACTER.repeat(MAX_PRONOUNS_LENGTH),
    description: LARGEST_CHARACTER.repeat(MAX_DESCRIPTION_LENGTH),
    avatarPath: `${randomUUID()}.jpg`,
    roles: Array.from({ length: MAX_ROLE_COUNT }, (_, index) =>
      String(index).padEnd(MAX_NAME_LENGTH, LARGEST_CHARACTER),
    ),
    customFields: Array.from({ length: MAX_CUSTOM_FIELD_COUNT }, () => ({
      fieldId: randomUUID(),
      value: LARGEST_CHARACTER.repeat(MAX_CUSTOM_FIELD_TOTAL_TEXT_LENGTH / MAX_CUSTOM_FIELD_COUNT),
    })),
  });
  // After an edit, every other field, role and value has a clock of its own.
  const record = store.updateRecord('Member', id, { archived: true });

  const [batch] = encodeRecordBatches([{ type: 'Member', record }]);

  expect(batch!.payload.length).toBeLessThan(MAX_PAYLOAD_BYTE_LENGTH);
});
