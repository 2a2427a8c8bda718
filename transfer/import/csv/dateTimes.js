import { isExists } from 'date-fns/isExists';
import { UserError } from '../../../utils/UserError';
import { padTwoDigits } from '../../../utils/text';
import { memoize } from '../../memoize';
import { quoteText } from '../../quoteText';
import { normalizeText } from '../text';
import { findMonth } from './monthNames';

/**
 * @typedef {object} LocalDateTime The wall-clock time as the file gives it, in no time zone.
 * @property {string} date `yyyy-MM-dd`.
 * @property {string} time `HH:mm:ss`.
 * @property {'dayFirst'|'monthFirst'} [order] How an all-numeric date was interpreted.
 */

const MAX_CELL_LENGTH = 80;
const MIN_YEAR = 1970;
const SECONDS_PER_DAY = 86400;
const UNIX_EPOCH_SERIAL = 25569;

// A spreadsheet's count of days since 1899-12-30, with the time as a fraction.
const SERIAL_PATTERN = /^[3-6]\d{4}([.,]\d+)?$/;
// Captures the date text, hour, minute, second and "a" or "p". A trailing zone is matched and ignored.
const DATE_TIME_PATTERN =
    /^(.*?[^\d.:/+-])(\d{1,2})(?:[:.]| h )(\d\d)(?:[:.](\d\d)(?:\.\d+)?)?(?: ?([ap])\.? ?m\.?)?(?: ?(?:z|utc|[+-]\d\d:?\d\d))?$/;
// Chinese, Japanese and Korean write the half of the day before the time.
const MERIDIEM_PREFIX_PATTERNS = { a: /上午|凌晨|午前|오전|\bam $/, p: /下午|晚上|午後|오후|\bpm $/ };

const buildTime = (hourText, minute, second, meridiem) => {
    const clockHour = Number(hourText);
    if (clockHour > (meridiem ? 12 : 23) || Number(minute) > 59 || Number(second) > 59) return null;
    const hour = meridiem ? (clockHour % 12) + (meridiem === 'p' ? 12 : 0) : clockHour;
    return `${padTwoDigits(hour)}:${minute}:${second}`;
};

const splitDateTime = (text) => {
    const match = DATE_TIME_PATTERN.exec(text);
    if (!match) return { dateText: text, time: '00:00:00' };
    const [, dateText, hour, minute, second = '00', suffix] = match;
    const meridiem = suffix ?? ['a', 'p'].find((key) => MERIDIEM_PREFIX_PATTERNS[key].test(dateText));
    return { dateText, time: buildTime(hour, minute, second, meridiem) };
};

const buildDate = (yearText, month, day) => {
    const year = yearText.length === 2 ? `20${yearText}` : yearText;
    const isValid =
        year.length === 4 && Number(year) >= MIN_YEAR && isExists(Number(year), Number(month) - 1, Number(day));
    return isValid ? `${year}-${padTwoDigits(Number(month))}-${padTwoDigits(Number(day))}` : null;
};

const listDateCandidates = (dateText, getMonth) => {
    const numbers = dateText.match(/\d+/g) ?? [];
    const [first, second, third] = numbers;
    const isYearFirst = first?.length === 4;

    if (numbers.length === 2) {
        // The last match wins, because a leading weekday can resemble a month (French "mar." is Tuesday).
        const month = normalizeText(dateText)
            .split(/[ \d]+/)
            .map(getMonth)
            .findLast(Boolean);
        if (!month) return [];
        return [{ date: isYearFirst ? buildDate(first, month, second) : buildDate(second, month, first) }];
    }
    if (numbers.length !== 3) return [];
    if (isYearFirst) return [{ date: buildDate(first, second, third) }];
    if (!/^\D*\d+([./-]) ?\d+\1 ?\d+/.test(dateText)) return [];

    const dayFirst = { date: buildDate(third, second, first), order: 'dayFirst' };
    const monthFirst = { date: buildDate(third, first, second), order: 'monthFirst' };
    if (dayFirst.date === monthFirst.date) return [{ date: dayFirst.date }];
    // No locale writes a month-first date with dots.
    return /\d\./.test(dateText) ? [dayFirst] : [dayFirst, monthFirst];
};

const parseSerial = (text) => {
    const epochSeconds = Math.round((Number(text.replace(',', '.')) - UNIX_EPOCH_SERIAL) * SECONDS_PER_DAY);
    const [date, time] = new Date(epochSeconds * 1000).toISOString().split(/[T.]/);
    return { date, time };
};

/** @returns {LocalDateTime[]} Every valid interpretation of `cell`. */
const listCandidates = (cell, getMonth) => {
    if (cell.length > MAX_CELL_LENGTH) return [];
    const text = cell.normalize('NFKC').toLowerCase();
    if (SERIAL_PATTERN.test(text)) return [parseSerial(text)];
    const { dateText, time } = splitDateTime(text);
    if (time === null) return [];
    return listDateCandidates(dateText, getMonth)
        .filter(({ date }) => date !== null)
        .map((candidate) => ({ ...candidate, time }));
};

/**
 * @param {string[]} dateCells Every date cell of the file; the unambiguous ones show its day and month order.
 * @returns {(cell: string, line: number) => LocalDateTime|null} Gives null for text that is not a date.
 */
export const createDateTimeReader = (dateCells) => {
    const getMonth = memoize(findMonth);
    const getCandidates = memoize((cell) => listCandidates(cell, getMonth));
    const fileOrders = new Set();
    for (const cell of new Set(dateCells)) {
        const candidates = getCandidates(cell);
        if (candidates.length === 1 && candidates[0].order) fileOrders.add(candidates[0].order);
    }

    return (cell, line) => {
        const candidates = getCandidates(cell);
        if (candidates.length < 2) return candidates[0] ?? null;
        if (fileOrders.size === 1) return candidates.find(({ order }) => fileOrders.has(order));
        const [dayFirst, monthFirst] = candidates;
        throw new UserError(
            `On line ${line}, ${quoteText(cell)} could have the day or the month first. ` +
                `Write the dates with the year first: ${dayFirst.date} or ${monthFirst.date}.`,
        );
    };
};
