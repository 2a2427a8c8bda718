import { selectCompletedDates } from '../database/history';
import { selectProfile, selectWeeklyTargets } from '../database/profile';
import { deleteRememberedSwap, saveRememberedSwap, selectRememberedSwaps } from '../database/rememberedSwaps';
import { selectStepDays } from '../database/stepDays';
import { getWeekRecordRange, summarizeCurrentWeek } from '../training/week';
import { readPlanningContext } from './planningContext';

/** What is planned: the week's target, and the inputs of the next session. */
export const createPlanStore = ({ database }) => {
    const loadWeek = (today) =>
        database.read(async (connection) => {
            const range = getWeekRecordRange(today);
            const records = {
                sessionDates: await selectCompletedDates(connection, range),
                stepDays: await selectStepDays(connection, range),
                weeklyTargets: await selectWeeklyTargets(connection, range.from),
            };
            return summarizeCurrentWeek(today, records, await selectProfile(connection));
        });

    return {
        loadWeek,
        loadContext: (today) => database.read((connection) => readPlanningContext(connection, today)),
        loadRememberedSwaps: () => database.read(selectRememberedSwaps),
        rememberSwap: (swap) => database.write((connection) => saveRememberedSwap(connection, swap)),
        forgetSwap: (exerciseId) => database.write((connection) => deleteRememberedSwap(connection, exerciseId)),
    };
};
