import { buildCheckIn, buildRecords, buildStepDay } from '../support/records';
import { expect, test } from './support/fixtures';

const CHECK_IN_PROMPT = /^How are you today/;

const answerScales = async (app) => {
    for (const name of ['Sleep 4', 'Mood 3', 'Joint pain 2']) await app.chooseRadio(name);
};

test('a check-in with no hot flashes takes five taps from Home', async ({ app }) => {
    await app.launch();
    await app.pressButton(CHECK_IN_PROMPT);
    await answerScales(app);
    await app.pressButton('Save check-in');

    await expect(app.getRing()).toBeVisible();
    await expect(app.getButton(CHECK_IN_PROMPT)).toHaveCount(0);
    expect((await app.readRecords()).checkIns).toMatchObject([
        { date: '2027-01-07', sleep: 4, mood: 3, joints: 2, hotFlashes: 0 },
    ]);
});

test('a note of 281 characters is stopped at the field', async ({ app, page }) => {
    await app.launch();
    await app.openTab('Check-in');
    await answerScales(app);
    await page.getByRole('textbox', { name: 'Note' }).fill('a'.repeat(281));
    await app.pressButton('Save check-in');

    await expect(page.getByRole('alert')).toContainText('Shorten it by 1');
    expect((await app.readRecords()).checkIns).toEqual([]);
});

test('a check-in opened before midnight is saved for the date that it shows', async ({ app, page }) => {
    await app.launch({ now: '2026-06-09T23:58:00+01:00' });
    await app.pressButton(CHECK_IN_PROMPT);
    await answerScales(app);
    await page.clock.fastForward('04:00');
    await app.pressButton('Save check-in');

    await expect(page.getByRole('img', { name: 'Wednesday, today' })).toBeVisible();
    await expect(app.getButton(CHECK_IN_PROMPT)).toBeVisible();
    expect((await app.readRecords()).checkIns).toMatchObject([{ date: '2026-06-09' }]);
});

test.describe('in Berlin, just after the 23-hour day', () => {
    test.use({ timezoneId: 'Europe/Berlin' });
    test.beforeEach(({ app }) =>
        app.launch({
            now: '2026-03-30T00:30:00+02:00',
            records: buildRecords({ checkIns: [buildCheckIn('2026-03-28'), buildCheckIn('2026-03-29')] }),
        }),
    );

    test('Home starts the new week and asks for a check-in', async ({ app, page }) => {
        await expect(page.getByRole('img', { name: 'Monday, today' })).toContainText('30');
        await expect(app.getButton(CHECK_IN_PROMPT)).toBeVisible();
    });

    test('both days show once in the calendar and open', async ({ app }) => {
        await app.openTab('Check-in');
        await app.pressButton('Check-in history');
        for (const day of ['Saturday 28 March', 'Sunday 29 March']) {
            await app.pressButton(`${day}, checked in`);
            await expect(app.getSheet()).toHaveAccessibleName(day);
            await app.pressButton('Close');
        }
    });
});

test.describe('in Los Angeles, after a check-in on 10 June in Tokyo', () => {
    test.use({ timezoneId: 'America/Los_Angeles' });
    const records = buildRecords({ checkIns: [buildCheckIn('2026-06-10')] });

    test('the entry can be edited while it is still 9 June', async ({ app }) => {
        await app.launch({ records, now: '2026-06-10T09:00:00+09:00' });
        await app.openTab('Check-in');
        await app.pressButton('Check-in history');
        await app.pressButton('Wednesday 10 June, checked in');
        await app.chooseRadio('Mood 5');
        await app.pressButton('Save check-in');

        await expect(app.getSheet()).toHaveCount(0);
        expect((await app.readRecords()).checkIns).toMatchObject([{ date: '2026-06-10', mood: 5 }]);
    });

    test('Check-in opens in edit mode on 10 June', async ({ app }) => {
        await app.launch({ records, now: '2026-06-10T09:00:00-07:00' });
        await app.openTab('Check-in');
        await expect(app.getButton('Save changes')).toBeVisible();
    });
});

