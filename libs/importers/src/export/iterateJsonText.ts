import { isJsonObject } from '../parsing/jsonValues';

/** An array whose rows are produced while it is written, so they are never all in memory. */
export class StreamedArray {
  constructor(readonly rows: Iterable<object>) {}
}

/** Yields the JSON text of `value` in pieces. Each row of a `StreamedArray` is one piece. */
export function* iterateJsonText(value: unknown): Generator<string> {
  let separator = '';
  if (value instanceof StreamedArray) {
    yield '[';
    for (const row of value.rows) {
      yield `${separator}\n${JSON.stringify(row)}`;
      separator = ',';
    }
    yield ']';
  } else if (isJsonObject(value)) {
    yield '{';
    for (const [key, property] of Object.entries(value)) {
      yield `${separator}\n${JSON.stringify(key)}:`;
      yield* iterateJsonText(property);
      separator = ',';
    }
    yield '}';
  } else {
    yield JSON.stringify(value);
  }
}
