import { insertRecords, selectRecord, selectRecords } from './rows';

/**
 * @typedef {object} Records The profile (null in an empty database), and one list per key of SORT_KEYS_BY_TABLE.
 *
 * @typedef {object} RecordSummary
 * @property {number} sessionCount
 * @property {number} checkInCount
 * @property {number} stepDayCount
 * @property {number} benchmarkCount
 * @property {string|null} lastDate The latest date among those records.
 */

// Parent tables precede their children. Ties sort by rowid, so a restore preserves their insertion order.
const SORT_KEYS_BY_TABLE = {
    sessions: 'date, startedAt, rowid',
    sessionExercises: 'sessionId, "order", rowid',
    setLogs: 'sessionExerciseId, setNo',
    checkIns: 'date',
    stepDays: 'date',
    benchmarks: 'date, rowid',
    liftStates: 'exerciseId',
    rememberedSwaps: 'exerciseId',
    weeklyTargets: 'weekStart',
};

const TABLES = ['profile', ...Object.keys(SORT_KEYS_BY_TABLE)];

const ROWS_PER_PROGRESS_REPORT = 1000;

/** @returns {Promise<Records>} */
export const selectAllRecords = async (connection) => {
    const records = { profile: await selectRecord(connection, 'SELECT * FROM profile') };
    for (const [table, sortKeys] of Object.entries(SORT_KEYS_BY_TABLE)) {
        records[table] = await selectRecords(connection, `SELECT * FROM ${table} ORDER BY ${sortKeys}`);
    }
    return records;
};

/** @returns {Promise<RecordSummary>} */
export const selectRecordSummary = (connection) =>
    selectRecord(
        connection,
        `SELECT
            (SELECT COUNT(*) FROM sessions) AS sessionCount,
            (SELECT COUNT(*) FROM checkIns) AS checkInCount,
            (SELECT COUNT(*) FROM stepDays) AS stepDayCount,
            (SELECT COUNT(*) FROM benchmarks) AS benchmarkCount,
            (SELECT MAX(date) FROM (
                SELECT MAX(date) AS date FROM sessions
                UNION ALL SELECT MAX(date) FROM checkIns
                UNION ALL SELECT MAX(date) FROM stepDays
                UNION ALL SELECT MAX(date) FROM benchmarks
            )) AS lastDate`,
    );

/** Inserts `recordsByTable[table]` for each of `tables` in turn. `onProgress` receives the inserted fraction. */
export const insertTables = async (connection, tables, recordsByTable, onProgress) => {
    const totalCount = tables.reduce((count, table) => count + recordsByTable[table].length, 0);
    let insertedCount = 0;
    for (const table of tables) {
        const records = recordsByTable[table];
        for (let offset = 0; offset < records.length; offset += ROWS_PER_PROGRESS_REPORT) {
            const batch = records.slice(offset, offset + ROWS_PER_PROGRESS_REPORT);
            await insertRecords(connection, table, batch);
            insertedCount += batch.length;
            onProgress?.(insertedCount / totalCount);
        }
    }
};

/**
 * The caller supplies the transaction.
 * @param {Records} records
 */
export const replaceAllRecords = async (connection, records, onProgress) => {
    for (const table of [...TABLES].reverse()) await connection.runAsync(`DELETE FROM ${table}`);
    await insertTables(connection, TABLES, { ...records, profile: [records.profile] }, onProgress);
};
