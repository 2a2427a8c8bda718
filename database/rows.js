// Converts between records and rows. Table and column names come from the app's code, never from user input.

const JSON_COLUMNS = new Set(['equipment', 'jointFlags', 'ownedWeights', 'bands', 'timer', 'stateBefore']);
const BOOLEAN_COLUMNS = new Set(['stepSync', 'isAway', 'isSwappedOut', 'done', 'isWarmUp']);

// Keeps a statement well under SQLite's limit of 32,766 bound parameters.
const ROWS_PER_INSERT = 250;

const encodeValue = (column, value) => {
    if (value === undefined) throw new TypeError(`Column "${column}" is undefined; expected a value or null.`);
    if (value === null) return null;
    if (JSON_COLUMNS.has(column)) return JSON.stringify(value);
    return BOOLEAN_COLUMNS.has(column) ? Number(value) : value;
};

const decodeValue = (column, value) => {
    if (value === null) return null;
    if (JSON_COLUMNS.has(column)) return JSON.parse(value);
    return BOOLEAN_COLUMNS.has(column) ? value === 1 : value;
};

const encodeRecord = (record, columns) => columns.map((column) => encodeValue(column, record[column]));

const decodeRow = (row) => {
    const record = {};
    for (const column of Object.keys(row)) record[column] = decodeValue(column, row[column]);
    return record;
};

const buildInsertSql = (table, columns, rowCount) => {
    const columnList = columns.map((column) => `"${column}"`).join(', ');
    const placeholders = `(${columns.map(() => '?').join(', ')})`;
    return `INSERT INTO ${table} (${columnList}) VALUES ${Array(rowCount).fill(placeholders).join(', ')}`;
};

export const selectRecords = async (connection, sql, params = []) =>
    (await connection.getAllAsync(sql, params)).map(decodeRow);

/** Returns the first record, or null. */
export const selectRecord = async (connection, sql, params = []) => {
    const row = await connection.getFirstAsync(sql, params);
    return row && decodeRow(row);
};

/** All of `records` must have the same fields. */
export const insertRecords = async (connection, table, records) => {
    for (let offset = 0; offset < records.length; offset += ROWS_PER_INSERT) {
        const batch = records.slice(offset, offset + ROWS_PER_INSERT);
        const columns = Object.keys(batch[0]);
        const params = batch.flatMap((record) => encodeRecord(record, columns));
        await connection.runAsync(buildInsertSql(table, columns, batch.length), params);
    }
};

/** Inserts `record`, or updates the row with the same `keyColumns`. An existing row keeps its id. */
export const upsertRecord = (connection, table, record, keyColumns) => {
    const columns = Object.keys(record);
    const assignments = columns
        .filter((column) => column !== 'id' && !keyColumns.includes(column))
        .map((column) => `"${column}" = excluded."${column}"`);
    return connection.runAsync(
        `${buildInsertSql(table, columns, 1)} ON CONFLICT (${keyColumns.join(', ')}) DO UPDATE SET ${assignments.join(', ')}`,
        encodeRecord(record, columns),
    );
};

export const updateRecord = (connection, table, id, changes) => {
    const columns = Object.keys(changes);
    const assignments = columns.map((column) => `"${column}" = ?`).join(', ');
    return connection.runAsync(`UPDATE ${table} SET ${assignments} WHERE id = ?`, [
        ...encodeRecord(changes, columns),
        id,
    ]);
};
