import { openConnection } from '../device/sqlite';
import { createTaskQueue } from '../utils/taskQueue';
import { getSettings } from './settings';

export const connectionStats = { rowsRead: 0 };

// After a relaunch, the stopped app's queue may still be writing to the shared connection.
const enqueueTransaction = createTaskQueue();

const observeConnection = (connection) => ({
    execAsync: (sql) => connection.execAsync(sql),
    withTransactionAsync: (task) => enqueueTransaction(() => connection.withTransactionAsync(task)),
    runAsync: async (sql, params = []) => {
        if (getSettings().storage === 'full') throw new Error('database or disk is full');
        return connection.runAsync(sql, params);
    },
    getAllAsync: async (sql, params = []) => {
        const rows = await connection.getAllAsync(sql, params);
        connectionStats.rowsRead += rows.length;
        return rows;
    },
    getFirstAsync: async (sql, params = []) => {
        const row = await connection.getFirstAsync(sql, params);
        if (row) connectionStats.rowsRead += 1;
        return row;
    },
});

let sharedConnection = null;

/** The real database, opened once, with a count of the rows read and the faults that the panel can switch on. */
export const openObservedConnection = async () => {
    if (getSettings().storage === 'unopenable') throw new Error('unable to open database file');
    sharedConnection ??= openConnection().then(observeConnection);
    return sharedConnection;
};
