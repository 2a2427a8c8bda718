import { formatScore } from '../../training/progress/lifts';
import { describeSession, loadOverview } from './support';

const loadScores = async (exercises, profile) => {
    const overview = await loadOverview({ ...describeSession(exercises), profile });
    return overview.lifts.flatMap((lift) =>
        lift.bestSets.map((set) => `${lift.name}: ${formatScore(set, lift, overview.profile)}`),
    );
};

describe('the best set of a session', () => {
    test.each([
        ['goblet-squat', [{ load: 10 }, { load: 12, reps: 2 }], 'Goblet squat: 13.3 kg'],
        ['farmer-carry', [{ load: 8, reps: 20 }, { load: 10 }], 'Farmer carry: 10 kg'],
        ['band-squat', [{ load: 1, reps: 20 }, { load: 2 }], 'Band squat: Red band'],
        ['wall-push-up', [{ reps: 12 }, { reps: 9 }], 'Wall push-up: 12 reps'],
        ['forearm-plank', [{ reps: 10 }, { reps: 11, seconds: 34 }], 'Forearm plank: 34 seconds'],
        ['imported:Sled Push', [{ load: 30 }], 'Sled Push: 40 kg'],
    ])('of %s is scored in its own measure', async (exerciseId, sets, expected) => {
        expect(await loadScores([{ exerciseId, sets }])).toEqual([expected]);
    });

    test('is shown in her units', async () => {
        expect(await loadScores([{ sets: [{ load: 10 }] }], { units: 'lb' })).toEqual(['Goblet squat: 29.4 lb']);
    });

    test('is one point when the lift appears twice', async () => {
        expect(await loadScores([{ sets: [{ load: 9 }] }, { sets: [{ load: 12 }] }])).toEqual(['Goblet squat: 16 kg']);
    });

    test.each([{ isWarmUp: true }, { done: false }, { reps: 0 }])('is never a set with %j', async (fields) => {
        expect(await loadScores([{ sets: [{ load: 9 }, { load: 40, ...fields }] }])).toEqual(['Goblet squat: 12 kg']);
    });

    test('has the most reps among sets with the same band', async () => {
        const sets = [8, 14, 11].map((reps) => ({ load: 2, reps }));
        const { lifts } = await loadOverview(describeSession([{ exerciseId: 'band-squat', sets }]));
        expect(lifts[0].bestSets).toMatchObject([{ reps: 14 }]);
    });

    test('is counted in reps when an import has no load', async () => {
        expect(await loadScores([{ sets: [{ load: null }] }])).toEqual(['Goblet squat: 10 reps']);
    });
});

describe('the list of lifts', () => {
    test('keeps a band’s rank apart from an imported weight of the same exercise', async () => {
        const scores = await loadScores([
            { exerciseId: 'band-squat', sets: [{ load: 2 }] },
            { exerciseId: 'band-squat', loadType: 'kg', sets: [{ load: 15 }] },
        ]);
        expect(scores.sort()).toEqual(['Band squat: 20 kg', 'Band squat: Red band']);
    });

    test('leaves out the other blocks', async () => {
        expect(await loadScores([{ exerciseId: 'heel-drop', sets: [{}] }])).toEqual([]);
    });

    test('starts with the most used lift of each pattern', async () => {
        const sessionCounts = { 'imported:Curl': 3, 'one-arm-row': 1, 'leg-press': 1, 'goblet-squat': 2 };
        const sessions = Object.entries(sessionCounts).flatMap(([exerciseId, count]) =>
            Array(count).fill({ date: '2027-01-04', exerciseId }),
        );
        const { lifts } = await loadOverview({ sessions });
        expect(lifts.map(({ name }) => name)).toEqual(['Goblet squat', 'One-arm row', 'Curl', 'Leg press']);
    });
});
