import { test as base, expect } from '@playwright/test';
import { buildRecords } from '../../support/records';

/** A Thursday morning in the default time zone. */
const DEFAULT_NOW = '2027-01-07T09:00:00Z';
const FAR_EXPIRY = '2099-01-01T00:00:00.000Z';

// Chromium reports its software renderer's stalls, and, in an offline test, pictures that a phone has bundled.
const BROWSER_MESSAGES = /GL Driver Message|ERR_INTERNET_DISCONNECTED/;

const buildStorage = ({ records, expiresAt, settings, now }) => ({
    'oakrise-dev:settings': settings,
    ...(records && { 'oakrise:disclaimerSeen': true }),
    ...(expiresAt && {
        'oakrise-dev:purchase': { plan: 'yearly', expiresAt },
        'oakrise:entitlement': { active: true, plan: 'yearly', expiresAt, checkedAt: now, isLapseSeen: false },
    }),
});

export const createAppDriver = (page, fontScale = 1) => {
    const getButton = (name) => page.getByRole('button', { name, exact: true });
    const getTitle = (name) => page.getByRole('heading', { level: 1, name });
    const getTick = (exerciseName, setNo) =>
        page.getByRole('checkbox', { name: `${exerciseName}, set ${setNo}, done` });

    return {
        getButton,
        getTitle,
        getTick,
        getSheet: () => page.getByRole('dialog'),
        getRing: () => page.getByRole('img', { name: /of \d sessions/ }),
        pressButton: (name) => getButton(name).click(),
        chooseRadio: (name) => page.getByRole('radio', { name }).click(),
        openTab: (name) => page.getByRole('tab', { name }).click(),

        /** Null `records` is a fresh install, and a null `expiresAt` has never subscribed. */
        async launch({ records = buildRecords(), now = DEFAULT_NOW, expiresAt = FAR_EXPIRY, settings = {} } = {}) {
            await page.clock.install({ time: new Date(now) });
            await page.addInitScript(
                (storage) => {
                    if (localStorage.length > 0) return;
                    for (const [key, value] of Object.entries(storage))
                        localStorage.setItem(key, JSON.stringify(value));
                },
                buildStorage({ records, expiresAt, settings: { fontScale, ...settings }, now }),
            );
            await page.goto('/');
            await expect(getTitle()).toBeVisible();
            if (!records) return;
            // A string crosses into the page far faster than a large object does.
            await page.evaluate(
                (json) => globalThis.oakriseDev.replaceRecords(JSON.parse(json)),
                JSON.stringify(records),
            );
            await expect(getTitle()).toBeVisible();
        },

        readRecords: () => page.evaluate(() => globalThis.oakriseDev.readRecords()),
        changeSettings: (changes) => page.evaluate((value) => globalThis.oakriseDev.changeSettings(value), changes),
        returnToForeground: () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),

        /** Two taps at one point within 100 ms, whatever the first one does to the screen. */
        doubleTap: (locator) => locator.dblclick({ delay: 25 }),

        async pickFile(buttonName, text) {
            const [chooser] = await Promise.all([page.waitForEvent('filechooser'), this.pressButton(buttonName)]);
            await chooser.setFiles({ name: 'picked.txt', mimeType: 'text/plain', buffer: Buffer.from(text) });
        },

        async startSession(energy = 'Steady') {
            await this.pressButton('Start session');
            await this.chooseRadio(energy);
            await this.pressButton(`Confirm ${energy}`);
            await expect(getButton('Finish session')).toBeVisible();
        },

        openExercise: (name) => page.getByRole('button', { name: `${name}, `, expanded: false }).click(),

        async tickSets(exerciseName, setNumbers) {
            for (const setNo of setNumbers) {
                await getTick(exerciseName, setNo).click();
                // The last set folds its exercise, so wait for "not unchecked" rather than "checked".
                await expect(getTick(exerciseName, setNo).and(page.locator('[aria-checked=false]'))).toHaveCount(0);
            }
        },

        /** Finishes a session that still has sets to do. */
        async finishEarly() {
            await this.pressButton('Finish session');
            await this.pressButton('Finish now');
            await expect(getTitle('Well done')).toBeVisible();
        },

        /** From Home, a Steady session in which she does the goblet squat as prescribed. Ends on the summary. */
        async completeSquatSession() {
            await this.startSession();
            await this.openExercise('Goblet squat');
            await this.tickSets('Goblet squat', [1, 2, 3]);
            await this.finishEarly();
        },
    };
};

/** Every test that takes `app` also fails on a console error or warning, or a request to another host. */
export const test = base.extend({
    fontScale: [1, { option: true }],
    app: async ({ page, baseURL, fontScale }, provide) => {
        const problems = [];
        page.on('pageerror', (error) => problems.push(error.message));
        page.on('console', (message) => {
            if (['error', 'warning'].includes(message.type()) && !BROWSER_MESSAGES.test(message.text()))
                problems.push(message.text());
        });
        page.on('request', (request) => {
            if (request.url().startsWith('http') && !request.url().startsWith(baseURL)) problems.push(request.url());
        });

        await provide(createAppDriver(page, fontScale));
        expect(problems).toEqual([]);
    },
});

export { expect };
