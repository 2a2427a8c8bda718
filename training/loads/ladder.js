import { DEFAULT_BANDS } from '../../constants/domain';
import { createRange } from '../../utils/arrays';
import { convertToKg } from '../../utils/units';

/** @typedef {number[]} Ladder The loads available for one exercise, ascending. Empty for bodyweight. */

const DEFAULT_DUMBBELLS = { kg: createRange(2, 40, 2), lb: [3, 5, 8, 10, 12, ...createRange(15, 90, 5)] };
const GYM_INCREMENT = { kg: 5, lb: 10 };
const MAX_SNAP_UP_RATIO = 1.25;
const MAX_INCREMENT_RATIO = 2;

// Half of the displayed precision, so that loads that read the same compare as equal.
const LOAD_TOLERANCE = 0.05;
const RATIO_TOLERANCE = 1e-9;

/** @returns {Ladder} */
export const getLadder = (exercise, { units, ownedWeights, bands }) => {
    if (exercise.loadType === 'bodyweight') return [];
    if (exercise.loadType === 'band') return createRange(1, (bands ?? DEFAULT_BANDS).length);
    if (exercise.loadRange) {
        const { min, max } = exercise.loadRange[units];
        return createRange(min, max, GYM_INCREMENT[units]).map((load) => convertToKg(load, units));
    }
    if (ownedWeights?.length) return [...ownedWeights].sort((a, b) => a - b);
    return DEFAULT_DUMBBELLS[units].map((load) => convertToKg(load, units));
};

export const isSameLoad = (a, b) => (a === null || b === null ? a === b : Math.abs(a - b) < LOAD_TOLERANCE);

export const exceedsRatio = (load, baseLoad, ratio) => load > baseLoad * ratio + RATIO_TOLERANCE;

export const findRungAbove = (ladder, load) => ladder.find((rung) => rung >= load + LOAD_TOLERANCE) ?? null;

export const findRungBelow = (ladder, load) => ladder.findLast((rung) => rung <= load - LOAD_TOLERANCE) ?? null;

/** The next rung, or null when there is none or it is more than double. */
export const findReachableRung = (ladder, load) => {
    const nextRung = findRungAbove(ladder, load);
    // The lightest rung is prescribed for any load below it, however large the ratio.
    const isTooFar = nextRung !== ladder[0] && exceedsRatio(nextRung, load, MAX_INCREMENT_RATIO);
    return isTooFar ? null : nextRung;
};

/** Falls back to the lightest rung, so the result is never 0. Returns null for an empty ladder. */
const roundDownToLadder = (ladder, load) =>
    ladder.findLast((rung) => rung < load + LOAD_TOLERANCE) ?? ladder[0] ?? null;

/** The nearest rung, the lighter on a tie, and at most 25% above `load` unless it is the lightest. */
export const snapToLadder = (ladder, load) => {
    const lower = roundDownToLadder(ladder, load);
    const upper = findRungAbove(ladder, load);
    if (upper === null || exceedsRatio(upper, load, MAX_SNAP_UP_RATIO)) return lower;
    return upper - load < load - lower - RATIO_TOLERANCE ? upper : lower;
};

/** Scales a kg load by `ratio` and rounds down. A band moves one rank down. */
export const reduceLoad = (exercise, ladder, load, ratio) =>
    roundDownToLadder(ladder, exercise.loadType === 'band' ? load - 1 : load * ratio);

export const getFirstLoad = (exercise, profile) => {
    if (exercise.loadType === 'bodyweight') return null;
    const { experience, units } = profile;
    const suggestedLoad =
        exercise.loadType === 'band'
            ? exercise.firstLoads.rank[experience]
            : convertToKg(exercise.firstLoads[units][experience], units);
    return roundDownToLadder(getLadder(exercise, profile), suggestedLoad);
};
