import { CATALOGUE } from '../content/catalogue';
import { selectProfile, selectWeeklyTargets } from '../database/profile';
import {
    countCompletedSessions,
    selectCheckInComparison,
    selectDateBounds,
    selectLiftHistories,
    selectWeeklySums,
} from '../database/progress';
import { createBuckets, scoreWeeks, sumWeeks } from '../training/progress/buckets';
import { listLifts } from '../training/progress/lifts';
import { getRangePeriod } from '../training/progress/periods';
import { getTargetForWeek } from '../training/week';

// A year is drawn week by week. More bars than this are too thin to read on a phone.
const MAX_BUCKET_COUNT = 54;

/**
 * @typedef {object} Overview Everything that Progress shows for one range.
 * @property {string} rangeKey
 * @property {string} today
 * @property {import('../constants/records').Profile} profile
 * @property {number} allTimeSessionCount
 * @property {boolean} hasEarlierRecords
 * @property {(import('../training/progress/buckets').Bucket & {target: number})[]} buckets
 * @property {import('../training/progress/buckets').Totals} totals
 * @property {import('../training/progress/lifts').Lift[]} lifts
 * @property {import('../training/progress/symptoms').Comparison} comparison
 */

export const createProgressStore = ({ database }) => {
    /** @returns {Promise<Overview>} */
    const loadOverview = (rangeKey, today) =>
        database.read(async (connection) => {
            const profile = await selectProfile(connection);
            const bounds = await selectDateBounds(connection);
            const period = getRangePeriod(rangeKey, today, bounds);
            const weeklyTargets = await selectWeeklyTargets(connection, period.from);
            const weeks = scoreWeeks(await selectWeeklySums(connection, period), weeklyTargets, profile);
            const attachTarget = (bucket) => ({
                ...bucket,
                target: getTargetForWeek(bucket.from, weeklyTargets, profile).sessionsPerWeek,
            });

            return {
                rangeKey,
                today,
                profile,
                allTimeSessionCount: await countCompletedSessions(connection),
                hasEarlierRecords: bounds.firstDate !== null && bounds.firstDate < period.from,
                buckets: createBuckets(weeks, period, MAX_BUCKET_COUNT).map(attachTarget),
                totals: sumWeeks(weeks),
                lifts: listLifts(await selectLiftHistories(connection, period), CATALOGUE),
                comparison: await selectCheckInComparison(connection, period),
            };
        });

    return { loadOverview };
};
