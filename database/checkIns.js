import { selectRecord, selectRecords, upsertRecord } from './rows';

export const selectCheckIn = (connection, date) =>
    selectRecord(connection, 'SELECT * FROM checkIns WHERE date = ?', [date]);

/** The check-ins in the inclusive range, ascending. */
export const selectCheckIns = (connection, { from, to }) =>
    selectRecords(connection, 'SELECT * FROM checkIns WHERE date BETWEEN ? AND ? ORDER BY date', [from, to]);

export const upsertCheckIn = (connection, checkIn) => upsertRecord(connection, 'checkIns', checkIn, ['date']);

export const deleteCheckIn = (connection, date) => connection.runAsync('DELETE FROM checkIns WHERE date = ?', [date]);
