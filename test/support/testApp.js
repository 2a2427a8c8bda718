import { parseISO } from 'date-fns/parseISO';
import { selectAllRecords } from '../../database/backup';
import { openMemoryConnection } from '../../dev/node/memoryConnection';
import { createNodeServices } from '../../dev/node/nodeServices';
import { DEFAULT_SETTINGS } from '../../dev/standIns/defaultSettings';
import { openStores } from '../../stores/openStores';
import { buildSessionPlan } from '../../training/planning/sessionPlan';
import { buildRecords } from './records';

const createFilesStandIn = () => {
    const files = {
        shared: [],
        textToPick: null,
        shareText: async (file) => files.shared.push(file),
        sharePdf: async (file) => files.shared.push(file),
        clearExports: async () => files.shared.splice(0),
        pickFile: async () =>
            files.textToPick && {
                name: 'picked',
                size: Buffer.byteLength(files.textToPick),
                readText: async () => files.textToPick,
            },
    };
    return files;
};

/**
 * The app's stores on real SQLite, with a subscription and a clock that the test sets.
 * @param {{records?: object|null, now?: string}} options `now` is a local time; null `records` is a fresh install.
 */
export const openTestApp = async ({ records = buildRecords(), now = '2027-01-07T09:00' } = {}) => {
    let currentTime = parseISO(now);
    const settings = { ...DEFAULT_SETTINGS };
    const connection = await openMemoryConnection();
    const services = {
        ...createNodeServices({ connection, clock: { now: () => currentTime }, getSettings: () => settings }),
        files: createFilesStandIn(),
    };
    await services.billing.setPurchase({ plan: 'yearly', expiresAt: '2099-01-01T00:00:00.000Z' });

    const stores = await openStores(services);
    await stores.access.refreshEntitlement();
    if (records) await stores.data.restoreRecords(records);

    const findActiveExercise = (exerciseId) =>
        stores.session.getSession().exercises.find((exercise) => exercise.exerciseId === exerciseId);

    /** Ticks one set for each entry of `sets`, which holds the changes to its prescription. */
    const logSets = async (exerciseId, sets) => {
        for (const [index, changes] of sets.entries()) {
            await stores.session.logSet(findActiveExercise(exerciseId).id, index + 1, { done: true, ...changes });
        }
    };

    return {
        stores,
        services,
        settings,
        connection,
        findActiveExercise,
        logSets,
        setTime: (localTime) => {
            currentTime = parseISO(localTime);
        },
        readRecords: () => selectAllRecords(connection),
        /** Runs a whole session in which she does one lift, and returns its id. */
        completeSession: async ({ exerciseId = 'goblet-squat', energy = 'steady', sets = [{}, {}, {}] } = {}) => {
            const { id } = await stores.session.startSession(energy);
            await logSets(exerciseId, sets);
            await stores.session.finishSession();
            return id;
        },
        planNextSession: async (energy = 'steady') =>
            buildSessionPlan(await stores.plan.loadContext(stores.day.getToday()), energy),
    };
};
