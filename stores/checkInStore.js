import { deleteCheckIn, selectCheckIn, selectCheckIns, upsertCheckIn } from '../database/checkIns';

export const createCheckInStore = ({ services: { createId }, database, day }) => {
    const saveCheckIn = ({ date, sleep, mood, joints, hotFlashes, note }) =>
        database.write(async (connection) => {
            // After travelling west, a stored check-in can lie after today. It stays editable.
            if (!(await selectCheckIn(connection, date))) day.assertNotFuture(date);
            await upsertCheckIn(connection, { id: createId(), date, sleep, mood, joints, hotFlashes, note });
        });

    return {
        saveCheckIn,
        removeCheckIn: (date) => database.write((connection) => deleteCheckIn(connection, date)),
        loadCheckIn: (date) => database.read((connection) => selectCheckIn(connection, date)),
        loadCheckIns: (range) => database.read((connection) => selectCheckIns(connection, range)),
    };
};
