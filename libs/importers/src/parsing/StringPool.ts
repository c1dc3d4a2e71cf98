/** Makes equal strings share one copy. A long history repeats a few ids in every row. */
export class StringPool {
  private readonly strings = new Map<string | null, string | null>();

  internString<Value extends string | null>(value: Value): Value {
    if (!this.strings.has(value)) this.strings.set(value, value);
    return this.strings.get(value) as Value;
  }
}
