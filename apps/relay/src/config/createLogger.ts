import type { RelayLogger } from '@covey/relay-server';
import winston from 'winston';

export function createLogger(): RelayLogger {
  return winston.createLogger({
    format: winston.format.printf(
      ({ level, message }) => `${new Date().toISOString()} ${level}: ${String(message)}`,
    ),
    // eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment -- winston types its Console class as an interface.
    transports: [new winston.transports.Console({ stderrLevels: ['error', 'warn'] })],
  });
}
