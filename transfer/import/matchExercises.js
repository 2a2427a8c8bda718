import { normalizeText } from './text';

/** @typedef {{name: string, setCount: number, exerciseId: string|null}} Match */

const IMPLEMENT_WORDS = { dumbbell: 'dumbbell', dumbbellPair: 'dumbbell', machine: 'machine', barbell: 'barbell' };
const IMPLEMENT_PATTERN = /\b(dumbbell|barbell|machine|cable|band|bodyweight)s?\b/;

/** "Dumbbell Step-ups" and "Step Up (Dumbbell)" both give `stepup/dumbbell`. */
const buildNameKey = (name, defaultImplement = '') => {
    const text = normalizeText(name);
    const movement = text.replace(IMPLEMENT_PATTERN, '').replaceAll(' ', '').replace(/s$/, '');
    return `${movement}/${IMPLEMENT_PATTERN.exec(text)?.[1] ?? defaultImplement}`;
};

// A name without an implement identifies only a bodyweight exercise: "Deadlift" alone could be any loaded variant.
const listImplementWords = ({ loadType, implement }) => {
    if (loadType === 'bodyweight') return ['', 'bodyweight'];
    return [loadType === 'band' ? 'band' : IMPLEMENT_WORDS[implement]];
};

const indexExercisesByName = (catalogue, importNames) => {
    const catalogueEntries = catalogue.exercises.flatMap((exercise) =>
        listImplementWords(exercise).map((word) => [buildNameKey(exercise.name, word), exercise]),
    );
    const tableEntries = catalogue.exercises.flatMap((exercise) =>
        (importNames[exercise.id] ?? []).map((name) => [buildNameKey(name), exercise]),
    );
    return new Map([...catalogueEntries, ...tableEntries]);
};

const countSetsByName = (workouts) => {
    const totalsByName = new Map();
    for (const { name, sets } of workouts.flatMap(({ exercises }) => exercises)) {
        const totals = totalsByName.get(name) ?? { name, setCount: 0, hasWeight: false };
        totals.setCount += sets.length;
        totals.hasWeight ||= sets.some(({ weight }) => weight !== 0);
        totalsByName.set(name, totals);
    }
    return [...totalsByName.values()];
};

/**
 * Matches each exercise name to the same lift with the same implement, or to null.
 * @param {Record<string, string[]>} importNames Other apps' names by exercise id.
 * @returns {Match[]} The name with the most sets first.
 */
export const matchExercises = (workouts, catalogue, importNames) => {
    const exercisesByName = indexExercisesByName(catalogue, importNames);
    return countSetsByName(workouts)
        .map(({ name, setCount, hasWeight }) => {
            const exercise = exercisesByName.get(buildNameKey(name));
            const isWeightedVariant = exercise?.loadType === 'bodyweight' && hasWeight;
            return { name, setCount, exerciseId: exercise && !isWeightedVariant ? exercise.id : null };
        })
        .sort((first, second) => second.setCount - first.setCount || (first.name < second.name ? -1 : 1));
};
