import { openDatabase } from '../../database/database';
import { migrateSchema } from '../../database/migrate';
import { MIGRATIONS } from '../../database/migrations';
import { generateHistory } from '../../dev/model/sampleHistory';
import { openMemoryConnection } from '../../dev/node/memoryConnection';
import { editDraftSet } from '../../training/session/draft';
import { STRONG_CSV } from '../support/strongFile';
import { openTestApp } from '../support/testApp';

const INJECTED_ERROR = new Error('injected write failure');
const RECORDS = generateHistory({ today: '2027-01-07', weekCount: 1 });
const LATEST_SESSION_ID = RECORDS.sessions.at(-1).id;

/** Runs `action` with its write at `faultIndex` failing, BEGIN and COMMIT included. Resolves to its error, or null. */
const runWithFault = async (connection, faultIndex, action) => {
    const originals = { runAsync: connection.runAsync, execAsync: connection.execAsync };
    let writeCount = 0;
    for (const [method, original] of Object.entries(originals)) {
        connection[method] = async (...args) => {
            writeCount += 1;
            if (writeCount === faultIndex + 1) throw INJECTED_ERROR;
            return original(...args);
        };
    }
    try {
        await action();
        // An action that reached the fault and still resolved has swallowed it.
        expect(writeCount).toBeLessThanOrEqual(faultIndex);
        return null;
    } catch (error) {
        return error;
    } finally {
        Object.assign(connection, originals);
    }
};

/** Fails each write of `action` in turn until it succeeds, and returns the number of points tried. */
const failEachWrite = async ({ connection, readSnapshot, action }) => {
    const snapshotBefore = await readSnapshot();
    for (let faultIndex = 0; ; faultIndex += 1) {
        const error = await runWithFault(connection, faultIndex, action);
        if (!error) {
            expect(await readSnapshot()).not.toEqual(snapshotBefore);
            return faultIndex;
        }
        expect(error).toBe(INJECTED_ERROR);
        expect(await readSnapshot()).toEqual(snapshotBefore);
    }
};

const startWithSquats = async (app, sets) => {
    await app.stores.session.startSession('steady');
    await app.logSets('goblet-squat', sets);
    return app.findActiveExercise('goblet-squat');
};

// Each entry prepares the app and returns the action under test.
const ACTIONS = [
    [
        'start',
        5,
        async ({ stores }) =>
            () =>
                stores.session.startSession('steady'),
    ],
    [
        'tick',
        4,
        async (app) => {
            const squat = await startWithSquats(app, []);
            return () => app.stores.session.logSet(squat.id, 1, { done: true });
        },
    ],
    [
        'swap',
        8,
        async (app) => {
            const squat = await startWithSquats(app, [{}]);
            const [option] = await app.stores.session.loadSwapOptions(squat);
            return () => app.stores.session.swapExercise(squat.id, option, true);
        },
    ],
    [
        'finish',
        5,
        async (app) => {
            await startWithSquats(app, [{}, {}, {}]);
            await app.logSets('one-arm-row', [{}, {}, {}]);
            return app.stores.session.finishSession;
        },
    ],
    [
        'edit',
        14,
        async ({ stores }) => {
            const { session } = await stores.history.loadSession(LATEST_SESSION_ID);
            const squat = session.exercises.find(({ exerciseId }) => exerciseId === 'goblet-squat');
            return () => stores.history.saveDraft(editDraftSet(session, squat.id, 1, { reps: 3, effort: 'hard' }));
        },
    ],
    [
        'delete',
        7,
        async ({ stores }) =>
            () =>
                stores.history.removeSession(LATEST_SESSION_ID),
    ],
    [
        'target change',
        5,
        async ({ stores }) =>
            () =>
                stores.profile.saveChanges({ sessionsPerWeek: 4 }),
    ],
    [
        'restore',
        20,
        async ({ stores }) =>
            () =>
                stores.data.restoreRecords(generateHistory({ today: '2026-06-01', weekCount: 2, seed: 2 })),
    ],
    [
        'import',
        5,
        async ({ stores, services }) => {
            services.files.textToPick = STRONG_CSV;
            const choices = await stores.imports.pickWorkoutFile();
            return () => stores.imports.applyImport({ ...choices, units: 'kg' });
        },
    ],
];

test.each(ACTIONS)(
    '%s rejects and changes nothing when any of its %d writes fails',
    async (name, pointCount, prepareAction) => {
        const app = await openTestApp({ records: RECORDS });
        const action = await prepareAction(app);
        const readSnapshot = async () => [
            await app.readRecords(),
            app.stores.session.getSession(),
            app.stores.profile.getProfile(),
        ];
        expect(await failEachWrite({ connection: app.connection, readSnapshot, action })).toBe(pointCount);
    },
);

const readSchema = async (connection) => [
    await connection.getFirstAsync('PRAGMA user_version'),
    await connection.getAllAsync('SELECT sql FROM sqlite_schema'),
];

test('the first migration rejects and changes nothing when any of its 5 writes fails', async () => {
    const connection = await openMemoryConnection();
    expect(
        await failEachWrite({
            connection,
            readSnapshot: () => readSchema(connection),
            action: () => openDatabase(connection),
        }),
    ).toBe(5);
});

test('a later migration rejects and keeps her records when any of its 4 writes fails', async () => {
    const { connection, readRecords } = await openTestApp({ records: RECORDS });
    const database = await openDatabase(connection);
    const migrations = [...MIGRATIONS, 'ALTER TABLE checkIns ADD COLUMN energy INTEGER'];
    const readSnapshot = async () => [await readSchema(connection), await readRecords()];
    const action = () => database.write((transaction) => migrateSchema(transaction, migrations));
    expect(await failEachWrite({ connection, readSnapshot, action })).toBe(4);
});

test('a database from a newer release is refused and left whole', async () => {
    const { connection, readRecords } = await openTestApp({ records: RECORDS });
    const recordsBefore = await readRecords();
    await connection.execAsync('PRAGMA user_version = 99');
    await expect(openDatabase(connection)).rejects.toThrow('newer version');
    expect(await readRecords()).toEqual(recordsBefore);
});
