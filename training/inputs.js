import { SECONDS_PER_REP } from '../constants/domain';
import { LIMITS } from '../constants/limits';
import { formatWeightValue } from '../utils/setText';
import { formatNumber } from '../utils/text';
import { convertFromKg, convertToKg } from '../utils/units';
import { findRungAbove, findRungBelow } from './loads/ladder';

/** @typedef {{value: number, error?: undefined} | {value?: undefined, error: string}} ParsedInput */

// Digits, optionally in groups of three: 6000, 6,000, 6.000, 6 000.
const WHOLE_NUMBER = /^(\d+|\d{1,3}([.,'’\s]\d{3})+)$/;
// Three digits after the separator are refused, because 1,250 could be either 1.25 or 1250.
const DECIMAL_NUMBER = /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/;

const SET_AMOUNT_LIMITS = { reps: LIMITS.reps, seconds: LIMITS.setSeconds };

/** @returns {ParsedInput} */
export const parseWholeNumber = (text, { min, max }) => {
    const trimmed = text.trim();
    const value = Number(trimmed.replace(/\D/g, ''));
    if (WHOLE_NUMBER.test(trimmed) && value >= min && value <= max) return { value };
    return { error: `Enter a whole number from ${formatNumber(min)} to ${formatNumber(max)}.` };
};

/** @returns {ParsedInput} The value is in kg. */
export const parseLoad = (text, units) => {
    const trimmed = text.trim();
    const value = convertToKg(Number(trimmed.replace(',', '.')), units);
    if (DECIMAL_NUMBER.test(trimmed) && value <= LIMITS.loadKg.max) return { value };
    const maxLoad = Math.floor(convertFromKg(LIMITS.loadKg.max, units));
    return { error: `Enter a weight from ${LIMITS.loadKg.min} to ${maxLoad} ${units}, such as 7.5.` };
};

/**
 * Parses a set's reps or seconds.
 * @returns {{value?: {reps: number, seconds: number|null}, error?: string}}
 */
export const parseSetAmount = (text, measure) => {
    const { value, error } = parseWholeNumber(text, SET_AMOUNT_LIMITS[measure]);
    if (error) return { error };
    if (measure === 'reps') return { value: { reps: value, seconds: null } };
    return { value: { reps: Math.min(LIMITS.reps.max, Math.floor(value / SECONDS_PER_REP)), seconds: value } };
};

/** The text after one press of a stepper. Text that is not a valid number restarts from the minimum. */
export const stepWholeNumber = (text, delta, { min, max }) => {
    const { value = min } = parseWholeNumber(text, { min, max });
    return String(Math.min(max, Math.max(min, value + delta)));
};

/** The text after one press of a load stepper, which moves along `ladder`. */
export const stepLoad = (text, direction, ladder, units) => {
    const { value, error } = parseLoad(text, units);
    if (error) return formatWeightValue(ladder[0], units);
    const rung = direction > 0 ? findRungAbove(ladder, value) : findRungBelow(ladder, value);
    return rung === null ? text : formatWeightValue(rung, units);
};

export const stepSetAmount = (text, direction, measure) =>
    stepWholeNumber(text, measure === 'seconds' ? direction * SECONDS_PER_REP : direction, SET_AMOUNT_LIMITS[measure]);
