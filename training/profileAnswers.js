import { LIMITS, MAX_BAND_NAME_LENGTH } from '../constants/limits';
import { countCodePoints } from '../utils/text';
import { convertToKg } from '../utils/units';
import { parseLoad, parseWholeNumber } from './inputs';
import { isSameLoad } from './loads/ladder';

// Each parser takes the form's answers and returns { changes } for the profile, or { error } for her.

const COMMON_DUMBBELLS = {
    kg: [1, 2, 3, 4, 5, 6, 7, 8, 10, 12, 14, 16, 18, 20],
    lb: [2, 3, 5, 8, 10, 12, 15, 20, 25, 30, 35, 40, 45, 50],
};

export const parseEquipmentAnswer = ({ equipment }) =>
    equipment.length > 0 ? { changes: { equipment } } : { error: 'Choose at least one. "None" is fine.' };

export const parseExperienceAnswer = ({ experience }) =>
    experience ? { changes: { experience } } : { error: 'Choose the one that is closest.' };

export const parseStepTarget = ({ stepTarget }) => {
    const { value, error } = parseWholeNumber(String(stepTarget), LIMITS.stepTarget);
    return error ? { error } : { changes: { stepTarget: value } };
};

export const validateBandName = (name) => {
    const length = countCodePoints(name.trim());
    return length > 0 && length <= MAX_BAND_NAME_LENGTH
        ? null
        : `Give each band a name of 1 to ${MAX_BAND_NAME_LENGTH} characters.`;
};

export const parseWeights = ({ units, ownedWeights, bands }) => {
    const error = bands?.map(({ name }) => validateBandName(name)).find(Boolean);
    if (error) return { error };
    return {
        changes: { units, ownedWeights, bands: bands && bands.map((band) => ({ ...band, name: band.name.trim() })) },
    };
};

export const parseOwnedWeight = (text, units) => {
    const parsed = parseLoad(text, units);
    return parsed.value === 0 ? { error: 'Enter a weight above 0.' } : parsed;
};

export const isWeightOwned = (ownedWeights, kg) => (ownedWeights ?? []).some((owned) => isSameLoad(owned, kg));

/** The dumbbells to offer: her own and the common shop sizes, in kg, ascending. */
export const listWeightChoices = ({ ownedWeights, units }) => {
    const commonWeights = COMMON_DUMBBELLS[units].map((weight) => convertToKg(weight, units));
    const otherWeights = commonWeights.filter((kg) => !isWeightOwned(ownedWeights, kg));
    return [...(ownedWeights ?? []), ...otherWeights].sort((a, b) => a - b);
};

/** Returns null, the default ladder, when no weight is left. */
export const setWeightOwned = (ownedWeights, kg, isOwned) => {
    const others = (ownedWeights ?? []).filter((owned) => !isSameLoad(owned, kg));
    const weights = isOwned ? [...others, kg].sort((a, b) => a - b) : others;
    return weights.length > 0 ? weights : null;
};
