import { createRange, sumBy } from '../utils/arrays';
import { countDaysBetween, getWeekStart, shiftDate, toDateKey } from '../utils/dates';

const DAYS_PER_WEEK = 7;
const CREDIT_PER_WALKING_DAY = 0.5;
const MAX_WALKING_CREDIT = 1;

/**
 * The targets that held in a week. Weeks before the first recorded target share that target.
 * @param {import('../constants/records').WeeklyTarget[]} weeklyTargets Ascending. Empty until she changes a target.
 */
export const getTargetForWeek = (weekStart, weeklyTargets, profile) =>
    weeklyTargets.findLast((target) => target.weekStart <= weekStart) ?? weeklyTargets[0] ?? profile;

export const isWalkingDay = (steps, { stepTarget }) => steps >= stepTarget;

export const scoreWeek = ({ sessionCount, walkingDayCount }, { sessionsPerWeek }) => {
    const walkingCredit = Math.min(MAX_WALKING_CREDIT, walkingDayCount * CREDIT_PER_WALKING_DAY);
    const credit = sessionCount + walkingCredit;
    return {
        sessionCount,
        walkingDayCount,
        walkingCredit,
        credit,
        target: sessionsPerWeek,
        met: credit >= sessionsPerWeek,
    };
};

/**
 * @typedef {object} WeekRecords
 * @property {string[]} sessionDates One for each completed session.
 * @property {import('../constants/records').StepDay[]} stepDays
 * @property {import('../constants/records').WeeklyTarget[]} weeklyTargets
 */

/** @param {WeekRecords} records May also cover other weeks. */
const summarizeWeek = (weekStart, { sessionDates, stepDays, weeklyTargets }, profile) => {
    const target = getTargetForWeek(weekStart, weeklyTargets, profile);
    const days = createRange(0, DAYS_PER_WEEK - 1).map((offset) => {
        const date = shiftDate(weekStart, offset);
        return {
            date,
            sessionCount: sessionDates.filter((sessionDate) => sessionDate === date).length,
            isWalkingDay: stepDays.some((day) => day.date === date && isWalkingDay(day.steps, target)),
        };
    });
    const counts = {
        sessionCount: sumBy(days, (day) => day.sessionCount),
        walkingDayCount: days.filter((day) => day.isWalkingDay).length,
    };
    return { weekStart, days, ...scoreWeek(counts, target) };
};

/** The dates that summarizeCurrentWeek needs records for: last week and this one. */
export const getWeekRecordRange = (today) => {
    const weekStart = getWeekStart(today);
    return { from: shiftDate(weekStart, -DAYS_PER_WEEK), to: shiftDate(weekStart, DAYS_PER_WEEK - 1) };
};

/** @param {WeekRecords} records */
export const summarizeCurrentWeek = (today, records, profile) => {
    const week = summarizeWeek(getWeekStart(today), records, profile);
    const previousWeek = summarizeWeek(shiftDate(week.weekStart, -DAYS_PER_WEEK), records, profile);
    const isFirstWeek = toDateKey(new Date(profile.createdAt)) >= week.weekStart;
    return {
        ...week,
        daysRemaining: DAYS_PER_WEEK - countDaysBetween(week.weekStart, today),
        isFreshStart: !isFirstWeek && !previousWeek.met && week.sessionCount === 0,
        hasTrainedToday: records.sessionDates.includes(today),
        hasTrainedYesterday: records.sessionDates.includes(shiftDate(today, -1)),
    };
};

export const getWeekHeadline = ({ met, isFreshStart, credit, target }) => {
    if (met) return 'Target met';
    if (isFreshStart) return 'New week, fresh start';
    if (credit === 0) return 'Ready when you are';
    return target - credit <= 1 ? 'Nearly there' : 'On your way';
};

/**
 * The WeeklyTarget rows to store when the profile's targets change. The row for last week pins the
 * earlier weeks to the targets that held then.
 */
export const getTargetChanges = ({ today, weeklyTargets, previousProfile, profile }) => {
    const createTarget = (weekStart, { sessionsPerWeek, stepTarget }) => ({ weekStart, sessionsPerWeek, stepTarget });
    if (
        previousProfile.sessionsPerWeek === profile.sessionsPerWeek &&
        previousProfile.stepTarget === profile.stepTarget
    ) {
        return [];
    }
    const weekStart = getWeekStart(today);
    const previousWeekStart = shiftDate(weekStart, -DAYS_PER_WEEK);
    // A later row exists when she changed a target on Monday and then travelled back into Sunday.
    const laterWeekStarts = weeklyTargets.map((target) => target.weekStart).filter((start) => start > weekStart);
    return [
        createTarget(previousWeekStart, getTargetForWeek(previousWeekStart, weeklyTargets, previousProfile)),
        ...[weekStart, ...laterWeekStarts].map((start) => createTarget(start, profile)),
    ];
};
