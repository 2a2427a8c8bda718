import { addDraftSet, editDraftSet, removeDraftExercise, removeDraftSet } from '../../training/session/draft';
import { findPrescription } from '../support/planning';
import { openTestApp } from '../support/testApp';

const planSquat = async (app) => findPrescription(await app.planNextSession());
const findSquatId = (session) => session.exercises.find(({ exerciseId }) => exerciseId === 'goblet-squat').id;

const editSession = async (app, sessionId, edit) => {
    const { session } = await app.stores.history.loadSession(sessionId);
    await app.stores.history.saveDraft(edit(session, findSquatId(session)));
};

const rateFirstSetHard = (draft, squatId) => editDraftSet(draft, squatId, 1, { effort: 'hard' });

/** Clean sessions at 10 kg on Monday and 12 kg on Thursday. It is now Saturday. */
const openTwoSessions = async () => {
    const app = await openTestApp({ now: '2027-01-04T09:00' });
    const olderId = await app.completeSession();
    app.setTime('2027-01-07T09:00');
    const latestId = await app.completeSession();
    app.setTime('2027-01-09T09:00');
    return { app, history: app.stores.history, olderId, latestId };
};

describe('deleting', () => {
    test('her only session removes the state of its lifts', async () => {
        const app = await openTestApp();
        await app.stores.history.removeSession(await app.completeSession());
        expect(await app.readRecords()).toMatchObject({
            liftStates: [],
            sessions: [],
            sessionExercises: [],
            setLogs: [],
        });
    });

    test('the latest session undoes its step', async () => {
        const { app, history, latestId } = await openTwoSessions();
        await history.removeSession(latestId);
        expect((await planSquat(app)).targetLoad).toBe(12);
    });

    test('an older session leaves the load alone', async () => {
        const { app, history, olderId } = await openTwoSessions();
        await history.removeSession(olderId);
        expect((await planSquat(app)).targetLoad).toBe(14);
    });

    test('the first of two sessions on one day leaves the load alone', async () => {
        const app = await openTestApp();
        const firstId = await app.completeSession();
        await app.completeSession();
        await app.stores.history.removeSession(firstId);
        expect((await planSquat(app)).targetLoad).toBe(14);
    });
});

describe('editing', () => {
    test('the latest session redoes its step', async () => {
        const { app, latestId } = await openTwoSessions();
        await editSession(app, latestId, rateFirstSetHard);
        expect(await planSquat(app)).toMatchObject({ targetLoad: 12, reps: 8 });
    });

    test('an older session changes only history', async () => {
        const { app, olderId } = await openTwoSessions();
        await editSession(app, olderId, rateFirstSetHard);
        expect(await planSquat(app)).toMatchObject({ targetLoad: 14, reps: 10 });
    });

    test('a set out of the latest session withdraws the increase', async () => {
        const { app, latestId } = await openTwoSessions();
        await editSession(app, latestId, (draft, squatId) => removeDraftSet(draft, squatId, 2));
        expect((await planSquat(app)).targetLoad).toBe(12);
    });

    test('a forgotten set into the latest session earns the increase', async () => {
        const app = await openTestApp();
        await editSession(app, await app.completeSession({ sets: [{}, {}] }), addDraftSet);
        expect((await planSquat(app)).targetLoad).toBe(12);
    });

    test('away every lift is refused', async () => {
        const { app, latestId } = await openTwoSessions();
        await expect(editSession(app, latestId, removeDraftExercise)).rejects.toThrow('at least one set of a lift');
    });
});

describe('adding a session', () => {
    const addSession = async (history, date) => {
        const draft = await history.prepareDraft(date);
        await history.saveDraft(draft);
        return draft.id;
    };

    test('counts for its week', async () => {
        const { app, history } = await openTwoSessions();
        await addSession(history, '2027-01-05');
        expect((await app.stores.plan.loadWeek('2027-01-09')).credit).toBe(3);
    });

    test('before the latest changes no load', async () => {
        const { app, history } = await openTwoSessions();
        await addSession(history, '2027-01-05');
        expect((await planSquat(app)).targetLoad).toBe(14);
    });

    test('after the latest runs its step', async () => {
        const { app, history } = await openTwoSessions();
        await addSession(history, '2027-01-08');
        expect((await planSquat(app)).targetLoad).toBe(16);
    });

    test('that ran no step undoes none when it is deleted', async () => {
        const { app, history, latestId } = await openTwoSessions();
        const addedId = await addSession(history, '2027-01-05');
        await history.removeSession(latestId);
        await history.removeSession(addedId);
        expect((await planSquat(app)).targetLoad).toBe(12);
    });

    test('for a future day is refused', async () => {
        const { history } = await openTwoSessions();
        await expect(addSession(history, '2027-01-10')).rejects.toThrow('not happened yet');
    });
});

describe('a personal best', () => {
    test('is a set that beats every earlier one', async () => {
        const { history, latestId } = await openTwoSessions();
        expect(await history.loadPersonalBests(latestId)).toMatchObject([
            { exerciseId: 'goblet-squat', load: 12, reps: 10 },
        ]);
    });

    test('is not a first attempt', async () => {
        const { history, olderId } = await openTwoSessions();
        expect(await history.loadPersonalBests(olderId)).toEqual([]);
    });

    test('is not an equal set', async () => {
        const { app, history } = await openTwoSessions();
        expect(await history.loadPersonalBests(await app.completeSession({ sets: [{ load: 12 }] }))).toEqual([]);
    });
});

test('a session logged on Monday is still listed after she travels back into Sunday', async () => {
    const app = await openTestApp({ now: '2027-01-11T07:00' });
    await app.completeSession();
    app.setTime('2027-01-10T11:00');
    expect(await app.stores.history.loadPastSessions(10)).toMatchObject([{ date: '2027-01-11' }]);
});

test('a session finished after travelling back into Sunday still progresses', async () => {
    const app = await openTestApp({ now: '2027-01-11T07:00' });
    await app.completeSession();
    app.setTime('2027-01-10T18:00');
    await app.completeSession();
    expect((await planSquat(app)).targetLoad).toBe(14);
});
