import { ZERO_HLC } from '../merge/hlc';
import { buildRecord } from '../merge/recordWrites';
import { BLANK_FIELDS, EPOCH_TIMESTAMP } from './blankFields';
import { DEFAULT_CHANNEL_ID, NOT_SURE_MEMBER_ID, SYSTEM_ID } from './recordIds';
import { SYSTEM_FEATURES } from './recordSchemas';
import type { System, TypedRecord } from './recordTypes';

// The zero clock makes a default lose to any edit, whichever device was installed last.
const DEFAULT_METADATA = { createdAt: EPOCH_TIMESTAMP, hlc: ZERO_HLC };

export const DEFAULT_SYSTEM: System = buildRecord(
  'System',
  { ...BLANK_FIELDS.System, enabledFeatures: [...SYSTEM_FEATURES] },
  { ...DEFAULT_METADATA, id: SYSTEM_ID },
);

/** The records that every database starts with. */
export const DEFAULT_RECORDS: TypedRecord[] = [
  { type: 'System', record: DEFAULT_SYSTEM },
  {
    type: 'Channel',
    record: buildRecord(
      'Channel',
      { name: 'System', memberIds: [] },
      { ...DEFAULT_METADATA, id: DEFAULT_CHANNEL_ID },
    ),
  },
  {
    type: 'Member',
    record: buildRecord(
      'Member',
      { ...BLANK_FIELDS.Member, name: 'Not sure', isCustomFront: true },
      { ...DEFAULT_METADATA, id: NOT_SURE_MEMBER_ID },
    ),
  },
];
