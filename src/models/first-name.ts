// "Abd" and "Abu" are the first word of a two-word given name, as in «عبد الله».
const FIRST_NAME_PATTERN = /^((عبد|أبو|ابو|أم|ام|abd|abdul|abdel|abu|umm)\s+)?\S+/i;

export function getFirstName(displayName: string): string {
  return FIRST_NAME_PATTERN.exec(displayName.trim())?.[0] ?? '';
}
