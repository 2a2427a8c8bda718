import { exceedsRatio, findReachableRung, findRungBelow, getLadder, isSameLoad, snapToLadder } from './ladder';
import { BASE_REPS, resolveLiftState } from './liftState';
import { assessPerformance } from './performance';

const MIN_REPS = 5;
const MAX_TARGET_REPS = 20;
const RAISED_TARGET_REPS = 15;
const REPS_AFTER_RAISED_TARGET = 6;
const REP_DECREMENT_AFTER_HARD = 2;
const TARGET_INCREMENT_WITHOUT_RUNG = 2;
const TARGET_INCREMENT_WHEN_STAYING = 5;
const LARGE_INCREMENT_RATIO = 1.25;

// Each rule takes { state, performance, ladder, exercise } and returns the LiftState fields that it changes.

const applyHardRating = ({ state, performance, ladder, exercise }) => {
    const currentLoad = snapToLadder(ladder, state.workingLoad);
    const lighterLoad = findRungBelow(ladder, currentLoad);
    const isSecondInRow = state.hardCount > 0;

    if (isSecondInRow && lighterLoad !== null) {
        const isLargeIncrement =
            exercise.loadType === 'band' || exceedsRatio(currentLoad, lighterLoad, LARGE_INCREMENT_RATIO);
        return {
            workingLoad: lighterLoad,
            reps: BASE_REPS,
            targetReps: isLargeIncrement ? MAX_TARGET_REPS : RAISED_TARGET_REPS,
            reason: 'loadDown',
        };
    }

    const reps = Math.min(state.reps, Math.max(MIN_REPS, performance.lowestReps - REP_DECREMENT_AFTER_HARD));
    if (isSecondInRow) return { reps, hardCount: 1, reason: 'lightestReached' };
    return { reps, hardCount: 1, reason: reps < state.reps ? 'repsDown' : 'repeatAfterHard' };
};

const getIncreasedReps = (performance, targetReps) =>
    Math.min(targetReps, performance.lowestReps + (performance.isAllEasy ? 2 : 1));

const getRepsAtHeavierLoad = (state) => (state.targetReps > BASE_REPS ? REPS_AFTER_RAISED_TARGET : BASE_REPS);

const isPrescribedLoad = ({ state, performance, ladder }) =>
    isSameLoad(performance.load, snapToLadder(ladder, state.workingLoad));

const applyTargetReached = (input) => {
    const { state, performance, ladder } = input;
    const nextRung = findReachableRung(ladder, performance.load);

    if (nextRung === null) {
        const targetReps = Math.min(MAX_TARGET_REPS, state.targetReps + TARGET_INCREMENT_WITHOUT_RUNG);
        const reason = state.targetReps >= MAX_TARGET_REPS ? 'topReached' : 'targetUp';
        return { workingLoad: performance.load, reps: targetReps, targetReps, reason };
    }

    const reps = getRepsAtHeavierLoad(state);
    const increaseReason = reps < BASE_REPS ? 'loadUpRepsReset' : 'loadUp';
    return {
        workingLoad: nextRung,
        reps,
        targetReps: BASE_REPS,
        reason: isPrescribedLoad(input) ? increaseReason : 'aboveLifted',
    };
};

const applyRepsReached = (input) => ({
    workingLoad: input.performance.load,
    reps: getIncreasedReps(input.performance, input.state.targetReps),
    reason: isPrescribedLoad(input) ? 'repsUp' : 'repsUpAtLifted',
});

const hasReachedTarget = ({ state, performance, energy }) =>
    energy !== 'low' && !performance.isAnyHard && performance.isComplete && performance.lowestReps >= state.targetReps;

const applyRules = (input) => {
    const { state, performance, energy } = input;
    if (performance.isAnyHard) return applyHardRating(input);
    if (energy === 'low') return { reason: 'repeatAfterLow' };
    if (hasReachedTarget(input)) return applyTargetReached(input);
    if (performance.isComplete && performance.lowestReps >= state.reps) return applyRepsReached(input);
    return { reason: 'repeat' };
};

const applyChosenLoad = (input, suggestedState, chosenLoad) => {
    const { state, performance, ladder } = input;
    if (chosenLoad === null || isSameLoad(chosenLoad, snapToLadder(ladder, suggestedState.workingLoad))) return {};

    if (hasReachedTarget(input) && isSameLoad(chosenLoad, performance.load)) {
        const targetReps = Math.min(MAX_TARGET_REPS, state.targetReps + TARGET_INCREMENT_WHEN_STAYING);
        const reps = getIncreasedReps(performance, targetReps);
        return { workingLoad: chosenLoad, reps, targetReps, reason: 'choseToStay' };
    }

    const isHeavier = chosenLoad > performance.load;
    return {
        workingLoad: chosenLoad,
        reps: isHeavier ? Math.min(suggestedState.reps, getRepsAtHeavierLoad(state)) : BASE_REPS,
        targetReps: BASE_REPS,
        hardCount: 0,
        reason: 'chosen',
    };
};

/**
 * The lift's state after a completed session. With no done set it is `sessionExercise.stateBefore`.
 * @param {object} input
 * @param {import('../session/sets').LoggedExercise} input.sessionExercise
 * @param {{date: string, energy: string, endedAt: string|null}} input.session
 */
export const advanceLiftState = ({ sessionExercise, session, exercise, profile }) => {
    const { stateBefore, targetLoad, chosenNextLoad } = sessionExercise;
    const performance = assessPerformance(sessionExercise);
    if (!performance) return stateBefore;

    const resolvedState = resolveLiftState({ storedState: stateBefore, exercise, profile, date: session.date });
    // A first load depends on the profile, which may have changed since the session was built.
    const isFirstAtFullLoad = !stateBefore && session.energy !== 'low';
    const state = isFirstAtFullLoad ? { ...resolvedState, workingLoad: targetLoad } : resolvedState;

    const input = { state, performance, exercise, energy: session.energy, ladder: getLadder(exercise, profile) };
    const suggestedState = { ...state, hardCount: 0, lastDoneOn: session.date, ...applyRules(input) };
    const nextState = { ...suggestedState, ...applyChosenLoad(input, suggestedState, chosenNextLoad) };

    const hasLoadRisen = nextState.workingLoad > state.workingLoad;
    return { ...nextState, lastProgressAt: hasLoadRisen || !stateBefore ? session.endedAt : state.lastProgressAt };
};
