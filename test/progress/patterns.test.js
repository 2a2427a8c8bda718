import { describePattern, describeRequiredDays } from '../../app/progress/patternText';
import { canShowComparison, SYMPTOMS } from '../../training/progress/symptoms';
import { buildCheckIn } from '../support/records';
import { listDates, loadOverview, TODAY } from './support';

const buildComparison = (afterTrainingCount, otherCount) => ({
    afterTraining: { checkInCount: afterTrainingCount },
    otherDays: { checkInCount: otherCount },
});

test.each([
    ['a completed session yesterday', [{ date: '2027-01-06' }], 1],
    ['two sessions yesterday', [{ date: '2027-01-06' }, { date: '2027-01-06' }], 1],
    ['an abandoned session with a lift yesterday', [{ date: '2027-01-06', status: 'abandoned' }], 1],
    ['an empty abandoned session yesterday', [{ date: '2027-01-06', status: 'abandoned', reps: [] }], 0],
    ['a session on the same day', [{ date: TODAY }], 0],
])('one check-in is assigned to a side after %s', async (name, sessions, afterTrainingCount) => {
    const { comparison } = await loadOverview({ sessions, checkIns: [buildCheckIn(TODAY)] });
    expect(comparison).toMatchObject(buildComparison(afterTrainingCount, 1 - afterTrainingCount));
});

test('the first day of the range can follow a session before the range', async () => {
    const { comparison } = await loadOverview({
        sessions: [{ date: '2026-11-15' }],
        checkIns: [buildCheckIn('2026-11-16')],
    });
    expect(comparison).toMatchObject(buildComparison(1, 0));
});

test.each([
    [7, 7, true],
    [6, 30, false],
    [30, 6, false],
])('with %i and %i days, showing the comparison is %s', (afterTrainingCount, otherCount, expected) => {
    expect(canShowComparison(buildComparison(afterTrainingCount, otherCount))).toBe(expected);
});

test.each([
    [6, 30, 'needs 1 more after training.'],
    [0, 4, 'needs 7 more after training and 3 more on other days.'],
])('with %i and %i days, the text says what is still needed', (afterTrainingCount, otherCount, expected) => {
    expect(describeRequiredDays(buildComparison(afterTrainingCount, otherCount))).toContain(expected);
});

test('a pattern states both averages with their day counts', async () => {
    const { comparison } = await loadOverview({
        sessions: listDates('2026-12-01', 7, 2).map((date) => ({ date })),
        checkIns: listDates('2026-12-01', 15).map((date, index) => buildCheckIn(date, { sleep: index % 2 ? 4 : 2 })),
    });
    expect(describePattern(comparison, SYMPTOMS[0])).toBe(
        'Sleep averaged 4.0 of 5 on 7 days that followed training, and 2.0 of 5 on 8 other days.',
    );
});
