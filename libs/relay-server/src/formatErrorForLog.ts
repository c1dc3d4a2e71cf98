/** Returns an error's class and code. Its message is omitted, since it can quote a row's values. */
export function formatErrorForLog(error: unknown): string {
  if (typeof error !== 'object' || error === null) return typeof error;
  const name = error.constructor.name;
  return 'code' in error && typeof error.code === 'string' ? `${name} ${error.code}` : name;
}
