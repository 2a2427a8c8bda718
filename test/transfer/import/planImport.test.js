import { convertToKg } from '../../../utils/units';
import { buildStrongFile, planText } from '../support/imports';

const LATER_DATE = '2026-06-09 07:30:00';

const planRows = (...rows) => planText(buildStrongFile(...rows));

describe('records', () => {
    test('creates a completed Steady session on the main track', () => {
        expect(planRows({}).sessions).toMatchObject([
            { weekStart: '2026-06-01', status: 'completed', energy: 'steady', track: 'main', source: 'strong' },
        ]);
    });

    test('converts pounds to unrounded kg', () => {
        expect(planText(buildStrongFile({ weight: 15 }), { units: 'lb' }).setLogs[0].load).toBe(convertToKg(15, 'lb'));
    });

    test('prefers the unit in the file to the chosen one', () => {
        const text = buildStrongFile({}).replace('Weight', 'Weight (kg)');
        expect(planText(text, { units: 'lb' }).setLogs[0].load).toBe(8);
    });

    test('requires units when the file states none', () => {
        expect(() => planText(buildStrongFile({}), { units: null })).toThrow('units is null');
    });

    test('keeps an unmatched exercise by name', () => {
        expect(planRows({ name: 'Sled Push' }).sessionExercises).toMatchObject([
            { exerciseId: 'imported:Sled Push', importedName: 'Sled Push', block: 'lift', loadType: 'kg' },
        ]);
    });

    test('follows a corrected match', () => {
        const matches = [{ name: 'Sled Push', setCount: 1, exerciseId: 'leg-press' }];
        expect(planText(buildStrongFile({ name: 'Sled Push' }), { matches }).sessionExercises).toMatchObject([
            { exerciseId: 'leg-press', importedName: null },
        ]);
    });

    test('stores a weight on a band exercise as kg', () => {
        expect(planRows({ name: 'Band Row', weight: 3 })).toMatchObject({
            sessionExercises: [{ exerciseId: 'band-row', loadType: 'kg' }],
            setLogs: [{ load: 3 }],
        });
    });

    test('stores a missing weight on a loaded lift as null', () => {
        expect(planRows({ weight: 0 })).toMatchObject({
            sessionExercises: [{ loadType: 'kg' }],
            setLogs: [{ load: null }],
        });
    });

    test('stores an unmatched exercise without any weight as bodyweight', () => {
        expect(planRows({ name: 'Chin Up', weight: '' })).toMatchObject({
            sessionExercises: [{ loadType: 'bodyweight' }],
            setLogs: [{ load: null, reps: 10 }],
        });
    });

    test.each([
        [47, 15],
        [1500, 100],
    ])('keeps the exact duration of a %i-second set', (seconds, reps) => {
        expect(planRows({ reps: 0, seconds }).setLogs).toMatchObject([{ seconds, reps, load: 8 }]);
    });

    test('separates the timed sets of an exercise from its volume', () => {
        expect(planRows({}, { reps: 0, seconds: 30 })).toMatchObject({
            sessionExercises: [{ measure: 'reps' }, { measure: 'seconds' }],
            summary: { setCount: 2, volumeKg: 80 },
        });
    });

    test('keeps a set at the limits', () => {
        expect(planRows({ weight: 300, reps: 100 }).summary.volumeKg).toBe(30000);
    });

    test.each([
        ['load above 300 kg', { weight: 300.5 }],
        ['load below 0 kg', { weight: -20 }],
        ['reps above 100', { reps: 101 }],
        ['reps not a whole number', { reps: 7.5 }],
        ['time above 86,400 seconds', { seconds: 86401 }],
    ])('skips a set with %s', (reason, row) => {
        expect(planRows({}, row)).toMatchObject({ skipped: [{ line: 3, reason }], summary: { setCount: 1 } });
    });

    test('applies the load limit after converting pounds', () => {
        const plan = planText(buildStrongFile({ weight: 661 }, { weight: 662 }), { units: 'lb' });
        expect(plan.skipped).toEqual([{ line: 3, reason: 'load above 300 kg' }]);
    });

    test('merges parse skips and range skips by line', () => {
        const { skipped } = planRows({ reps: 101 }, { name: '' }, { weight: 301 });
        expect(skipped.map(({ line }) => line)).toEqual([2, 3, 4]);
    });

    test('creates no session when all of its sets are skipped', () => {
        expect(planRows({ weight: 301 })).toMatchObject({ sessions: [], summary: { firstDate: null, lastDate: null } });
    });
});

describe('lift states', () => {
    test('takes the heaviest working set of 5 or more reps in the last session', () => {
        const { liftStates } = planRows(
            { date: LATER_DATE, weight: 18, reps: 10, setOrder: 'W' },
            { date: LATER_DATE, weight: 16, reps: 4 },
            { date: LATER_DATE, weight: 14, reps: 5 },
            { date: LATER_DATE, weight: 14, reps: 7 },
            { date: LATER_DATE, weight: 12, reps: 10 },
            { weight: 20, reps: 10 },
        );
        expect(liftStates).toEqual([
            {
                exerciseId: 'goblet-squat',
                workingLoad: 14,
                lastProgressAt: null,
                reps: 7,
                targetReps: 10,
                hardCount: 0,
                lastDoneOn: '2026-06-09',
                reason: 'imported',
            },
        ]);
    });

    test('caps the reps at 10', () => {
        expect(planRows({ reps: 15 }).liftStates[0].reps).toBe(10);
    });

    test('converts the seconds of a hold to reps', () => {
        expect(planRows({ name: 'Plank', weight: 0, reps: 0, seconds: 20 }).liftStates).toMatchObject([
            { exerciseId: 'plank', workingLoad: null, reps: 6 },
        ]);
    });

    test('leaves a stored state alone', () => {
        expect(planText(buildStrongFile({}), { liftStates: [{ exerciseId: 'goblet-squat' }] }).liftStates).toEqual([]);
    });

    test.each([
        ['an unmatched exercise', { name: 'Sled Push' }],
        ['a band exercise', { name: 'Band Row', weight: 0 }],
        ['a band exercise with a weight', { name: 'Band Row', weight: 3 }],
        ['a warm-up exercise', { name: 'March', weight: 0, reps: 0, seconds: 60 }],
        ['a loaded lift without a weight', { weight: 0 }],
        ['a timed lift logged in reps', { name: "Farmer's Carry (Dumbbell)" }],
        ['sets of under 5 reps', { reps: 4 }],
    ])('creates none for %s', (_label, row) => {
        expect(planRows(row).liftStates).toEqual([]);
    });
});
