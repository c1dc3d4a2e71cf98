import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 20_000;

export async function waitUntil(isConditionMet: () => boolean | Promise<boolean>): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isConditionMet())) {
    if (Date.now() > deadline) throw new Error(`Condition was not met within ${TIMEOUT_MS} ms`);
    await delay(POLL_INTERVAL_MS);
  }
}
