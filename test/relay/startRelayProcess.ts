import { spawn } from 'node:child_process';
import { join } from 'node:path';

const REPOSITORY_DIRECTORY = join(__dirname, '../..');

export interface RelayProcessOptions {
  databaseUrl: string;
  /** Defaults to a free port. Pass a stopped relay's port to restart it. */
  port?: number;
  environment?: Record<string, string>;
}

export interface RelayProcess {
  url: string;
  port: number;
  /** Everything written to stdout and stderr so far. */
  getOutput(): string;
  /** Sends SIGTERM and resolves to the exit code. */
  stop(): Promise<number | null>;
  /** Sends SIGKILL, as in a crash. */
  kill(): Promise<void>;
}

/** Runs the production entry point on a loopback port. Rejects with its output if it exits. */
export async function startRelayProcess(options: RelayProcessOptions): Promise<RelayProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'apps/relay/src/main.ts'], {
    cwd: REPOSITORY_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: options.databaseUrl,
      HOST: '127.0.0.1',
      PORT: String(options.port ?? 0),
      ...options.environment,
    },
  });
  const exitCode = new Promise<number | null>((resolve) => child.once('close', resolve));

  let output = '';
  const port = await new Promise<number>((resolve, reject) => {
    const handleOutput = (data: Buffer): void => {
      output += data.toString();
      const match = /Listening on port (\d+)\n/.exec(output);
      if (match !== null) resolve(Number(match[1]));
    };
    child.stdout.on('data', handleOutput);
    child.stderr.on('data', handleOutput);
    void exitCode.then((code) =>
      reject(new Error(`Relay exited with code ${String(code)}: ${output}`)),
    );
  });

  return {
    url: `http://127.0.0.1:${port}`,
    port,
    getOutput: () => output,
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
    async kill() {
      child.kill('SIGKILL');
      await exitCode;
    },
  };
}
