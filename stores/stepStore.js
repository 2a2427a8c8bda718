import { createStore } from 'zustand/vanilla';
import { LIMITS } from '../constants/limits';
import { selectProfile } from '../database/profile';
import { deleteStepDay, selectStepDays, upsertStepDay } from '../database/stepDays';
import { StepsError } from '../services/steps';
import { UserError } from '../utils/UserError';

const SYNC_DAY_COUNT = 14;

export const createStepStore = ({ services: { steps }, database, day, profile }) => {
    /** `syncProblem` is the StepAccess value that last switched sync off, or null. */
    const state = createStore(() => ({ syncProblem: null }));
    const syncedDayMessage = `This day comes from ${steps.storeName}, so it cannot be changed by hand.`;

    const saveSyncedDays = (days) =>
        database.write(async (connection) => {
            // She may have switched sync off, or deleted everything, while the health store was answering.
            if (!(await selectProfile(connection))?.stepSync) return;
            for (const { date, steps: stepCount } of days.filter((stepDay) => stepDay.steps > 0)) {
                await upsertStepDay(connection, { date, steps: Math.min(stepCount, LIMITS.steps.max), source: 'sync' });
            }
        });

    const syncSteps = async () => {
        if (!profile.getProfile()?.stepSync) return;
        try {
            await saveSyncedDays(await steps.readDays(SYNC_DAY_COUNT));
        } catch (error) {
            if (!(error instanceof StepsError)) throw error;
            await profile.saveChanges({ stepSync: false });
            state.setState({ syncProblem: error.code });
        }
    };

    /** Prompts for permission, and returns whether it was granted. */
    const requestAccess = async () => {
        const access = await steps.requestAccess();
        state.setState({ syncProblem: access === 'granted' ? null : access });
        return access === 'granted';
    };

    const setSyncEnabled = async (isEnabled) => {
        if (isEnabled && !(await requestAccess())) return;
        await profile.saveChanges({ stepSync: isEnabled });
        await syncSteps();
    };

    /** A null `stepCount` clears the day. */
    const saveManualSteps = (date, stepCount) =>
        database.write(async (connection) => {
            const [storedDay] = await selectStepDays(connection, { from: date, to: date });
            if (!storedDay) day.assertNotFuture(date);
            if (storedDay?.source === 'sync') throw new UserError(syncedDayMessage);
            if (stepCount === null) await deleteStepDay(connection, date);
            else await upsertStepDay(connection, { date, steps: stepCount, source: 'manual' });
        });

    const loadStepDays = (range) => database.read((connection) => selectStepDays(connection, range));

    return { state, syncedDayMessage, syncSteps, requestAccess, setSyncEnabled, saveManualSteps, loadStepDays };
};
