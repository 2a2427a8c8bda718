import { parseBackup } from '../../../transfer/backup/parseBackup';
import { TEST_CATALOGUE } from '../support/catalogue';
import { captureUserMessage } from '../support/errors';
import { createMinimalBackup } from '../support/minimalBackup';

const BACKUP = createMinimalBackup();

const getTextMessage = (text) => captureUserMessage(() => parseBackup(text, TEST_CATALOGUE));

const getBackupMessage = (overrides) => getTextMessage(JSON.stringify({ ...BACKUP, ...overrides }));

const changeRecord = (table, changes) => ({ [table]: [{ ...BACKUP[table]?.[0], ...changes }] });

const appendCopy = (table, changes) => ({ [table]: [BACKUP[table][0], { ...BACKUP[table][0], ...changes }] });

test.each([
    ['an empty file', ' \n', 'is empty'],
    ['a CSV file', 'Date,Workout Name\n', 'it is not JSON'],
    ["another app's JSON", '{"workouts": []}', 'JSON from another app'],
    ['a JSON null', 'null', 'not an Oakrise backup'],
    ['UTF-16', Buffer.from(`\uFEFF${JSON.stringify(BACKUP)}`, 'utf16le').toString('utf8'), 'not UTF-8'],
])('rejects %s', (_label, text, expected) => {
    expect(getTextMessage(text)).toContain(expected);
});

test('rejects a backup truncated at any length', () => {
    const text = JSON.stringify(BACKUP);
    for (let length = 1; length < text.length; length += 1) {
        expect(getTextMessage(text.slice(0, length))).toContain('cut short');
    }
});

test('reports a newer format before any field error', () => {
    expect(getBackupMessage({ formatVersion: 2, profile: 'changed' })).toContain('newer version');
});

test('names the record, the field, the value and the limit', () => {
    expect(getBackupMessage(changeRecord('setLogs', { reps: 101 }))).toBe(
        `This backup can't be restored: in set 1 (id "l1"), reps is 101, but it must be a whole number from 0 to 100.`,
    );
});

test('keeps the message to one short line for a long value', () => {
    expect(getBackupMessage(changeRecord('checkIns', { note: 'line\n'.repeat(1000) }))).toMatch(/^.{1,200}$/);
});

test.each([
    ['formatVersion is missing', { formatVersion: undefined }],
    ['profile is missing', { profile: undefined }],
    ['profile.equipment is a list of 0 items', { profile: { ...BACKUP.profile, equipment: [] } }],
    ['profile.reminderTime is "24:00"', { profile: { ...BACKUP.profile, reminderTime: '24:00' } }],
    ['sessions is a record, but it must be a list', { sessions: {} }],
    ['in check-in 1, the entry is empty', { checkIns: [null] }],
    ['load is 300.5', changeRecord('setLogs', { load: 300.5 })],
    ['load is "10"', changeRecord('setLogs', { load: '10' })],
    ['reps is 7.5', changeRecord('setLogs', { reps: 7.5 })],
    ['date is "2027-02-30", but it must be a real date', changeRecord('sessions', { date: '2027-02-30' })],
    ['date is "0000-01-01"', changeRecord('sessions', { date: '0000-01-01' })],
    ['startedAt is', changeRecord('sessions', { startedAt: '2027-01-05T25:00:00Z' })],
    ['one of: low, steady, strong', changeRecord('sessions', { energy: 'high' })],
    ['targetSets is 1000000000', changeRecord('sessionExercises', { targetSets: 1e9 })],
    ['at most 280 characters', changeRecord('checkIns', { note: '🌳'.repeat(281) })],
    ['value is 101', changeRecord('benchmarks', { value: 101 })],
    ['type is "mile"', changeRecord('benchmarks', { type: 'mile' })],
    ['sessionId "s9" is not a session in this backup', changeRecord('sessionExercises', { sessionId: 's9' })],
    ['"e9" is not an exercise in this backup', changeRecord('setLogs', { sessionExerciseId: 'e9' })],
    ['"snatch" is not an exercise that Oakrise knows', changeRecord('sessionExercises', { exerciseId: 'snatch' })],
    ['originalExerciseId "snatch"', changeRecord('sessionExercises', { originalExerciseId: 'snatch' })],
    ['in lift 1, exerciseId "snatch"', changeRecord('liftStates', { exerciseId: 'snatch' })],
    ['replacementId "snatch"', changeRecord('rememberedSwaps', { exerciseId: 'plank', replacementId: 'snatch' })],
    ['swapped for itself', changeRecord('rememberedSwaps', { exerciseId: 'plank', replacementId: 'plank' })],
    ['not a Monday', changeRecord('weeklyTargets', { weekStart: '2027-01-05', sessionsPerWeek: 3, stepTarget: 6000 })],
    ['in session 2 (id "s1"), id "s1" is used twice', appendCopy('sessions')],
    ['date "2027-01-05" is used twice', appendCopy('checkIns', { id: 'c2' })],
    ['date "2027-01-06" is used twice', appendCopy('stepDays')],
    ['set number 1 is used twice', appendCopy('setLogs', { id: 'l2' })],
    ['exerciseId "goblet-squat" is used twice', appendCopy('liftStates')],
])('reports: %s', (expected, overrides) => {
    expect(getBackupMessage(overrides)).toContain(expected);
});

test('rejects two active sessions', () => {
    const sessions = ['s1', 's2'].map((id) => ({ ...BACKUP.sessions[0], id, status: 'active' }));
    expect(getBackupMessage({ sessions })).toContain('only one session can be under way');
});

test('rejects an unmatched imported exercise in the active session', () => {
    const message = getBackupMessage({
        ...changeRecord('sessions', { status: 'active' }),
        ...changeRecord('sessionExercises', { exerciseId: 'imported:Sled Push' }),
    });
    expect(message).toContain('"imported:Sled Push" is not an exercise that Oakrise knows');
});
