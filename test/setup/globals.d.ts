/** Sets the IANA time zone until the current test ends. Tests of portable code start in UTC. */
declare function setTimeZone(timeZone: string): void;
