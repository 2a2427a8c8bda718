// Each pattern captures hours, minutes and seconds.
const CLOCK_PATTERN = /^(\d{1,3}):(\d\d):(\d\d)$/;
const UNITS_PATTERN = /^(?:(\d{1,4})h(?:rs?)?)?(?:(\d{1,4})m(?:ins?)?)?(?:(\d{1,4})s(?:ecs?)?)?$/;

/** Reads "2h 18m", "38min", "45s", "1:05:00" or a bare count of seconds. Returns null for anything else. */
export const parseDurationSeconds = (cell) => {
    const text = cell.toLowerCase().replace(/\s/g, '');
    if (text === '') return null;
    if (/^\d{1,7}([.,]0)?$/.test(text)) return Number.parseInt(text, 10);
    const match = CLOCK_PATTERN.exec(text) ?? UNITS_PATTERN.exec(text);
    if (!match) return null;
    const [hours, minutes, seconds] = match.slice(1).map((digits) => Number(digits ?? 0));
    return hours * 3600 + minutes * 60 + seconds;
};
