import { countDaysBetween } from '../../utils/dates';
import { getFirstLoad, getLadder, reduceLoad, snapToLadder } from './ladder';

export const BASE_REPS = 10;
export const BREAK_DAYS = 28;

const BREAK_REDUCTIONS = [
    { minDays: 84, ratio: 0.6 },
    { minDays: BREAK_DAYS, ratio: 0.8 },
];

const createFirstState = (exercise, profile) => ({
    exerciseId: exercise.id,
    workingLoad: getFirstLoad(exercise, profile),
    lastProgressAt: null,
    reps: BASE_REPS,
    targetReps: BASE_REPS,
    hardCount: 0,
    lastDoneOn: null,
    reason: 'firstTime',
});

/**
 * The state that a lift starts from on `date`: the stored one, reduced after a break, or a first one.
 * @returns {import('../../constants/records').LiftState}
 */
export const resolveLiftState = ({ storedState, exercise, profile, date }) => {
    if (!storedState) return createFirstState(exercise, profile);

    const idleDays = storedState.lastDoneOn ? countDaysBetween(storedState.lastDoneOn, date) : 0;
    const reduction = BREAK_REDUCTIONS.find(({ minDays }) => idleDays >= minDays);
    if (!reduction) return storedState;

    const ladder = getLadder(exercise, profile);
    // A stored load above the top of the ladder would otherwise absorb the reduction.
    const load = Math.min(storedState.workingLoad, ladder.at(-1) ?? 0);
    return {
        ...storedState,
        workingLoad: reduceLoad(exercise, ladder, load, reduction.ratio),
        reps: Math.min(storedState.reps, BASE_REPS),
        targetReps: BASE_REPS,
        hardCount: 0,
        reason: 'welcomeBack',
    };
};

/** The load that a Steady session prescribes for `state`. */
export const getSteadyLoad = (state, exercise, profile) =>
    snapToLadder(getLadder(exercise, profile), state.workingLoad);
