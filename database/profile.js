import { insertRecords, selectRecord, selectRecords, updateRecord, upsertRecord } from './rows';

export const selectProfile = (connection) => selectRecord(connection, 'SELECT * FROM profile');

export const insertProfile = (connection, profile) => insertRecords(connection, 'profile', [profile]);

export const updateProfile = (connection, id, changes) => updateRecord(connection, 'profile', id, changes);

/** The targets that bear on the weeks from `fromDate` on, ascending. */
export const selectWeeklyTargets = (connection, fromDate) =>
    selectRecords(
        connection,
        `SELECT * FROM weeklyTargets
         WHERE weekStart >= coalesce((SELECT max(weekStart) FROM weeklyTargets WHERE weekStart <= ?), '')
         ORDER BY weekStart`,
        [fromDate],
    );

export const upsertWeeklyTarget = (connection, target) =>
    upsertRecord(connection, 'weeklyTargets', target, ['weekStart']);
