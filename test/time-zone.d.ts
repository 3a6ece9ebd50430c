/** Defined in tests that select test/time-zone-environment.js. */
declare function setTimeZone(timeZone: string): void;
