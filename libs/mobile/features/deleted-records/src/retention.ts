import { DELETED_RECORD_RETENTION_DAYS, getLocalDate } from '@covey/domain';
import { formatCount } from '@covey/mobile/core';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local date (YYYY-MM-DD) on which a record was deleted. */
export function getDeletionDate({ purgeAt }: { purgeAt: number }): string {
  return getLocalDate(new Date(purgeAt - DELETED_RECORD_RETENTION_DAYS * millisecondsInDay));
}

export function formatDaysLeft(deletionDate: string, today: string): string {
  const elapsedDayCount = differenceInCalendarDays(parseISO(today), parseISO(deletionDate));
  const dayCount = DELETED_RECORD_RETENTION_DAYS - elapsedDayCount;
  return dayCount < 1 ? 'Last day' : `${formatCount(dayCount, 'day')} left`;
}
