import { generateHistory } from '../../dev/model/sampleHistory';
import { buildRecords } from '../support/records';
import { expect, test } from './support/fixtures';

test.describe('a past session', () => {
    const changeFirstSet = async (app) => {
        await app.pressButton('Edit session');
        await app.pressButton(/^Goblet squat, set 1/);
        await app.pressButton('Weight (kg), more');
        await app.pressButton('Save set');
    };

    test.beforeEach(async ({ app }) => {
        await app.launch({ records: buildRecords({ sessions: [{ date: '2027-01-04' }] }) });
        await app.openTab('Train');
        await app.pressButton(/^Monday 4 January/);
    });

    test('shows its edit in the list', async ({ app }) => {
        await changeFirstSet(app);
        await app.pressButton('Save session');
        await expect(app.getTitle('Full body')).toBeVisible();
        await app.pressButton('Back');
        await expect(app.getButton(/^Monday 4 January/)).toContainText('120 kg');
    });

    test('asks before Back discards an edit', async ({ app }) => {
        await changeFirstSet(app);
        await app.pressButton('Back');
        await app.pressButton('Keep editing');
        await expect(app.getButton(/12 kg × 10, change/)).toBeVisible();
    });

    test('keeps an edit on screen when it cannot be saved', async ({ app, page }) => {
        await changeFirstSet(app);
        await app.changeSettings({ storage: 'full' });
        await app.pressButton('Save session');
        await expect(page.getByRole('alert')).toContainText('not saved');
        await expect(app.getButton(/12 kg × 10, change/)).toBeVisible();
    });

    test('leaves the list when it is deleted', async ({ app, page }) => {
        await app.pressButton('Delete session');
        await app.pressButton('Delete');
        await expect(page.getByText('No sessions yet')).toBeVisible();
    });
});

test('a session added for an earlier day counts for the week', async ({ app, page }) => {
    await app.launch();
    await app.openTab('Train');
    for (const name of ['Add a session for an earlier day', 'Tuesday 5 January', 'Add a lift'])
        await app.pressButton(name);
    await page.getByRole('textbox', { name: 'Search lifts' }).fill('dead bug');
    await app.pressButton(/^Dead bug/);
    await expect(app.getButton('Remove Dead bug')).toBeVisible();
    await app.pressButton('Save session');

    await expect(app.getButton(/^Tuesday 5 January/)).toContainText('18 sets');
    await app.openTab('Home');
    await expect(app.getRing()).toHaveAccessibleName('1 of 3 sessions');
});

test('a year of sessions scrolls to its start without holding every row', async ({ app, page }) => {
    await app.launch({ records: generateHistory({ today: '2027-01-07', weekCount: 52 }) });
    await app.openTab('Train');
    await page.mouse.move(200, 400);

    await expect(async () => {
        await page.mouse.wheel(0, 3000);
        await expect(page.getByRole('heading', { name: 'January 2026' })).toBeVisible({ timeout: 100 });
    }).toPass({ intervals: [50] });
    await expect.poll(() => app.getButton(/Full body/).count()).toBeLessThan(80);
});

test('the library forgives a misspelling and opens the exercise', async ({ app, page }) => {
    await app.launch();
    await app.openTab('Train');
    await app.pressButton(/^Exercise library/);
    await page.getByRole('textbox', { name: 'Search exercises' }).fill('romanain dedlift');
    await app.pressButton(/^Romanian deadlift/);
    await expect(page.getByText('Hinge pattern')).toBeVisible();
});

test('a joint flag set in Settings changes the next session', async ({ app, page }) => {
    await app.launch();
    await app.pressButton('Settings');
    await app.pressButton('Joints, None');
    await page.getByRole('checkbox', { name: /^Knee/ }).click();
    await app.pressButton('Save');
    await expect(app.getButton('Joints, Knee')).toBeVisible();

    await app.pressButton('Back');
    await app.openTab('Train');
    await expect(app.getButton(/^High-seat goblet squat/)).toBeVisible();
});

test('an article found by search carries the clinician banner', async ({ app, page }) => {
    await app.launch();
    await app.openTab('Learn');
    await page.getByRole('textbox', { name: 'Search articles' }).fill('density scan');
    await app.pressButton(/^Do I need a bone density scan/);
    await expect(page.getByText(/Decisions .* belong with .* clinician/)).toBeVisible();
});

test('launch reads at most 200 rows of a long history, with a session open', async ({ app, page }) => {
    await app.launch({ records: generateHistory({ today: '2027-01-07', weekCount: 80 }) });
    await app.startSession('Strong');
    await page.reload();
    await expect(app.getButton('Resume session')).toBeVisible();
    expect(await page.evaluate(() => globalThis.oakriseDev.connectionStats.rowsRead)).toBeLessThanOrEqual(200);
});
