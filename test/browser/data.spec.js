import { readFile } from 'node:fs/promises';
import { serializeBackup } from '../../transfer/backup/serializeBackup';
import { buildRecords } from '../support/records';
import { STRONG_CSV } from '../support/strongFile';
import { expect, test } from './support/fixtures';

const buildSessions = (days) => buildRecords({ sessions: days.map((day) => ({ date: `2026-12-${day}` })) });
const FIVE_SESSIONS = buildSessions(['01', '03', '08', '10', '15']);
const OLDER_BACKUP = serializeBackup(buildSessions(['01', '03']), new Date('2026-12-04T12:00:00Z'));

const exportBackup = async ({ app, page }) => {
    const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Export data')]);
    return JSON.parse(await readFile(await download.path(), 'utf8'));
};

const openSettings = async (app, records) => {
    await app.launch({ records });
    await app.pressButton('Settings');
};

test('a backup restored on a new phone exports the same records, and grants no access', async ({ app, page }) => {
    const backupText = await readFile('test/fixtures/format-1/backup.json', 'utf8');
    await app.launch({ records: null, expiresAt: null, settings: { stepDays: [] } });
    await app.pressButton('I understand');
    await app.pickFile(/Restore a backup/, backupText);
    await app.pressButton('Restore');

    await app.pressButton('Settings and your data');
    expect(await exportBackup({ app, page })).toEqual({ ...JSON.parse(backupText), exportedAt: expect.any(String) });
});

test('Settings shows when she last exported', async ({ app, page }) => {
    await openSettings(app);
    await expect(page.getByText('You have not exported yet')).toBeVisible();
    await exportBackup({ app, page });
    await expect(page.getByText('Last export: 7 January 2027')).toBeVisible();
});

test('an older backup says what it holds and what she would lose, and Cancel keeps everything', async ({ app }) => {
    await openSettings(app, FIVE_SESSIONS);
    await app.pickFile('Restore a backup', OLDER_BACKUP);
    await expect(app.getSheet()).toContainText(
        /4 December 2026.*holds2 sessions.*replace5 sessions.*you would lose them/,
    );

    await app.pressButton('Cancel');
    expect((await app.readRecords()).sessions).toHaveLength(5);
});

test('a restore that cannot be saved says so and keeps her records', async ({ app, page }) => {
    await openSettings(app, FIVE_SESSIONS);
    await app.changeSettings({ storage: 'full' });
    await app.pickFile('Restore a backup', OLDER_BACKUP);
    await app.pressButton('Replace my data');

    await expect(page.getByRole('alert')).toContainText('not saved');
    expect((await app.readRecords()).sessions).toHaveLength(5);
});

test('a truncated backup gets a message that names the cause', async ({ app, page }) => {
    await openSettings(app);
    await app.pickFile('Restore a backup', OLDER_BACKUP.slice(0, 400));
    await expect(page.getByRole('alert')).toContainText(/cut (off|short)|incomplete/);
});

test.describe('a Strong file with no unit', () => {
    const previewFile = async (app) => {
        await app.pressButton('Import from Strong or Hevy');
        await app.pickFile('Choose a file', STRONG_CSV);
        await expect(app.getTitle('Kilograms or pounds?')).toBeVisible();
        await app.chooseRadio('kg');
    };

    test.beforeEach(async ({ app }) => {
        await openSettings(app);
        await previewFile(app);
    });

    test('previews one session of 160 kg', async ({ page }) => {
        await expect(page.getByText('160 kg')).toBeVisible();
        await expect(page.getByText('2 June 2026')).toBeVisible();
    });

    test('has nothing new the second time', async ({ app, page }) => {
        await app.pressButton('Import 1 session');
        await app.pressButton('Done');
        await previewFile(app);

        await expect(page.getByRole('status')).toContainText('Nothing new');
        expect(await app.readRecords()).toMatchObject({
            sessions: [{ date: '2026-06-02' }],
            setLogs: [
                { load: 8, reps: 10 },
                { load: 8, reps: 10 },
            ],
        });
    });

    test('imports under the match that she corrects', async ({ app }) => {
        await app.pressButton(/Matched to Goblet squat/);
        await app.pressButton(/^High-seat goblet squat/);
        await app.pressButton('Import 1 session');

        await expect(app.getButton('Done')).toBeVisible();
        expect((await app.readRecords()).sessionExercises).toMatchObject([{ exerciseId: 'goblet-box-squat' }]);
    });

    test('offers her own lift in place of a planned one that is new to her', async ({ app }) => {
        for (const name of [/Matched to Goblet squat/, /^High-seat goblet squat/, 'Import 1 session'])
            await app.pressButton(name);
        await app.pressButton('Use High-seat goblet squat instead');

        await expect(app.getButton(/instead$/)).toHaveCount(0);
        expect((await app.readRecords()).rememberedSwaps).toEqual([
            { exerciseId: 'goblet-squat', replacementId: 'goblet-box-squat' },
        ]);
    });

    test('says so when it cannot be saved', async ({ app, page }) => {
        await app.changeSettings({ storage: 'full' });
        await app.pressButton('Import 1 session');
        await expect(page.getByRole('alert')).toContainText('not saved');
    });
});
