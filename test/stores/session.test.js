import { openStores } from '../../stores/openStores';
import { listSets } from '../../training/session/sets';
import { convertToKg } from '../../utils/units';
import { findPrescription, getExercise } from '../support/planning';
import { buildRecords } from '../support/records';
import { openTestApp } from '../support/testApp';

const openSession = async ({ profile, energy = 'steady', awayEquipment } = {}) => {
    const app = await openTestApp({ records: buildRecords({ profile }) });
    const { id } = await app.stores.session.startSession(energy, awayEquipment);
    return { ...app, session: app.stores.session, sessionId: id };
};

const swapLift = async (app, fromId, toId, shouldRemember = false) => {
    const replaced = app.findActiveExercise(fromId);
    const options = await app.session.loadSwapOptions(replaced);
    await app.session.swapExercise(
        replaced.id,
        options.find(({ exerciseId }) => exerciseId === toId),
        shouldRemember,
    );
};

describe('starting', () => {
    test('twice at once gives one session', async () => {
        const { stores, readRecords } = await openTestApp();
        await Promise.all([stores.session.startSession('steady'), stores.session.startSession('low')]);
        expect((await readRecords()).sessions).toMatchObject([{ status: 'active', energy: 'steady' }]);
    });

    test('away from her kit uses the other equipment', async () => {
        const { session } = await openSession({ awayEquipment: ['none'] });
        expect(new Set(session.getSession().exercises.map(({ loadType }) => loadType))).toEqual(
            new Set(['bodyweight']),
        );
    });

    test('away from her kit leaves the profile as it was', async () => {
        const { readRecords } = await openSession({ awayEquipment: ['none'] });
        expect((await readRecords()).profile.equipment).toEqual(['dumbbells']);
    });

    test('brings the sets from last time', async () => {
        const { stores } = await openTestApp({
            records: buildRecords({
                sessions: [
                    { date: '2027-01-02', load: 6 },
                    { date: '2027-01-04', load: 8, reps: [10, 9] },
                ],
            }),
        });
        await stores.session.startSession('steady');
        expect(stores.session.state.getState().lastSets['goblet-squat']).toMatchObject([
            { load: 8, reps: 10 },
            { load: 8, reps: 9 },
        ]);
    });
});

describe('logging', () => {
    test('survives a restart the next morning, with ratings and the rest timer', async () => {
        const app = await openSession();
        await app.logSets('goblet-squat', [{ effort: 'right' }, { reps: 8, effort: 'hard' }]);
        app.setTime('2027-01-08T07:00');

        const restarted = await openStores(app.services);
        expect(restarted.session.getSession()).toEqual(app.session.getSession());
    });

    test('three sets at once keeps all three', async () => {
        const app = await openSession();
        const { id } = app.findActiveExercise('goblet-squat');
        await Promise.all([1, 2, 3].map((setNo) => app.session.logSet(id, setNo, { done: true })));
        expect(app.findActiveExercise('goblet-squat').sets).toHaveLength(3);
    });

    test('a lift starts a 90-second rest', async () => {
        const app = await openSession();
        await app.logSets('goblet-squat', [{}]);
        expect(Date.parse(app.session.getSession().timer.endsAt) - app.services.clock.now()).toBe(90000);
    });

    test('a new load carries on to the sets that are not done', async () => {
        const app = await openSession();
        await app.logSets('goblet-squat', [{}, { load: 8 }]);
        expect(listSets(app.findActiveExercise('goblet-squat')).map(({ load }) => load)).toEqual([10, 8, 8]);
    });

    test('leaves every other exercise the same object, so that only one redraws', async () => {
        const app = await openSession();
        const before = app.session.getSession().exercises;
        await app.logSets('goblet-squat', [{}]);
        expect(app.session.getSession().exercises.filter((exercise) => !before.includes(exercise))).toHaveLength(1);
    });

    test('15 lb is stored unchanged through 20 switches of units', async () => {
        const app = await openSession({ profile: { units: 'lb' } });
        await app.logSets('goblet-squat', [{ load: convertToKg(15, 'lb') }]);
        for (let round = 0; round < 20; round += 1) {
            await app.stores.profile.saveChanges({ units: 'kg' });
            await app.stores.profile.saveChanges({ units: 'lb' });
        }
        expect((await app.readRecords()).setLogs[0].load).toBe(convertToKg(15, 'lb'));
    });
});

test('a profile change leaves the session under way as it is', async () => {
    const app = await openSession();
    const { sessionExercises } = await app.readRecords();
    await app.stores.profile.saveChanges({ equipment: ['none'], jointFlags: ['knee'], experience: 'new' });
    expect((await app.readRecords()).sessionExercises).toEqual(sessionExercises);
});

