import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { findLayoutProblems } from './support/layoutChecks';
import { TOURS } from './support/tours';

const NARROW_VIEWPORT = { width: 320, height: 568 };

const CONDITIONS = [
    { name: 'in light', options: { colorScheme: 'light' }, fontScale: 1, runsAxe: true },
    {
        name: 'in dark at 320 × 568',
        options: { colorScheme: 'dark', viewport: NARROW_VIEWPORT },
        fontScale: 1,
        runsAxe: true,
    },
    { name: 'with text at 200% at 320 × 568', options: { viewport: NARROW_VIEWPORT }, fontScale: 2, runsAxe: false },
];

const findAxeViolations = async (page) => {
    // The app has no frames, so axe needs no second page to merge their results.
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
    return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
};

for (const { name, options, fontScale, runsAxe } of CONDITIONS) {
    test.describe(name, () => {
        test.use({ ...options, fontScale });

        for (const [tourName, runTour] of Object.entries(TOURS)) {
            test(`every screen and sheet of ${tourName} is accessible`, async ({ app, page }) => {
                const inspectScreen = async () => {
                    await expect(page.getByRole('heading').last()).toBeVisible();
                    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
                    const problems = [
                        ...(await page.evaluate(findLayoutProblems, fontScale)),
                        ...(runsAxe ? await findAxeViolations(page) : []),
                    ];
                    expect.soft(problems, await app.getTitle().textContent()).toEqual([]);
                };
                await runTour({ app, page, inspectScreen });
            });
        }
    });
}

test.describe('at 360 × 640 with the keyboard open', () => {
    test.use({ viewport: { width: 360, height: 640 } });

    // A browser has no keyboard, so the viewport gives up the room that one would take.
    const typeWithKeyboard = async (page, fieldName, text) => {
        const field = page.getByRole('textbox', { name: fieldName });
        await field.fill(text);
        await page.setViewportSize({ width: 360, height: 360 });
        return field;
    };

    test('the check-in note and its button are in view', async ({ app, page }) => {
        await app.launch();
        await app.openTab('Check-in');
        await expect(await typeWithKeyboard(page, 'Note', 'Slept well')).toBeInViewport({ ratio: 1 });
        await expect(app.getButton('Save check-in')).toBeInViewport({ ratio: 1 });
    });

    test('the load of the last set and its button are in view', async ({ app, page }) => {
        await app.launch();
        await app.startSession();
        await app.openExercise('Suitcase carry');
        await app.pressButton(/set 3, .* kg, change/);
        await expect(await typeWithKeyboard(page, 'Weight', '8')).toBeInViewport({ ratio: 1 });
        await expect(app.getButton('Save set')).toBeInViewport({ ratio: 1 });
    });

    test('the DELETE box and its button are in view', async ({ app, page }) => {
        await app.launch();
        await app.pressButton('Settings');
        await app.pressButton('Delete all data');
        await expect(await typeWithKeyboard(page, 'Type DELETE', 'DELETE')).toBeInViewport({ ratio: 1 });
        await expect(app.getButton('Delete everything')).toBeInViewport({ ratio: 1 });
    });
});
