import { migrateSchema } from './migrate';

/** Drops and recreates every table. The caller supplies the transaction. */
export const recreateTables = async (connection) => {
    // Reverse creation order drops each child table before its parent.
    const tables = await connection.getAllAsync(
        "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%' ORDER BY rowid DESC",
    );
    for (const { name } of tables) await connection.execAsync(`DROP TABLE "${name}"`);
    await connection.execAsync('PRAGMA user_version = 0');
    await migrateSchema(connection);
};

/** Removes deleted content from the database file and its log. It cannot run inside a transaction. */
export const purgeDeletedContent = (connection) => connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
