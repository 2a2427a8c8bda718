import { buildRecords } from '../support/records';
import { expect, test } from './support/fixtures';

const startOnboarding = async (app) => {
    await app.launch({ records: null, expiresAt: null });
    await app.pressButton('I understand');
};

const continueTo = async (app, title) => {
    await app.pressButton('Continue');
    await expect(app.getTitle(title)).toBeVisible();
};

test('a beginner goes from Welcome to a finished session that survives a restart', async ({ app, page }) => {
    await startOnboarding(app);
    await page.getByRole('checkbox', { name: /^Dumbbells/ }).click();
    await continueTo(app, 'Which weights');
    await page.getByRole('checkbox', { name: /^3 kg/ }).click();
    await continueTo(app, 'Have you lifted');
    await app.chooseRadio('New to lifting');
    for (const title of [
        'How many sessions',
        'joints',
        'apply to you',
        'step target',
        'Sync steps',
        'Start getting stronger',
    ]) {
        await continueTo(app, title);
    }
    await app.pressButton(/^Buy/);

    await app.pressButton('Start session');
    await app.pressButton('Confirm Steady');
    await expect(app.getTitle('How to hold a dumbbell')).toBeVisible();
    await app.pressButton('Begin the session');
    await app.pressButton('Dumbbell grip hold, 3 × 30 s at 3 kg each hand');
    await app.tickSets('Dumbbell grip hold', [1]);
    await app.finishEarly();
    await app.pressButton('Done');

    await page.reload();
    await expect(app.getRing()).toHaveAccessibleName('1 of 3 sessions');
    const flagKeys = await page.evaluate(() =>
        Object.keys(localStorage).filter((key) => !key.startsWith('oakrise-dev:')),
    );
    expect(flagKeys.sort()).toEqual(['oakrise:disclaimerSeen', 'oakrise:entitlement']);
});

test('a required question says what it needs', async ({ app, page }) => {
    await startOnboarding(app);
    await app.pressButton('Continue');
    await expect(page.getByRole('alert')).toContainText('Choose at least one');
});

test('a double tap on Continue skips no question', async ({ app, page }) => {
    await startOnboarding(app);
    await page.getByRole('checkbox', { name: /^Dumbbells/ }).click();
    await app.doubleTap(app.getButton('Continue'));
    await continueTo(app, 'Have you lifted');
    await expect(page.getByRole('alert')).toHaveCount(0);
});

test('Back keeps the earlier answer', async ({ app, page }) => {
    await startOnboarding(app);
    await page.getByRole('checkbox', { name: /^Gym/ }).click();
    await continueTo(app, 'Have you lifted');
    await app.pressButton('Back');
    await expect(page.getByRole('checkbox', { name: /^Gym/ })).toBeChecked();
});

test('without a subscription there are no tabs, and her data can still be reached', async ({ app, page }) => {
    await app.launch({ expiresAt: null });
    await expect(page.getByRole('tab')).toHaveCount(0);
    await app.pressButton('Settings and your data');
    await expect(
        app.getButton(/^(Export data|Restore a backup|Manage subscription|Restore purchase|Delete all data)/),
    ).toHaveCount(5);
});

test('the Paywall offers a retry when the store is unreachable', async ({ app, page }) => {
    await app.launch({ expiresAt: null, settings: { billing: 'unreachable' } });
    await expect(page.getByRole('alert')).toContainText('could not be reached');
    await app.changeSettings({ billing: 'available' });
    await app.pressButton('Try again');
    await expect(page.getByRole('radio')).toHaveCount(3);
});

test('after a lapse a locked tab leads to the Paywall, and buying opens it', async ({ app }) => {
    await app.launch({ expiresAt: '2026-12-01T00:00:00.000Z' });
    await app.openTab('Learn');
    await app.pressButton(/^Buy/);
    await app.openTab('Learn');
    await expect(app.getTitle('Learn')).toBeVisible();
});

test('"Not yet" after the sixth Foundations session repeats session 4 and keeps the offer in Train', async ({
    app,
    page,
}) => {
    const sessions = ['21', '23', '26', '28', '30'].map((day) => ({ date: `2026-12-${day}` }));
    await app.launch({ records: buildRecords({ profile: { track: 'foundations', experience: 'new' }, sessions }) });
    for (const name of ['Start session', 'Confirm Steady', 'Begin the session']) await app.pressButton(name);
    await app.openExercise('Goblet squat');
    await app.tickSets('Goblet squat', [1, 2, 3]);
    await app.finishEarly();

    await app.pressButton('Not yet');
    await app.pressButton('Done');
    await expect(page.getByText('Foundations 4 ·')).toBeVisible();

    await app.openTab('Train');
    await app.pressButton('Start the main track');
    await expect(page.getByText('Main track', { exact: true })).toBeVisible();
    await expect(app.getButton(/^Goblet squat/)).toContainText('6 kg');
});

test('a database that does not open shows the recovery screen and loses nothing', async ({ app, page }) => {
    await app.launch({ records: buildRecords({ sessions: [{ date: '2027-01-04' }] }) });
    await app.changeSettings({ storage: 'unopenable' });
    await page.reload();
    await expect(app.getTitle('Your records did not open')).toBeVisible();

    await app.changeSettings({ storage: 'working' });
    await app.pressButton('Try again');
    await expect(app.getRing()).toHaveAccessibleName('1 of 3 sessions');
});

test('Home loads no picture', async ({ app, page }) => {
    const urls = [];
    page.on('request', (request) => urls.push(request.url()));
    await app.launch();
    await expect(app.getRing()).toBeVisible();
    expect(urls.filter((url) => url.endsWith('.webp'))).toEqual([]);
});
