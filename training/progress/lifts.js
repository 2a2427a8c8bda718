import { PATTERNS } from '../../constants/domain';
import { formatLoad } from '../../utils/setText';
import { formatCount, formatNumber } from '../../utils/text';
import { convertFromKg } from '../../utils/units';

/**
 * @typedef {object} BestSet The best set of a lift in one session.
 * @property {string} date
 * @property {number} epochDay `date` as days since 1970.
 * @property {'low'|'steady'|'strong'} energy
 * @property {number} score See SCORE_SQL.
 * @property {number} reps
 * @property {number|null} load
 * @property {number|null} seconds
 *
 * @typedef {object} LiftHistory
 * @property {string} exerciseId
 * @property {string|null} importedName
 * @property {'kg'|'band'|'bodyweight'} loadType
 * @property {'reps'|'seconds'} measure
 * @property {BestSet[]} bestSets Ascending, and never empty.
 *
 * @typedef {LiftHistory & {key: string, name: string, pattern?: string, scoreType: string}} Lift
 */

export const SCORE_LABELS = {
    estimate: 'estimated strength',
    weight: 'heaviest weight',
    band: 'strongest band',
    reps: 'most reps',
    seconds: 'longest time',
};

const getScoreType = ({ loadType, measure }) => {
    if (loadType === 'kg') return measure === 'reps' ? 'estimate' : 'weight';
    return loadType === 'band' ? 'band' : measure;
};

const createLift = (history, catalogue) => {
    const exercise = catalogue.exercisesById.get(history.exerciseId);
    return {
        ...history,
        key: [history.exerciseId, history.loadType, history.measure].join('/'),
        name: exercise?.name ?? history.importedName,
        pattern: exercise?.pattern,
        scoreType: getScoreType(history),
    };
};

const compareByUse = ({ bestSets: first }, { bestSets: second }) =>
    second.length - first.length || second.at(-1).epochDay - first.at(-1).epochDay;

/**
 * Her main lifts come first: the most used one of each movement pattern. The others follow, most used first.
 * @param {LiftHistory[]} histories
 * @returns {Lift[]}
 */
export const listLifts = (histories, catalogue) => {
    const lifts = histories.map((history) => createLift(history, catalogue)).sort(compareByUse);
    const mainLifts = PATTERNS.flatMap((pattern) => lifts.find((lift) => lift.pattern === pattern) ?? []);
    return [...new Set([...mainLifts, ...lifts])];
};

/** The earliest of `bestSets` with the highest score, and among equal scores with the most reps. */
export const findTopSet = (bestSets) =>
    bestSets.reduce((top, set) => ((set.score - top.score || set.reps - top.reps) > 0 ? set : top));

/** A score in her units, rounded as she reads it. */
export const convertScore = (score, { loadType }, { units }) =>
    loadType === 'kg' ? Number(convertFromKg(score, units).toFixed(1)) : score;

/** Formats a result of convertScore: "13.3 kg", "Red band", "12 reps" or "30 seconds". */
export const formatScoreValue = (value, { loadType, measure }, profile) => {
    if (loadType === 'kg') return `${formatNumber(value, 1)} ${profile.units}`;
    if (loadType === 'band') return formatLoad(value, loadType, profile);
    return formatCount(value, measure === 'seconds' ? 'second' : 'rep');
};

export const formatScore = ({ score }, lift, profile) =>
    formatScoreValue(convertScore(score, lift, profile), lift, profile);
