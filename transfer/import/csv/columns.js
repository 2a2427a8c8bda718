import { normalizeText } from '../text';

// Normalized header names: Strong in English, French and German, then Hevy.
const HEADER_NAMES = {
    start: ['date', 'datum', 'start time'],
    end: ['end time'],
    title: ['workout name', 'nom de lentrainement', 'title'],
    duration: ['duration', 'duration sec', 'workout duration', 'duree', 'dauer'],
    exercise: ['exercise name', 'nom de lexercice', 'name der ubung', 'exercise title'],
    setType: ['set order', 'ordre de la serie', 'reihenfolge festlegen', 'set type'],
    weight: ['weight', 'poids', 'gewicht'],
    units: ['weight unit'],
    reps: ['reps', 'wiederh'],
    seconds: ['seconds', 'secondes', 'sekunden', 'duration seconds'],
};

const UNIT_NAMES = {
    kg: ['kg', 'kgs', 'kilogram', 'kilograms'],
    lb: ['lb', 'lbs', 'pound', 'pounds'],
};

// Strong keeps this column order in every language. RPE follows, directly or after two notes columns.
const STRONG_FIELD_ORDER = ['start', 'title', 'duration', 'exercise', 'setType', 'weight', 'reps', null, 'seconds'];
const STRONG_RPE_INDEXES = [9, 11];

const findKeyByName = (namesByKey, name) => Object.keys(namesByKey).find((key) => namesByKey[key].includes(name));

/** @returns {'kg'|'lb'|null} */
export const parseUnits = (text) => findKeyByName(UNIT_NAMES, normalizeText(text)) ?? null;

const parseHeaderName = (name) => {
    const words = name.split(' ');
    const units = parseUnits(words.at(-1));
    // A unit alone, as in Strong's 2016 header, names the weight column.
    const baseName = units ? words.slice(0, -1).join(' ') || 'weight' : name;
    return { field: findKeyByName(HEADER_NAMES, baseName) ?? null, units };
};

/**
 * Interprets `cells` as a header row.
 * @returns {{format: 'strong'|'hevy', fields: (string|null)[], units: 'kg'|'lb'|null}} `fields` holds each column's
 * key in HEADER_NAMES, or null for a column that is not read.
 */
export const identifyColumns = (cells) => {
    const names = cells.map(normalizeText);
    const columns = names.map(parseHeaderName);
    const namedFields = columns.map(({ field }) => field);
    const isTranslatedStrong =
        !namedFields.includes('exercise') &&
        STRONG_RPE_INDEXES.includes(names.indexOf('rpe')) &&
        namedFields.every((field, index) => field === null || field === STRONG_FIELD_ORDER[index]);
    const fields = isTranslatedStrong ? names.map((_, index) => STRONG_FIELD_ORDER[index] ?? null) : namedFields;

    return {
        format: names.includes('exercise title') ? 'hevy' : 'strong',
        fields,
        units: columns[fields.indexOf('weight')]?.units ?? null,
    };
};
