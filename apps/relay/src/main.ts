import { createLogger } from './config/createLogger';
import { readRelayConfig } from './config/readRelayConfig';
import { startRelay } from './startRelay';
import { StartupError } from './StartupError';

const logger = createLogger();

/** The listeners stay, because Ctrl+C under npm delivers SIGINT twice. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runRelay(): Promise<void> {
  const relay = await startRelay(readRelayConfig(process.env), logger);
  const shutdownSignal = waitForShutdownSignal();
  logger.info(`Listening on port ${relay.port}`);

  logger.info(`Received ${await shutdownSignal}, shutting down`);
  await relay.close();
}

runRelay().catch((error: unknown) => {
  if (!(error instanceof StartupError)) throw error;
  logger.error(error.message);
  process.exitCode = 1;
});
