import * as fc from 'fast-check';
import { getRangePeriod, setPeriodBound, splitPeriod } from '../../training/progress/periods';
import { getWeekStart, shiftDate } from '../../utils/dates';
import { buildCheckIn, buildStepDay } from '../support/records';
import { listDates, loadOverview, TODAY } from './support';

const NO_RECORDS = { firstDate: null, lastDate: null };

describe('getRangePeriod', () => {
    test.each([
        ['eightWeeks', NO_RECORDS, '2026-11-16'],
        ['sixMonths', NO_RECORDS, '2026-07-13'],
        ['all', NO_RECORDS, '2026-11-16'],
        ['all', { firstDate: '2020-03-01', lastDate: TODAY }, '2020-02-24'],
    ])('%s with %j starts on Monday %s', (rangeKey, bounds, expected) => {
        expect(getRangePeriod(rangeKey, TODAY, bounds)).toEqual({ from: expected, to: TODAY });
    });
});

describe('setPeriodBound', () => {
    test.each([
        ['from', '2026-12-05', { from: '2026-12-05', to: '2026-12-20' }],
        ['from', '2026-12-25', { from: '2026-12-25', to: '2026-12-25' }],
        ['to', '2026-12-05', { from: '2026-12-05', to: '2026-12-05' }],
    ])('never reverses the period when %s becomes %s', (bound, date, expected) => {
        expect(setPeriodBound({ from: '2026-12-10', to: '2026-12-20' }, bound, date)).toEqual(expected);
    });
});

describe('splitPeriod', () => {
    const assertForAnyPeriod = (assertParts) =>
        fc.assert(
            fc.property(fc.nat(400), fc.nat(4000), fc.integer({ min: 1, max: 54 }), (offset, dayCount, maxCount) => {
                const from = shiftDate('2020-01-01', offset);
                const period = { from, to: shiftDate(from, dayCount) };
                assertParts(splitPeriod(period, maxCount), period, maxCount);
            }),
            { seed: 5 },
        );

    test('covers each day once', () =>
        assertForAnyPeriod((parts, period) => {
            const starts = [...parts.map(({ from }) => from), shiftDate(period.to, 1)];
            expect(starts).toEqual([period.from, ...parts.map(({ to }) => shiftDate(to, 1))]);
        }));

    test('splits only at Mondays', () =>
        assertForAnyPeriod((parts) => {
            const starts = parts.slice(1).map(({ from }) => from);
            expect(starts).toEqual(starts.map(getWeekStart));
        }));

    test('returns at most maxCount parts', () =>
        assertForAnyPeriod((parts, period, maxCount) => expect(parts.length).toBeLessThanOrEqual(maxCount)));
});

describe('the weeks of an overview', () => {
    test('have seven days each, across every clock change and New Year', async () => {
        const dates = listDates('2026-01-12', 52 * 7);
        const { buckets } = await loadOverview(
            {
                stepDays: dates.map((date) => buildStepDay(date, 1000)),
                checkIns: dates.map((date) => buildCheckIn(date)),
            },
            { rangeKey: 'all', today: '2027-01-10' },
        );
        expect(buckets).toMatchObject(
            listDates('2026-01-12', 52, 7).map((from) => ({ from, stepCount: 7000, checkInCount: 7 })),
        );
    });

    test('separate a Sunday session from the next Monday’s', async () => {
        const sessions = [{ date: '2026-06-07' }, { date: '2026-06-08' }];
        const { buckets } = await loadOverview({ sessions }, { today: '2026-06-08' });
        expect(buckets.slice(-2)).toMatchObject([
            { from: '2026-06-01', sessionCount: 1 },
            { from: '2026-06-08', sessionCount: 1 },
        ]);
    });

    test('include Monday’s records after she travels west into Sunday', async () => {
        const date = '2026-06-08';
        const { buckets } = await loadOverview(
            { sessions: [{ date }], checkIns: [buildCheckIn(date)], stepDays: [buildStepDay(date, 900)] },
            { today: '2026-06-07' },
        );
        expect(buckets.at(-1)).toMatchObject({ from: date, volumeKg: 100, checkInCount: 1, stepCount: 900 });
    });
});
