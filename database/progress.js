import { selectRecord, selectRecords } from './rows';
import {
    DONE_SETS_SQL,
    PAST_SESSION_SQL,
    SCORE_SQL,
    SESSIONS_BY_DATE_SQL,
    UNLOADED_REPS_SQL,
    VOLUME_SQL,
} from './fragments';

// A `period` is `{ from, to }`, both inclusive. Each query reads only that period's rows, through a date index.

const WEEK_START_SQL = "date(date, '-6 days', 'weekday 1')";

const PERIOD_SETS_SQL = `${SESSIONS_BY_DATE_SQL} CROSS JOIN ${DONE_SETS_SQL}
    WHERE date BETWEEN ?1 AND ?2 AND ${PAST_SESSION_SQL} AND sessionId = sessions.id`;

const CHECK_IN_SUMS_SQL = `count(*) AS checkInCount, total(sleep) AS sleepSum, total(mood) AS moodSum,
    total(joints) AS jointsSum, total(hotFlashes) AS hotFlashesSum`;

const WEEKLY_QUERIES = [
    `SELECT weekStart, count(*) AS sessionCount
     FROM ${SESSIONS_BY_DATE_SQL} WHERE date BETWEEN ?1 AND ?2 AND status = 'completed' GROUP BY weekStart`,
    `SELECT weekStart, total(${VOLUME_SQL}) AS volumeKg, total(${UNLOADED_REPS_SQL}) AS unloadedRepCount
     FROM ${PERIOD_SETS_SQL} GROUP BY weekStart`,
    `SELECT ${WEEK_START_SQL} AS weekStart, total(steps) AS stepCount, json_group_array(steps) AS dailyStepsJson
     FROM stepDays WHERE date BETWEEN ?1 AND ?2 GROUP BY weekStart`,
    `SELECT ${WEEK_START_SQL} AS weekStart, ${CHECK_IN_SUMS_SQL}
     FROM checkIns WHERE date BETWEEN ?1 AND ?2 GROUP BY weekStart`,
];

const buildDateBoundSql = (aggregate) => `
    SELECT ${aggregate}(date) FROM (
        SELECT ${aggregate}(date) AS date FROM sessions WHERE ${PAST_SESSION_SQL}
        UNION ALL SELECT ${aggregate}(date) FROM checkIns
        UNION ALL SELECT ${aggregate}(date) FROM stepDays
        UNION ALL SELECT ${aggregate}(date) FROM benchmarks
    )`;

/** @returns {Promise<import('../training/progress/periods').DateBounds>} */
export const selectDateBounds = (connection) =>
    selectRecord(
        connection,
        `SELECT (${buildDateBoundSql('min')}) AS firstDate, (${buildDateBoundSql('max')}) AS lastDate`,
    );

export const countCompletedSessions = async (connection) => {
    const { sessionCount } = await connection.getFirstAsync(
        "SELECT count(*) AS sessionCount FROM sessions WHERE status = 'completed'",
    );
    return sessionCount;
};

export const selectRecordCounts = (connection, { from, to }) =>
    selectRecord(
        connection,
        `SELECT
            (SELECT count(*) FROM sessions WHERE date BETWEEN ?1 AND ?2 AND status = 'completed') AS sessionCount,
            (SELECT count(*) FROM checkIns WHERE date BETWEEN ?1 AND ?2) AS checkInCount,
            (SELECT count(*) FROM stepDays WHERE date BETWEEN ?1 AND ?2) AS stepDayCount,
            (SELECT count(*) FROM benchmarks WHERE date BETWEEN ?1 AND ?2) AS benchmarkCount`,
        [from, to],
    );

/**
 * One unordered entry for each week that has a record.
 * @returns {Promise<import('../training/progress/buckets').WeekSums[]>}
 */
export const selectWeeklySums = async (connection, { from, to }) => {
    const rowsByWeek = new Map();
    for (const sql of WEEKLY_QUERIES) {
        for (const row of await connection.getAllAsync(sql, [from, to])) {
            rowsByWeek.set(row.weekStart, { ...rowsByWeek.get(row.weekStart), ...row });
        }
    }
    return [...rowsByWeek.values()].map(({ dailyStepsJson = '[]', ...sums }) => ({
        ...sums,
        dailySteps: JSON.parse(dailyStepsJson),
    }));
};

/**
 * The check-ins of the days that follow a training day, and those of all other days. A training day has a completed
 * session, or an abandoned one with a done lift.
 * @returns {Promise<import('../training/progress/symptoms').Comparison>}
 */
export const selectCheckInComparison = async (connection, { from, to }) => {
    const sql = `
        SELECT ${CHECK_IN_SUMS_SQL} FROM checkIns
        WHERE date BETWEEN ?1 AND ?2 AND ?3 = EXISTS (
            SELECT 1 FROM sessions WHERE sessions.date = date(checkIns.date, '-1 day') AND (
                status = 'completed' OR (status = 'abandoned'
                    AND EXISTS (SELECT 1 FROM ${DONE_SETS_SQL} WHERE sessionId = sessions.id AND block = 'lift'))
            )
        )`;
    const selectSums = (isAfterTraining) => selectRecord(connection, sql, [from, to, Number(isAfterTraining)]);
    return { afterTraining: await selectSums(true), otherDays: await selectSums(false) };
};

/**
 * Each lift with the best working set of each of its sessions. An import can give one exercise several load types
 * and measures, whose scores are not comparable, so each combination is its own entry. A set with no load counts as
 * bodyweight.
 * @returns {Promise<import('../training/progress/lifts').LiftHistory[]>}
 */
export const selectLiftHistories = async (connection, { from, to }) => {
    const rows = await connection.getAllAsync(
        `WITH workingSets AS (
            SELECT sessionId, date, startedAt, energy, exerciseId, importedName, measure, setLogs.reps, load, seconds,
                iif(load > 0, loadType, 'bodyweight') AS loadType
            FROM ${PERIOD_SETS_SQL} AND block = 'lift' AND isWarmUp = 0 AND setLogs.reps > 0
         ), rankedSets AS (
            SELECT *, row_number() OVER (
                PARTITION BY exerciseId, loadType, measure, sessionId ORDER BY score DESC, reps DESC, seconds DESC
            ) AS setRank
            FROM (SELECT *, ${SCORE_SQL} AS score FROM workingSets AS setLogs)
         )
         SELECT exerciseId, importedName, loadType, measure, json_group_array(json_object(
            'date', date, 'epochDay', unixepoch(date) / 86400, 'energy', energy,
            'score', score, 'reps', reps, 'load', load, 'seconds', seconds
         ) ORDER BY date, startedAt) AS bestSetsJson
         FROM rankedSets WHERE setRank = 1 GROUP BY exerciseId, loadType, measure`,
        [from, to],
    );
    return rows.map(({ bestSetsJson, ...lift }) => ({ ...lift, bestSets: JSON.parse(bestSetsJson) }));
};

/** The check-ins that have a note, as `{ date, note }`, ascending. */
export const selectNotes = (connection, { from, to }) =>
    selectRecords(
        connection,
        "SELECT date, note FROM checkIns WHERE date BETWEEN ? AND ? AND note <> '' ORDER BY date",
        [from, to],
    );