test.describe('Check-in history', () => {
    test.beforeEach(async ({ app }) => {
        await app.launch({ records: buildRecords({ checkIns: [buildCheckIn('2027-01-05')] }) });
        await app.openTab('Check-in');
        await app.pressButton('Check-in history');
    });

    test('adds a day in an earlier month', async ({ app }) => {
        await app.pressButton('Previous month');
        await app.pressButton('Thursday 31 December');
        await answerScales(app);
        await app.pressButton('Save check-in');
        await expect(app.getButton('Thursday 31 December, checked in')).toBeVisible();
    });

    test('deletes a day', async ({ app }) => {
        for (const name of ['Tuesday 5 January, checked in', 'Delete check-in', 'Delete']) await app.pressButton(name);
        await expect(app.getButton('Tuesday 5 January')).toBeVisible();
    });

    test('offers no future day', async ({ app }) => {
        await expect(app.getButton('Friday 8 January')).toBeDisabled();
    });
});

test.describe('steps', () => {
    test('typed as 6,000 for an earlier day add half a session', async ({ app, page }) => {
        await app.launch();
        await app.pressButton(/^Steps today/);
        await app.pressButton('Tuesday 5 January');
        await page.getByRole('textbox', { name: 'Steps' }).fill('6,000');
        await app.pressButton('Save steps');
        await app.pressButton('Back');
        await expect(app.getRing()).toHaveAccessibleName('0.5 of 3 sessions');
    });

    test('sync when the app opens and again when it returns', async ({ app }) => {
        await app.launch({
            records: buildRecords({ profile: { stepSync: true } }),
            settings: { stepDays: [{ date: '2027-01-07', steps: 1200 }] },
        });
        await expect(app.getButton('Steps today, 1,200 of 6,000')).toBeVisible();

        await app.changeSettings({ stepDays: [{ date: '2027-01-07', steps: 4100 }] });
        await app.returnToForeground();
        await expect(app.getButton('Steps today, 4,100 of 6,000')).toBeVisible();
    });

    test('of a synced day say why they cannot be changed', async ({ app }) => {
        await app.launch({ records: buildRecords({ stepDays: [buildStepDay('2027-01-06', 4200, 'sync')] }) });
        await app.pressButton(/^Steps today/);
        await app.pressButton('Wednesday 6 January, has steps');
        await expect(app.getSheet()).toContainText('comes from Health Connect');
    });

    test('entered by hand survive a refusal that looks like an empty health store', async ({ app, page }) => {
        await app.launch({
            records: buildRecords({ stepDays: [buildStepDay('2027-01-06', 7000)] }),
            settings: { steps: 'noData' },
        });
        await app.pressButton(/^Steps today/);
        await page.getByRole('switch', { name: 'Sync steps' }).click();

        await expect(page.getByRole('alert')).toContainText(/No steps came through.*enter your steps yourself/);
        await expect(app.getButton('Wed 6 Jan, 7,000 steps')).toBeVisible();
    });
});

test.describe('the reminder', () => {
    const requestReminder = async ({ app, page }, settings) => {
        await app.launch({ settings });
        for (const name of ['Settings', 'Daily reminder, Off', 'Choose another time']) await app.pressButton(name);
        await page.getByLabel('Reminder time').fill('18:30');
        await app.pressButton('Remind me at 18:30');
    };

    test('is saved at the time that she picks', async ({ app, page }) => {
        await requestReminder({ app, page }, {});
        await expect(app.getButton('Daily reminder, 18:30')).toBeVisible();
    });

    test('is not saved when permission is refused, and a note says so', async ({ app, page }) => {
        await requestReminder({ app, page }, { notifications: 'refused' });
        await expect(page.getByRole('alert')).toContainText('reminder was not saved');
        expect((await app.readRecords()).profile.reminderTime).toBeNull();
    });
});
