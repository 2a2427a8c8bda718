import { SECONDS_PER_REP } from '../../constants/domain';
import { sumBy } from '../../utils/arrays';
import { REST_SECONDS } from '../session/timer';
import { getNextFoundationsNumber } from './foundations';
import { countImpactSessions, getImpactLevel } from './impact';
import { prescribeExercise } from './prescription';
import { createExerciseSelector } from './selection';

/**
 * @typedef {object} PlanningContext Everything that a plan depends on. Its size does not grow with her history.
 * @property {import('../../content/shapes').Catalogue} catalogue
 * @property {import('../../constants/records').Profile} profile
 * @property {string} today
 * @property {Map<string, import('../../constants/records').LiftState>} liftStates By exercise id.
 * @property {Map<string, import('../../constants/records').RememberedSwap>} rememberedSwaps By exercise id.
 * @property {{date: string, priorImpactCount: number, doneImpactId: string|null}|null} lastSession
 * @property {string|null} lastFifthLiftId
 * @property {number} foundationsCount Completed Foundations sessions.
 *
 * @typedef {object} SessionPlan
 * @property {import('./prescription').Prescription[]} prescriptions
 * @property {number|null} foundationsNumber
 * @property {number} priorImpactCount
 * @property {number} minutes
 */

const MAIN_PATTERNS = ['squat', 'push', 'hinge', 'pull'];
const MAX_LOW_ENERGY_LIFTS = 4;
const STRONG_ENERGY_BOOSTED_LIFTS = 2;
const FOUNDATIONS_LEVEL = 1;
const SETUP_SECONDS = 20;
const MINUTES_ROUNDING = 5;

const getLiftSetCount = (energy, liftIndex) => {
    if (energy === 'low') return 2;
    return energy === 'strong' && liftIndex < STRONG_ENERGY_BOOSTED_LIFTS ? 4 : 3;
};

export const isFifthLift = ({ block, pattern }) => block === 'lift' && !MAIN_PATTERNS.includes(pattern);

/** Alternates on the last fifth lift that she did, so that Low days in between don't starve one pattern. */
const getFifthPattern = ({ lastFifthLiftId, catalogue }) =>
    catalogue.exercisesById.get(lastFifthLiftId)?.pattern === 'carry' ? 'core' : 'carry';

const getLiftSlots = (context, foundationsNumber) => {
    const { catalogue, profile } = context;
    if (foundationsNumber) return catalogue.foundations[foundationsNumber - 1].lifts;
    const patterns = [...MAIN_PATTERNS, getFifthPattern(context)];
    return patterns.map((pattern) => catalogue.program.lifts[pattern][profile.experience]);
};

const estimateMinutes = (prescriptions, catalogue) => {
    const seconds = sumBy(prescriptions, ({ exerciseId, block, targetSets, reps }) => {
        const sideCount = catalogue.exercisesById.get(exerciseId).isPerSide ? 2 : 1;
        return SETUP_SECONDS + targetSets * (reps * SECONDS_PER_REP * sideCount + REST_SECONDS[block]);
    });
    return Math.round(seconds / 60 / MINUTES_ROUNDING) * MINUTES_ROUNDING;
};

/**
 * @param {PlanningContext} context
 * @param {'low'|'steady'|'strong'} energy
 * @returns {SessionPlan}
 */
export const buildSessionPlan = (context, energy) => {
    const { catalogue, profile, foundationsCount } = context;
    const { program } = catalogue;
    const foundationsNumber = profile.track === 'foundations' ? getNextFoundationsNumber(foundationsCount) : null;
    const priorImpactCount = countImpactSessions(context);
    const impactLevel = getImpactLevel(priorImpactCount, profile, energy);
    const allLiftSlots = getLiftSlots(context, foundationsNumber);
    const liftSlots = energy === 'low' ? allLiftSlots.slice(0, MAX_LOW_ENERGY_LIFTS) : allLiftSlots;

    const entries = [
        ...program.warmUp.map((slot) => ({ slot, targetSets: 1 })),
        ...program.impact[impactLevel.stage].map((slot, index) => ({ slot, targetSets: impactLevel.setCounts[index] })),
        ...liftSlots.map((slot, index) => ({
            slot,
            targetSets: getLiftSetCount(energy, index),
            maxLevel: foundationsNumber ? FOUNDATIONS_LEVEL : Infinity,
        })),
        ...program.coolDown.map((slot) => ({ slot, targetSets: 1 })),
    ];

    const selectExercise = createExerciseSelector(context, energy);
    const prescriptions = entries.flatMap(({ slot, targetSets, maxLevel }) => {
        const exercise = selectExercise(slot, maxLevel);
        return exercise ? [prescribeExercise({ exercise, targetSets, context, energy })] : [];
    });
    return { prescriptions, foundationsNumber, priorImpactCount, minutes: estimateMinutes(prescriptions, catalogue) };
};
