import Fuse from 'fuse.js/basic';
import { MUSCLE_LABELS } from '../constants/labels';
import { getRequiredEquipment } from './planning/eligibility';

const SEARCH_OPTIONS = {
    keys: [
        { name: 'name', weight: 4 },
        { name: 'aliases', weight: 2 },
        'pattern',
        { name: 'muscles', getFn: ({ muscles }) => muscles.primary.flatMap((slug) => [slug, MUSCLE_LABELS[slug]]) },
    ],
    threshold: 0.35,
    ignoreLocation: true,
    ignoreDiacritics: true,
};

/** Ranks by the whole query, then adds the exercises that match all of its words in any order. */
const rankByQuery = (exercises, query) => {
    const index = new Fuse(exercises, SEARCH_OPTIONS);
    const findMatches = (text) => index.search(text).map((result) => result.item);
    const [firstMatches, ...otherMatches] = query.split(/\s+/).map(findMatches);
    const allWordMatches = firstMatches.filter((exercise) =>
        otherMatches.every((matches) => matches.includes(exercise)),
    );
    return [...new Set([...findMatches(query), ...allWordMatches])];
};

/** A null `pattern` or `equipment` matches everything. A pattern leaves out warm-ups and cool-downs. */
export const searchExercises = (exercises, { query, pattern = null, equipment = null }) => {
    const hasPattern = (exercise) => exercise.pattern === pattern && ['lift', 'impact'].includes(exercise.block);
    const filtered = exercises.filter(
        (exercise) =>
            (!pattern || hasPattern(exercise)) && (!equipment || getRequiredEquipment(exercise) === equipment),
    );
    return query.trim() ? rankByQuery(filtered, query.trim()) : filtered;
};
