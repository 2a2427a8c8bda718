import { UserError } from '../../../utils/UserError';
import { memoize } from '../../memoize';
import { quoteText } from '../../quoteText';

const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED_DECIMAL_PATTERN = /^\d{1,3}(,\d{3}\.\d+|\.\d{3},\d+|[ '’]\d{3}([.,]\d+)?)$/;
// The separator of 1.234 is a decimal mark in some locales and a thousands separator in others.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

const removeFirstSeparator = (text) => text.replace(/\D/, '');

const parseDecimal = (text) => {
    const ungrouped = GROUPED_DECIMAL_PATTERN.test(text) ? removeFirstSeparator(text) : text;
    return DECIMAL_PATTERN.test(ungrouped) ? Number(ungrouped.replace(',', '.')) : null;
};

const analyzeNumber = (cell) => {
    const text = cell.normalize('NFKC');
    return { text, value: parseDecimal(text), ambiguousMark: AMBIGUOUS_PATTERN.exec(text)?.[1] };
};

/**
 * @param {string[]} numberCells Every numeric cell of the file; the unambiguous ones show its decimal mark.
 * @returns {(cell: string|undefined, line: number) => number|null} Gives 0 for an empty cell and null for other text.
 */
export const createNumberReader = (numberCells) => {
    const getAnalysis = memoize(analyzeNumber);
    const unambiguousNumbers = [...new Set(numberCells)]
        .map(getAnalysis)
        .filter(({ value, ambiguousMark }) => value !== null && !ambiguousMark);
    const decimalMarks = ['.', ','].filter((mark) => unambiguousNumbers.some(({ text }) => text.includes(mark)));

    return (cell, line) => {
        if (!cell) return 0;
        const { text, value, ambiguousMark } = getAnalysis(cell);
        if (!ambiguousMark || decimalMarks.includes(ambiguousMark)) return value;
        const integerText = removeFirstSeparator(text);
        if (decimalMarks.length > 0) return Number(integerText);
        throw new UserError(
            `On line ${line}, ${quoteText(cell)} could be a decimal or a whole number. Write it as ${text}0 or ${integerText}.`,
        );
    };
};
