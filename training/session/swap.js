import { getAlternatives } from '../planning/eligibility';
import { applySessionEquipment } from '../planning/equipment';
import { prescribeExercise } from '../planning/prescription';
import { createAvailabilityCheck } from '../planning/selection';
import { createSessionExercise } from './creation';
import { listSets } from './sets';

/**
 * The eligible alternatives to `sessionExercise`, each prescribed for the sets that remain.
 * @param {import('../planning/sessionPlan').PlanningContext} context
 * @returns {import('../planning/prescription').Prescription[]}
 */
export const listSwapOptions = (session, sessionExercise, context) => {
    const { catalogue } = context;
    const profile = applySessionEquipment(context.profile, session);
    const usedIds = new Set(session.exercises.map(({ exerciseId }) => exerciseId));
    const remainingSetCount = listSets(sessionExercise).filter((set) => !set.done).length;

    return getAlternatives(catalogue.exercisesById.get(sessionExercise.exerciseId), catalogue)
        .filter(createAvailabilityCheck(profile, session.energy, usedIds))
        .map((exercise) =>
            prescribeExercise({
                exercise,
                targetSets: remainingSetCount,
                context: { ...context, profile, today: session.date },
                energy: session.energy,
            }),
        );
};

/** The session's exercises with `prescription` in place of `replaced`, which stays only if it has a done set. */
export const applySwap = (exercises, replaced, prescription, replacementId) => {
    const replacement = {
        ...createSessionExercise(prescription, { id: replacementId, sessionId: replaced.sessionId, order: 0 }),
        originalExerciseId: replaced.originalExerciseId ?? replaced.exerciseId,
    };
    const doneSets = replaced.sets.filter((set) => set.done);
    const kept = doneSets.length > 0 ? [{ ...replaced, sets: doneSets, isSwappedOut: true }] : [];
    return exercises
        .flatMap((exercise) => (exercise.id === replaced.id ? [...kept, replacement] : [exercise]))
        .map((exercise, order) => (exercise.order === order ? exercise : { ...exercise, order }));
};
