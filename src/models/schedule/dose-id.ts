import type { DoseLog } from '../records';
import { MINUTE_MS } from './wall-clock';

// A dose ID is its medication's UUID with the last 32 bits XORed with the dose's minute and kind.
// That needs no hash, keeps the UUID's version and variant, and is reversible.
const PREFIX_LENGTH = 28;
const WALL_CLOCK_KIND = 0;
const INTERVAL_KIND = 1;

function parseSuffix(id: string): number {
  return Number.parseInt(id.slice(PREFIX_LENGTH), 16);
}

function createDoseId(medicationId: string, time: number, kind: number): string {
  const suffix = (parseSuffix(medicationId) ^ (Math.floor(time / MINUTE_MS) * 2 + kind)) >>> 0;
  return medicationId.slice(0, PREFIX_LENGTH) + suffix.toString(16).padStart(8, '0');
}

export function createWallClockDoseId(medicationId: string, wallTime: number): string {
  return createDoseId(medicationId, wallTime, WALL_CLOCK_KIND);
}

export function createIntervalDoseId(medicationId: string, time: number): string {
  return createDoseId(medicationId, time, INTERVAL_KIND);
}

/** False for an as-needed dose, whose ID is random. */
export function isScheduledDoseId(id: string, medicationId: string): boolean {
  return id.startsWith(medicationId.slice(0, PREFIX_LENGTH));
}

/** Returns the wall time of a daily or weekly dose, in whichever time zone it was logged. */
export function getLoggedWallTime(log: DoseLog): number | undefined {
  if (!isScheduledDoseId(log.id, log.medicationId)) return undefined;
  const key = (parseSuffix(log.id) ^ parseSuffix(log.medicationId)) >>> 0;
  return key % 2 === WALL_CLOCK_KIND ? (key / 2) * MINUTE_MS : undefined;
}
