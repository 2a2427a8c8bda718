import { getWeekHeadline } from '../../training/week';
import { createRange } from '../../utils/arrays';
import { countDaysBetween, getWeekStart, shiftDate } from '../../utils/dates';
import { buildRecords, buildStepDay } from '../support/records';
import { openTestApp } from '../support/testApp';

const MONDAY = '2027-01-04';
const SUNDAY = '2027-01-10';

const openWeek = ({ dates = [], stepCounts = [], profile, now = `${SUNDAY}T20:00` }) =>
    openTestApp({
        now,
        records: buildRecords({
            profile,
            sessions: dates.map((date) => ({ date })),
            stepDays: stepCounts.map((steps, index) => buildStepDay(shiftDate(MONDAY, index), steps)),
        }),
    });

const loadWeek = async (description, today = SUNDAY) => (await openWeek(description)).stores.plan.loadWeek(today);

describe('with a target of 3 sessions and 6000 steps', () => {
    test.each([
        [2, [6000], 2.5, false],
        [2, [5999], 2, false],
        [2, [6000, 9000], 3, true],
        [0, Array(7).fill(12000), 1, false],
        [4, [], 4, true],
    ])('%d sessions and the step days %j give %d, met: %s', async (sessionCount, stepCounts, credit, met) => {
        const dates = createRange(1, sessionCount).map((offset) => shiftDate(MONDAY, offset));
        expect(await loadWeek({ dates, stepCounts })).toMatchObject({ credit, target: 3, met });
    });

    test('two sessions on one day both count', async () => {
        expect((await loadWeek({ dates: [MONDAY, MONDAY] })).credit).toBe(2);
    });

    test('a week across New Year is one week', async () => {
        expect(await loadWeek({ dates: ['2026-12-28', '2026-12-31', '2027-01-03'] }, '2027-01-03')).toMatchObject({
            weekStart: '2026-12-28',
            met: true,
        });
    });
});

test('a session from Sunday 23:50 to Monday 00:20 counts for the Sunday', async () => {
    const app = await openWeek({ now: `${SUNDAY}T23:50` });
    await app.stores.session.startSession('steady');
    app.setTime('2027-01-11T00:20');
    await app.completeSession();

    expect((await app.stores.plan.loadWeek(SUNDAY)).credit).toBe(1);
    expect((await app.stores.plan.loadWeek('2027-01-11')).credit).toBe(0);
});

test.each([
    [MONDAY, 7],
    [SUNDAY, 1],
])('on %s the days remaining are %d', async (today, expected) => {
    expect((await loadWeek({}, today)).daysRemaining).toBe(expected);
});

describe('"New week, fresh start"', () => {
    const LAST_WEEK = ['2026-12-28', '2026-12-30'];

    test('shows after a week that fell short', async () => {
        expect(getWeekHeadline(await loadWeek({ dates: LAST_WEEK }))).toBe('New week, fresh start');
    });

    test('does not show in her first week', async () => {
        expect((await loadWeek({ profile: { createdAt: '2027-01-06T12:00:00.000Z' } })).isFreshStart).toBe(false);
    });

    test('does not show when last week met the target of 2 that held then', async () => {
        const app = await openWeek({ dates: LAST_WEEK, profile: { sessionsPerWeek: 2 } });
        await app.stores.profile.saveChanges({ sessionsPerWeek: 3 });
        await app.stores.profile.saveChanges({ sessionsPerWeek: 4 });
        expect(await app.stores.plan.loadWeek(SUNDAY)).toMatchObject({ target: 4, isFreshStart: false });
    });
});

test('a past week keeps the step target that held then', async () => {
    const app = await openWeek({ stepCounts: [6000], now: '2027-01-12T09:00' });
    await app.stores.profile.saveChanges({ stepTarget: 10000 });
    expect((await app.stores.plan.loadWeek(SUNDAY)).credit).toBe(0.5);
});

describe('across every clock change and New Year of two years', () => {
    const dates = createRange(0, 730).map((offset) =>
        new Date(Date.UTC(2025, 11, 29 + offset)).toISOString().slice(0, 10),
    );

    test('each day follows the one before', () => {
        expect(dates.slice(0, -1).map((date) => shiftDate(date, 1))).toEqual(dates.slice(1));
    });

    test('days are counted by the calendar', () => {
        expect(dates.map((date) => countDaysBetween(dates[0], date))).toEqual(createRange(0, 730));
    });

    test('each week starts on its Monday', () => {
        expect(dates.map(getWeekStart)).toEqual(dates.map((date, index) => dates[index - (index % 7)]));
    });

    test.each(['00:30', '23:59'])('the date at %s is the local one', async (time) => {
        const app = await openTestApp();
        const readTodayAt = (date) => {
            app.setTime(`${date}T${time}`);
            return app.stores.day.getToday();
        };
        expect(dates.map(readTodayAt)).toEqual(dates);
    });
});
