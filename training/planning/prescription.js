import { getLadder, isSameLoad, reduceLoad } from '../loads/ladder';
import { getSteadyLoad, resolveLiftState } from '../loads/liftState';
import { CONTACTS_PER_SET } from './impact';

const LOW_ENERGY_LOAD_RATIO = 0.8;

/**
 * @typedef {Pick<import('../../constants/records').SessionExercise, 'exerciseId'|'block'|'loadType'|'measure'|
 * 'targetSets'|'reps'|'targetReps'|'targetLoad'|'reason'|'stateBefore'>} Prescription
 */

const selectReason = ({ state, steadyLoad, targetLoad, energy }) => {
    if (state.reason === 'welcomeBack' || state.reason === 'firstTime') return state.reason;
    if (energy === 'low') return isSameLoad(targetLoad, steadyLoad) ? 'lowEnergySets' : 'lowEnergy';
    if (state.reason === 'imported') return state.reason;
    if (steadyLoad !== null && !isSameLoad(steadyLoad, state.workingLoad)) return 'nearestLoad';
    return state.reason;
};

const prescribeLift = (exercise, { profile, liftStates, today }, energy) => {
    const stateBefore = liftStates.get(exercise.id) ?? null;
    const state = resolveLiftState({ storedState: stateBefore, exercise, profile, date: today });
    const steadyLoad = getSteadyLoad(state, exercise, profile);
    const targetLoad =
        energy === 'low'
            ? reduceLoad(exercise, getLadder(exercise, profile), steadyLoad, LOW_ENERGY_LOAD_RATIO)
            : steadyLoad;
    const reason = selectReason({ state, steadyLoad, targetLoad, energy });
    return { reps: state.reps, targetReps: state.targetReps, targetLoad, reason, stateBefore };
};

const prescribeFixedDose = (exercise) => {
    const reps = exercise.fixedReps ?? CONTACTS_PER_SET;
    return { reps, targetReps: reps, targetLoad: null, reason: null, stateBefore: null };
};

/** @returns {Prescription} */
export const prescribeExercise = ({ exercise, targetSets, context, energy }) => ({
    exerciseId: exercise.id,
    block: exercise.block,
    loadType: exercise.loadType,
    measure: exercise.measure,
    targetSets,
    ...(exercise.block === 'lift' ? prescribeLift(exercise, context, energy) : prescribeFixedDose(exercise)),
});
