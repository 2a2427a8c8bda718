import { CHECK_IN_SCALES } from '../constants/labels';
import { LIMITS, MAX_NOTE_LENGTH } from '../constants/limits';
import { countCodePoints, formatNumber } from '../utils/text';
import { parseWholeNumber } from './inputs';

/** The form for `date`, filled in from its stored check-in if there is one. No scale is preselected. */
export const createCheckInForm = (date, checkIn) => ({
    date,
    sleep: checkIn?.sleep ?? null,
    mood: checkIn?.mood ?? null,
    joints: checkIn?.joints ?? null,
    hotFlashesText: String(checkIn?.hotFlashes ?? 0),
    note: checkIn?.note ?? '',
});

const validateNote = (note) => {
    const excessCount = countCodePoints(note) - MAX_NOTE_LENGTH;
    return excessCount > 0
        ? `A note holds ${MAX_NOTE_LENGTH} characters. Shorten it by ${formatNumber(excessCount)}.`
        : undefined;
};

/** `errors` has a message for each invalid field. `checkIn` is null unless there are none. */
export const parseCheckInForm = ({ hotFlashesText, ...fields }) => {
    const hotFlashes = parseWholeNumber(hotFlashesText, LIMITS.hotFlashes);
    const errors = { hotFlashes: hotFlashes.error, note: validateNote(fields.note) };
    for (const [scale, { label }] of Object.entries(CHECK_IN_SCALES)) {
        if (fields[scale] === null) errors[scale] = `Choose a number for ${label.toLowerCase()}.`;
    }
    const isValid = !Object.values(errors).some(Boolean);
    return { errors, checkIn: isValid ? { ...fields, hotFlashes: hotFlashes.value } : null };
};

const STRONG_JOINT_PAIN = 4;

export const hasStrongJointPain = ({ joints }) => joints >= STRONG_JOINT_PAIN;
