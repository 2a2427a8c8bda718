import { listNextTime } from '../../training/loads/nextTime';
import { advanceLiftState } from '../../training/loads/progression';
import { describeReason, describeRepGoal } from '../../training/loads/reasons';
import { prescribeExercise } from '../../training/planning/prescription';
import { createSessionExercise } from '../../training/session/creation';
import { listSets, suggestEffort } from '../../training/session/sets';
import { shiftDate } from '../../utils/dates';
import { buildContext, buildLiftState, getExercise, TODAY } from '../support/planning';

const SET_COUNTS = { low: 2, steady: 3, strong: 4 };

/**
 * Does one session of a lift from `state`, and returns the next Steady prescription with the summary's offer.
 * `reps`, `loads` and `efforts` give one value a set; what they leave out is done as prescribed and unrated.
 */
const runSession = ({
    state,
    profile,
    energy = 'steady',
    setCount = SET_COUNTS[energy],
    reps = [],
    loads = [],
    efforts = [],
    chosenNextLoad = null,
}) => {
    const stateBefore = buildLiftState(state);
    const exercise = getExercise(stateBefore.exerciseId);
    const context = buildContext({ profile, liftStates: [stateBefore] });
    const planned = createSessionExercise(
        prescribeExercise({ exercise, targetSets: SET_COUNTS[energy], context, energy }),
        {},
    );
    const sets = listSets(planned)
        .slice(0, setCount)
        .map((set, index) => ({
            ...set,
            done: true,
            reps: reps[index] ?? set.reps,
            load: loads[index] ?? set.load,
            effort: efforts[index] ?? null,
        }));
    const sessionExercise = { ...planned, sets, chosenNextLoad };

    const session = { date: TODAY, energy, endedAt: `${TODAY}T10:00:00.000Z`, exercises: [sessionExercise] };
    const nextState = advanceLiftState({ sessionExercise, session, exercise, profile: context.profile });
    const nextContext = buildContext({ profile, liftStates: [nextState] });
    return {
        ...prescribeExercise({ exercise, targetSets: 3, context: nextContext, energy: 'steady' }),
        offer: listNextTime(session, nextContext)[0]?.offer,
    };
};

const readReason = ({ reason, exerciseId }) => describeReason(reason, getExercise(exerciseId));

const ALL_EASY = ['easy', 'easy', 'easy'];
const AFTER_ONE_HARD = { workingLoad: 12, reps: 8, hardCount: 1 };
const AFTER_LOAD_DROP = { workingLoad: 10, targetReps: 15 };
const getDaysAgo = (dayCount) => shiftDate(TODAY, -dayCount);

