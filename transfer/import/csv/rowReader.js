import { memoize } from '../../memoize';
import { quoteText } from '../../quoteText';
import { assertUtf8, cleanText, normalizeText } from '../text';
import { parseUnits } from './columns';
import { createDateTimeReader } from './dateTimes';
import { parseDurationSeconds } from './durations';
import { createNumberReader } from './numbers';

/**
 * @typedef {object} SetRow
 * @property {import('./dateTimes').LocalDateTime} start
 * @property {import('./dateTimes').LocalDateTime|null} end
 * @property {number|null} durationSeconds Of the workout.
 * @property {string} title
 * @property {string} exerciseName
 * @property {import('../parseWorkoutFile').ParsedSet} set
 */

const NUMBER_FIELDS = ['weight', 'reps', 'seconds'];
const WEIGHT_WITH_UNITS_PATTERN = /^([\d.,]+)\s?([a-z]+)$/i;

/** Classifies Strong's "Set Order" (a number, W, D, F or a word) and Hevy's "set_type". */
const classifySetType = (cell = '') => {
    const text = normalizeText(cell);
    if (/^(w|warm ?up)$/.test(text)) return 'warmUp';
    const isWord = /[^\d ]{2}/.test(text);
    return isWord && !/^(normal|failure|drop ?set)$/.test(text) ? 'annotation' : 'working';
};

const readName = (cell = '') => {
    assertUtf8(cell);
    return cleanText(cell);
};

/** Moves the unit of a weight typed as "8 kg" to the units cell. */
const splitWeightUnits = (row) => {
    const match = WEIGHT_WITH_UNITS_PATTERN.exec(row.cells.weight);
    return match ? { ...row, cells: { ...row.cells, weight: match[1], units: match[2] } } : row;
};

const collectCells = (rows, fields) => fields.flatMap((field) => rows.map(({ cells }) => cells[field])).filter(Boolean);

/**
 * @param {ReturnType<typeof import('./readTable').readTable>} table
 * @returns {(row: import('./readTable').Row) => {setRow?: SetRow, skipReason?: string}} The result has neither field
 * for a row that does not describe a set.
 */
export const createRowReader = (table, today) => {
    const alignedRows = table.rows.filter(({ shapeError }) => !shapeError).map(splitWeightUnits);
    const readNumber = createNumberReader(collectCells(alignedRows, NUMBER_FIELDS));
    const readDateTime = createDateTimeReader(collectCells(alignedRows, ['start', 'end']));
    const getName = memoize(readName);
    const getSetType = memoize(classifySetType);
    const getUnits = memoize(parseUnits);
    const getDurationSeconds = memoize(parseDurationSeconds);

    return (row) => {
        const { line, cells, shapeError } = splitWeightUnits(row);
        if (shapeError) return { skipReason: shapeError };
        if (cells.start === '') return { skipReason: 'no date' };
        assertUtf8(cells.start);
        const start = readDateTime(cells.start, line);
        if (!start) return { skipReason: `${quoteText(cells.start)} is not a date that Oakrise can read` };

        const setType = getSetType(cells.setType);
        const set = {
            line,
            weight: readNumber(cells.weight, line),
            units: cells.units ? getUnits(cells.units) : table.units,
            reps: readNumber(cells.reps, line),
            seconds: readNumber(cells.seconds, line),
            isWarmUp: setType === 'warmUp',
        };
        // Strong writes rest timers and notes as rows, with a word in the phone's language as their set order.
        if (table.format === 'strong' && setType === 'annotation' && set.weight === 0 && set.reps === 0) return {};

        const exerciseName = getName(cells.exercise);
        const invalidField = NUMBER_FIELDS.find((field) => set[field] === null);
        if (start.date > today) return { skipReason: 'date in the future' };
        if (exerciseName === '') return { skipReason: 'no exercise name' };
        if (invalidField) return { skipReason: `${invalidField} ${quoteText(cells[invalidField])} is not a number` };
        if (set.weight !== 0 && cells.units && !set.units) {
            return { skipReason: `unit ${quoteText(cells.units)} is not kg or lb` };
        }

        const end = cells.end ? readDateTime(cells.end, line) : null;
        const durationSeconds = getDurationSeconds(cells.duration ?? '');
        return { setRow: { start, end, durationSeconds, title: getName(cells.title), exerciseName, set } };
    };
};
