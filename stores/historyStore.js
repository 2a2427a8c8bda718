import { selectPastSessions, selectPersonalBests, selectRecentSets, selectSessionTotals } from '../database/history';
import { deleteSession, saveSession, selectSession } from '../database/sessions';
import { addDraftExercise, createDraft } from '../training/session/draft';
import { canFinishSession } from '../training/session/sets';
import { UserError } from '../utils/UserError';
import { readPlanningContext } from './planningContext';
import { reviseProgression } from './progressionWrites';

/** Past sessions: reading them, and adding, editing or deleting one together with its effect on the lifts. */
export const createHistoryStore = ({ services: { createId }, database, day }) => {
    const loadContext = (date) => database.read((connection) => readPlanningContext(connection, date));

    /** Null once the session is deleted. */
    const loadSession = (sessionId) =>
        database.read(async (connection) => {
            const session = await selectSession(connection, sessionId);
            return session && { session, totals: await selectSessionTotals(connection, sessionId) };
        });

    const writeRevisedSession = async (connection, session, savedExercises) => {
        await saveSession(connection, session);
        await reviseProgression(connection, session, savedExercises);
    };

    const chooseNextLoad = (sessionId, sessionExerciseId, chosenNextLoad) =>
        database.write(async (connection) => {
            const saved = await selectSession(connection, sessionId);
            const exercises = saved.exercises.map((exercise) =>
                exercise.id === sessionExerciseId ? { ...exercise, chosenNextLoad } : exercise,
            );
            await writeRevisedSession(connection, { ...saved, exercises }, saved.exercises);
        });

    const assignSetIds = (exercise) => ({
        ...exercise,
        sets: exercise.sets.map((set) => ({ ...set, id: set.id ?? createId() })),
    });

    const saveDraft = (draft) =>
        database.write(async (connection) => {
            if (draft.status === 'completed' && !canFinishSession(draft.exercises)) {
                throw new UserError('A session needs at least one set of a lift.');
            }
            const saved = await selectSession(connection, draft.id);
            if (!saved) day.assertNotFuture(draft.date);
            const session = { ...draft, exercises: draft.exercises.map(assignSetIds) };
            await writeRevisedSession(connection, session, saved?.exercises ?? []);
        });

    const removeSession = (sessionId) =>
        database.write(async (connection) => {
            const saved = await selectSession(connection, sessionId);
            if (!saved) return;
            await reviseProgression(connection, { ...saved, exercises: [] }, saved.exercises);
            await deleteSession(connection, sessionId);
        });

    return {
        loadSession,
        loadPastSessions: (limit) => database.read((connection) => selectPastSessions(connection, limit)),
        loadPersonalBests: (sessionId) => database.read((connection) => selectPersonalBests(connection, sessionId)),
        loadRecentSets: (exerciseId, sessionLimit) =>
            database.read((connection) => selectRecentSets(connection, exerciseId, sessionLimit)),
        chooseNextLoad,
        prepareDraft: async (date) => createDraft(await loadContext(date), createId),
        addExerciseToDraft: async (draft, exercise) =>
            addDraftExercise(draft, exercise, await loadContext(draft.date), createId()),
        saveDraft,
        removeSession,
    };
};
