import { insertRecords, selectRecord, selectRecords, updateRecord, upsertRecord } from './rows';

const attachExercises = async (connection, session) => {
    if (!session) return null;
    const exercises = await selectRecords(
        connection,
        'SELECT * FROM sessionExercises WHERE sessionId = ? ORDER BY "order"',
        [session.id],
    );
    const sets = await selectRecords(
        connection,
        `SELECT setLogs.* FROM sessionExercises JOIN setLogs ON setLogs.sessionExerciseId = sessionExercises.id
         WHERE sessionId = ? ORDER BY setNo`,
        [session.id],
    );
    const attachSets = (exercise) => ({
        ...exercise,
        sets: sets.filter((set) => set.sessionExerciseId === exercise.id),
    });
    return { ...session, exercises: exercises.map(attachSets) };
};

/** The session with its exercises and their sets, or null. */
export const selectSession = async (connection, id) =>
    attachExercises(connection, await selectRecord(connection, 'SELECT * FROM sessions WHERE id = ?', [id]));

export const selectActiveSession = async (connection) =>
    attachExercises(connection, await selectRecord(connection, "SELECT * FROM sessions WHERE status = 'active'"));

/** Inserts or overwrites a session together with its exercises and their sets. */
export const saveSession = async (connection, { exercises, ...session }) => {
    const exerciseRecords = exercises.map(({ sets, ...exercise }) => exercise);
    const setRecords = exercises.flatMap(({ sets }) => sets);
    await upsertRecord(connection, 'sessions', session, ['id']);
    await connection.runAsync('DELETE FROM sessionExercises WHERE sessionId = ?', [session.id]);
    await insertRecords(connection, 'sessionExercises', exerciseRecords);
    await insertRecords(connection, 'setLogs', setRecords);
};

export const updateSession = (connection, id, changes) => updateRecord(connection, 'sessions', id, changes);

export const updateSessionExercise = (connection, id, changes) =>
    updateRecord(connection, 'sessionExercises', id, changes);

export const upsertSetLog = (connection, set) =>
    upsertRecord(connection, 'setLogs', set, ['sessionExerciseId', 'setNo']);

export const deleteSession = (connection, id) => connection.runAsync('DELETE FROM sessions WHERE id = ?', [id]);
