import { selectRecord, selectRecords } from './rows';
import {
    DONE_SETS_SQL,
    PAST_SESSION_SQL,
    SCORE_SQL,
    SESSIONS_BY_DATE_SQL,
    UNLOADED_REPS_SQL,
    VOLUME_SQL,
} from './fragments';

const COMPLETED_IN_APP_SQL = "status = 'completed' AND source IN ('app', 'manual')";
const HAS_DONE_SET_SQL = 'EXISTS (SELECT 1 FROM setLogs WHERE sessionExerciseId = sessionExercises.id AND done = 1)';
const NEWEST_FIRST_SQL = 'sessions.date DESC, sessions.startedAt DESC, sessions.rowid DESC';

/** The latest `limit` past sessions, with their lift sets and volume. An abandoned one with no lift is left out. */
export const selectPastSessions = (connection, limit) =>
    selectRecords(
        connection,
        `SELECT id, date, energy, status, foundationsNumber, source, title,
            (SELECT count(*) FROM ${DONE_SETS_SQL} WHERE sessionId = sessions.id AND block = 'lift') AS setCount,
            (SELECT total(${VOLUME_SQL}) FROM ${DONE_SETS_SQL} WHERE sessionId = sessions.id) AS volumeKg
         FROM ${SESSIONS_BY_DATE_SQL} WHERE status = 'completed' OR (status = 'abandoned' AND setCount > 0)
         ORDER BY ${NEWEST_FIRST_SQL} LIMIT ?`,
        [limit],
    );

export const selectSessionTotals = (connection, sessionId) =>
    selectRecord(
        connection,
        `SELECT count(*) AS setCount, total(${VOLUME_SQL}) AS volumeKg, total(${UNLOADED_REPS_SQL}) AS unloadedRepCount
         FROM ${DONE_SETS_SQL} WHERE sessionId = ? AND block = 'lift'`,
        [sessionId],
    );

const buildPastOccurrencesSql = (columns) => `
    SELECT ${columns} FROM ${SESSIONS_BY_DATE_SQL}
    CROSS JOIN sessionExercises ON sessionId = sessions.id AND exerciseId = ?1
    WHERE ${PAST_SESSION_SQL} AND ${HAS_DONE_SET_SQL}`;

/** The done sets of an exercise in its latest `sessionLimit` past sessions, newest session first. */
export const selectRecentSets = async (connection, exerciseId, sessionLimit) => {
    // Without this check, an exercise that she has never done would scan every session.
    const hasOccurrence = await connection.getFirstAsync(
        `SELECT 1 FROM ${DONE_SETS_SQL} CROSS JOIN sessions ON sessions.id = sessionId
         WHERE exerciseId = ? AND ${PAST_SESSION_SQL} LIMIT 1`,
        [exerciseId],
    );
    if (!hasOccurrence) return [];

    const occurrencesSql = buildPastOccurrencesSql(
        'sessionExercises.id, sessionId, date, startedAt, loadType, measure',
    );
    return selectRecords(
        connection,
        `SELECT sessionId, date, loadType, measure, setNo, reps, load, seconds, effort
         FROM (${occurrencesSql} ORDER BY ${NEWEST_FIRST_SQL} LIMIT ?2) AS occurrences
         CROSS JOIN setLogs ON sessionExerciseId = occurrences.id AND done = 1 AND isWarmUp = 0
         ORDER BY date DESC, startedAt DESC, sessionId, setNo`,
        [exerciseId, sessionLimit],
    );
};

/**
 * Whether a completed session that started after `session` ran a progression step for the exercise.
 * After travelling west, a later session can carry the previous date.
 */
export const hasLaterProgression = async (connection, exerciseId, session) => {
    const row = await connection.getFirstAsync(
        `${buildPastOccurrencesSql('1')} AND ${COMPLETED_IN_APP_SQL}
            AND date >= date(?2, '-1 day')
            AND (startedAt, sessions.rowid) > (SELECT startedAt, rowid FROM sessions WHERE id = ?3)
         LIMIT 1`,
        [exerciseId, session.date, session.id],
    );
    return row !== null;
};

/** The best set of each lift in a session that beats every earlier set. A first attempt beats nothing. */
export const selectPersonalBests = (connection, sessionId) =>
    selectRecords(
        connection,
        `WITH best AS (
            SELECT exerciseId, loadType, measure, "order", setLogs.reps, load, seconds, max(${SCORE_SQL}) AS score
            FROM ${DONE_SETS_SQL} WHERE sessionId = ?1 AND block = 'lift' GROUP BY exerciseId
         )
         SELECT exerciseId, loadType, measure, reps, load, seconds FROM best
         WHERE score > (
            SELECT max(${SCORE_SQL}) FROM ${DONE_SETS_SQL} CROSS JOIN sessions ON sessions.id = sessionId
            WHERE exerciseId = best.exerciseId AND loadType = best.loadType AND measure = best.measure
                AND (date, startedAt) < (SELECT date, startedAt FROM sessions WHERE id = ?1)
         )
         ORDER BY "order"`,
        [sessionId],
    );

/** The latest session completed in the app, as a PlanningContext needs it, or null. */
export const selectLastSession = (connection) =>
    selectRecord(
        connection,
        `SELECT date, priorImpactCount, (
            SELECT exerciseId FROM sessionExercises WHERE sessionId = sessions.id AND block = 'impact' AND ${HAS_DONE_SET_SQL}
         ) AS doneImpactId
         FROM ${SESSIONS_BY_DATE_SQL} WHERE ${COMPLETED_IN_APP_SQL} ORDER BY ${NEWEST_FIRST_SQL} LIMIT 1`,
    );

/** Which of `exerciseIds` she did most recently in a completed session, or null. */
export const selectLastDoneId = async (connection, exerciseIds) => {
    const row = await connection.getFirstAsync(
        `SELECT exerciseId FROM ${SESSIONS_BY_DATE_SQL}
         CROSS JOIN sessionExercises INDEXED BY sessionExercisesBySession
         WHERE sessionId = sessions.id AND ${COMPLETED_IN_APP_SQL}
            AND exerciseId IN (SELECT value FROM json_each(?)) AND ${HAS_DONE_SET_SQL}
         ORDER BY ${NEWEST_FIRST_SQL} LIMIT 1`,
        [JSON.stringify(exerciseIds)],
    );
    return row?.exerciseId ?? null;
};

export const countFoundationsSessions = async (connection) => {
    const { sessionCount } = await connection.getFirstAsync(
        "SELECT count(*) AS sessionCount FROM sessions WHERE track = 'foundations' AND status = 'completed'",
    );
    return sessionCount;
};

/** One date for each session completed in the inclusive range. */
export const selectCompletedDates = async (connection, { from, to }) => {
    const rows = await connection.getAllAsync(
        "SELECT date FROM sessions WHERE date BETWEEN ? AND ? AND status = 'completed'",
        [from, to],
    );
    return rows.map((row) => row.date);
};
