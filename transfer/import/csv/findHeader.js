import { parse as parseCsv } from 'papaparse';
import { UserError } from '../../../utils/UserError';
import { assertUtf8 } from '../text';
import { identifyColumns } from './columns';

// papaparse's own delimiter guess is misled by a title above the table and by decimal commas.
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_PREAMBLE_LENGTH = 10000;
const MIN_HEADER_FIELD_COUNT = 4;
const REQUIRED_FIELD_LABELS = { start: 'date', exercise: 'exercise name', weight: 'weight', reps: 'reps' };

const assertRequiredFields = ({ fields, line }) => {
    for (const [field, label] of Object.entries(REQUIRED_FIELD_LABELS)) {
        const columnCount = fields.filter((candidate) => candidate === field).length;
        if (columnCount !== 1) {
            const quantity = columnCount === 0 ? 'no' : 'more than one';
            throw new UserError(
                `The headings on line ${line} have ${quantity} ${label} column. Export the file again from Strong or Hevy.`,
            );
        }
    }
};

/**
 * @typedef {object} Header Extends the result of identifyColumns.
 * @property {string[]} names The cells as written.
 * @property {number} line
 * @property {string} delimiter
 * @property {boolean} isPadded A space follows the delimiter.
 * @property {number} endOffset The index in the text at which the first data row starts.
 */

/**
 * Finds the header row below any title or `sep=` line. `text` has LF line ends.
 * @returns {Header}
 */
export const findHeader = (text) => {
    const preamble = text.slice(0, MAX_PREAMBLE_LENGTH);
    let endOffset = 0;
    for (const [index, lineText] of preamble.split('\n').entries()) {
        endOffset += lineText.length + 1;
        for (const delimiter of DELIMITERS.filter((candidate) => lineText.includes(candidate))) {
            const [names] = parseCsv(lineText, { delimiter }).data;
            const columns = identifyColumns(names);
            if (columns.fields.filter(Boolean).length >= MIN_HEADER_FIELD_COUNT) {
                const isPadded = lineText.includes(`${delimiter} `);
                const header = { ...columns, names, line: index + 1, delimiter, isPadded, endOffset };
                assertUtf8(lineText);
                assertRequiredFields(header);
                return header;
            }
        }
    }
    assertUtf8(preamble);
    throw new UserError("This file is not a CSV export from Strong or Hevy: it doesn't have their column headings.");
};
