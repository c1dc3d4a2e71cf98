const NO_BREAK_SPACE = '\u00a0';

/** "Since 12:26 · 2 h 14 min". A line can break before `durationText` but not inside it. */
export function appendDuration(text: string, durationText: string): string {
  return `${text}${NO_BREAK_SPACE}· ${durationText.replaceAll(' ', NO_BREAK_SPACE)}`;
}
