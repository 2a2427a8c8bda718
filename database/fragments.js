import { SECONDS_PER_REP } from '../constants/domain';

// Shared SQL fragments. Those that measure a set expect the tables of DONE_SETS_SQL in scope.

/** CROSS JOIN fixes the join order, so that a filter on sessions or sessionExercises bounds the work. */
export const DONE_SETS_SQL = `sessionExercises
    CROSS JOIN setLogs ON setLogs.sessionExerciseId = sessionExercises.id AND setLogs.done = 1`;

/** Left to itself, SQLite often prefers to scan all of another index and then sort. */
export const SESSIONS_BY_DATE_SQL = 'sessions INDEXED BY sessionsByDate';

/** The sessions whose sets count. */
export const PAST_SESSION_SQL = "sessions.status IN ('completed', 'abandoned')";

/** Reps × kg. Band, bodyweight and timed sets add nothing. */
export const VOLUME_SQL = `iif(loadType = 'kg' AND measure = 'reps', setLogs.reps * coalesce(setLogs.load, 0), 0)`;

/** The separate count of band and bodyweight reps, for lifts only. */
export const UNLOADED_REPS_SQL = `iif(block = 'lift' AND measure = 'reps'
    AND (loadType <> 'kg' OR coalesce(setLogs.load, 0) = 0), setLogs.reps, 0)`;

/**
 * Ranks the sets of one lift: the estimated strength in kg, the kg of a timed set, the band's rank, or the
 * seconds or reps of a bodyweight set.
 */
export const SCORE_SQL = `CASE
    WHEN setLogs.reps = 0 THEN NULL
    WHEN loadType = 'kg' AND measure = 'reps' THEN setLogs.load * (1 + setLogs.reps / 30.0)
    WHEN loadType <> 'bodyweight' THEN setLogs.load
    WHEN measure = 'seconds' THEN coalesce(setLogs.seconds, setLogs.reps * ${SECONDS_PER_REP})
    ELSE setLogs.reps END`;
