import { sumBy } from '../../utils/arrays';
import { getTargetForWeek, isWalkingDay, scoreWeek } from '../week';
import { splitPeriod } from './periods';

/**
 * @typedef {object} WeekSums One week's `weekStart` and `dailySteps`, and those of SUM_FIELDS that it has records for.
 * @typedef {Record<string, number>} Totals One number for each of SUM_FIELDS, `stepDayCount` and `stepWeekCount`.
 * @typedef {import('./periods').Period & {weekCount: number} & Totals} Bucket One or more consecutive weeks.
 */

const SUM_FIELDS = [
    'sessionCount',
    'volumeKg',
    'unloadedRepCount',
    'stepCount',
    'checkInCount',
    'sleepSum',
    'moodSum',
    'jointsSum',
    'hotFlashesSum',
    'credit',
    'metWeekCount',
];

/** Adds `credit` and `metWeekCount` to each of `weeks`, by the targets that held in that week. */
export const scoreWeeks = (weeks, weeklyTargets, profile) =>
    weeks.map((week) => {
        const target = getTargetForWeek(week.weekStart, weeklyTargets, profile);
        const walkingDayCount = week.dailySteps.filter((steps) => isWalkingDay(steps, target)).length;
        const { credit, met } = scoreWeek({ sessionCount: week.sessionCount ?? 0, walkingDayCount }, target);
        return { ...week, credit, metWeekCount: Number(met) };
    });

/** @returns {Totals} */
export const sumWeeks = (weeks) => ({
    ...Object.fromEntries(SUM_FIELDS.map((field) => [field, sumBy(weeks, (week) => week[field] ?? 0)])),
    stepDayCount: sumBy(weeks, ({ dailySteps }) => dailySteps.length),
    stepWeekCount: weeks.filter(({ dailySteps }) => dailySteps.length > 0).length,
});

/** @returns {Bucket[]} Ascending, empty ones included. Each is one week if `maxCount` allows. */
export const createBuckets = (weeks, period, maxCount) =>
    splitPeriod(period, maxCount).map((part, index) => {
        // The first week can start before a period that does not start on a Monday.
        const isInPart = ({ weekStart }) => (index === 0 || weekStart >= part.from) && weekStart <= part.to;
        return { ...part, ...sumWeeks(weeks.filter(isInPart)) };
    });

export const hasRecords = ({ totals, lifts }) =>
    [totals.sessionCount, totals.stepDayCount, totals.checkInCount, lifts.length].some((count) => count > 0);

/** Days without a count are left out. Null when no day has one. */
export const getStepsPerDay = ({ stepCount, stepDayCount }) => (stepDayCount > 0 ? stepCount / stepDayCount : null);

/** Weeks without a count are left out. Null when no week has one. */
export const getStepsPerWeek = ({ stepCount, stepWeekCount }) => (stepWeekCount > 0 ? stepCount / stepWeekCount : null);
