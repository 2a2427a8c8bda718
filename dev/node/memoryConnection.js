import initSqlJs from 'sql.js';

/**
 * Opens SQLite in memory, behind the Connection interface, for commands and tests that run in Node.
 * @param {Uint8Array} [fileBytes] A database file to open.
 */
export const openMemoryConnection = async (fileBytes) => {
    const { Database } = await initSqlJs();
    const sqlite = new Database(fileBytes);

    const selectRows = (sql, params = []) => {
        const statement = sqlite.prepare(sql, params);
        try {
            const rows = [];
            while (statement.step()) rows.push(statement.getAsObject());
            return rows;
        } finally {
            statement.free();
        }
    };

    return {
        async execAsync(sql) {
            sqlite.exec(sql);
        },
        async runAsync(sql, params = []) {
            sqlite.run(sql, params);
            return { changes: sqlite.getRowsModified() };
        },
        async getAllAsync(sql, params) {
            return selectRows(sql, params);
        },
        async getFirstAsync(sql, params) {
            return selectRows(sql, params)[0] ?? null;
        },
        async withTransactionAsync(task) {
            await this.execAsync('BEGIN');
            try {
                await task();
                await this.execAsync('COMMIT');
            } catch (error) {
                await this.execAsync('ROLLBACK');
                throw error;
            }
        },
        /** Returns the database file. sql.js reopens the connection to do so, which resets its pragmas. */
        async serializeAsync() {
            return sqlite.export();
        },
    };
};
