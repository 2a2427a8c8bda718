import { buildRecords } from '../support/records';
import { expect, test } from './support/fixtures';

const SQUAT = 'Goblet squat';

const openSquat = async (app, launchOptions) => {
    await app.launch(launchOptions);
    await app.startSession();
    await app.openExercise(SQUAT);
};

const openSetEditor = (app, setNo) => app.pressButton(new RegExp(`^${SQUAT}, set ${setNo}, \\d+ reps`));

const typeLoad = async ({ app, page }, setNo, text) => {
    await openSetEditor(app, setNo);
    await page.getByRole('textbox', { name: 'Weight' }).fill(text);
    await app.pressButton('Save set');
};

test('the first set is three taps from Home, and the next exercise opens by itself', async ({ app }) => {
    await app.launch();
    await app.pressButton('Start session');
    await app.pressButton('Confirm Steady');
    await app.getTick('March on the spot', 1).click();

    await expect(app.getTick('Hinge and open', 1)).toBeInViewport();
    expect((await app.readRecords()).setLogs).toMatchObject([{ done: true }]);
});

test('dragging the dial changes the energy and its preview', async ({ app, page }) => {
    await app.launch();
    await app.pressButton('Start session');
    await expect(page.getByText('5 lifts, 3 sets each')).toBeVisible();
    const { x, y, width } = await page.getByRole('slider').boundingBox();

    await page.mouse.move(x + width / 2, y + 24);
    await page.mouse.down();
    await page.mouse.move(x + 24, y + 120, { steps: 8 });
    await page.mouse.up();

    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', 'Low');
    await expect(page.getByText('4 lifts, 2 sets each')).toBeVisible();
});

test('the last set of a lift can be rated after the next lift has opened', async ({ app, page }) => {
    await openSquat(app);
    await app.tickSets(SQUAT, [1, 2, 3]);
    await app.chooseRadio(`${SQUAT}, set 3, felt hard`);

    await expect(page.getByRole('radio', { name: 'set 3, felt hard' })).toBeChecked();
    await expect(app.getTick('Overhead press', 1)).not.toBeChecked();
});

test('a reload keeps the ticked set and the rest timer', async ({ app, page }) => {
    await openSquat(app);
    await app.tickSets(SQUAT, [1]);
    await page.reload();
    await app.pressButton('Resume session');

    await expect(app.getTick(SQUAT, 1)).toBeChecked();
    await expect(page.getByRole('timer')).toHaveAccessibleName(/^Rest/);
});

test('a session killed mid-way is offered the next morning with its sets and ratings', async ({ app, page }) => {
    await openSquat(app);
    await app.tickSets(SQUAT, [1]);
    await app.chooseRadio('set 1, felt right');
    await openSetEditor(app, 2);
    await page.getByRole('textbox', { name: 'Reps' }).fill('8');
    await expect(page.getByRole('radio', { name: 'This set, felt hard' })).toBeChecked();
    await app.pressButton('Save and tick');
    await expect(app.getTick(SQUAT, 2)).toBeChecked();

    await page.clock.setSystemTime(new Date('2027-01-08T07:00:00Z'));
    await page.reload();

    await expect(app.getButton(/^(Resume|Finish|Abandon) session/)).toHaveCount(3);
    expect(await app.readRecords()).toMatchObject({
        sessions: [{ status: 'active', date: '2027-01-07' }],
        setLogs: [
            { reps: 10, load: 10, effort: 'right', done: true },
            { reps: 8, load: 10, effort: 'hard', done: true },
        ],
    });
});

test('a session from an earlier day can be finished from Home and keeps its date', async ({ app }) => {
    await app.launch({ records: buildRecords({ sessions: [{ date: '2027-01-03', status: 'active' }] }) });
    await app.pressButton('Finish session');
    await expect(app.getTitle('Well done')).toBeVisible();
    expect((await app.readRecords()).sessions).toMatchObject([{ status: 'completed', weekStart: '2026-12-28' }]);
});