describe('Swap', () => {
    test('lists only eligible alternatives of the same pattern', async () => {
        const app = await openSession({ profile: { jointFlags: ['wrist'] } });
        const options = await app.session.loadSwapOptions(app.findActiveExercise('goblet-squat'));
        const eligibleSquat = expect.objectContaining({
            pattern: 'squat',
            equipment: expect.arrayContaining(['dumbbells']),
            jointStress: expect.not.arrayContaining(['wrist']),
        });
        expect(options.map(({ exerciseId }) => getExercise(exerciseId))).toEqual(Array(4).fill(eligibleSquat));
    });

    test('brings the load of the alternative, scaled to the energy', async () => {
        const app = await openSession({ energy: 'low' });
        await swapLift(app, 'goblet-squat', 'goblet-box-squat');
        expect(app.findActiveExercise('goblet-box-squat')).toMatchObject({ targetSets: 2, targetLoad: 8 });
    });

    test('leaves done sets with the exercise that she did', async () => {
        const app = await openSession();
        await app.logSets('goblet-squat', [{}]);
        await swapLift(app, 'goblet-squat', 'sit-to-stand');
        expect(listSets(app.findActiveExercise('goblet-squat'))).toMatchObject([{ done: true }]);
        expect(listSets(app.findActiveExercise('sit-to-stand'))).toMatchObject([{ done: false }, { done: false }]);
    });

    test('lets her tick a set of the old exercise again after unticking it', async () => {
        const app = await openSession();
        await app.logSets('goblet-squat', [{ load: 8 }]);
        await swapLift(app, 'goblet-squat', 'sit-to-stand');
        await app.logSets('goblet-squat', [{ done: false }]);
        expect(listSets(app.findActiveExercise('goblet-squat'))).toMatchObject([{ load: 8, done: false }]);
    });

    test('keeps the first exercise as the original, however often she swaps', async () => {
        const app = await openSession();
        await swapLift(app, 'goblet-squat', 'sit-to-stand');
        await swapLift(app, 'sit-to-stand', 'high-sit-to-stand');
        expect(app.findActiveExercise('high-sit-to-stand').originalExerciseId).toBe('goblet-squat');
    });

    test.each([
        [false, 'goblet-squat'],
        [true, 'sit-to-stand'],
    ])('with "from now on" %s plans %s next', async (shouldRemember, expectedId) => {
        const app = await openSession();
        await swapLift(app, 'goblet-squat', 'sit-to-stand', shouldRemember);
        expect(findPrescription(await app.planNextSession(), expectedId)).toBeDefined();
    });

    test('can be forgotten', async () => {
        const app = await openSession();
        await swapLift(app, 'goblet-squat', 'sit-to-stand', true);
        await app.stores.plan.forgetSwap('goblet-squat');
        expect(findPrescription(await app.planNextSession())).toBeDefined();
    });
});

describe('Finish', () => {
    test('needs one done lift set', async () => {
        const app = await openSession();
        await app.logSets('heel-drop', [{}]);
        await expect(app.session.finishSession()).rejects.toThrow('at least one set of a lift');
    });

    test('twice progresses once', async () => {
        const app = await openSession();
        await app.logSets('goblet-squat', [{}, {}, {}]);
        await Promise.all([app.session.finishSession(), app.session.finishSession()]);
        expect(findPrescription(await app.planNextSession()).targetLoad).toBe(12);
    });
});

describe('Abandon after all sets', () => {
    const abandonAfterSquats = async (profile) => {
        const app = await openSession({ profile });
        const [firstLift] = app.session.getSession().exercises.filter(({ block }) => block === 'lift');
        await app.logSets(firstLift.exerciseId, [{}, {}, {}]);
        await app.session.abandonSession();
        return app;
    };

    test('changes no load', async () => {
        expect((await (await abandonAfterSquats()).readRecords()).liftStates).toEqual([]);
    });

    test('keeps the sets in the volume', async () => {
        const { stores, sessionId } = await abandonAfterSquats();
        expect((await stores.history.loadSession(sessionId)).totals.volumeKg).toBe(300);
    });

    test('adds nothing to the week', async () => {
        const { stores } = await abandonAfterSquats();
        expect((await stores.plan.loadWeek('2027-01-07')).credit).toBe(0);
    });

    test('does not advance Foundations', async () => {
        const app = await abandonAfterSquats({ track: 'foundations' });
        expect((await app.planNextSession()).foundationsNumber).toBe(1);
    });
});

test.each([
    ['a pair of dumbbells adds reps × load, not doubled', 'floor-press', 6, { volumeKg: 60, unloadedRepCount: 0 }],
    ['a band adds only reps', 'band-row', 3, { volumeKg: 0, unloadedRepCount: 10 }],
    ['bodyweight adds only reps', 'glute-bridge', null, { volumeKg: 0, unloadedRepCount: 10 }],
    ['a timed carry adds to neither', 'farmer-carry', 8, { volumeKg: 0, unloadedRepCount: 0 }],
    ['a timed hold adds to neither', 'forearm-plank', null, { volumeKg: 0, unloadedRepCount: 0 }],
])('in the totals, %s', async (name, exerciseId, load, expected) => {
    const records = buildRecords({ sessions: [{ date: '2027-01-04', exerciseId, load }] });
    const { stores } = await openTestApp({ records });
    expect((await stores.history.loadSession(records.sessions[0].id)).totals).toMatchObject(expected);
});

test('the fifth lift alternates across a Low day', async () => {
    const app = await openTestApp();
    await app.completeSession({ exerciseId: 'suitcase-carry' });
    await app.completeSession({ energy: 'low', sets: [{}] });
    expect(findPrescription(await app.planNextSession(), 'forearm-plank')).toBeDefined();
});

test.each([
    [[{}], 'stomp'],
    [[], 'heel-drop'],
])('six sessions with the heel drop sets %j lead to %s', async (sets, expectedId) => {
    const app = await openTestApp();
    for (let count = 0; count < 6; count += 1) {
        await app.stores.session.startSession('steady');
        await app.logSets('heel-drop', sets);
        await app.completeSession();
    }
    expect(findPrescription(await app.planNextSession(), expectedId)).toBeDefined();
});
