import { BASE_REPS } from '../../training/loads/liftState';

const MIN_WORKING_REPS = 5;

// A band lift has none, because a file never says which band she used.
const listWorkingSets = (session, { id, loadType, measure }) =>
    session.exercises
        .filter((logged) => logged.exerciseId === id && logged.loadType === loadType && logged.measure === measure)
        .flatMap(({ sets }) => sets)
        .filter(({ isWarmUp, reps }) => !isWarmUp && reps >= MIN_WORKING_REPS)
        .filter(({ load }) => loadType === 'bodyweight' || load !== null);

const compareHeaviestFirst = (first, second) => (second.load ?? 0) - (first.load ?? 0) || second.reps - first.reps;

const deriveLiftState = (session, exercise) => {
    if (exercise.block !== 'lift') return null;
    const [heaviestSet] = listWorkingSets(session, exercise).sort(compareHeaviestFirst);
    if (!heaviestSet) return null;
    return {
        exerciseId: exercise.id,
        workingLoad: heaviestSet.load,
        lastProgressAt: null,
        reps: Math.min(heaviestSet.reps, BASE_REPS),
        targetReps: BASE_REPS,
        hardCount: 0,
        lastDoneOn: session.date,
        reason: 'imported',
    };
};

/**
 * A state for each matched lift that has none in `storedStates`, from the last of `sessions` that includes it.
 * @param {import('../../training/session/sets').LoggedSession[]} sessions Oldest first.
 */
export const deriveLiftStates = (sessions, storedStates, catalogue) => {
    const lastSessionsById = new Map();
    for (const session of sessions) {
        for (const { exerciseId } of session.exercises) lastSessionsById.set(exerciseId, session);
    }
    for (const { exerciseId } of storedStates) lastSessionsById.delete(exerciseId);

    return catalogue.exercises
        .filter(({ id }) => lastSessionsById.has(id))
        .map((exercise) => deriveLiftState(lastSessionsById.get(exercise.id), exercise))
        .filter((state) => state !== null);
};
