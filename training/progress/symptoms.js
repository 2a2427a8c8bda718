import { CHECK_IN_SCALES } from '../../constants/labels';
import { LIMITS } from '../../constants/limits';

/** @typedef {{afterTraining: object, otherDays: object}} Comparison Each side has `checkInCount` and the sums. */

export const MIN_DAYS_PER_SIDE = 7;

const defineRating = (key) => {
    const { label, words } = CHECK_IN_SCALES[key];
    const { min, max } = LIMITS.checkInScale;
    return {
        key,
        label,
        isRating: true,
        unitText: `of ${max}`,
        scaleText: `${min} ${words[0]} to ${max} ${words.at(-1)}`.toLowerCase(),
    };
};

/** What a check-in records. */
export const SYMPTOMS = [
    ...Object.keys(CHECK_IN_SCALES).map(defineRating),
    { key: 'hotFlashes', label: 'Hot flashes', isRating: false, unitText: 'a day', scaleText: 'number a day' },
];

/** The mean over the days that have a check-in. Null when there is none, because a gap is not a zero. */
export const getSymptomAverage = (totals, { key }) =>
    totals.checkInCount > 0 ? totals[`${key}Sum`] / totals.checkInCount : null;

export const formatSymptomAverage = (average) => average.toFixed(1);

/** How many more check-ins one side of a Comparison needs. */
export const countRequiredDays = ({ checkInCount }) => Math.max(0, MIN_DAYS_PER_SIDE - checkInCount);

/** @param {Comparison} comparison */
export const canShowComparison = (comparison) =>
    Object.values(comparison).every((side) => countRequiredDays(side) === 0);
