import { sumBy } from '../../utils/arrays';
import { formatCount } from '../../utils/text';
import { html } from './html';
import { formatReportDate, renderCaption, renderSection } from './parts';

/** The lines that remain on the second page when the strength and benchmark tables also fall on it. */
export const MAX_NOTE_LINE_COUNT = 29;
/** The space under each note, in lines. */
export const NOTE_SPACING = 0.25;

// Text cannot be measured before printing, so these are upper estimates of widths in em.
const LINE_WIDTH = 48;
const NARROW_CHARACTER_PATTERN = /[a-ln-vx-z\d\s.,:;!?'’()-]/;
const NARROW_CHARACTER_WIDTH = 0.56;
const WIDE_CHARACTER_WIDTH = 1.3;

const estimateWidth = (text) =>
    sumBy(Array.from(text), (character) =>
        NARROW_CHARACTER_PATTERN.test(character) ? NARROW_CHARACTER_WIDTH : WIDE_CHARACTER_WIDTH,
    );

/** Wraps as CSS does: a word that does not fit starts a new line, and breaks only if it is longer than a line. */
const estimateLineCount = (note) => {
    let offset = 0;
    for (const word of note.split(/\s+/)) {
        const wordWidth = estimateWidth(`${word} `);
        const lineEnd = Math.ceil(offset / LINE_WIDTH) * LINE_WIDTH;
        offset = (offset + wordWidth > lineEnd ? lineEnd : offset) + wordWidth;
    }
    return Math.ceil(offset / LINE_WIDTH);
};

/** As many whole notes as fit, counted from the latest. */
const takeLatestNotes = (notes) => {
    let lineCount = 0;
    for (let index = notes.length - 1; index >= 0; index -= 1) {
        lineCount += estimateLineCount(notes[index].note) + NOTE_SPACING;
        if (lineCount > MAX_NOTE_LINE_COUNT) return notes.slice(index + 1);
    }
    return notes;
};

const renderNote = ({ date, note }) =>
    html`<div class="note">
        <time>${formatReportDate(date)}</time>
        <p dir="auto">${note}</p>
    </div>`;

/** @param {{date: string, note: string}[]} notes Ascending. */
export const renderNoteSection = (notes) => {
    if (notes.length === 0) return renderSection('Notes', html`<p>No notes in this period.</p>`);

    const shownNotes = takeLatestNotes(notes);
    const omittedCount = notes.length - shownNotes.length;
    return renderSection('Notes', [
        html`<div class="notes">${shownNotes.map(renderNote)}</div>`,
        omittedCount > 0 &&
            renderCaption([`Left out, to keep to two pages: ${formatCount(omittedCount, 'earlier note')}.`]),
    ]);
};
