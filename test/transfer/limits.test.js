import { replaceAllRecords } from '../../database/backup';
import { BENCHMARK_TYPES } from '../../constants/domain';
import { LIMITS, MAX_NOTE_LENGTH } from '../../constants/limits';
import { parseBackup } from '../../transfer/backup/parseBackup';
import { serializeBackup } from '../../transfer/backup/serializeBackup';
import { TEST_CATALOGUE } from './support/catalogue';
import { openTestDatabase } from './support/database';
import { captureUserMessage } from './support/errors';
import { createMinimalBackup } from './support/minimalBackup';

const RECORDS = {
    ...parseBackup(JSON.stringify(createMinimalBackup()), TEST_CATALOGUE).records,
    weeklyTargets: [{ weekStart: '2027-01-04', sessionsPerWeek: 3, stepTarget: 6000 }],
};

const LIMITED_FIELDS = [
    { table: 'profile', field: 'sessionsPerWeek', range: LIMITS.sessionsPerWeek },
    { table: 'profile', field: 'stepTarget', range: LIMITS.stepTarget },
    { table: 'weeklyTargets', field: 'sessionsPerWeek', range: LIMITS.sessionsPerWeek },
    { table: 'weeklyTargets', field: 'stepTarget', range: LIMITS.stepTarget },
    { table: 'sessionExercises', field: 'reps', range: LIMITS.reps },
    { table: 'sessionExercises', field: 'targetReps', range: LIMITS.reps },
    { table: 'sessionExercises', field: 'targetLoad', range: LIMITS.loadKg },
    { table: 'sessionExercises', field: 'chosenNextLoad', range: LIMITS.loadKg },
    { table: 'setLogs', field: 'reps', range: LIMITS.reps },
    { table: 'setLogs', field: 'load', range: LIMITS.loadKg },
    { table: 'setLogs', field: 'seconds', range: LIMITS.setSeconds },
    { table: 'liftStates', field: 'workingLoad', range: LIMITS.loadKg },
    { table: 'liftStates', field: 'reps', range: LIMITS.reps },
    { table: 'liftStates', field: 'targetReps', range: LIMITS.reps },
    { table: 'checkIns', field: 'sleep', range: LIMITS.checkInScale },
    { table: 'checkIns', field: 'mood', range: LIMITS.checkInScale },
    { table: 'checkIns', field: 'joints', range: LIMITS.checkInScale },
    { table: 'checkIns', field: 'hotFlashes', range: LIMITS.hotFlashes },
    { table: 'stepDays', field: 'steps', range: LIMITS.steps },
    ...BENCHMARK_TYPES.map((type) => ({
        table: 'benchmarks',
        field: 'value',
        range: LIMITS.benchmark[type],
        otherFields: { type },
    })),
];

let database;

beforeAll(async () => {
    database = await openTestDatabase();
});

const changeRecord = (table, changes) => ({
    ...RECORDS,
    [table]: table === 'profile' ? { ...RECORDS.profile, ...changes } : [{ ...RECORDS[table][0], ...changes }],
});

const collectErrors = async (records) => ({
    backupError: captureUserMessage(() => parseBackup(serializeBackup(records, new Date(0)), TEST_CATALOGUE)),
    databaseError: await database
        .write((connection) => replaceAllRecords(connection, records))
        .then(() => null)
        .catch(({ message }) => message),
});

const ACCEPTED = { backupError: null, databaseError: null };
const REJECTED = {
    backupError: expect.stringContaining('but it must be'),
    databaseError: expect.stringContaining('CHECK constraint'),
};

describe.each(LIMITED_FIELDS)('$field of $table', ({ table, field, range, otherFields }) => {
    const buildRecords = (value) => changeRecord(table, { ...otherFields, [field]: value });

    test.each([range.min, range.max])('the database and the backup accept %d', async (value) => {
        expect(await collectErrors(buildRecords(value))).toEqual(ACCEPTED);
    });

    test.each([range.min - 1, range.max + 1])('the database and the backup reject %d', async (value) => {
        expect(await collectErrors(buildRecords(value))).toEqual(REJECTED);
    });
});

test.each([
    [MAX_NOTE_LENGTH, ACCEPTED],
    [MAX_NOTE_LENGTH + 1, REJECTED],
])('the database and the backup agree on a note of %d emoji', async (length, expected) => {
    expect(await collectErrors(changeRecord('checkIns', { note: '🌳'.repeat(length) }))).toEqual(expected);
});
