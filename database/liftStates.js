import { selectRecord, selectRecords, upsertRecord } from './rows';

export const selectLiftStates = (connection) => selectRecords(connection, 'SELECT * FROM liftStates');

export const selectLiftState = (connection, exerciseId) =>
    selectRecord(connection, 'SELECT * FROM liftStates WHERE exerciseId = ?', [exerciseId]);

/** A null `state` returns the lift to never having been done. */
export const saveLiftState = (connection, exerciseId, state) =>
    state
        ? upsertRecord(connection, 'liftStates', state, ['exerciseId'])
        : connection.runAsync('DELETE FROM liftStates WHERE exerciseId = ?', [exerciseId]);
