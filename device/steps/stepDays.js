import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { LIMITS } from '../../constants/limits';

const DATE_KEY_LENGTH = 'yyyy-MM-dd'.length;

/** The ISO instants that bound the last `dayCount` local days, including the day of `now`. */
export const getQueryRange = (now, dayCount) => ({
    start: startOfDay(subDays(now, dayCount - 1)).toISOString(),
    end: endOfDay(now).toISOString(),
});

/**
 * Sums buckets by local date, oldest first. Omits a total of 0, which means no data, and a total above the storable
 * limit, which another app can write to the health store.
 * @param {{localStartTime: string, steps: number}[]} buckets
 */
export const sumStepsByDate = (buckets) => {
    const totals = new Map();
    for (const { localStartTime, steps } of buckets) {
        const date = localStartTime.slice(0, DATE_KEY_LENGTH);
        totals.set(date, (totals.get(date) ?? 0) + steps);
    }
    return [...totals.keys()]
        .sort()
        .map((date) => ({ date, steps: Math.round(totals.get(date)) }))
        .filter(({ steps }) => steps > 0 && steps <= LIMITS.steps.max);
};
