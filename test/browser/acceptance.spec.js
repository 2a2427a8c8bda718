import { CATALOGUE } from '../../content/catalogue';
import { buildCheckIn, buildRecords, buildStepDay } from '../support/records';
import { expect, test } from './support/fixtures';

const GUILT_WORDS = /streak|missed|failed|behind/i;

const listExercises = ({ sessionExercises }) =>
    sessionExercises.map(({ exerciseId }) => CATALOGUE.exercisesById.get(exerciseId));
const countRecords = (records) => Object.values(records).flat().filter(Boolean).length;

test('check 1: a fresh install shows the disclaimer, then Onboarding, and has no data', async ({ app, page }) => {
    await app.launch({ records: null, expiresAt: null });
    await expect(page.getByText(/not medical advice.*see a physician/)).toBeVisible();

    await app.pressButton('I understand');

    await expect(app.getTitle('What do you have to train with?')).toBeVisible();
    expect(countRecords(await app.readRecords())).toBe(0);
});

test('check 2: dumbbells and a knee flag give no knee stress and no other equipment', async ({ app }) => {
    await app.launch({ records: buildRecords({ profile: { jointFlags: ['knee'] } }) });
    await app.startSession();

    const exercises = listExercises(await app.readRecords());
    expect(exercises).toHaveLength(11);
    expect(exercises.flatMap(({ jointStress }) => jointStress)).not.toContain('knee');
    expect(new Set(exercises.map(({ implement, loadType }) => implement ?? loadType))).toEqual(
        new Set(['bodyweight', 'dumbbell', 'dumbbellPair']),
    );
});

test('check 3: Low turns 3 × 10 at 10 kg into 2 × 10 at 8 kg, with at most 4 lifts', async ({ app }) => {
    await app.launch();
    await app.openTab('Train');
    await expect(app.getButton(/^Goblet squat/)).toContainText('3 × 10 at 10 kg');

    await app.startSession('Low');

    await expect(app.getButton('Goblet squat, 2 × 10 at 8 kg')).toBeVisible();
    expect(listExercises(await app.readRecords()).filter(({ block }) => block === 'lift')).toHaveLength(4);
});

test('check 4: Swap lists eligible alternatives of the same pattern and stores the original', async ({ app }) => {
    await app.launch();
    await app.startSession();
    await app.openExercise('Goblet squat');

    await app.pressButton('Swap Goblet squat');
    await expect(app.getButton(/^Swap to/)).toHaveText([
        /^High-seat goblet squat/,
        /^Sit-to-stand/,
        /^Shallow wall sit/,
        /^High-seat sit-to-stand/,
    ]);
    await app.pressButton(/^Swap to Sit-to-stand/);

    await expect(app.getTick('Sit-to-stand', 1)).toBeVisible();
    const [firstLift] = (await app.readRecords()).sessionExercises.filter(({ block }) => block === 'lift');
    expect(firstLift).toMatchObject({ exerciseId: 'sit-to-stand', originalExerciseId: 'goblet-squat' });
});

test('check 5: Monday, Thursday and Saturday meet the week, with no guilt in between', async ({ app, page }) => {
    await app.launch({ now: '2027-01-04T08:00:00Z' });

    for (const [index, weekday] of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'].entries()) {
        await page.clock.setSystemTime(new Date(`2027-01-0${4 + index}T09:00:00Z`));
        await app.returnToForeground();
        await expect(page.getByRole('img', { name: `${weekday}, today` })).toBeVisible();
        await expect(page.getByText(GUILT_WORDS)).toHaveCount(0);
        if (['Monday', 'Thursday', 'Saturday'].includes(weekday)) {
            await app.completeSquatSession();
            await app.pressButton('Done');
        }
    }

    await expect(app.getRing()).toHaveAccessibleName('3 of 3 sessions, target met');
});

test('check 6: 2 sessions and 2 days above the step target are 3 of 3', async ({ app, page }) => {
    const sessions = [{ date: '2027-01-04' }, { date: '2027-01-06' }];
    await app.launch({
        records: buildRecords({
            sessions,
            stepDays: [buildStepDay('2027-01-04', 7000), buildStepDay('2027-01-05', 8000)],
        }),
    });

    await expect(app.getRing()).toHaveAccessibleName('3 of 3 sessions, target met');
    await expect(page.getByText('Walking +1')).toBeVisible();
});

test('check 7: every set at the target with no hard rating takes 10 kg to 12 kg', async ({ app, page }) => {
    await app.launch();
    await app.completeSquatSession();
    await expect(page.getByRole('group', { name: 'Goblet squat, next time' })).toContainText(
        /12 kg × 10.*Up one weight/,
    );

    await app.pressButton('Done');
    await app.startSession();

    await expect(app.getButton('Goblet squat, 3 × 10 at 12 kg')).toBeVisible();
});

