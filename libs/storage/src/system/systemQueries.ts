import { SYSTEM_ID, type System } from '@covey/domain';
import type { RecordReader } from '../records';

export function getSystem(reader: RecordReader): System {
  const system = reader.getRecordOrTombstone('System', SYSTEM_ID);
  if (system === null) throw new Error(`No System record has id ${SYSTEM_ID}`);
  return system;
}
