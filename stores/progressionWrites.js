import { CATALOGUE } from '../content/catalogue';
import { hasLaterProgression } from '../database/history';
import { saveLiftState, selectLiftState } from '../database/liftStates';
import { selectProfile } from '../database/profile';
import { updateSessionExercise } from '../database/sessions';
import { advanceLiftState } from '../training/loads/progression';
import { affectsProgression, findRevisionBase } from '../training/loads/revision';
import { hasDoneSet } from '../training/session/sets';
import { indexBy } from '../utils/arrays';

// Both exports run inside the caller's transaction, while the session's row exists.

const indexDoneLifts = (exercises) =>
    indexBy(
        exercises.filter((exercise) => exercise.block === 'lift' && hasDoneSet(exercise)),
        'exerciseId',
    );

const saveNextState = (connection, { sessionExercise, session, profile }) => {
    const exercise = CATALOGUE.exercisesById.get(sessionExercise.exerciseId);
    return saveLiftState(connection, exercise.id, advanceLiftState({ sessionExercise, session, exercise, profile }));
};

/** Runs the progression step of each lift in a session that has just been finished. */
export const applyProgression = async (connection, session) => {
    const profile = await selectProfile(connection);
    for (const sessionExercise of indexDoneLifts(session.exercises).values()) {
        await saveNextState(connection, { sessionExercise, session, profile });
    }
};

/** Redoes or undoes the step of each lift for which `session` is the latest. `savedExercises` is what it held before. */
export const reviseProgression = async (connection, session, savedExercises) => {
    if (!affectsProgression(session)) return;
    const profile = await selectProfile(connection);
    const savedLifts = indexDoneLifts(savedExercises);
    const lifts = indexDoneLifts(session.exercises);

    for (const exerciseId of new Set([...savedLifts.keys(), ...lifts.keys()])) {
        const base = findRevisionBase({
            storedState: await selectLiftState(connection, exerciseId),
            savedExercise: savedLifts.get(exerciseId),
            date: session.date,
        });
        if (!base || (await hasLaterProgression(connection, exerciseId, session))) continue;

        const lift = lifts.get(exerciseId);
        if (lift) {
            await updateSessionExercise(connection, lift.id, base);
            await saveNextState(connection, { sessionExercise: { ...lift, ...base }, session, profile });
        } else {
            await saveLiftState(connection, exerciseId, base.stateBefore);
        }
    }
};
