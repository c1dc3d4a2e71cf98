// Paths are relative to the relay's base URL, which may have a path prefix of its own.

export const HEALTH_PATH = '/health';

export function getAppendPath(groupId: string): string {
  return `/groups/${groupId}/envelopes`;
}

/** Includes the query, which the signature covers. */
export function getPagePath(groupId: string, after: number): string {
  return `/groups/${groupId}/envelopes?after=${after}`;
}

export function getDeletePath(groupId: string): string {
  return `/groups/${groupId}/delete`;
}

export function getEventsPath(groupId: string): string {
  return `/groups/${groupId}/events`;
}
