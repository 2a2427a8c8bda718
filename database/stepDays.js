import { selectRecords, upsertRecord } from './rows';

/** The days with data in the inclusive range, ascending. */
export const selectStepDays = (connection, { from, to }) =>
    selectRecords(connection, 'SELECT * FROM stepDays WHERE date BETWEEN ? AND ? ORDER BY date', [from, to]);

export const upsertStepDay = (connection, stepDay) => upsertRecord(connection, 'stepDays', stepDay, ['date']);

export const deleteStepDay = (connection, date) => connection.runAsync('DELETE FROM stepDays WHERE date = ?', [date]);
