import { buildStepDay } from '../support/records';
import { describeSession, listDates, loadOverview, TODAY } from './support';

describe('volume and the separate rep count', () => {
    test.each([
        ['a weighted set', { sets: [{ load: 7.5 }] }, 75, 0],
        ['a set that is not done', { sets: [{ load: 10, done: false }] }, 0, 0],
        ['a band set', { exerciseId: 'band-row', sets: [{ load: 3 }] }, 0, 10],
        ['a bodyweight set', { exerciseId: 'wall-push-up', sets: [{}] }, 0, 10],
        ['a timed set', { exerciseId: 'farmer-carry', sets: [{ load: 8 }] }, 0, 0],
        ['an imported set with no load', { exerciseId: 'imported:Dip', sets: [{}] }, 0, 10],
    ])('of %s', async (name, exercise, volumeKg, unloadedRepCount) => {
        const { buckets } = await loadOverview(describeSession([exercise]));
        expect(buckets.at(-1)).toMatchObject({ volumeKg, unloadedRepCount });
    });

    test.each([
        ['completed', 100, 1],
        ['abandoned', 100, 0],
        ['active', 0, 0],
    ])('of a session that is %s', async (status, volumeKg, sessionCount) => {
        const { totals } = await loadOverview({ sessions: [{ date: TODAY, status }] });
        expect(totals).toMatchObject({ volumeKg, sessionCount });
    });
});

test('a session before the range counts only towards the all-time total', async () => {
    const overview = await loadOverview({ sessions: [{ date: '2026-11-15' }, { date: '2026-11-16' }] });
    expect(overview).toMatchObject({ allTimeSessionCount: 2, hasEarlierRecords: true, totals: { sessionCount: 1 } });
});

describe('weeks met', () => {
    const sessions = ['2026-12-28', '2026-12-30', '2027-01-04', '2027-01-06'].map((date) => ({ date }));
    const buildTargets = (lastWeek, thisWeek) => [
        { weekStart: '2026-12-28', sessionsPerWeek: 3, stepTarget: 6000, ...lastWeek },
        { weekStart: '2027-01-04', sessionsPerWeek: 3, stepTarget: 6000, ...thisWeek },
    ];

    test('use the session target that held in each week', async () => {
        const weeklyTargets = buildTargets({ sessionsPerWeek: 2 }, { sessionsPerWeek: 4 });
        const { buckets } = await loadOverview({ sessions, weeklyTargets, profile: { sessionsPerWeek: 4 } });
        expect(buckets.slice(-2)).toMatchObject([
            { target: 2, metWeekCount: 1 },
            { target: 4, metWeekCount: 0 },
        ]);
    });

    test('use the step target that held in each week', async () => {
        const { buckets } = await loadOverview({
            sessions,
            stepDays: listDates('2026-12-28', 10).map((date) => buildStepDay(date, 6000)),
            weeklyTargets: buildTargets({}, { stepTarget: 6001 }),
            profile: { stepTarget: 6001 },
        });
        expect(buckets.slice(-2)).toMatchObject([
            { credit: 3, metWeekCount: 1 },
            { credit: 2, metWeekCount: 0 },
        ]);
    });
});

test('ten years are grouped into ten-week buckets that lose no session', async () => {
    const sessions = listDates(TODAY, 520, -7).map((date) => ({ date }));
    const { buckets } = await loadOverview({ sessions }, { rangeKey: 'all' });
    expect(buckets).toMatchObject(Array(52).fill({ weekCount: 10, sessionCount: 10, volumeKg: 1000 }));
});
