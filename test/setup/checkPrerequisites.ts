import { findChromium, MISSING_CHROMIUM_MESSAGE } from '../../apps/mobile-e2e/support/findChromium';
import { checkPostgres } from '../relay/testDatabase';

async function checkPrerequisites(): Promise<void> {
  const messages = [
    await checkPostgres(),
    findChromium() === undefined ? MISSING_CHROMIUM_MESSAGE : null,
  ];
  for (const message of messages) {
    if (message === null) continue;
    console.error(message);
    process.exitCode = 1;
  }
}

void checkPrerequisites();
