import { DELETED_RECORD_RETENTION_DAYS } from '@covey/domain';
import { formatCount } from '@covey/mobile/core';
import { millisecondsInDay } from 'date-fns/constants';

export function getDeletionTime(purgeAt: number): Date {
  return new Date(purgeAt - DELETED_RECORD_RETENTION_DAYS * millisecondsInDay);
}

export function formatDaysLeft(purgeAt: number, now: Date): string {
  const dayCount = (purgeAt - now.getTime()) / millisecondsInDay;
  return dayCount < 1 ? 'Last day' : `${formatCount(Math.round(dayCount), 'day')} left`;
}
