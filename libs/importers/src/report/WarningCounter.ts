import { WARNING_TEXTS, type WarningCode, type WarningText } from './warningTexts';

export interface ImportWarning extends WarningText {
  code: WarningCode;
  count: number;
}

/** Counts repairs and omissions. It holds no content of the file. */
export class WarningCounter {
  private readonly counts: Map<WarningCode, number>;

  constructor(initialWarnings?: WarningCounter) {
    this.counts = new Map(initialWarnings?.counts);
  }

  addWarning(code: WarningCode, count = 1): void {
    this.counts.set(code, (this.counts.get(code) ?? 0) + count);
  }

  listWarnings(): ImportWarning[] {
    return (Object.keys(WARNING_TEXTS) as WarningCode[])
      .map((code) => ({ code, count: this.counts.get(code) ?? 0, ...WARNING_TEXTS[code] }))
      .filter(({ count }) => count > 0);
  }
}
