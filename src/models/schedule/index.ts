export {
  createAsNeededDose,
  createDoseLog,
  createUndoLog,
  resolveTakenTime,
  SNOOZE_MINUTES,
  type DoseAction,
  type DoseLogFields,
} from './dose-logs';
export {
  getDoseState,
  getLogRange,
  getReminderTime,
  isAsNeededDose,
  isRecorded,
  listDoses,
  listUpcomingDoses,
  MISSED_AFTER_MS,
  type Dose,
  type DoseState,
  type UpcomingDose,
} from './doses';
export { getScheduleStart, isInUse } from './periods';
export { applyScheduleEdit, type ScheduleEdit } from './schedule-edit';
export {
  createDayRange,
  DAY_MS,
  fromWallTime,
  getWallDay,
  HOUR_MS,
  MINUTE_MS,
  parseWallDay,
  type TimeRange,
} from './wall-clock';
