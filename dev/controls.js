import { addDays } from 'date-fns/addDays';
import { createStore } from 'zustand/vanilla';
import { replaceAllRecords, selectAllRecords } from '../database/backup';
import { openDatabase } from '../database/database';
import { selectProfile } from '../database/profile';
import { ENTITLEMENT_KEY } from '../stores/accessStore';
import { toDateKey } from '../utils/dates';
import { generateHistory } from './model/sampleHistory';
import { connectionStats } from './observedConnection';
import { services } from './services';
import { changeSettings, loadSettings } from './settings';

const SAMPLE_WEEK_COUNT = 26;

/** `launchId` is null while the app is stopped, and new at each launch. */
export const launchState = createStore(() => ({ launchId: null }));

const launchApp = async () => {
    await loadSettings();
    launchState.setState({ launchId: services.createId() });
};

/** Stops the app, runs `task`, and launches the app again. */
const relaunchAfter = async (task) => {
    launchState.setState({ launchId: null });
    try {
        await task();
    } finally {
        await launchApp();
    }
};

const replaceRecords = (records) =>
    relaunchAfter(async () => {
        const database = await openDatabase(await services.openConnection());
        await database.write((connection) => replaceAllRecords(connection, records));
    });

const loadSampleHistory = async () => {
    const profile = await selectProfile(await services.openConnection());
    await replaceRecords(
        generateHistory({ today: toDateKey(services.clock.now()), weekCount: SAMPLE_WEEK_COUNT, profile }),
    );
};

/** `daysUntilExpiry` is negative for an ended subscription, and null for none ever. */
const setSubscription = (daysUntilExpiry) =>
    relaunchAfter(async () => {
        const createPurchase = () => ({
            plan: 'yearly',
            expiresAt: addDays(services.clock.now(), daysUntilExpiry).toISOString(),
        });
        await services.billing.setPurchase(daysUntilExpiry === null ? null : createPurchase());
        await services.flags.setItem(ENTITLEMENT_KEY, JSON.stringify(await services.billing.getEntitlement()));
    });

export const controls = {
    services,
    connectionStats,
    launchApp,
    changeSettings,
    setSubscription,
    setDayOffset: (dayOffset) => relaunchAfter(() => changeSettings({ dayOffset })),
    loadSampleHistory,
    replaceRecords,
    readRecords: async () => selectAllRecords(await services.openConnection()),
};
