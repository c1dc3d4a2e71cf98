/** A problem that the operator can fix. Its message is the only line that the relay prints. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}

/** Runs one step of the startup and reports its failure as "`description`: cause". */
export async function runStartupStep<Result>(
  description: string,
  runStep: () => Promise<Result>,
): Promise<Result> {
  try {
    return await runStep();
  } catch (cause) {
    // The AggregateError of a host with several addresses has a code and an empty message.
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new StartupError(`${description}: ${message || String(code)}`, { cause });
  }
}