test('a decimal comma and a decimal point give the same load', async ({ app, page }) => {
    await openSquat(app);
    await typeLoad({ app, page }, 2, '7.5');
    await typeLoad({ app, page }, 1, '7,5');
    await app.tickSets(SQUAT, [1, 2]);
    await app.finishEarly();
    await expect(page.getByText('150 kg', { exact: true })).toBeVisible();
});

test('pounds do not drift through switches of units and a restart', async ({ app, page }) => {
    await openSquat(app, { records: buildRecords({ profile: { units: 'lb' } }) });
    await typeLoad({ app, page }, 1, '15');
    await app.tickSets(SQUAT, [1, 2, 3]);
    await app.pressButton('Minimise session');
    await app.pressButton('Settings');
    for (const units of Array(5).fill(['kg', 'lb']).flat()) {
        await app.chooseRadio(units);
        await expect(page.getByRole('radio', { name: units })).toBeChecked();
    }

    await page.reload();
    await app.pressButton('Resume session');
    await app.openExercise(SQUAT);
    await expect(app.getButton(/15 lb, change/)).toHaveCount(3);
    await app.finishEarly();
    await expect(page.getByText('450 lb', { exact: true })).toBeVisible();
});

test('a garbled load gets a message at the field, keeps her text and saves nothing', async ({ app, page }) => {
    await openSquat(app);
    await typeLoad({ app, page }, 1, '2.5.1');

    await expect(page.getByRole('alert')).toContainText('from 0 to 300 kg');
    await expect(page.getByRole('textbox', { name: 'Weight' })).toHaveValue('2.5.1');
    expect((await app.readRecords()).setLogs).toEqual([]);
});

test('a load over double the plan is saved only once she confirms it', async ({ app, page }) => {
    await openSquat(app);
    await typeLoad({ app, page }, 3, '100');
    await expect(page.getByRole('alert')).toContainText('more than double');
    expect((await app.readRecords()).setLogs).toEqual([]);

    await app.pressButton('Yes, save 100 kg');
    await expect(app.getButton(`${SQUAT}, set 3, 100 kg, change`)).toBeVisible();
});

test('a tick that cannot be saved stays unticked and says so', async ({ app, page }) => {
    await openSquat(app);
    await app.changeSettings({ storage: 'full' });
    await app.getTick(SQUAT, 1).click();

    await expect(page.getByRole('alert')).toContainText('not saved');
    await expect(app.getTick(SQUAT, 1)).not.toBeChecked();
});

test('a swap that cannot be saved says so', async ({ app, page }) => {
    await openSquat(app);
    await app.changeSettings({ storage: 'full' });
    await app.pressButton(`Swap ${SQUAT}`);
    await app.pressButton(/^Swap to Sit-to-stand/);
    await expect(page.getByRole('alert')).toContainText('not saved');
});

test.describe('with every set done', () => {
    const records = buildRecords({ sessions: [{ date: '2027-01-07', status: 'active', reps: [10, 10, 10] }] });

    test('a double tap on Finish counts once', async ({ app }) => {
        await app.launch({ records });
        await app.pressButton('Resume session');
        await app.doubleTap(app.getButton('Finish session'));

        await app.pressButton('Done');
        await expect(app.getRing()).toHaveAccessibleName('1 of 3 sessions');
        expect((await app.readRecords()).liftStates).toMatchObject([{ workingLoad: 12 }]);
    });

    test('a Finish that cannot be saved says so and can be tried again', async ({ app, page }) => {
        await app.launch({ records });
        await app.pressButton('Resume session');
        await app.changeSettings({ storage: 'full' });
        await app.pressButton('Finish session');
        await expect(page.getByRole('alert')).toContainText('not saved');

        await app.changeSettings({ storage: 'working' });
        await app.pressButton('Try again');
        await expect(app.getTitle('Well done')).toBeVisible();
    });

    test('she can finish after a lapse', async ({ app }) => {
        await app.launch({ records, expiresAt: '2026-12-01T00:00:00.000Z' });
        await app.pressButton('Resume session');
        await app.pressButton('Finish session');
        await expect(app.getTitle('Well done')).toBeVisible();
    });

    test('she can choose to stay at the weight in the summary', async ({ app, page }) => {
        await app.launch({ records });
        for (const name of ['Resume session', 'Finish session', `Change next ${SQUAT} load`])
            await app.pressButton(name);
        await app.chooseRadio(/^10 kg/);
        await expect(page.getByRole('group', { name: `${SQUAT}, next time` })).toContainText('10 kg × 11');
    });
});

