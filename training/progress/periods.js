import { createRange } from '../../utils/arrays';
import { countDaysBetween, getWeekStart, shiftDate } from '../../utils/dates';

/**
 * @typedef {{from: string, to: string}} Period Both dates are inclusive.
 * @typedef {{firstDate: string|null, lastDate: string|null}} DateBounds Of all her records; null when she has none.
 */

const DAYS_PER_WEEK = 7;

/** `weekCount` includes the current week. */
export const RANGES = {
    fourWeeks: { label: '4 weeks', weekCount: 4 },
    eightWeeks: { label: '8 weeks', weekCount: 8 },
    threeMonths: { label: '3 months', weekCount: 13 },
    sixMonths: { label: '6 months', weekCount: 26 },
    oneYear: { label: '1 year', weekCount: 52 },
    // A minimum, so that a first week is not stretched over a whole chart.
    all: { label: 'All', weekCount: 8 },
};

const getEarlierDate = (first, second) => (first < second ? first : second);
const getLaterDate = (first, second) => (first > second ? first : second);
const shiftWeek = (date, weekCount) => shiftDate(date, weekCount * DAYS_PER_WEEK);

/**
 * The period of a key of RANGES. It starts on a Monday. After travelling west, it ends at her latest record.
 * @param {DateBounds} bounds
 * @returns {Period}
 */
export const getRangePeriod = (rangeKey, today, { firstDate, lastDate }) => {
    const from = shiftWeek(getWeekStart(today), 1 - RANGES[rangeKey].weekCount);
    return {
        from: rangeKey === 'all' ? getEarlierDate(from, getWeekStart(firstDate ?? today)) : from,
        to: getLaterDate(today, lastDate ?? today),
    };
};

/** Sets `bound` (from or to) to `date`. The other bound follows if the period would otherwise be reversed. */
export const setPeriodBound = ({ from, to }, bound, date) =>
    bound === 'from' ? { from: date, to: getLaterDate(to, date) } : { from: getEarlierDate(from, date), to: date };

/** Removes the days before her first record. */
export const trimPeriod = ({ from, to }, { firstDate }) => ({
    from: getEarlierDate(getLaterDate(from, firstDate ?? from), to),
    to,
});

/**
 * Splits a period at Mondays into at most `maxCount` parts of equally many weeks. The first can have fewer.
 * @returns {(Period & {weekCount: number})[]}
 */
export const splitPeriod = ({ from, to }, maxCount) => {
    const firstWeekStart = getWeekStart(from);
    const weekCount = Math.floor(countDaysBetween(firstWeekStart, to) / DAYS_PER_WEEK) + 1;
    const weeksPerPart = Math.ceil(weekCount / maxCount);
    const firstEndIndex = weekCount % weeksPerPart || weeksPerPart;

    return createRange(firstEndIndex, weekCount, weeksPerPart).map((endIndex) => {
        const startIndex = Math.max(0, endIndex - weeksPerPart);
        return {
            from: getLaterDate(from, shiftWeek(firstWeekStart, startIndex)),
            to: getEarlierDate(to, shiftDate(firstWeekStart, endIndex * DAYS_PER_WEEK - 1)),
            weekCount: endIndex - startIndex,
        };
    });
};
