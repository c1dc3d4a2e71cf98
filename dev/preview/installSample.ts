import { DeviceSettingsStore, type DeviceServices } from '@covey/mobile/core';
import { openSession } from '@covey/mobile/shell';
import { subDays } from 'date-fns/subDays';
import { saveSample, type SampleName } from '../sample-data/saveSample';

/** Replaces everything on the preview device with a sample. */
export async function installSample(services: DeviceServices, name: SampleName): Promise<void> {
  const now = new Date();
  const settings = new DeviceSettingsStore(services.settingsStorage);
  await services.deleteDatabase();

  const session = await openSession(services, settings);
  await saveSample(session, name, { now, seed: 1 });
  session.store.database.close();

  settings.setSetting('onboardedAt', now.toISOString());
  if (name === 'typical') settings.setSetting('lastBackupAt', subDays(now, 3).toISOString());
}
