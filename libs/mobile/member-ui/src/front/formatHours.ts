import { formatDuration, formatNumber } from '@covey/mobile/core';
import { millisecondsInHour } from 'date-fns/constants';

const MIN_WHOLE_HOUR_COUNT = 10;

/** A total of fronted time: "45 min", "2.5 h", "86 h". */
export function formatHours(durationMs: number): string {
  const hourCount = durationMs / millisecondsInHour;
  if (hourCount < 1) return formatDuration(durationMs);
  const fractionDigitCount = hourCount < MIN_WHOLE_HOUR_COUNT ? 1 : 0;
  return `${formatNumber(Number(hourCount.toFixed(fractionDigitCount)))} h`;
}
