import { getDayOfYear } from 'date-fns/getDayOfYear';
import { parseISO } from 'date-fns/parseISO';

import { StepsError } from '../../services/steps';
import { shiftDate, toDateKey } from '../../utils/dates';

// The cycle length is not a multiple of 7, so weekly totals differ.
const SAMPLE_STEP_COUNTS = [5120, 7340, 3860, 4710, 8920, 2950, 5580, 6410, 4280, 3340, 5870];

const createSampleDay = (date) => ({
    date,
    steps: SAMPLE_STEP_COUNTS[getDayOfYear(parseISO(date)) % SAMPLE_STEP_COUNTS.length],
});

/**
 * `getSettings().steps` is the result of `requestAccess`. `getSettings().stepDays` is the health store's content as
 * `[{date, steps}]`, or null for sample counts derived from each date.
 * @returns {import('../../services/steps').Steps}
 */
export const createStepsStandIn = ({ clock, getSettings }) => {
    const readDays = async (dayCount) => {
        const { steps: access, stepDays } = getSettings();
        if (access === 'noData') return [];
        if (access === 'refused') throw new StepsError('refused');
        if (access !== 'granted') throw new StepsError('unavailable');

        const today = toDateKey(clock.now());
        const dates = Array.from({ length: dayCount }, (_, index) => shiftDate(today, index + 1 - dayCount));
        if (!stepDays) return dates.map(createSampleDay);
        return dates.flatMap((date) => stepDays.filter((day) => day.date === date && day.steps > 0));
    };

    return {
        storeName: 'Health Connect',
        requestAccess: async () => getSettings().steps,
        readDays,
        openSettings: async () => {},
    };
};
