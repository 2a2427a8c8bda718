import { UserError } from '../../utils/UserError';
import { REPLACEMENT_CHARACTER } from '../constants';

const ACCENT_OR_APOSTROPHE_PATTERN = /[\u0300-\u036F'’]/g;
// The excluded ranges keep every script and emoji; the gap between them is Unicode's General Punctuation block.
const SEPARATOR_PATTERN = /[^a-z0-9\u00C0-\u1FFF\u2070-\uFDFF]+/g;

/** A name as it is stored: composed accents, and single spaces in place of whitespace and control characters. */
export const cleanText = (text) =>
    text
        .normalize('NFC')
        .replace(/[\s\0-\x1F\x7F]+/g, ' ')
        .trim();

/** A comparison key: lowercase words without accents or punctuation. */
export const normalizeText = (text) =>
    text
        .normalize('NFKD')
        .toLowerCase()
        .replace(ACCENT_OR_APOSTROPHE_PATTERN, '')
        .replace(SEPARATOR_PATTERN, ' ')
        .trim();

/** Throws if `text` was decoded from bytes that are not UTF-8. */
export const assertUtf8 = (text) => {
    if (text.includes(REPLACEMENT_CHARACTER)) {
        throw new UserError('This file is not UTF-8 text. Choose the original export, or save it as "CSV UTF-8".');
    }
};
