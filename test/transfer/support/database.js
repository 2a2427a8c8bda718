import { replaceAllRecords } from '../../../database/backup';
import { openDatabase } from '../../../database/database';
import { openMemoryConnection } from '../../../dev/node/memoryConnection';

export const openTestDatabase = async (records) => {
    const database = await openDatabase(await openMemoryConnection());
    if (records) await database.write((connection) => replaceAllRecords(connection, records));
    return database;
};

/** Wraps `connection` so that its write at `failureIndex`, counted from 0, rejects. */
export const injectWriteFailure = (connection, failureIndex) => {
    let writeCount = 0;
    return {
        ...connection,
        runAsync: async (sql, params) => {
            if (writeCount === failureIndex) throw new Error('Injected write failure');
            writeCount += 1;
            return connection.runAsync(sql, params);
        },
    };
};