// The expected values are the next Steady load, today's reps and the target.
const CASES = [
    ['a clean session, unrated', {}, [12, 10, 10]],
    ['a clean session, rated right', { efforts: ['right', 'right', 'right'] }, [12, 10, 10]],
    ['a clean session at 4 kg', { state: { workingLoad: 4 } }, [6, 10, 10]],
    ['a clean session at 2 kg, where the next rung is exactly double', { state: { workingLoad: 2 } }, [4, 10, 10]],
    ['all 4 sets on a Strong day', { energy: 'strong' }, [12, 10, 10]],
    ['3 of 4 sets on a Strong day', { energy: 'strong', setCount: 3 }, [10, 10, 10]],
    ['an easy Low day', { energy: 'low', efforts: ALL_EASY }, [10, 10, 10]],
    ['one rep short, none hard', { reps: [10, 10, 9] }, [10, 10, 10]],
    ['lifting 14 kg when asked for 10', { loads: [14, 14, 14] }, [16, 10, 10]],
    ['lifting 10, 8 and 8 kg', { loads: [10, 8, 8] }, [10, 10, 10]],
    ['lifting 10, 20 and 20 kg', { state: { workingLoad: 20 }, loads: [10, 20, 20] }, [22, 10, 10]],
    ['a tie between two loads', { energy: 'strong', loads: [14, 14, 10, 10] }, [12, 10, 10]],
    [
        'a second hard at the lightest rung',
        { state: { workingLoad: 2, reps: 5, hardCount: 1 }, efforts: ['hard'] },
        [2, 5, 10],
    ],
    ['2 hard reps at 20 kg when asked for 10', { setCount: 1, loads: [20], reps: [2], efforts: ['hard'] }, [10, 5, 10]],
    ['one hard set at 12 kg', { state: { workingLoad: 12 }, efforts: [null, null, 'hard'] }, [12, 8, 10]],
    ['reaching the reduced reps', { state: AFTER_ONE_HARD, efforts: ['right', 'right', 'right'] }, [12, 9, 10]],
    ['a second hard in a row', { state: AFTER_ONE_HARD, efforts: ['hard'] }, [10, 10, 15]],
    [
        'a second hard where the rung above is over 25% heavier',
        { state: { workingLoad: 6, hardCount: 1 }, efforts: ['hard'] },
        [4, 10, 20],
    ],
    [
        'a second hard where the rung above is exactly 25% heavier',
        { state: { hardCount: 1 }, efforts: ['hard'] },
        [8, 10, 15],
    ],
    [
        'a second hard with a band',
        { state: { exerciseId: 'band-row', workingLoad: 5, hardCount: 1 }, efforts: ['hard'] },
        [4, 10, 20],
    ],
    ['a second hard on a Low day', { state: AFTER_ONE_HARD, energy: 'low', efforts: ['hard'] }, [10, 10, 15]],
    ['a hard session with extra reps', { state: { reps: 6 }, reps: [12, 12, 12], efforts: ['hard'] }, [10, 6, 10]],
    ['an all-easy session below a raised target', { state: AFTER_LOAD_DROP, efforts: ALL_EASY }, [10, 12, 15]],
    ['reaching a raised target', { state: AFTER_LOAD_DROP, reps: [15, 15, 15] }, [12, 6, 10]],
    [
        'returning on a Low day after 90 days',
        { state: { workingLoad: 20, lastDoneOn: getDaysAgo(90) }, energy: 'low' },
        [12, 10, 10],
    ],
    [
        'a clean 5 kg when she owns 3, 5 and 8',
        { state: { workingLoad: 5 }, profile: { ownedWeights: [3, 5, 8] } },
        [8, 10, 10],
    ],
    [
        'a clean 8 kg when she owns 5, 8 and 12',
        { state: { workingLoad: 8 }, profile: { ownedWeights: [5, 8, 12] } },
        [12, 10, 10],
    ],
    [
        'a clean 2 kg when she owns 2 and 10',
        { state: { workingLoad: 2 }, profile: { ownedWeights: [2, 10] } },
        [2, 12, 12],
    ],
    ['a clean session at her heaviest weight', { state: { workingLoad: 40 } }, [40, 12, 12]],
    ['a clean band session', { state: { exerciseId: 'band-row', workingLoad: 1 } }, [2, 10, 10]],
    ['a clean bodyweight session', { state: { exerciseId: 'glute-bridge', workingLoad: null } }, [null, 12, 12]],
    [
        'a clean bodyweight session at 20 reps',
        { state: { exerciseId: 'glute-bridge', workingLoad: null, reps: 20, targetReps: 20 } },
        [null, 20, 20],
    ],
    ['choosing to stay at a mastered weight', { chosenNextLoad: 10 }, [10, 11, 15]],
    ['choosing to stay at a target of 20', { state: { reps: 20, targetReps: 20 }, chosenNextLoad: 10 }, [10, 20, 20]],
    ['choosing a heavier rung', { chosenNextLoad: 16 }, [16, 10, 10]],
    ['choosing a lighter rung after a hard set', { efforts: ['hard'], chosenNextLoad: 8 }, [8, 10, 10]],
];

describe.each(CASES)('after %s', (name, session, [targetLoad, reps, targetReps]) => {
    test(`the next Steady is ${targetLoad} × ${reps}, target ${targetReps}`, () => {
        expect(runSession(session)).toMatchObject({ targetLoad, reps, targetReps });
    });

    test('she gets a reason', () => {
        expect(readReason(runSession(session))).toMatch(/^[A-Z].+\.$/);
    });
});

