import { createStore } from 'zustand/vanilla';
import { selectRecentSets } from '../database/history';
import { saveRememberedSwap } from '../database/rememberedSwaps';
import { saveSession, selectActiveSession, updateSession, upsertSetLog } from '../database/sessions';
import { applyAwayEquipment } from '../training/planning/equipment';
import { buildSessionPlan } from '../training/planning/sessionPlan';
import { createSession } from '../training/session/creation';
import { applySetChanges, canFinishSession, mergeSets } from '../training/session/sets';
import { applySwap, listSwapOptions } from '../training/session/swap';
import { createRestTimer, createSetTimer, extendTimer } from '../training/session/timer';
import { toDateKey } from '../utils/dates';
import { createTaskQueue } from '../utils/taskQueue';
import { UserError } from '../utils/UserError';
import { readPlanningContext } from './planningContext';
import { applyProgression } from './progressionWrites';

const readLastSets = async (connection, exercises) => {
    const lastSets = {};
    for (const { exerciseId } of exercises.filter(({ block }) => block === 'lift')) {
        lastSets[exerciseId] = await selectRecentSets(connection, exerciseId, 1);
    }
    return lastSets;
};

/** The active session. `lastSets` maps each of its lifts to the sets that she did last time. */
export const createSessionStore = ({ services: { clock, createId }, database, access }) => {
    const state = createStore(() => ({ session: null, lastSets: {} }));
    const getSession = () => state.getState().session;
    const findExercise = (session, id) => session.exercises.find((exercise) => exercise.id === id);

    // Each action must see the state that the one before it published, however quickly she taps.
    const enqueueAction = createTaskQueue();

    /** Defines an action that does nothing once the session has ended, so that ending it twice counts once. */
    const defineSessionAction =
        (action) =>
        (...args) =>
            enqueueAction(() => getSession() && action(getSession(), ...args));

    const loadState = async () => {
        const loaded = await database.read(async (connection) => {
            const session = await selectActiveSession(connection);
            return { session, lastSets: await readLastSets(connection, session?.exercises ?? []) };
        });
        state.setState(loaded);
    };

    /** Returns the active session, starting one if needed. `awayEquipment` replaces her own for this session only. */
    const startSession = (energy, awayEquipment = null) =>
        enqueueAction(async () => {
            if (getSession()) return getSession();
            if (access.getLevel() !== 'active') throw new UserError('A subscription is needed to start a session.');

            const started = await database.write(async (connection) => {
                const now = clock.now();
                const context = applyAwayEquipment(
                    await readPlanningContext(connection, toDateKey(now)),
                    awayEquipment,
                );
                const plan = buildSessionPlan(context, energy);
                const isAway = awayEquipment !== null;
                const session = createSession({ plan, energy, profile: context.profile, isAway, now, createId });
                await saveSession(connection, session);
                return { session, lastSets: await readLastSets(connection, session.exercises) };
            });
            state.setState(started);
            return started.session;
        });

    /** Stores `changes` to one set. Ticking it starts the rest, and unticking it ends the rest. */
    const logSet = defineSessionAction(async (session, sessionExerciseId, setNo, changes) => {
        const target = findExercise(session, sessionExerciseId);
        const changedSets = applySetChanges(target, setNo, changes).map((set) => ({
            ...set,
            id: set.id ?? createId(),
        }));
        const exercises = session.exercises.map((exercise) =>
            exercise === target ? mergeSets(target, changedSets) : exercise,
        );

        let { timer } = session;
        if ('done' in changes) timer = changes.done ? createRestTimer(exercises, target.block, clock.now()) : null;

        await database.write(async (connection) => {
            for (const set of changedSets) await upsertSetLog(connection, set);
            if (timer !== session.timer) await updateSession(connection, session.id, { timer });
        });
        state.setState({ session: { ...session, exercises, timer } });
    });

    const saveTimer = async (session, timer) => {
        await database.write((connection) => updateSession(connection, session.id, { timer }));
        state.setState({ session: { ...session, timer } });
    };

    const loadSwapOptions = async (sessionExercise) => {
        const session = getSession();
        const context = await database.read((connection) => readPlanningContext(connection, session.date));
        return listSwapOptions(session, sessionExercise, context);
    };

    /** `prescription` is one of the options from loadSwapOptions. Returns the id of the new session exercise. */
    const swapExercise = defineSessionAction(async (session, sessionExerciseId, prescription, shouldRemember) => {
        const replacementId = createId();
        const exercises = applySwap(
            session.exercises,
            findExercise(session, sessionExerciseId),
            prescription,
            replacementId,
        );
        const swapped = { ...session, exercises };
        const { originalExerciseId, exerciseId } = findExercise(swapped, replacementId);

        const newLastSets = await database.write(async (connection) => {
            await saveSession(connection, swapped);
            if (shouldRemember) {
                await saveRememberedSwap(connection, { exerciseId: originalExerciseId, replacementId: exerciseId });
            }
            return readLastSets(connection, [prescription]);
        });
        state.setState(({ lastSets }) => ({ session: swapped, lastSets: { ...lastSets, ...newLastSets } }));
        return replacementId;
    });

    const createEndChanges = (status) => ({ status, endedAt: clock.now().toISOString(), timer: null });

    const finishSession = defineSessionAction(async (session) => {
        if (!canFinishSession(session.exercises))
            throw new UserError('Tick at least one set of a lift before you finish.');
        const changes = createEndChanges('completed');
        await database.write(async (connection) => {
            await updateSession(connection, session.id, changes);
            await applyProgression(connection, { ...session, ...changes });
        });
        state.setState(state.getInitialState());
    });

    const abandonSession = defineSessionAction(async (session) => {
        await database.write((connection) => updateSession(connection, session.id, createEndChanges('abandoned')));
        state.setState(state.getInitialState());
    });

    return {
        state,
        loadState,
        getSession,
        startSession,
        logSet,
        startSetTimer: defineSessionAction((session, seconds) =>
            saveTimer(session, createSetTimer(seconds, clock.now())),
        ),
        extendRest: defineSessionAction((session) => saveTimer(session, session.timer && extendTimer(session.timer))),
        clearTimer: defineSessionAction((session) => saveTimer(session, null)),
        loadSwapOptions,
        swapExercise,
        finishSession,
        abandonSession,
    };
};
