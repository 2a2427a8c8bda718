import sharp from 'sharp';
import { buildCheckIn, buildRecords } from '../support/records';
import { expect, test } from './support/fixtures';

const STRENGTH_CHART = 'Goblet squat by session';
const TRAINING_CHART = 'Training and check-ins by week';
const RISING_SESSIONS = [
    { date: '2026-12-21', load: 6 },
    { date: '2026-12-28', load: 9 },
    { date: '2027-01-04', load: 12 },
];

const getChart = (page, name) => page.getByRole('slider', { name });
const getFigure = (page, text) => page.getByText(text, { exact: true });
const expectReading = (chart, pattern) => expect(chart).toHaveAttribute('aria-valuetext', pattern);

const openProgress = async (app, description, options) => {
    await app.launch({ records: buildRecords(description), ...options });
    await app.openTab('Progress');
};

/** The size of the bounding box of the strength line. Only the line and its points are darker than mid-gray. */
const measureLine = async (page) => {
    const screenshot = await getChart(page, STRENGTH_CHART).locator('canvas').screenshot();
    const { data, info } = await sharp(screenshot).grayscale().raw().toBuffer({ resolveWithObject: true });
    const darkOffsets = [...data.keys()].filter((offset) => data[offset] < 128);
    const getExtent = (coordinates) => Math.max(0, Math.max(...coordinates) - Math.min(...coordinates));
    return {
        width: getExtent(darkOffsets.map((offset) => offset % info.width)),
        height: getExtent(darkOffsets.map((offset) => Math.floor(offset / info.width))),
    };
};

const expectLineWiderThan = (page, width) =>
    expect.poll(async () => (await measureLine(page)).width).toBeGreaterThan(width);

const swipeFromCenter = async (locator, { deltaX = 0, deltaY = 0 }) => {
    const session = await locator.page().context().newCDPSession(locator.page());
    const { x, y, width, height } = await locator.boundingBox();
    const getTouchPoints = (fraction) => [
        { x: x + width / 2 + deltaX * fraction, y: y + height / 2 + deltaY * fraction },
    ];
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
    for (const fraction of [0.25, 0.5, 0.75, 1]) {
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(fraction) });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
};

test('with no sessions, Progress shows a plain message and no chart', async ({ app, page }) => {
    await openProgress(app);
    await expect(page.getByText('Nothing to chart yet')).toBeVisible();
    await expect(page.getByRole('slider')).toHaveCount(0);
});

test('one session is a visible point at its estimated strength', async ({ app, page }) => {
    await openProgress(app, { sessions: [{ date: '2027-01-04' }] });
    await expect(getFigure(page, '13.3 kg')).toBeVisible();
    await expectLineWiderThan(page, 10);
});

test('three identical sessions are a visible flat line', async ({ app, page }) => {
    await openProgress(app, { sessions: ['04', '05', '06'].map((day) => ({ date: `2027-01-${day}` })) });
    await expectLineWiderThan(page, 250);
    expect((await measureLine(page)).height).toBeLessThan(16);
});

test.describe('in a locale whose week starts on Sunday', () => {
    test.use({ locale: 'en-US', timezoneId: 'America/New_York' });

    test('a Sunday session and the next Monday’s fall in different weeks', async ({ app, page }) => {
        const sessions = [{ date: '2026-06-07' }, { date: '2026-06-08', load: 12 }];
        await openProgress(app, { sessions }, { now: '2026-06-08T08:00:00-04:00' });
        const chart = getChart(page, TRAINING_CHART);
        await expectReading(chart, /^This week\. 120 kg lifted/);
        await chart.press('ArrowLeft');
        await expectReading(chart, /^Week of 1 Jun\. 100 kg lifted/);
    });
});

test.describe('on a touch screen', () => {
    test.use({ hasTouch: true });
    test.beforeEach(async ({ app, page }) => {
        await openProgress(app, { sessions: RISING_SESSIONS });
        await expectLineWiderThan(page, 250);
    });

    test('a sideways drag or a tap reads the nearest session', async ({ page }) => {
        await swipeFromCenter(getChart(page, STRENGTH_CHART), { deltaX: -120 });
        await expect(getFigure(page, '8 kg')).toBeVisible();
        await getChart(page, STRENGTH_CHART).tap();
        await expect(getFigure(page, '12 kg')).toBeVisible();
    });

    test('a vertical drag on a chart scrolls the page and keeps the reading', async ({ app, page }) => {
        await swipeFromCenter(getChart(page, STRENGTH_CHART), { deltaY: -200 });
        await expect(app.getTitle('Progress')).not.toBeInViewport();
        await expectReading(getChart(page, STRENGTH_CHART), /16 kg estimated strength/);
    });
});

test('she can chart another lift and another check-in answer', async ({ app, page }) => {
    await openProgress(app, {
        sessions: [...RISING_SESSIONS, { date: '2027-01-05', exerciseId: 'band-squat', load: 2 }],
        checkIns: [buildCheckIn('2027-01-06', { hotFlashes: 4 })],
    });
    await app.pressButton('Goblet squat, choose another lift');
    await app.chooseRadio('Band squat');
    await expect(getFigure(page, 'Red band')).toBeVisible();

    await app.chooseRadio('Hot flashes on the chart');
    await expectReading(getChart(page, TRAINING_CHART), /Hot flashes, number a day: 4\.0 a day/);
});

test('charts are drawn offline once Progress has been opened, even if it was empty', async ({ app, page }) => {
    await openProgress(app, { sessions: RISING_SESSIONS }, { now: '2027-06-01T09:00:00Z' });
    await page.waitForFunction(() => 'CanvasKit' in globalThis);
    await page.context().setOffline(true);

    await app.pressButton('Show all records');
    await expectLineWiderThan(page, 250);
});

test('a chart that cannot load leaves its figure and sentence', async ({ app, page }) => {
    await app.launch({ records: buildRecords({ sessions: RISING_SESSIONS }) });
    await page.evaluate(() => {
        globalThis.oakriseDev.services.prepareCharts = () => Promise.reject(new Error('Skia is unavailable.'));
    });
    await app.openTab('Progress');

    await expect(page.getByText('The chart could not be drawn').first()).toBeVisible();
    await expect(getFigure(page, '16 kg')).toBeVisible();
    await expect(page.getByText('From 8 kg on 21 Dec to 16 kg on 4 Jan')).toBeVisible();
});
