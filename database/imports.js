import { insertTables } from './backup';
import { selectRecords } from './rows';

const IMPORT_TABLES = ['sessions', 'sessionExercises', 'setLogs', 'liftStates'];

/** @returns {Promise<Set<string>>} */
export const selectImportKeys = async (connection) => {
    const sessions = await selectRecords(connection, 'SELECT importKey FROM sessions WHERE importKey IS NOT NULL');
    return new Set(sessions.map(({ importKey }) => importKey));
};

/** Stores the result of planImport. The caller supplies the transaction. */
export const insertImport = (connection, plan, onProgress) => insertTables(connection, IMPORT_TABLES, plan, onProgress);
