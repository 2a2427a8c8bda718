import { parse as parseCsv } from 'papaparse';
import { UserError } from '../../../utils/UserError';
import { findHeader } from './findHeader';

/**
 * @typedef {object} Row
 * @property {number} line The line of the file on which the row starts, from 1.
 * @property {Record<string, string>} cells Trimmed text by field. A column that the file lacks is undefined.
 * @property {string|null} shapeError Why the cells cannot be assigned to the header's columns.
 */

const SHORT_ROW_ERROR = 'fewer cells than there are headings';
const LONG_ROW_ERROR = 'more cells than there are headings';

const splitBody = (text, { endOffset, delimiter, isPadded }) => {
    const body = text.slice(endOffset);
    // papaparse recognizes an opening quote only directly after the delimiter.
    const csv = isPadded ? body.replaceAll(`${delimiter} "`, `${delimiter}"`) : body;
    return parseCsv(csv, { delimiter, newline: '\n' });
};

/** Trailing cells may be omitted, provided that a delimiter proves the weight, unit and reps complete. */
const getMinCellCount = (fields) => {
    const lastValueIndex = Math.max(...['weight', 'units', 'reps'].map((field) => fields.indexOf(field)));
    return Math.min(fields.length, lastValueIndex + 2);
};

const findShapeError = (cellCount, minCellCount, maxCellCount) => {
    if (cellCount < minCellCount) return SHORT_ROW_ERROR;
    // An unquoted decimal comma adds a cell and shifts the later ones.
    return cellCount > maxCellCount ? LONG_ROW_ERROR : null;
};

const mapCells = (values, fields) => {
    const cells = {};
    fields.forEach((field, index) => {
        if (field !== null) cells[field] = values[index]?.trim() ?? '';
    });
    return cells;
};

/** Concatenated exports can overlap or differ in unit. */
const assertSingleTable = (rows, { names, fields }) => {
    const repsHeading = mapCells(names, fields).reps;
    const secondHeader = rows.find(({ cells }) => cells.reps === repsHeading);
    if (secondHeader)
        throw new UserError(`Line ${secondHeader.line} starts a second table. Import each export separately.`);
};

/**
 * Splits CSV text into its header and its non-empty rows.
 * @returns {{format: 'strong'|'hevy', units: 'kg'|'lb'|null, rows: Row[]}}
 */
export const readTable = (fileText) => {
    const text = fileText.replace(/\r\n?/g, '\n');
    const header = findHeader(text);
    const { format, units, fields } = header;
    const { data, errors } = splitBody(text, header);
    const quoteErrorsByRow = new Map(errors.map(({ row, code }) => [row, code]));
    const minCellCount = getMinCellCount(fields);

    const rows = [];
    let nextLine = header.line + 1;
    data.forEach((values, index) => {
        const line = nextLine;
        const rowText = values.join('');
        const lineCount = rowText.split('\n').length;
        nextLine += lineCount;
        if (rowText.trim() === '') return;

        // papaparse keeps a stray quote as text, but one that spans lines may have absorbed other rows.
        const quoteError = quoteErrorsByRow.get(index);
        if (quoteError && lineCount > 1) {
            throw new UserError(
                `Line ${line} has a quotation mark that is not closed. Close it, or export the file again.`,
            );
        }
        const shapeError = findShapeError(values.length, minCellCount, fields.length);
        const endsMidRow = index === data.length - 1 && values.length > 1 && shapeError === SHORT_ROW_ERROR;
        if (quoteError === 'MissingQuotes' || endsMidRow) {
            throw new UserError(`This file is cut short on line ${line}. Export it again.`);
        }
        rows.push({ line, cells: mapCells(values, fields), shapeError });
    });
    assertSingleTable(rows, header);
    return { format, units, rows };
};
