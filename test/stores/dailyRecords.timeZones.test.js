import { buildCheckIn, buildRecords, buildStepDay } from '../support/records';
import { openTestApp } from '../support/testApp';

const YESTERDAY = '2027-01-06';
const TODAY = '2027-01-07';
const TOMORROW = '2027-01-08';

describe('steps', () => {
    const openWithManualDay = (profile) =>
        openTestApp({ records: buildRecords({ profile, stepDays: [buildStepDay(YESTERDAY, 7000)] }) });

    test.each([
        ['4200', [{ date: YESTERDAY, steps: 4200 }], buildStepDay(YESTERDAY, 4200, 'sync')],
        ['nothing', [], buildStepDay(YESTERDAY, 7000)],
    ])('entered as 7000, after a sync in which the health store has %s', async (name, stepDays, expected) => {
        const app = await openWithManualDay();
        app.settings.stepDays = stepDays;
        await app.stores.steps.setSyncEnabled(true);
        expect((await app.readRecords()).stepDays).toEqual([expected]);
    });

    test('synced three times are stored once', async () => {
        const app = await openWithManualDay({ stepSync: true });
        app.settings.stepDays = [{ date: YESTERDAY, steps: 4100 }];
        await Promise.all([1, 2, 3].map(app.stores.steps.syncSteps));
        expect((await app.readRecords()).stepDays).toMatchObject([{ steps: 4100 }]);
    });

    test('are synced for the last 14 days', async () => {
        const app = await openTestApp();
        await app.stores.steps.setSyncEnabled(true);
        const { stepDays } = await app.readRecords();
        expect([stepDays.length, stepDays.at(-1).date]).toEqual([14, TODAY]);
    });

    test('of a synced day cannot be changed by hand', async () => {
        const { stores } = await openTestApp({
            records: buildRecords({ stepDays: [buildStepDay(TODAY, 4200, 'sync')] }),
        });
        await expect(stores.steps.saveManualSteps(TODAY, 9000)).rejects.toThrow('comes from Health Connect');
    });

    test('for a future day are refused', async () => {
        const { stores } = await openTestApp();
        await expect(stores.steps.saveManualSteps(TOMORROW, 9000)).rejects.toThrow('not happened yet');
    });

    test.each(['refused', 'unavailable', 'needsInstall', 'noData'])('stay manual when access is %s', async (access) => {
        const app = await openWithManualDay();
        app.settings.steps = access;
        await app.stores.steps.setSyncEnabled(true);
        expect(await app.readRecords()).toMatchObject({ profile: { stepSync: false }, stepDays: [{ steps: 7000 }] });
        expect(app.stores.steps.state.getState().syncProblem).toBe(access);
    });

    test('stop syncing when permission is withdrawn later', async () => {
        const app = await openWithManualDay({ stepSync: true });
        app.settings.steps = 'refused';
        await app.stores.steps.syncSteps();
        expect(app.stores.profile.getProfile().stepSync).toBe(false);
    });
});

describe('a check-in', () => {
    test('saved twice on one day is one record', async () => {
        const app = await openTestApp();
        await app.stores.checkIns.saveCheckIn(buildCheckIn(TODAY));
        await app.stores.checkIns.saveCheckIn(buildCheckIn(TODAY, { sleep: 5 }));
        expect((await app.readRecords()).checkIns).toMatchObject([{ sleep: 5 }]);
    });

    test.each([
        ['280 emoji', '🌳'.repeat(280)],
        ['SQL and HTML', "'); DROP TABLE checkIns; -- <b>&"],
    ])('keeps a note of %s whole', async (name, note) => {
        const { stores } = await openTestApp();
        await stores.checkIns.saveCheckIn(buildCheckIn(TODAY, { note }));
        expect((await stores.checkIns.loadCheckIn(TODAY)).note).toBe(note);
    });

    test('for a future day is refused', async () => {
        const { stores } = await openTestApp();
        await expect(stores.checkIns.saveCheckIn(buildCheckIn(TOMORROW))).rejects.toThrow('not happened yet');
    });

    test('that lies in the future after she travels west stays editable', async () => {
        const { stores } = await openTestApp({ records: buildRecords({ checkIns: [buildCheckIn(TOMORROW)] }) });
        await stores.checkIns.saveCheckIn(buildCheckIn(TOMORROW, { mood: 5 }));
        expect((await stores.checkIns.loadCheckIn(TOMORROW)).mood).toBe(5);
    });
});