test('check 8: a saved check-in opens in edit mode and stays one record', async ({ app, page }) => {
    await app.launch({ records: buildRecords({ checkIns: [buildCheckIn('2027-01-07', { sleep: 2 })] }) });
    await app.openTab('Check-in');
    await expect(page.getByRole('radio', { name: 'Sleep 2' })).toBeChecked();

    await app.chooseRadio('Sleep 5');
    await app.pressButton('Save changes');

    await expect(app.getTitle('Good morning')).toBeVisible();
    expect((await app.readRecords()).checkIns).toMatchObject([{ date: '2027-01-07', sleep: 5 }]);
});

test('check 9: refusing step access reverts the toggle and offers manual entry', async ({ app, page }) => {
    await app.launch({ settings: { steps: 'refused' } });
    await app.pressButton('Settings');

    await page.getByRole('switch', { name: 'Sync steps' }).click();

    await expect(page.getByRole('alert')).toContainText('Sync is off');
    await expect(page.getByRole('switch', { name: 'Sync steps' })).not.toBeChecked();
    await app.pressButton('Enter steps by hand');
    await expect(app.getButton('Enter today’s steps')).toBeVisible();
});

test('check 10: offline with a valid entitlement, a session saves and shows in Progress', async ({ app, page }) => {
    await app.launch({ settings: { billing: 'unreachable' } });
    // A browser downloads Skia, which a phone has built in.
    await page.evaluate(() => globalThis.oakriseDev.services.prepareCharts());
    await page.context().setOffline(true);
    await app.completeSquatSession();
    await app.pressButton('Done');

    await app.openTab('Progress');

    await expect(page.getByText('13.3 kg', { exact: true })).toBeVisible();
});

test.describe('check 11: Start session', () => {
    const EXPIRES_AT = '2027-01-04T09:00:00.000Z';
    const records = buildRecords({ sessions: [{ date: '2027-01-02' }] });
    const launchAt = (app, now) =>
        app.launch({ records, now, expiresAt: EXPIRES_AT, settings: { billing: 'unreachable' } });

    test('works one minute before the 3 days end', async ({ app, page }) => {
        await launchAt(app, '2027-01-07T08:00:00Z');
        await page.clock.setSystemTime(new Date('2027-01-07T08:59:00Z'));
        await app.pressButton('Start session');
        await expect(app.getTitle('How is your energy?')).toBeVisible();
    });

    test('leads to the Paywall one minute after, and history stays visible', async ({ app, page }) => {
        await launchAt(app, '2027-01-07T09:01:00Z');
        await app.pressButton('Start session');
        await expect(app.getButton('Restore purchase')).toBeVisible();

        await app.pressButton('Close');
        await app.openTab('Progress');
        await expect(page.getByText('13.3 kg', { exact: true })).toBeVisible();
        await app.pressButton(/^Past sessions/);
        await app.pressButton(/^Saturday 2 January/);
        await expect(page.getByText('10 kg × 10', { exact: true })).toBeVisible();
    });

    test('still leads to the Paywall after the clock is set back', async ({ app, page }) => {
        await launchAt(app, '2027-01-07T09:01:00Z');
        await page.clock.setSystemTime(new Date('2027-01-03T09:00:00Z'));
        await page.reload();
        await expect(page.getByText('Sunday 3 January')).toBeVisible();

        await app.pressButton('Start session');
        await expect(app.getButton('Restore purchase')).toBeVisible();
    });
});

const isTextInDatabaseFiles = (page, text) =>
    page.evaluate(async (needle) => {
        const searchDirectory = async (directory) => {
            for await (const entry of directory.values()) {
                const isFound =
                    entry.kind === 'file'
                        ? (await (await entry.getFile()).text()).includes(needle)
                        : await searchDirectory(entry);
                if (isFound) return true;
            }
            return false;
        };
        return searchDirectory(await navigator.storage.getDirectory());
    }, text);

test('check 12: Delete all returns to Welcome with empty tables and no byte of a note', async ({ app, page }) => {
    const marker = 'private-marker-7391';
    await app.launch({
        records: buildRecords({ sessions: [{ date: '2027-01-04' }], checkIns: [buildCheckIn('2027-01-07')] }),
    });
    await app.openTab('Check-in');
    await page.getByRole('textbox', { name: 'Note' }).fill(marker);
    await app.pressButton('Save changes');
    await app.pressButton('Settings');
    expect(await isTextInDatabaseFiles(page, marker)).toBe(true);

    await app.pressButton('Delete all data');
    await app.pressButton('Delete everything');
    await expect(page.getByRole('alert')).toHaveText('Type the word DELETE first.');
    await page.getByRole('textbox', { name: 'Type DELETE' }).fill('DELETE');
    await app.pressButton('Delete everything');

    await expect(app.getButton('I understand')).toBeVisible();
    expect(countRecords(await app.readRecords())).toBe(0);
    expect(await isTextInDatabaseFiles(page, marker)).toBe(false);
});
