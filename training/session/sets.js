import { BLOCKS } from '../../constants/domain';
import { createRange } from '../../utils/arrays';
import { exceedsRatio, isSameLoad } from '../loads/ladder';

/**
 * @typedef {import('../../constants/records').SetLog} SetLog
 * @typedef {import('../../constants/records').SessionExercise & {sets: SetLog[]}} LoggedExercise
 * @typedef {import('../../constants/records').Session & {exercises: LoggedExercise[]}} LoggedSession
 */

const HARD_REP_SHORTFALL = 2;
const CONFIRM_LOAD_RATIO = 2;

/** A set filled in from the prescription. Its id is null until it is stored. */
export const createPrescribedSet = (sessionExercise, setNo) => ({
    id: null,
    sessionExerciseId: sessionExercise.id,
    setNo,
    reps: sessionExercise.reps,
    load: sessionExercise.targetLoad,
    effort: null,
    done: false,
    seconds: null,
    isWarmUp: false,
});

/** Every set to show: the stored ones and, for the rest, the prescription. */
export const listSets = (sessionExercise) => {
    const { sets, targetSets, isSwappedOut } = sessionExercise;
    if (isSwappedOut) return sets;
    const setCount = Math.max(targetSets, ...sets.map((set) => set.setNo));
    return createRange(1, setCount).map(
        (setNo) => sets.find((set) => set.setNo === setNo) ?? createPrescribedSet(sessionExercise, setNo),
    );
};

export const hasDoneSet = (sessionExercise) => sessionExercise.sets.some((set) => set.done);

export const isExerciseFinished = (sessionExercise) => listSets(sessionExercise).every((set) => set.done);

export const canFinishSession = (exercises) =>
    exercises.some((exercise) => exercise.block === 'lift' && hasDoneSet(exercise));

export const countRemainingLiftSets = (exercises) =>
    exercises
        .filter((exercise) => exercise.block === 'lift')
        .flatMap(listSets)
        .filter((set) => !set.done).length;

/** The first unfinished exercise from `startIndex` on, or null. Skipped earlier ones are left alone. */
export const findUnfinishedExercise = (exercises, startIndex) =>
    exercises.slice(startIndex).find((exercise) => !isExerciseFinished(exercise)) ?? null;

/** Where a resumed session continues: at or after the last exercise that has a done set. */
export const findCurrentExercise = (exercises) =>
    findUnfinishedExercise(exercises, Math.max(0, exercises.findLastIndex(hasDoneSet)));

export const getBlockProgress = (exercises) =>
    BLOCKS.map((block) => {
        const sets = exercises.filter((exercise) => exercise.block === block).flatMap(listSets);
        return { block, setCount: sets.length, doneCount: sets.filter((set) => set.done).length };
    });

/** The effort to preselect after she changes a set's reps. */
export const suggestEffort = (sessionExercise, set, reps) => {
    const isShortfall = (count) => sessionExercise.reps - count >= HARD_REP_SHORTFALL;
    if (sessionExercise.block !== 'lift' || reps === set.reps) return set.effort;
    if (isShortfall(reps)) return 'hard';
    // Correcting a shortfall also withdraws the Hard that came with it.
    return isShortfall(set.reps) && set.effort === 'hard' ? null : set.effort;
};

export const needsLoadConfirmation = ({ loadType, targetLoad }, load) =>
    loadType === 'kg' && targetLoad > 0 && exceedsRatio(load, targetLoad, CONFIRM_LOAD_RATIO);

/** The sets that change when `changes` apply to set `setNo`. A new load carries on to the later sets not yet done. */
export const applySetChanges = (sessionExercise, setNo, changes) => {
    const sets = listSets(sessionExercise);
    const original = sets.find((set) => set.setNo === setNo);
    const edited = { ...original, ...changes };
    if (isSameLoad(edited.load, original.load)) return [edited];

    const laterSets = sets.filter((set) => set.setNo > setNo && !set.done && isSameLoad(set.load, original.load));
    return [edited, ...laterSets.map((set) => ({ ...set, load: edited.load }))];
};

export const mergeSets = (sessionExercise, changedSets) => {
    const unchangedSets = sessionExercise.sets.filter((set) => !changedSets.some(({ setNo }) => setNo === set.setNo));
    return { ...sessionExercise, sets: [...unchangedSets, ...changedSets].sort((a, b) => a.setNo - b.setNo) };
};