describe('the hard count', () => {
    test.each(['steady', 'low'])('is cleared by a %s session with no hard set', (energy) => {
        const { stateBefore } = runSession({ state: AFTER_ONE_HARD, energy });
        expect(runSession({ state: stateBefore, efforts: ['hard'] }).targetLoad).toBe(12);
    });

    test('starts again after the load drops', () => {
        expect(runSession({ state: AFTER_ONE_HARD, efforts: ['hard'] }).stateBefore.hardCount).toBe(0);
    });
});

test('a lift with no done set changes nothing', () => {
    expect(runSession({ state: AFTER_ONE_HARD, setCount: 0 }).stateBefore).toEqual(buildLiftState(AFTER_ONE_HARD));
});

describe('after a break', () => {
    test.each([
        [27, 20],
        [28, 16],
        [83, 16],
        [84, 12],
        [90, 12],
    ])('of %d days, 20 kg restarts at %d kg', (dayCount, expected) => {
        expect(
            runSession({ state: { workingLoad: 20, lastDoneOn: getDaysAgo(dayCount) }, setCount: 0 }).targetLoad,
        ).toBe(expected);
    });

    test('a band restarts one rank down', () => {
        expect(
            runSession({ state: { exerciseId: 'band-row', workingLoad: 4, lastDoneOn: getDaysAgo(90) }, setCount: 0 })
                .targetLoad,
        ).toBe(3);
    });

    test('the target and the reps are at most 10', () => {
        expect(
            runSession({ state: { reps: 14, targetReps: 20, lastDoneOn: getDaysAgo(30) }, setCount: 0 }),
        ).toMatchObject({ reps: 10, targetReps: 10 });
    });

    test('an earlier hard rating no longer counts', () => {
        expect(
            runSession({ state: { workingLoad: 20, hardCount: 1, lastDoneOn: getDaysAgo(30) }, efforts: ['hard'] })
                .targetLoad,
        ).toBe(16);
    });

    test('she gets a welcome and no word on the gap', () => {
        expect(readReason(runSession({ state: { lastDoneOn: getDaysAgo(30) }, setCount: 0 }))).toBe(
            'Welcome back to this one. Ease in gently.',
        );
    });
});

describe('the summary offers', () => {
    const atTop = { reps: 20, targetReps: 20 };

    test('the easier variant after a second hard at the lightest rung', () => {
        expect(runSession({ state: { workingLoad: 2, reps: 5, hardCount: 1 }, efforts: ['hard'] }).offer).toMatchObject(
            { type: 'easier', exercise: { id: 'goblet-box-squat' } },
        );
    });

    test('the harder variant after 20 reps with no rung left', () => {
        expect(runSession({ state: { exerciseId: 'wall-push-up', workingLoad: null, ...atTop } }).offer).toMatchObject({
            type: 'harder',
            exercise: { id: 'counter-push-up' },
        });
    });

    test('the distant rung after 20 reps', () => {
        expect(runSession({ state: { workingLoad: 2, ...atTop }, profile: { ownedWeights: [2, 10] } }).offer).toEqual({
            type: 'heavier',
            load: 10,
        });
    });

    test('no variant that stresses a flagged joint', () => {
        expect(
            runSession({
                state: { exerciseId: 'wall-push-up', workingLoad: null, ...atTop },
                profile: { jointFlags: ['shoulder'] },
            }).offer,
        ).toBeNull();
    });
});

describe('Hard is preselected', () => {
    const lift = { block: 'lift', reps: 10 };

    test.each([
        [8, 'hard'],
        [9, null],
    ])('for %d of 10 reps: %s', (reps, expected) => {
        expect(suggestEffort(lift, { reps: 10, effort: null }, reps)).toBe(expected);
    });

    test('and withdrawn when she corrects the reps', () => {
        expect(suggestEffort(lift, { reps: 1, effort: 'hard' }, 10)).toBeNull();
    });
});

test.each([
    [12, '8 reps today. Next weight at 10.'],
    [40, '8 reps today. Building to 10.'],
])('reps below the target at %d kg read "%s"', (workingLoad, expected) => {
    const prescription = runSession({ state: { workingLoad }, efforts: ['hard'] });
    expect(describeRepGoal(prescription, getExercise('goblet-squat'), buildContext().profile)).toBe(expected);
});
