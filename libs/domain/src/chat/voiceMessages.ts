import { secondsInMinute } from 'date-fns/constants';

export const MAX_VOICE_DURATION_SEC = 5 * secondsInMinute;
export const WAVEFORM_SAMPLE_COUNT = 24;

/** Resamples `levels` of any length to `sampleCount` peaks from 0 to 1, with two decimals. */
export function buildWaveform(levels: number[], sampleCount = WAVEFORM_SAMPLE_COUNT): number[] {
  const getLevelIndex = (sampleIndex: number): number =>
    Math.floor((sampleIndex * levels.length) / sampleCount);

  return Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const startIndex = getLevelIndex(sampleIndex);
    const endIndex = Math.max(startIndex + 1, getLevelIndex(sampleIndex + 1));
    const peak = Math.min(1, Math.max(0, ...levels.slice(startIndex, endIndex)));
    return Math.round(peak * 100) / 100;
  });
}

/** "0:42", "5:00" */
export function formatVoiceDuration(durationSec: number): string {
  const minuteCount = Math.floor(durationSec / secondsInMinute);
  const secondCount = Math.floor(durationSec % secondsInMinute);
  return `${minuteCount}:${String(secondCount).padStart(2, '0')}`;
}
