import type { RelayLimits } from '@covey/relay-protocol';
import { readRelayConfig } from '../../apps/relay/src/config/readRelayConfig';
import { startRelay } from '../../apps/relay/src/startRelay';

export interface PostgresRelay {
  url: string;
  logLines: string[];
  close(): Promise<void>;
}

/** Runs the production relay inside the test's process, on a loopback port. */
export async function startPostgresRelay(
  databaseUrl: string,
  limits: Partial<RelayLimits> = {},
): Promise<PostgresRelay> {
  const config = readRelayConfig({ DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0' });
  const logLines: string[] = [];
  const writeLine = (line: string): number => logLines.push(line);
  const relay = await startRelay(
    { ...config, limits: { ...config.limits, ...limits } },
    { info: writeLine, warn: writeLine, error: writeLine },
  );
  return { url: `http://127.0.0.1:${relay.port}`, logLines, close: () => relay.close() };
}
