import { buildTrend } from '../../training/progress/trend';
import { createRange } from '../../utils/arrays';

const buildSet = (epochDay, score = 10, energy = 'steady') => ({ epochDay, score, energy, reps: 10 });
const listField = (bestSets, field) => buildTrend(bestSets).points.map((point) => point[field]);
const buildSets = (epochDays) => epochDays.map((epochDay) => buildSet(epochDay));

test.each([
    ['one session is centered', [5], [0.5]],
    ['sessions are spaced by their dates', [0, 2, 8], [0, 0.25, 1]],
    ['sessions on one date do not overlap', [5, 5, 5], [0, 0.5, 1]],
])('%s', (name, epochDays, expected) => {
    expect(listField(buildSets(epochDays), 'position')).toEqual(expected);
});

test('the line breaks after more than three weeks without the lift', () => {
    expect(listField(buildSets([0, 21, 43]), 'startsSegment')).toEqual([true, false, true]);
});

test.each([
    ['a lighter Low day is off the line', buildSet(2, 8, 'low'), false],
    ['an equal Low day is on the line', buildSet(2, 10, 'low'), true],
    ['a lighter Steady day is on the line', buildSet(2, 8), true],
])('%s', (name, set, expected) => {
    expect(listField([buildSet(0), set], 'isOnLine')).toEqual([true, expected]);
});

describe('1,560 sessions', () => {
    const bestSets = createRange(0, 1559).map((index) => buildSet(index * 2, index === 701 ? 99 : 10));

    test('are downsampled to about a hundred points', () => {
        expect(buildTrend(bestSets).points).toHaveLength(105);
    });

    test('keep their first, best and latest session', () => {
        expect(listField(bestSets, 'epochDay')).toEqual(expect.arrayContaining([0, 1402, 3118]));
    });
});
