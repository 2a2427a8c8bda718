import { getWeekStart, toDateKey } from '../../utils/dates';

/** @returns {import('./sets').LoggedExercise} */
export const createSessionExercise = (prescription, { id, sessionId, order }) => ({
    id,
    sessionId,
    order,
    originalExerciseId: null,
    chosenNextLoad: null,
    isSwappedOut: false,
    importedName: null,
    ...prescription,
    sets: [],
});

/**
 * An active session for `plan`. Its date and week are local, and stay fixed from here on.
 * @returns {import('./sets').LoggedSession}
 */
export const createSession = ({ plan, energy, profile, isAway, now, createId }) => {
    const id = createId();
    const date = toDateKey(now);
    return {
        id,
        date,
        weekStart: getWeekStart(date),
        energy,
        status: 'active',
        startedAt: now.toISOString(),
        endedAt: null,
        track: profile.track,
        foundationsNumber: plan.foundationsNumber,
        equipment: profile.equipment,
        isAway,
        priorImpactCount: plan.priorImpactCount,
        timer: null,
        source: 'app',
        title: null,
        importKey: null,
        exercises: plan.prescriptions.map((prescription, order) =>
            createSessionExercise(prescription, { id: createId(), sessionId: id, order }),
        ),
    };
};
