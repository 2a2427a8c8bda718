import { findVariant } from '../planning/eligibility';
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

/** What the next Steady session prescribes for `state`, with the Offer made at either end of the ladder. */
export const previewNextTime = (state, profile, catalogue) => {
    const exercise = catalogue.exercisesById.get(state.exerciseId);
    const load = getSteadyLoad(state, exercise, profile);
    return {
        exercise,
        loadType: exercise.loadType,
        measure: exercise.measure,
        load,
        reps: state.reps,
        reason: state.reason,
        offer: findOffer({ state, exercise, load, profile, catalogue }),
    };
};
