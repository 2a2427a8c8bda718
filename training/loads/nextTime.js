import { findVariant } from '../planning/eligibility';
import { hasDoneSet } from '../session/sets';
import { findRungAbove, getLadder } from './ladder';
import { getSteadyLoad } from './liftState';

/**
 * @typedef {{type: 'easier'|'harder', exercise: object} | {type: 'heavier', load: number}} Offer
 */

const findOffer = ({ state, exercise, load, profile, catalogue }) => {
    if (state.reason === 'lightestReached') {
        const easier = findVariant(exercise, 'easierId', profile, catalogue);
        return easier && { type: 'easier', exercise: easier };
    }
    if (state.reason !== 'topReached') return null;

    const nextRung = findRungAbove(getLadder(exercise, profile), load);
    if (nextRung !== null) return { type: 'heavier', load: nextRung };
    const harder = findVariant(exercise, 'harderId', profile, catalogue);
    return harder && { type: 'harder', exercise: harder };
};

/**
 * For each done lift of a finished session: what the next Steady session prescribes, the Offer made at either end
 * of the ladder, and the exercise that she has chosen to replace it.
 * @param {import('../planning/sessionPlan').PlanningContext} context
 */
export const listNextTime = (session, { catalogue, profile, liftStates, rememberedSwaps }) =>
    session.exercises
        .filter((sessionExercise) => hasDoneSet(sessionExercise) && liftStates.has(sessionExercise.exerciseId))
        .map(({ id, exerciseId, originalExerciseId }) => {
            const plannedId = originalExerciseId ?? exerciseId;
            const replacementId = rememberedSwaps.get(plannedId)?.replacementId ?? exerciseId;
            const state = liftStates.get(exerciseId);
            const exercise = catalogue.exercisesById.get(exerciseId);
            const load = getSteadyLoad(state, exercise, profile);
            return {
                sessionExerciseId: id,
                plannedId,
                exercise,
                load,
                reps: state.reps,
                reason: state.reason,
                offer: findOffer({ state, exercise, load, profile, catalogue }),
                replacement: replacementId === exerciseId ? null : catalogue.exercisesById.get(replacementId),
            };
        });
