import { DEFAULT_BANDS, SECONDS_PER_REP } from '../constants/domain';
import { formatCount, formatNumber } from './text';
import { convertFromKg } from './units';

/** A typed weight keeps its two decimals (1.25); a converted one is rounded to one (15 lb gives 6.8). */
export const formatWeightValue = (kg, units) => {
    const value = convertFromKg(kg, units);
    const isExact = Math.abs(value - Number(value.toFixed(2))) < 1e-6;
    return formatNumber(value, isExact ? 2 : 1);
};

export const formatWeight = (kg, units) => `${formatWeightValue(kg, units)} ${units}`;

export const formatVolume = (kg, units) => `${formatNumber(convertFromKg(kg, units))} ${units}`;

/** A rank can outlive its band when she shortens her list. */
export const getBand = (rank, { bands }) =>
    (bands ?? DEFAULT_BANDS)[rank - 1] ?? { name: `No. ${rank}`, color: 'grey' };

/** "10 kg", "Red band" or "Bodyweight" */
export const formatLoad = (load, loadType, profile) => {
    if (loadType === 'bodyweight' || load === null) return 'Bodyweight';
    return loadType === 'band' ? `${getBand(load, profile).name} band` : formatWeight(load, profile.units);
};

/** A set's reps, or its seconds when `measure` is seconds. */
export const getSetAmount = ({ reps, seconds }, measure) =>
    measure === 'seconds' ? (seconds ?? reps * SECONDS_PER_REP) : reps;

/** "10 reps" or "30 seconds" */
export const formatAmount = (set, measure) =>
    formatCount(getSetAmount(set, measure), measure === 'seconds' ? 'second' : 'rep');

const getAmountSuffix = (measure) => (measure === 'seconds' ? ' s' : '');

/** "8 kg × 10", "Red band × 30 s" or "10 reps" */
export const formatSet = (set, { loadType, measure }, profile) => {
    if (loadType === 'bodyweight' || !set.load) return formatAmount(set, measure);
    return `${formatLoad(set.load, loadType, profile)} × ${getSetAmount(set, measure)}${getAmountSuffix(measure)}`;
};

/** "3 × 8–10 at 10 kg each hand" or "3 × 30 s each side, bodyweight" */
export const formatPrescription = (prescription, exercise, profile) => {
    const { targetSets, reps, targetReps, targetLoad, loadType, measure } = prescription;
    const sideText = exercise.isPerSide ? ' each side' : '';
    if (exercise.block !== 'lift' && targetSets === 1) return formatAmount({ reps }, measure) + sideText;

    const repCounts = reps < targetReps ? [reps, targetReps] : [reps];
    const amounts = repCounts.map((repCount) => getSetAmount({ reps: repCount }, measure)).join('–');
    const dose = `${targetSets} × ${amounts}${getAmountSuffix(measure)}${sideText}`;

    if (exercise.householdLoad) return `${dose} with ${exercise.householdLoad}`;
    if (loadType === 'bodyweight') return exercise.block === 'lift' ? `${dose}, bodyweight` : dose;
    const load = formatLoad(targetLoad, loadType, profile);
    if (loadType === 'band') return `${dose}, ${load}`;
    return `${dose} at ${load}${exercise.implement === 'dumbbellPair' ? ' each hand' : ''}`;
};

/** The start of the accessible name of each control of a set. */
export const formatSetName = (exerciseName, { setNo }) => `${exerciseName}, set ${setNo}`;
