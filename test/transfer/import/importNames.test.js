import { CATALOGUE } from '../../../content/catalogue';
import { IMPORT_NAMES } from '../../../content/importNames';
import { matchExercises } from '../../../transfer/import/matchExercises';

const TABLE_ENTRIES = Object.entries(IMPORT_NAMES).flatMap(([id, names]) => names.map((name) => [name, id]));

const matchName = (name, importNames = IMPORT_NAMES) =>
    matchExercises([{ exercises: [{ name, sets: [] }] }], CATALOGUE, importNames)[0].exerciseId;

test('matches every name in the table to its catalogue exercise', () => {
    expect(TABLE_ENTRIES.map(([name]) => [name, matchName(name)])).toEqual(TABLE_ENTRIES);
});

test('lists no name that a catalogue name already matches', () => {
    expect(TABLE_ENTRIES.filter(([name]) => matchName(name, {}) !== null)).toEqual([]);
});

test.each([
    ['Goblet Squat', 'goblet-squat'],
    ['Romanian Deadlift (Dumbbell)', 'romanian-deadlift'],
    ['Romanian Deadlift (Barbell)', 'barbell-romanian-deadlift'],
    ['Bent Over Row (Dumbbell)', 'bent-over-row'],
    ['Seated Row (Cable)', 'seated-cable-row'],
    ['Overhead Press', null],
    ['Overhead Press (Barbell)', null],
    ['Squat', null],
    ['Squat (Dumbbell)', null],
    ['Squat (Smith Machine)', null],
    ['Incline Bench Press (Dumbbell)', null],
])('matches %s to %s', (name, expected) => {
    expect(matchName(name)).toBe(expected);
});
