import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { isDateKey } from '../../utils/dates';
import { formatNumber } from '../../utils/text';

// Each message completes the sentence "… but it must be <message>".

const DATE_KEY_LENGTH = 'yyyy-MM-dd'.length;
const ISO_DATE_TIME_PATTERN =
    /^[12]\d{3}-\d\d-\d\d([T ]([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-][01]\d:?[0-5]\d)?)?$/;
const STORED_TIME_PATTERN = /T\d\d:\d\d:\d\d\.\d{3}Z$/;

// SQLite alters NUL and lone surrogates, which could turn two distinct keys into one.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/;
const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

const isStorableKey = (text) =>
    text !== '' && !UNSTORABLE_CHARACTER_PATTERN.test(text.replace(SURROGATE_PAIR_PATTERN, ''));

const getDatePart = (text) => text.slice(0, DATE_KEY_LENGTH);

const isIsoDateTime = (text) => ISO_DATE_TIME_PATTERN.test(text) && isDateKey(getDatePart(text));

const toStoredTimestamp = (text) => (STORED_TIME_PATTERN.test(text) ? text : parseISO(text).toISOString());

const describeRange = ({ min, max }) => `from ${formatNumber(min)} to ${formatNumber(max)}`;

const createStringSchema = (isValid, message) => v.pipe(v.string(message), v.check(isValid, message));

export const createNumberSchema = (range) => {
    const message = `a number ${describeRange(range)}`;
    return v.pipe(v.number(message), v.minValue(range.min, message), v.maxValue(range.max, message));
};

export const createIntegerSchema = (range, message = `a whole number ${describeRange(range)}`) =>
    v.pipe(v.number(message), v.integer(message), v.minValue(range.min, message), v.maxValue(range.max, message));

export const createEnumSchema = (options) => v.picklist(options, `one of: ${options.join(', ')}`);

export const createListSchema = (itemSchema) => v.array(itemSchema, 'a list');

/** Drops unknown keys. */
export const createRecordSchema = (entries) => v.object(entries, 'a record');

export const textSchema = v.string('text');

export const createBoundedTextSchema = (maxLength) =>
    v.pipe(textSchema, v.maxCodePoints(maxLength, `at most ${maxLength} characters long`));

/** Accepts null, and defaults to null when the field is absent. */
export const allowNull = (schema) => v.nullish(schema, null);

export const booleanSchema = v.boolean('true or false');

export const countSchema = createIntegerSchema({ min: 0, max: Number.MAX_SAFE_INTEGER }, 'a whole number from 0');

export const keySchema = createStringSchema(isStorableKey, 'plain text that is not empty');

export const timeOfDaySchema = createStringSchema(
    (text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text),
    'a time such as 08:30',
);

/** Converts to the form of `toISOString()`, because SQL compares timestamps as text. */
export const timestampSchema = v.pipe(
    createStringSchema(isIsoDateTime, 'a real date and time such as 2027-01-07T09:00:00Z'),
    v.transform(toStoredTimestamp),
);

/** Takes the date part of a timestamp as written, so that the device's time zone cannot shift the day. */
export const dateSchema = v.pipe(
    createStringSchema(isIsoDateTime, 'a real date such as 2027-01-07'),
    v.transform(getDatePart),
);
