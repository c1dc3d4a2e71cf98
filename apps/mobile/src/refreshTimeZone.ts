let uncachedTime = Date.UTC(2037, 0, 1);

/**
 * Makes `Date` follow a change of the device's time zone. Hermes caches UTC offsets by time range,
 * React Native never clears that cache, and Hermes notices a new zone only on a cache miss.
 */
export function refreshTimeZone(): void {
  // Hermes extends a cached range only towards later times, so each earlier time is a miss.
  uncachedTime -= 1;
  new Date(uncachedTime).getTimezoneOffset();
}
