import { openDatabase } from '../database/database';
import { createAccessStore } from './accessStore';
import { createBenchmarkStore } from './benchmarkStore';
import { createCheckInStore } from './checkInStore';
import { createDataStore } from './dataStore';
import { createDayStore } from './dayStore';
import { createHistoryStore } from './historyStore';
import { createImportStore } from './importStore';
import { createPlanStore } from './planStore';
import { createProfileStore } from './profileStore';
import { createProgressStore } from './progressStore';
import { createReminderStore } from './reminderStore';
import { createReportStore } from './reportStore';
import { createSessionStore } from './sessionStore';
import { createStepStore } from './stepStore';

/**
 * Opens the database and builds the stores on it. A store is an object of actions and loaders. One that keeps
 * data in memory also has `state`, a zustand store, which changes only after the write has committed.
 * @param {import('../services/services').Services} services
 */
export const openStores = async (services) => {
    const database = await openDatabase(await services.openConnection());

    const day = createDayStore({ services });
    const access = createAccessStore({ services });
    const profile = createProfileStore({ services, database, day });
    const reminders = createReminderStore({ services, profile });
    const steps = createStepStore({ services, database, day, profile });
    const checkIns = createCheckInStore({ services, database, day });
    const benchmarks = createBenchmarkStore({ services, database, day, profile });
    const plan = createPlanStore({ database });
    const session = createSessionStore({ services, database, access });
    const history = createHistoryStore({ services, database, day });
    const progress = createProgressStore({ database });
    const report = createReportStore({ services, database, day });
    const imports = createImportStore({ services, database, day });
    const data = createDataStore({ services, database, profile, session, reminders });

    await Promise.all([access.loadState(), profile.loadState(), session.loadState()]);

    return {
        day,
        access,
        profile,
        reminders,
        steps,
        checkIns,
        benchmarks,
        plan,
        session,
        history,
        progress,
        report,
        imports,
        data,
        subscribeToWrites: database.subscribe,
    };
};
