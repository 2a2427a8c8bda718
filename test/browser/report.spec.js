import { readFile } from 'node:fs/promises';
import { generateHistory } from '../../dev/model/sampleHistory';
import { buildCheckIn, buildRecords } from '../support/records';
import { openTestApp } from '../support/testApp';
import { expect, test } from './support/fixtures';

const NOTE = '<b>Tired</b> & "sore"';
const RECORDS = buildRecords({ checkIns: [buildCheckIn('2026-10-13'), buildCheckIn('2027-01-05', { note: NOTE })] });

const openReport = async (app, options) => {
    await app.launch({ records: RECORDS, ...options });
    await app.openTab('Progress');
    await app.pressButton(/^Report for a clinician/);
};

/** The text of the shared document, as a browser parses it. */
const shareReport = async ({ app, page }) => {
    await expect(app.getButton('Share PDF')).toBeVisible();
    const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Share PDF')]);
    const html = await readFile(await download.path(), 'utf8');
    return page.evaluate((source) => new DOMParser().parseFromString(source, 'text/html').body.textContent, html);
};

test('after a lapse she can share a report, which has no notes by default', async ({ app, page }) => {
    await openReport(app, { expiresAt: '2026-12-01T00:00:00.000Z' });
    const text = await shareReport({ app, page });
    expect(text).toContain('12 October 2026 to 7 January 2027');
    expect(text).not.toContain('Tired');
});

test('her own dates and her notes go into the report', async ({ app, page }) => {
    await openReport(app);
    await app.pressButton('From, 12 October 2026');
    await app.pressButton('Wednesday 14 October');
    await expect(page.getByText('This period has 1 check-in.')).toBeVisible();
    await page.getByRole('switch', { name: 'Include my notes' }).click();

    const text = await shareReport({ app, page });
    expect(text).toContain('14 October 2026 to 7 January 2027');
    expect(text).toContain(NOTE);
});

test.describe('with every section at its longest', () => {
    // Leaves room for a print engine that lays the page out larger than Chromium does.
    const PRINT_SCALE = 1.07;
    const NOTES = { 'short notes': 'Fine', 'the widest letters': 'W'.repeat(280), emoji: '😀'.repeat(280) };

    const renderLongestReport = async (note) => {
        const history = generateHistory({ today: '2027-01-07', weekCount: 27, profile: { experience: 'some' } });
        const checkIns = history.checkIns.map((checkIn) => ({ ...checkIn, note }));
        const { stores, services } = await openTestApp({ records: { ...history, checkIns } });
        await stores.report.shareReport({ period: { from: '2026-01-01', to: '2027-01-07' }, includesNotes: true });
        return services.files.shared[0].html;
    };

    for (const [name, note] of Object.entries(NOTES)) {
        test(`the report fits two pages unclipped with ${name}`, async ({ page }) => {
            // The printable width of A4, in CSS pixels.
            await page.setViewportSize({ width: Math.floor(686 / PRINT_SCALE), height: 900 });
            await page.setContent(`${await renderLongestReport(note)}<style>@page { margin: 40pt; }</style>`);

            expect(await page.locator('.notes').evaluate((list) => list.scrollHeight - list.clientHeight)).toBe(0);
            for (const format of ['A4', 'Letter']) {
                const pdf = await page.pdf({ format, scale: PRINT_SCALE });
                expect(pdf.toString('latin1').match(/\/Type \/Page\b/g), format).toHaveLength(2);
            }
        });
    }
});
