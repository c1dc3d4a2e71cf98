import { createRequiredTextSchema, MAX_NAME_LENGTH, parseInput, type Device } from '@covey/domain';
import { z } from 'zod';
import { listStoredRecordIds } from '../payloads';
import {
  getLocalValue,
  setLocalValue,
  type LocalValueKey,
  type RecordReader,
  type RecordStore,
} from '../records';
import { getSyncState } from './syncState';

export const deviceInputSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name for this device.'),
});

export type DeviceInput = z.input<typeof deviceInputSchema>;

export interface PairedDevice extends Device {
  isThisDevice: boolean;
  /** Epoch milliseconds of the newest edit received from that device, if any. */
  lastChangeAt: number | null;
}

function getLastChangeKey(deviceId: string): LocalValueKey<number> {
  return { table: 'LocalValue', id: `deviceLastChangeAt/${deviceId}`, schema: z.number() };
}

/** Returns this device first, then the others in pairing order. */
export function listPairedDevices(reader: RecordReader): PairedDevice[] {
  const thisDeviceId = getSyncState(reader)?.deviceId;
  return reader
    .findRecords('Device', { orderBy: { pairedAt: 'asc', id: 'asc' } })
    .map((device) => ({
      ...device,
      isThisDevice: device.id === thisDeviceId,
      lastChangeAt: getLocalValue(reader, getLastChangeKey(device.id)),
    }))
    .sort((first, second) => Number(second.isThisDevice) - Number(first.isThisDevice));
}

export function renameDevice(store: RecordStore, deviceId: string, input: DeviceInput): void {
  store.updateRecord('Device', deviceId, parseInput(deviceInputSchema, input));
}

export function recordDeviceChange(store: RecordStore, deviceId: string, changedAt: number): void {
  const key = getLastChangeKey(deviceId);
  // The sender's date may be wrong, and a time in the future would never be replaced.
  const boundedTime = Math.min(changedAt, store.getNow().getTime());
  if (boundedTime > (getLocalValue(store, key) ?? 0)) setLocalValue(store, key, boundedTime);
}

/** Leaves no tombstones, because a device list must not reach the next group. */
export function clearPairedDevices(store: RecordStore): void {
  store.runTransaction(() => {
    for (const deviceId of listStoredRecordIds(store, 'Device')) {
      store.database.deleteRecord('Device', deviceId);
      setLocalValue(store, getLastChangeKey(deviceId), null);
    }
  });
}
