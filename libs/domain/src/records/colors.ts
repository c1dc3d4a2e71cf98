/** The colors offered for members, groups and habits. */
export const PRESET_COLORS = [
  '#f43f5e',
  '#f97316',
  '#f59e0b',
  '#10b981',
  '#0ea5e9',
  '#6366f1',
  '#8b5cf6',
] as const;

/** Returns a default color for the record at `index`. Consecutive indexes get distant hues. */
export function getPresetColor(index: number): string {
  return PRESET_COLORS[(3 + index * 3) % PRESET_COLORS.length] ?? PRESET_COLORS[0];
}
