import { getAlternatives, isEligible, matchesEquipment } from './eligibility';
import { getMaxImpactStage } from './impact';

/** Returns a predicate for the exercises that may join a session that already holds `usedIds`. */
export const createAvailabilityCheck = (profile, energy, usedIds) => {
    const maxImpactStage = getMaxImpactStage(profile, energy);
    return (exercise) =>
        isEligible(exercise, profile) && !usedIds.has(exercise.id) && (exercise.impactStage ?? 0) <= maxImpactStage;
};

/** `exercise`, its remembered replacement, that one's replacement, and so on. */
const listSwapChain = (exercise, { rememberedSwaps, catalogue }) => {
    const chain = [];
    let current = exercise;
    while (current?.block === exercise.block && current.pattern === exercise.pattern && !chain.includes(current)) {
        chain.push(current);
        current = catalogue.exercisesById.get(rememberedSwaps.get(current.id)?.replacementId);
    }
    return chain;
};

/** Returns a function that fills one Slot after another, never with the same exercise twice. */
export const createExerciseSelector = (context, energy) => {
    const { catalogue, profile } = context;
    const usedIds = new Set();
    const isAvailable = createAvailabilityCheck(profile, energy, usedIds);

    return (slot, maxLevel = Infinity) => {
        const preferred = slot
            .map((id) => catalogue.exercisesById.get(id))
            .find((exercise) => matchesEquipment(exercise, profile.equipment));
        const planned = [preferred, ...getAlternatives(preferred, catalogue)].find(
            (exercise) => isAvailable(exercise) && exercise.level <= maxLevel,
        );
        // A remembered swap in an earlier slot can take this slot's only exercise.
        if (!planned) return null;

        const selected = listSwapChain(planned, context).findLast(isAvailable);
        usedIds.add(selected.id);
        return selected;
    };
};
