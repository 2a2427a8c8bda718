import { buildStrongFile, matchText } from '../support/imports';

const matchName = (name, weight = 0) => matchText(buildStrongFile({ name, weight }))[0].exerciseId;

test.each([
    ['Goblet Squat', 'goblet-squat'],
    ['GOBLET SQUATS', 'goblet-squat'],
    ['Romanian Deadlift (Dumbbell)', 'romanian-deadlift'],
    ['Dumbbell Romanian Deadlift', 'romanian-deadlift'],
    ['Leg Press (Machine)', 'leg-press'],
    ['Farmer’s Carry (Dumbbells)', 'farmers-carry'],
    ['Row (Band)', 'band-row'],
    ['Push Up', 'push-up'],
    ['Pushups (Bodyweight)', 'push-up'],
])('matches %s to %s', (name, expected) => {
    expect(matchName(name)).toBe(expected);
});

test.each([
    'Romanian Deadlift',
    'Romanian Deadlift (Barbell)',
    'Single Leg Romanian Deadlift (Dumbbell)',
    'Goblet Squat (Kettlebell)',
    'Gobblet Squat',
    'Row',
    'Push Up (Weighted)',
    'Push Up (Assisted)',
    'Push Up (Band)',
])('leaves %s unmatched', (name) => {
    expect(matchName(name)).toBeNull();
});

test('leaves a bodyweight name unmatched when its sets carry weight', () => {
    expect(matchName('Push Up', 10)).toBeNull();
});

test('lists names by set count across workouts', () => {
    const text = buildStrongFile({}, { name: 'Sled Push' }, { name: 'Sled Push', date: '2026-06-04 07:30:00' });
    expect(matchText(text)).toEqual([
        { name: 'Sled Push', setCount: 2, exerciseId: null },
        { name: 'Goblet Squat', setCount: 1, exerciseId: 'goblet-squat' },
    ]);
});
