import { createTaskQueue } from '../utils/taskQueue';
import { migrateSchema } from './migrate';

// The default 2 MB cache cannot hold the indexes of a long history. A negative size is in KiB.
const PRAGMAS = `
    PRAGMA journal_mode = WAL;
    PRAGMA foreign_keys = ON;
    PRAGMA secure_delete = ON;
    PRAGMA cache_size = -32000;`;

/**
 * @typedef {object} Connection The subset of expo-sqlite's SQLiteDatabase that the app uses.
 * @property {(sql: string) => Promise<void>} execAsync
 * @property {(sql: string, params?: unknown[]) => Promise<{changes: number}>} runAsync
 * @property {(sql: string, params?: unknown[]) => Promise<object|null>} getFirstAsync
 * @property {(sql: string, params?: unknown[]) => Promise<object[]>} getAllAsync
 * @property {(task: () => Promise<void>) => Promise<void>} withTransactionAsync
 *
 * @typedef {(connection: Connection) => Promise<any>} Job Must not await another job: that deadlocks the queue.
 *
 * @typedef {object} Database
 * @property {(job: Job) => Promise<any>} read Runs `job` outside a transaction.
 * @property {(job: Job) => Promise<any>} write Runs `job` in one transaction.
 * @property {(listener: () => void) => () => void} subscribe Calls `listener` after each commit.
 */

/**
 * Configures and migrates `connection`, and serializes all access to it. Overlapping transactions on one
 * expo-sqlite connection roll each other back, and a read during a transaction would see uncommitted rows.
 * @param {Connection} connection
 * @returns {Promise<Database>}
 */
export const openDatabase = async (connection) => {
    const listeners = new Set();
    const enqueueTask = createTaskQueue();

    const enqueueJob = (job) => enqueueTask(() => job(connection));

    const enqueueTransaction = async (job) => {
        let result;
        await enqueueJob(() =>
            connection.withTransactionAsync(async () => {
                result = await job(connection);
            }),
        );
        listeners.forEach((listener) => listener());
        return result;
    };

    const subscribe = (listener) => {
        listeners.add(listener);
        return () => listeners.delete(listener);
    };

    await connection.execAsync(PRAGMAS);
    await enqueueTransaction(migrateSchema);
    return { read: enqueueJob, write: enqueueTransaction, subscribe };
};
