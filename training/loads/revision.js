import { hasDoneSet } from '../session/sets';

/**
 * The state from which a lift's step is redone when its latest session is added, edited or deleted.
 * @param {object} input
 * @param {object|null} input.storedState
 * @param {import('../session/sets').LoggedExercise} [input.savedExercise] The lift as that session last stored it.
 * @param {string} input.date The session's date.
 * @returns {{stateBefore: object|null}|null} Null when the stored state is newer than the session.
 */
export const findRevisionBase = ({ storedState, savedExercise, date }) => {
    const lastDoneOn = storedState?.lastDoneOn ?? date;
    if (lastDoneOn > date) return null;
    const isStepApplied =
        Boolean(savedExercise) && hasDoneSet(savedExercise) && Boolean(storedState) && lastDoneOn === date;
    return { stateBefore: isStepApplied ? savedExercise.stateBefore : storedState };
};

/** Abandoned and imported sessions never change a lift's state. */
export const affectsProgression = ({ status, source }) =>
    status === 'completed' && (source === 'app' || source === 'manual');
