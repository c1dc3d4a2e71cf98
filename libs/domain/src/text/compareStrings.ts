const NAME_COLLATOR = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

/** Compares by UTF-16 code unit. Use it for ids, clocks and timestamps. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Compares in the alphabetical order of the device's locale. Use it for text that users read. */
export function compareNames(first: string, second: string): number {
  return NAME_COLLATOR.compare(first, second);
}
