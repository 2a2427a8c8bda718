import { generateHistory } from '../../../dev/model/sampleHistory';
import { serializeBackup } from '../../../transfer/backup/serializeBackup';
import { buildCheckIn, buildRecords, buildStepDay } from '../../support/records';
import { STRONG_CSV } from '../../support/strongFile';

const HISTORY = generateHistory({ today: '2027-01-07', weekCount: 9, profile: { units: 'lb' } });

/** Presses each button in turn, and inspects what it opens. */
const visitEach = async ({ app, inspectScreen }, buttonNames) => {
    for (const name of buttonNames) {
        await app.pressButton(name);
        await inspectScreen();
    }
};

/** Inspects what each button opens, and leaves it again through `exitName`. */
const visitAndLeave = async (tour, buttonNames, exitName) => {
    for (const name of buttonNames) {
        await visitEach(tour, [name]);
        await tour.app.pressButton(exitName);
    }
};

/** Together the tours open every screen and sheet, and call `inspectScreen` on each. */
export const TOURS = {
    'first run': async (tour) => {
        const { app, page, inspectScreen } = tour;
        await app.launch({ records: null, expiresAt: null, settings: { storage: 'unopenable' } });
        await inspectScreen();
        await app.changeSettings({ storage: 'working' });
        await app.pressButton('Try again');
        await visitEach(tour, ['When to ask a clinician first', 'Back', 'I understand']);
        await page.getByRole('checkbox', { name: /^Dumbbells/ }).click();
        await page.getByRole('checkbox', { name: /^Resistance bands/ }).click();
        await visitEach(tour, ['Continue']);
        await visitAndLeave(tour, ['Add another weight'], 'Close');
        await visitEach(tour, ['Continue']);
        await app.chooseRadio('New to lifting');
        await visitEach(tour, Array(5).fill('Continue'));
        await app.pressButton('Continue');
        await visitEach(tour, ['Privacy policy', 'Back']);
    },

    Foundations: async (tour) => {
        const { app, inspectScreen } = tour;
        await app.launch({
            records: buildRecords({ profile: { track: 'foundations', experience: 'new', equipment: ['bands'] } }),
        });
        await app.openTab('Train');
        await inspectScreen();
        await app.pressButton('Start session');
        await app.pressButton('Confirm Steady');
        await app.getButton('Begin the session').waitFor();
        await inspectScreen();
        await app.pressButton('Begin the session');
        await visitEach(tour, [/^Band .*hold/, /set 1, .* band, change/]);
    },

    session: async (tour) => {
        const { app, page, inspectScreen } = tour;
        await app.launch({ records: HISTORY });
        await inspectScreen();
        await app.pressButton('Start session');
        await page.getByRole('switch', { name: 'Away from my kit' }).click();
        await page.getByRole('checkbox', { name: 'Dumbbells' }).click();
        await inspectScreen();
        await app.pressButton('Confirm Steady');
        await app.openExercise('Goblet squat');
        await app.pressButton(/set 1, .* lb, change/);
        await page.getByRole('textbox', { name: 'Weight' }).fill('102.5');
        await page.getByRole('textbox', { name: 'Reps' }).fill('12');
        await visitEach(tour, ['Save set']);
        await app.pressButton('Yes, save 102.5 lb');
        await app.tickSets('Goblet squat', [1]);
        await inspectScreen();
        await visitAndLeave(tour, ['Swap Goblet squat', 'Finish session'], 'Close');
        await visitAndLeave(tour, [/how to do it$/, 'When to stop'], 'Back');
        await app.finishEarly();
        await inspectScreen();
        await visitEach(tour, ['Change next Goblet squat load']);
    },

    Train: async (tour) => {
        const { app, inspectScreen } = tour;
        await app.launch({ records: HISTORY });
        await app.openTab('Train');
        await inspectScreen();
        await visitAndLeave(tour, [/^Exercise library/], 'Back');
        await visitAndLeave(tour, ['Add a session for an earlier day'], 'Close');
        await visitEach(tour, [/^Wednesday 6 January/]);
        await visitAndLeave(tour, ['Delete session'], 'Close');
        await visitEach(tour, ['Edit session']);
        await visitAndLeave(tour, ['Add a lift'], 'Close');
        await app.pressButton('Remove Goblet squat');
        await visitEach(tour, ['Back']);
    },

    'check-ins, steps and Learn': async (tour) => {
        const { app, inspectScreen } = tour;
        const checkIns = [buildCheckIn('2027-01-05', { note: 'Woke at three, then slept well.' })];
        await app.launch({
            records: buildRecords({ checkIns, stepDays: [buildStepDay('2027-01-05', 12480, 'sync')] }),
        });
        await visitEach(tour, [/^Steps today/]);
        await visitAndLeave(tour, ['Enter today’s steps', 'Tuesday 5 January, has steps'], 'Close');
        await app.pressButton('Back');
        await app.openTab('Learn');
        await inspectScreen();
        await visitAndLeave(tour, [/^What happens to my bones/], 'Back');
        await app.openTab('Check-in');
        await visitEach(tour, [
            'Save check-in',
            'Check-in history',
            'Tuesday 5 January, checked in',
            'Delete check-in',
        ]);
    },

    Progress: async (tour) => {
        const { app, page, inspectScreen } = tour;
        await app.launch({ records: HISTORY });
        await app.openTab('Progress');
        await page.locator('canvas').first().waitFor();
        await inspectScreen();
        await visitAndLeave(tour, [/^Goblet squat/], 'Close');
        await visitEach(tour, [/^Report for a clinician/]);
        await visitAndLeave(tour, [/^From/], 'Close');
        await app.pressButton('Back');
        await visitAndLeave(tour, [/^Past sessions/], 'Back');
        await visitEach(tour, [/^Sit-to-stand, /, /^Edit .*31 December/, 'Delete result']);
        await app.pressButton('Close');
        await visitEach(tour, ['Take the test', 'Start timer']);
        await app.pressButton('Cancel timer');
        await visitEach(tour, ['Enter a result without the timer']);
    },

    Settings: async (tour) => {
        const { app, inspectScreen } = tour;
        await app.launch({
            records: { ...HISTORY, rememberedSwaps: [{ exerciseId: 'goblet-squat', replacementId: 'sit-to-stand' }] },
        });
        await visitEach(tour, ['Settings']);
        await visitAndLeave(tour, [/^Step target/, 'Remembered swaps'], 'Back');
        await visitAndLeave(tour, [/^Daily reminder/, 'Delete all data'], 'Close');
        await app.pickFile('Restore a backup', serializeBackup(buildRecords(), new Date('2026-12-04T12:00:00Z')));
        await app.getButton('Cancel').waitFor();
        await inspectScreen();
        await app.pressButton('Cancel');
        await visitEach(tour, ['Import from Strong or Hevy']);
        await app.pickFile(
            'Choose a file',
            `${STRONG_CSV}2026-06-02 07:30:00,"Legs, at home",1h 5m,"Sled Push",1,900,10,0,0,"","",\n`,
        );
        await app.getTitle('Kilograms or pounds?').waitFor();
        await inspectScreen();
        await app.chooseRadio('kg');
        await inspectScreen();
        await visitAndLeave(tour, [/^Goblet Squat/], 'Close');
        await app.pressButton('Import 1 session');
        await app.getButton('Done').waitFor();
        await inspectScreen();
    },
};
