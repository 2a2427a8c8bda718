import { isSameLoad } from './ladder';

/**
 * @typedef {object} Performance What the done sets of one lift amount to.
 * @property {number|null} load The load of most sets, the lighter on a tie.
 * @property {number} lowestReps
 * @property {boolean} isComplete Every prescribed set is done.
 * @property {boolean} isAnyHard
 * @property {boolean} isAllEasy
 */

const findModalLoad = (sets) => {
    const countSetsAt = (load) => sets.filter((set) => isSameLoad(set.load, load)).length;
    return sets.map((set) => set.load).sort((a, b) => countSetsAt(b) - countSetsAt(a) || a - b)[0];
};

/** @returns {Performance|null} Null when no set is done. */
export const assessPerformance = ({ sets, targetSets }) => {
    const doneSets = sets.filter((set) => set.done);
    if (doneSets.length === 0) return null;
    return {
        load: findModalLoad(doneSets),
        lowestReps: Math.min(...doneSets.map((set) => set.reps)),
        isComplete: doneSets.length >= targetSets,
        isAnyHard: doneSets.some((set) => set.effort === 'hard'),
        isAllEasy: doneSets.every((set) => set.effort === 'easy'),
    };
};
