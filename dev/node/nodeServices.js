import { randomUUID } from 'node:crypto';
import { createBillingStandIn } from '../standIns/billing';
import { DEFAULT_SETTINGS } from '../standIns/defaultSettings';
import { createRemindersStandIn } from '../standIns/reminders';
import { createStepsStandIn } from '../standIns/steps';

const createMemoryFlags = () => {
    const values = new Map();
    return {
        getItem: async (key) => values.get(key) ?? null,
        setItem: async (key, value) => values.set(key, value),
        removeItem: async (key) => values.delete(key),
        getAllKeys: async () => [...values.keys()],
    };
};

/** The services that the stores need, for commands and tests that run in Node. */
export const createNodeServices = ({ connection, clock, getSettings = () => DEFAULT_SETTINGS }) => ({
    billing: createBillingStandIn({ storage: createMemoryFlags(), clock, getSettings }),
    reminders: createRemindersStandIn({ getSettings }),
    steps: createStepsStandIn({ clock, getSettings }),
    flags: createMemoryFlags(),
    system: { getDefaultUnits: () => 'kg' },
    openConnection: async () => connection,
    createId: randomUUID,
    clock,
});
