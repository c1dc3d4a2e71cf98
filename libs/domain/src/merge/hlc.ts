/** A hybrid logical clock. Its string form has a fixed width, so string order is clock order. */
export interface HlcParts {
  milliseconds: number;
  counter: number;
  /** 12 hexadecimal digits that identify the writing device. */
  nodeId: string;
}

export const NODE_ID_LENGTH = 12;
const MAX_COUNTER = 0xffff;

export function formatHlc({ milliseconds, counter, nodeId }: HlcParts): string {
  return [
    milliseconds.toString(16).padStart(12, '0'),
    counter.toString(16).padStart(4, '0'),
    nodeId,
  ].join('-');
}

export function parseHlc(hlc: string): HlcParts {
  const [milliseconds = '', counter = '', nodeId = ''] = hlc.split('-');
  return { milliseconds: parseInt(milliseconds, 16), counter: parseInt(counter, 16), nodeId };
}

export const ZERO_HLC = formatHlc({
  milliseconds: 0,
  counter: 0,
  nodeId: '0'.repeat(NODE_ID_LENGTH),
});

/**
 * Returns the clock of a user write to a record whose newest clock is `recordHlc`. No clock is
 * shared between records, so a wrong device date affects only the records written under it.
 */
export function createUserWriteHlc(recordHlc: string, now: Date, nodeId: string): string {
  const milliseconds = Math.max(now.getTime(), parseHlc(recordHlc).milliseconds + 1);
  return formatHlc({ milliseconds, counter: 0, nodeId });
}

/** Returns the clock of an automatic write: newer than `fieldHlc`, older than any later user write. */
export function createAutomaticWriteHlc(fieldHlc: string): string {
  const parts = parseHlc(fieldHlc);
  return formatHlc({ ...parts, counter: Math.min(parts.counter + 1, MAX_COUNTER) });
}

/** Returns the clock of an imported record: newer than a default, older than any user write. */
export function createImportHlc(nodeId: string): string {
  return formatHlc({ milliseconds: 1, counter: 0, nodeId });
}

export function getNewerHlc(first: string, second: string): string {
  return first > second ? first : second;
}
