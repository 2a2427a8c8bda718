import { addSeconds } from 'date-fns/addSeconds';
import { parseISO } from 'date-fns/parseISO';
import { UserError } from '../../utils/UserError';
import { memoize } from '../memoize';
import { readTable } from './csv/readTable';
import { createRowReader } from './csv/rowReader';
import { normalizeText } from './text';

/**
 * @typedef {object} ParsedSet An empty cell is 0. planImport checks the ranges, once the unit is known.
 * @property {number} line
 * @property {number} weight
 * @property {'kg'|'lb'|null} units Null when the file does not state it.
 * @property {number} reps
 * @property {number} seconds
 * @property {boolean} isWarmUp
 *
 * @typedef {object} Workout
 * @property {string} importKey
 * @property {string|null} title
 * @property {string} date
 * @property {string} startedAt The file's wall-clock time, in the device's time zone.
 * @property {string|null} endedAt
 * @property {{name: string, sets: ParsedSet[]}[]} exercises
 *
 * @typedef {object} ParsedFile
 * @property {'strong'|'hevy'} format
 * @property {boolean} needsUnits At least one weight has no unit.
 * @property {Workout[]} workouts Oldest first.
 * @property {{line: number, reason: string}[]} skipped
 */

// Seconds are omitted because spreadsheets drop them on saving. The app is omitted because Hevy can hold workouts
// that it imported from Strong. Keys are stored, so a change here would import every workout again.
const buildImportKey = ({ date, time }, titleKey) => `${date}T${time.slice(0, 'HH:mm'.length)} ${titleKey}`;

const toInstant = ({ date, time }) => parseISO(`${date}T${time}`);

const findEndInstant = ({ end, durationSeconds }, startInstant) => {
    if (end) return toInstant(end);
    return durationSeconds === null ? null : addSeconds(startInstant, durationSeconds);
};

const groupBy = (items, getKey) => {
    const groups = new Map();
    for (const item of items) {
        const key = getKey(item);
        if (!groups.has(key)) groups.set(key, []);
        groups.get(key).push(item);
    }
    return groups;
};

const createWorkout = (importKey, setRows) => {
    const [firstRow] = setRows;
    const startInstant = toInstant(firstRow.start);
    const endInstant = findEndInstant(firstRow, startInstant);
    const rowsByExercise = groupBy(setRows, ({ exerciseName }) => exerciseName);
    return {
        importKey,
        title: firstRow.title || null,
        date: firstRow.start.date,
        startedAt: startInstant.toISOString(),
        endedAt: endInstant !== null && endInstant >= startInstant ? endInstant.toISOString() : null,
        exercises: [...rowsByExercise].map(([name, rows]) => ({ name, sets: rows.map(({ set }) => set) })),
    };
};

const groupWorkouts = (setRows) => {
    const getTitleKey = memoize(normalizeText);
    const rowsByKey = groupBy(setRows, ({ start, title }) => buildImportKey(start, getTitleKey(title)));
    // A key begins with its date and time, so key order is chronological.
    return [...rowsByKey.keys()].sort().map((importKey) => createWorkout(importKey, rowsByKey.get(importKey)));
};

const createNoSetsError = ([firstSkip]) =>
    new UserError(
        firstSkip
            ? `No set in this file can be imported. Line ${firstSkip.line}: ${firstSkip.reason}.`
            : 'This file has headings but no sets.',
    );

/**
 * Reads a CSV export of Strong or Hevy. Rows dated after `today` are skipped.
 * @returns {ParsedFile}
 * @throws {UserError} If the file is unreadable, truncated or ambiguous, or holds no set.
 */
export const parseWorkoutFile = (text, { today }) => {
    if (text.trim() === '') throw new UserError('This file is empty.');
    const table = readTable(text);
    const readRow = createRowReader(table, today);

    const setRows = [];
    const skipped = [];
    for (const row of table.rows) {
        const { setRow, skipReason } = readRow(row);
        if (setRow) setRows.push(setRow);
        if (skipReason) skipped.push({ line: row.line, reason: skipReason });
    }
    if (setRows.length === 0) throw createNoSetsError(skipped);

    return {
        format: table.format,
        needsUnits: setRows.some(({ set }) => set.weight !== 0 && set.units === null),
        workouts: groupWorkouts(setRows),
        skipped,
    };
};
