import { indexBy } from '../../utils/arrays';
import { getWeekStart } from '../../utils/dates';
import { IMPORTED_ID_PREFIX } from '../constants';

const IMPORTED_EXERCISE_DEFAULTS = { block: 'lift', loadType: 'kg', measure: 'reps' };

const indexEarlierCompletedCounts = (sessions) => {
    const earlierCounts = new Map();
    let completedCount = 0;
    for (const { id, status } of [...sessions].sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt))) {
        earlierCounts.set(id, completedCount);
        if (status === 'completed') completedCount += 1;
    }
    return earlierCounts;
};

const completeSession = (session, { profile, earlierCompletedCounts }) => ({
    ...session,
    weekStart: getWeekStart(session.date),
    track: session.track ?? profile.track,
    priorImpactCount: session.priorImpactCount ?? earlierCompletedCounts.get(session.id),
});

const completeSessionExercise = (record, { catalogue, liftStatesById, activeSessionId }) => {
    const { exerciseId, targetReps } = record;
    const exercise = catalogue.exercisesById.get(exerciseId);
    const defaults = exercise ?? IMPORTED_EXERCISE_DEFAULTS;
    const block = record.block ?? defaults.block;
    const storedState = block === 'lift' ? (liftStatesById.get(exerciseId) ?? null) : null;
    // An explicit null means that the lift had no state before the session.
    const stateBefore = record.stateBefore === undefined ? storedState : record.stateBefore;
    const followsState = stateBefore !== null && record.sessionId === activeSessionId;

    return {
        ...record,
        reps: record.reps ?? (followsState ? Math.min(stateBefore.reps, targetReps) : targetReps),
        block,
        loadType: record.loadType ?? defaults.loadType,
        measure: record.measure ?? defaults.measure,
        stateBefore,
        importedName: record.importedName ?? (exercise ? null : exerciseId.slice(IMPORTED_ID_PREFIX.length)),
    };
};

/** Fills the absent fields whose default depends on the catalogue or on another record. */
export const applyDefaults = (records, catalogue) => {
    const context = {
        catalogue,
        profile: records.profile,
        earlierCompletedCounts: indexEarlierCompletedCounts(records.sessions),
        liftStatesById: indexBy(records.liftStates, 'exerciseId'),
        activeSessionId: records.sessions.find(({ status }) => status === 'active')?.id,
    };
    return {
        ...records,
        sessions: records.sessions.map((session) => completeSession(session, context)),
        sessionExercises: records.sessionExercises.map((record) => completeSessionExercise(record, context)),
    };
};
