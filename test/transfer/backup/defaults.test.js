import { parseBackup } from '../../../transfer/backup/parseBackup';
import { TEST_CATALOGUE } from '../support/catalogue';
import { createMinimalBackup } from '../support/minimalBackup';

let backup;

beforeEach(() => {
    backup = createMinimalBackup();
});

const readRecords = () => parseBackup(JSON.stringify(backup), TEST_CATALOGUE).records;

test('defaults absent lists to empty', () => {
    const { app, formatVersion, exportedAt, profile } = backup;
    backup = { app, formatVersion, exportedAt, profile };
    expect(Object.values(readRecords()).filter(Array.isArray)).toEqual(Array(9).fill([]));
});

test('defaults absent profile fields', () => {
    expect(readRecords().profile).toEqual({
        ...backup.profile,
        reminderTime: null,
        ownedWeights: null,
        bands: null,
        impact: 'standard',
        lastExportAt: null,
        benchmarkOfferDismissedOn: null,
    });
});

test.each([
    ['setLogs', { load: null, effort: null, seconds: null, isWarmUp: false }],
    ['checkIns', { note: '' }],
    ['liftStates', { workingLoad: null, reps: 10, targetReps: 10, hardCount: 0, lastDoneOn: null, reason: null }],
    ['sessions', { endedAt: null, equipment: null, isAway: false, timer: null, source: 'app', importKey: null }],
])('defaults absent fields of %s', (table, expected) => {
    expect(readRecords()[table][0]).toMatchObject(expected);
});

test("defaults a session's track to the profile's", () => {
    backup.profile.track = 'foundations';
    expect(readRecords().sessions[0].track).toBe('foundations');
});

test.each(['sessions', 'benchmarks'])('takes the date part of a timestamp in %s', (table) => {
    backup[table][0].date = '2027-01-03T23:30:00-08:00';
    expect(readRecords()[table][0].date).toBe('2027-01-03');
});

test.each(['2027-01-05T14:30:00+05:30', '2027-01-05 09:00:00.000Z', '2027-01-05T09:00+0000'])(
    'stores the timestamp %s in UTC form',
    (startedAt) => {
        backup.sessions[0].startedAt = startedAt;
        expect(readRecords().sessions[0].startedAt).toBe('2027-01-05T09:00:00.000Z');
    },
);

test('derives weekStart from the date', () => {
    backup.sessions[0].weekStart = '2027-01-03T23:00:00.000Z';
    expect(readRecords().sessions[0].weekStart).toBe('2027-01-04');
});

test('takes block, loadType and measure from the catalogue', () => {
    backup.sessionExercises[0].exerciseId = 'march';
    expect(readRecords().sessionExercises[0]).toMatchObject({
        block: 'warmUp',
        loadType: 'bodyweight',
        measure: 'seconds',
    });
});

test('takes the name of an imported exercise from its id', () => {
    backup.sessionExercises[0].exerciseId = 'imported:Sled Push';
    expect(readRecords().sessionExercises[0]).toMatchObject({ importedName: 'Sled Push', block: 'lift' });
});

test('defaults an absent stateBefore to the stored lift state', () => {
    const { sessionExercises, liftStates } = readRecords();
    expect(sessionExercises[0].stateBefore).toEqual(liftStates[0]);
});

test('keeps an explicit null stateBefore', () => {
    backup.sessionExercises[0].stateBefore = null;
    expect(readRecords().sessionExercises[0].stateBefore).toBeNull();
});

test('gives no stateBefore to an exercise outside the lift block', () => {
    backup.sessionExercises[0].exerciseId = 'march';
    backup.liftStates[0].exerciseId = 'march';
    expect(readRecords().sessionExercises[0].stateBefore).toBeNull();
});

test.each([
    { status: 'active', stateReps: 8, expected: 8 },
    { status: 'active', stateReps: 12, expected: 10 },
    { status: 'completed', stateReps: 8, expected: 10 },
])('defaults reps to $expected for status $status and state reps $stateReps', ({ status, stateReps, expected }) => {
    backup.sessions[0].status = status;
    backup.liftStates[0].reps = stateReps;
    expect(readRecords().sessionExercises[0].reps).toBe(expected);
});

test('drops an entitlement at any level', () => {
    backup.entitlement = { active: true };
    backup.profile.entitlement = { active: true };
    expect(JSON.stringify(parseBackup(JSON.stringify(backup), TEST_CATALOGUE))).not.toContain('entitlement');
});

test('accepts a record dated after the export', () => {
    backup.checkIns[0].date = '2027-01-08';
    expect(readRecords().checkIns[0].date).toBe('2027-01-08');
});

test('accepts a byte-order mark', () => {
    expect(parseBackup(`\uFEFF${JSON.stringify(backup)}`, TEST_CATALOGUE).exportedAt).toBe(backup.exportedAt);
});
