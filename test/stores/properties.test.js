import * as fc from 'fast-check';
import { EFFORT_LEVELS, ENERGY_LEVELS, EXPERIENCE_LEVELS, JOINTS, TRACKS, UNITS } from '../../constants/domain';
import { describeReason } from '../../training/loads/reasons';
import { prescribeExercise } from '../../training/planning/prescription';
import { listSets } from '../../training/session/sets';
import { shiftDate } from '../../utils/dates';
import { filterBlock, findPrescription, getExercise } from '../support/planning';
import { buildCheckIn, buildRecords } from '../support/records';
import { openTestApp } from '../support/testApp';

const profileArbitrary = fc.record({
    equipment: fc.constantFrom(['dumbbells'], ['bands'], ['gym'], ['none'], ['dumbbells', 'bands']),
    jointFlags: fc.subarray(JOINTS),
    experience: fc.constantFrom(...EXPERIENCE_LEVELS),
    track: fc.constantFrom(...TRACKS),
    units: fc.constantFrom(...UNITS),
    ownedWeights: fc.option(fc.subarray([1, 2.5, 3, 5, 8, 12, 20], { minLength: 1 }), { freq: 2 }),
});

const sessionArbitrary = fc.record({
    gapDays: fc.constantFrom(0, 1, 2, 3, 3, 3, 30, 90),
    energy: fc.constantFrom(...ENERGY_LEVELS),
    effort: fc.constantFrom(null, ...EFFORT_LEVELS),
    repChange: fc.constantFrom(0, 0, 0, -1, -4, 3),
    loadFactor: fc.constantFrom(1, 1, 1, 0.5, 2),
    skipsLastSet: fc.constantFrom(false, false, false, true),
    swapsFirstLift: fc.constantFrom(false, false, true),
    note: fc.string({ unit: 'grapheme', maxLength: 12 }),
});

const listActiveLifts = (app) => app.stores.session.getSession().exercises.filter(({ block }) => block === 'lift');

const moveClock = (app, { gapDays }) => app.setTime(`${shiftDate(app.stores.day.getToday(), gapDays)}T09:00`);

const playSession = async (app, { energy, effort, repChange, loadFactor, skipsLastSet, swapsFirstLift, note }) => {
    const { session, checkIns, day } = app.stores;
    const { id } = await session.startSession(energy);
    const [firstLift] = listActiveLifts(app);
    const [swapOption] = await session.loadSwapOptions(firstLift);
    if (swapsFirstLift && swapOption) await session.swapExercise(firstLift.id, swapOption, true);

    const lifts = listActiveLifts(app);
    for (const lift of lifts) {
        const load = lift.loadType === 'kg' ? Math.min(300, lift.targetLoad * loadFactor) : lift.targetLoad;
        const sets = listSets(lift).map((set) => ({ effort, load, reps: set.reps + repChange }));
        await app.logSets(lift.exerciseId, skipsLastSet ? sets.slice(1) : sets);
    }
    await session.finishSession();
    await checkIns.saveCheckIn(buildCheckIn(day.getToday(), { note }));
    return { id, exerciseIds: lifts.map(({ exerciseId }) => exerciseId) };
};

/** Calls `check(app, nextSession)` after a random history, with the clock on the day of `nextSession`. */
const assertAfterAnyHistory = (check) =>
    fc.assert(
        fc.asyncProperty(
            profileArbitrary,
            fc.array(sessionArbitrary, { maxLength: 10 }),
            sessionArbitrary,
            async (profile, history, nextSession) => {
                const app = await openTestApp({ records: buildRecords({ profile }) });
                for (const session of history) {
                    moveClock(app, session);
                    await playSession(app, session);
                }
                moveClock(app, nextSession);
                await check(app, nextSession);
            },
        ),
        { seed: 40, numRuns: 25 },
    );

const loadContext = (app) => app.stores.plan.loadContext(app.stores.day.getToday());

const prescribeSteady = (exerciseId, context) =>
    prescribeExercise({ exercise: getExercise(exerciseId), targetSets: 3, context, energy: 'steady' });

/** The Steady prescription of each lift of `session`, before and after she does it. */
const compareAround = async (app, session) => {
    const contextBefore = await loadContext(app);
    const { exerciseIds } = await playSession(app, session);
    const contextAfter = await loadContext(app);
    return exerciseIds.map((id) => ({
        before: prescribeSteady(id, contextBefore),
        after: prescribeSteady(id, contextAfter),
    }));
};

describe('after any history', () => {
    test.each([
        ['a hard rating', { effort: 'hard' }],
        ['a Low day', { energy: 'low' }],
    ])('%s never raises a load', (name, overrides) =>
        assertAfterAnyHistory(async (app, session) => {
            const changes = await compareAround(app, { ...session, ...overrides });
            expect(changes.filter(({ before, after }) => after.targetLoad > before.targetLoad)).toEqual([]);
        }),
    );

    test('every lift that she has done comes with a reason', () =>
        assertAfterAnyHistory(async (app, session) => {
            const changes = await compareAround(app, session);
            expect(changes.filter(({ after }) => !describeReason(after.reason, getExercise(after.exerciseId)))).toEqual(
                [],
            );
        }));

    test('Low never exceeds Steady in load or reps', () =>
        assertAfterAnyHistory(async (app) => {
            const steadyPlan = await app.planNextSession('steady');
            for (const lowLift of filterBlock(await app.planNextSession('low'), 'lift')) {
                const steadyLift = findPrescription(steadyPlan, lowLift.exerciseId);
                expect(lowLift.targetLoad ?? 0).toBeLessThanOrEqual(steadyLift.targetLoad ?? 0);
                expect(lowLift.reps).toBeLessThanOrEqual(steadyLift.reps);
            }
        }));

    test('deleting the latest session restores the state before it', () =>
        assertAfterAnyHistory(async (app, session) => {
            const contextBefore = await loadContext(app);
            const { id } = await playSession(app, { ...session, swapsFirstLift: false });
            await app.stores.history.removeSession(id);
            expect(await loadContext(app)).toEqual(contextBefore);
        }));

    test('export, delete all, restore and export gives the same records and the same next session', () =>
        assertAfterAnyHistory(async (app) => {
            const { data } = app.stores;
            const { files } = app.services;
            const planBefore = await app.planNextSession();
            await data.exportBackup();
            files.textToPick = files.shared[0].text;

            await data.deleteAllData();
            await data.restoreRecords((await data.pickBackup()).records);
            await data.exportBackup();

            expect(JSON.parse(files.shared[0].text)).toEqual(JSON.parse(files.textToPick));
            expect(await app.planNextSession()).toEqual(planBefore);
        }));
});
