import { MAX_FILE_BYTES } from '../../constants/limits';
import { findPrescription } from '../support/planning';
import { buildCheckIn, buildRecords } from '../support/records';
import { STRONG_CSV } from '../support/strongFile';
import { openTestApp } from '../support/testApp';

describe('Delete all', () => {
    const MARKER = 'private-marker-7391';
    let app;

    beforeEach(async () => {
        const records = buildRecords({
            profile: { reminderTime: '08:00' },
            sessions: [{ date: '2027-01-04' }],
            checkIns: [buildCheckIn('2027-01-04', { note: MARKER })],
        });
        app = await openTestApp({ records });
        await app.stores.profile.acceptDisclaimer();
        await app.stores.session.startSession('steady');
        await app.stores.data.exportBackup();
        await app.stores.data.deleteAllData();
    });

    test('empties every table', async () => {
        expect(Object.values(await app.readRecords()).flat()).toEqual([null]);
    });

    test('leaves no byte of a note in the database file', async () => {
        expect(Buffer.from(await app.connection.serializeAsync()).includes(MARKER)).toBe(false);
    });

    test('cancels all reminders', () => {
        expect(app.services.reminders.calls.at(-1)).toEqual({ method: 'cancelAll' });
    });

    test('removes exported files', () => {
        expect(app.services.files.shared).toEqual([]);
    });

    test('clears the disclaimer flag and keeps only the entitlement', async () => {
        expect(await app.services.flags.getAllKeys()).toEqual(['oakrise:entitlement']);
    });

    test('ends the open session', () => {
        expect(app.stores.session.getSession()).toBeNull();
    });
});

test('a file over 50 MB is refused unread', async () => {
    const { stores, services } = await openTestApp();
    const readText = jest.fn();
    services.files.pickFile = async () => ({ size: MAX_FILE_BYTES + 1, readText });
    await expect(stores.data.pickBackup()).rejects.toThrow('50 MB');
    expect(readText).not.toHaveBeenCalled();
});

test('an export that cannot be shared is not recorded as her last export', async () => {
    const { stores, services } = await openTestApp();
    services.files.shareText = () => Promise.reject(new Error('no share sheet'));
    await expect(stores.data.exportBackup()).rejects.toThrow('no share sheet');
    expect(stores.profile.getProfile().lastExportAt).toBeNull();
});

describe('an import', () => {
    const importStrongFile = async (app) => {
        app.services.files.textToPick = STRONG_CSV;
        return app.stores.imports.applyImport({ ...(await app.stores.imports.pickWorkoutFile()), units: 'kg' });
    };

    test('starts a lift from her real load', async () => {
        const app = await openTestApp({ now: '2026-06-05T09:00' });
        await importStrongFile(app);
        expect(findPrescription(await app.planNextSession())).toMatchObject({ targetLoad: 8, reps: 10 });
    });

    test('adds nothing the second time', async () => {
        const app = await openTestApp();
        await importStrongFile(app);
        const recordsAfterFirst = await app.readRecords();
        await importStrongFile(app);
        expect(await app.readRecords()).toEqual(recordsAfterFirst);
    });
});
