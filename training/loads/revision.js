/**
 * The state from which a lift's step is redone when its latest session is added, edited or deleted.
 * @param {object} input
 * @param {object|null} input.storedState
 * @param {object} [input.savedExercise] The lift as that session last stored it, if it had a done set.
 * @param {string} input.date The session's date.
 * @returns {{stateBefore: object|null}|null} Null when the stored state is newer than the session.
 */
export const findRevisionBase = ({ storedState, savedExercise, date }) => {
    if (!storedState) return { stateBefore: null };
    const lastDoneOn = storedState.lastDoneOn ?? date;
    if (lastDoneOn > date) return null;
    const isStepApplied = savedExercise && lastDoneOn === date;
    return { stateBefore: isStepApplied ? savedExercise.stateBefore : storedState };
};

/** Abandoned and imported sessions never change a lift's state. */
export const affectsProgression = ({ status, source }) =>
    status === 'completed' && (source === 'app' || source === 'manual');