test('a double tap on Confirm starts one session', async ({ app }) => {
    await app.launch();
    await app.pressButton('Start session');
    await app.doubleTap(app.getButton('Confirm Steady'));
    await expect(app.getButton('Finish session')).toBeVisible();
    expect((await app.readRecords()).sessions).toHaveLength(1);
});

test('Finish with no lift done offers Abandon', async ({ app }) => {
    await app.launch();
    await app.startSession();
    await app.pressButton('Finish session');
    await app.getSheet().getByRole('button', { name: 'Abandon session' }).click();

    await expect(app.getButton('Start session')).toBeVisible();
    expect((await app.readRecords()).sessions).toMatchObject([{ status: 'abandoned' }]);
});

test('the rest runs on while the app is away, and ends with one alert', async ({ app, page }) => {
    await openSquat(app);
    await page.evaluate(() => {
        globalThis.chimeCount = 0;
        globalThis.oakriseDev.services.feedback.playChime = () => (globalThis.chimeCount += 1);
    });
    await page.clock.setFixedTime(new Date('2027-01-07T09:10:00Z'));
    await app.tickSets(SQUAT, [1]);

    await page.clock.setFixedTime(new Date('2027-01-07T09:11:00Z'));
    await expect(page.getByRole('timer')).toHaveAccessibleName('Rest, 0:30 left');

    await page.clock.setFixedTime(new Date('2027-01-07T09:12:00Z'));
    await expect(page.getByRole('timer')).toHaveCount(0);
    await page.clock.runFor(2000);
    expect(await page.evaluate(() => globalThis.chimeCount)).toBe(1);
});

test('a timed set counts in, then counts down', async ({ app, page }) => {
    await app.launch();
    await app.startSession();
    await app.openExercise('Suitcase carry');
    await page.clock.setFixedTime(new Date('2027-01-07T09:10:00Z'));
    await app.pressButton('Start a 30-second timer for one side');
    await expect(page.getByRole('timer')).toHaveAccessibleName('Get ready, 0:05 left');

    await page.clock.setFixedTime(new Date('2027-01-07T09:10:15Z'));
    await expect(page.getByRole('timer')).toHaveAccessibleName('Go, 0:20 left');
});

test('a set row shows what she did last time', async ({ app, page }) => {
    await openSquat(app, { records: buildRecords({ sessions: [{ date: '2027-01-04', load: 8, reps: [9] }] }) });
    await expect(page.getByText('8 kg × 9')).toBeVisible();
});

test('"When to stop" is one tap from a session', async ({ app }) => {
    await openSquat(app);
    await app.pressButton('When to stop');
    await expect(app.getTitle('When to stop')).toBeVisible();
});

test.describe('Exercise Detail', () => {
    const getLoop = (page) => page.locator('img[src*="loops/"]');

    test('is still under reduced motion', async ({ app, page }) => {
        await openSquat(app);
        await app.pressButton(/how to do it$/);
        await expect(app.getButton('Play animation')).toBeVisible();
        await expect(getLoop(page)).toHaveCount(0);
    });

    test('otherwise plays a loop until she pauses it', async ({ app, page }) => {
        await page.emulateMedia({ reducedMotion: 'no-preference' });
        await openSquat(app);
        await app.pressButton(/how to do it$/);
        await expect(getLoop(page)).toBeVisible();
        await app.pressButton('Pause animation');
        await expect(getLoop(page)).toHaveCount(0);
    });
});
