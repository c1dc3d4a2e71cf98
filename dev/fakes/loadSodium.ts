import type { Sodium } from '@covey/crypto';
import sodium from 'libsodium-wrappers-sumo';

/** Resolves to libsodium's WebAssembly build, which stands in for the phone's native binding. */
export async function loadSodium(): Promise<Sodium> {
  await sodium.ready;
  return sodium;
}
