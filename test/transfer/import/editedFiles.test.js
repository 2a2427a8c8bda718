import { captureUserMessage } from '../support/errors';
import { STRONG_HEADER, buildStrongFile, buildStrongRow, listParsedSets, parseText } from '../support/imports';

const ORIGINAL = buildStrongFile({ title: 'Légs, at home', weight: 7.5 }, { date: '2026-06-14 07:30:41' });

const getMessage = (text) => captureUserMessage(() => parseText(text));

const summarizeText = (text) => {
    const parsedFile = parseText(text);
    return {
        importKeys: parsedFile.workouts.map(({ importKey }) => importKey),
        sets: listParsedSets(parsedFile).map(({ weight, reps }) => [weight, reps]),
        skipped: parsedFile.skipped,
    };
};

const replaceDelimiter = (delimiter) => ORIGINAL.replace(/,(?! )/g, delimiter);

const reverseColumns = (line) => line.split('\t').reverse().join();

test.each([
    ['a byte-order mark', `\uFEFF${ORIGINAL}`],
    ['CRLF line ends', ORIGINAL.replaceAll('\n', '\r\n')],
    ['mixed line ends', ORIGINAL.replace('\n', '\r')],
    ['tabs', replaceDelimiter('\t')],
    ['a space after each comma', replaceDelimiter(', ')],
    ['semicolons and a decimal comma', replaceDelimiter(';').replace('"7.5"', '7,5')],
    ['a sep= line', `sep=,\n${ORIGINAL}`],
    ['a title above the header', `My training; June\n\n${ORIGINAL}`],
    ['empty rows', ORIGINAL.replaceAll('\n', '\n  \n,,,\n')],
    ['upper case', ORIGINAL.toUpperCase()],
    ['decomposed accents', ORIGINAL.normalize('NFD')],
    ['reversed columns', replaceDelimiter('\t').split('\n').map(reverseColumns).join('\n')],
    ['an extra column', ORIGINAL.replaceAll('\n', ',extra\n')],
    ['trailing empty cells omitted', ORIGINAL.replaceAll(',"","",""\n', '\n')],
    ['dates saved without seconds', ORIGINAL.replace(/2026-06-(\d\d) 07:30:\d\d/g, '$1/06/2026 7:30')],
])('reads the same workouts with %s', (_label, text) => {
    expect(summarizeText(text)).toEqual(summarizeText(ORIGINAL));
});

test('counts the preamble, empty lines and multi-line notes in line numbers', () => {
    const lines = ['Title', STRONG_HEADER, buildStrongRow({ notes: 'a\r\nb' }), '', buildStrongRow({ name: '' })];
    expect(parseText(lines.join('\r\n')).skipped).toEqual([{ line: 6, reason: 'no exercise name' }]);
});

test.each([
    ['no date', buildStrongRow({ date: '' })],
    ['date in the future', buildStrongRow({ date: '2027-01-08 00:00:00' })],
    ['"Total" is not a date that Oakrise can read', buildStrongRow({ date: 'Total' })],
    ['weight "#VALUE!" is not a number', buildStrongRow({ weight: '#VALUE!' })],
    ['reps "8-10" is not a number', buildStrongRow({ reps: '8-10' })],
    ['more cells than there are headings', buildStrongRow().replace('"8"', '7,5')],
    ['fewer cells than there are headings', '2026-06-02 07:30:00,Legs'],
])('skips a row with the reason: %s', (reason, row) => {
    expect(parseText(`${ORIGINAL}${row}\n`).skipped).toEqual([{ line: 4, reason }]);
});

test('reads a unit typed after the weight', () => {
    expect(listParsedSets(parseText(buildStrongFile({ weight: '12.5 lbs' })))).toMatchObject([
        { weight: 12.5, units: 'lb' },
    ]);
});

test('removes control characters and repeated spaces from a name', () => {
    const text = buildStrongFile({ name: ' Sled\u00A0\n<b>Push</b>\0' });
    expect(parseText(text).workouts[0].exercises[0].name).toBe('Sled <b>Push</b>');
});

test.each([
    ['This file is empty', '\n'],
    ['has headings but no sets', STRONG_HEADER],
    ['not a CSV export from Strong or Hevy', 'Id,ActivityDay,StepTotal\n1,4/12/2016,6000\n'],
    ['line 1 have no weight column', ORIGINAL.replace('Weight', 'Weight (stone)')],
    ['line 1 have more than one weight column', ORIGINAL.replace('Distance', 'Weight (lb)')],
    ['Line 2: no exercise name', buildStrongFile({ name: '' })],
    ['Line 2 has a quotation mark that is not closed', buildStrongFile({}, {}).replace('""\n', '"\n')],
    ['Line 4 starts a second table', `${ORIGINAL}${ORIGINAL.replace('Weight', 'Weight (lb)')}`],
])('rejects a file with the message: %s', (expected, text) => {
    expect(getMessage(text)).toContain(expected);
});

test.each([
    ['a quoted cell', '2026-06-15 07:30:00,"Le'],
    ['the reps', '2026-06-15 07:30:00,Legs,1h,Goblet Squat,1,8,1'],
])('rejects a file truncated in %s', (_label, lastRow) => {
    expect(getMessage(`${ORIGINAL}${lastRow}`)).toContain('cut short on line 4');
});

test.each([
    ['latin1', ORIGINAL],
    ['utf16le', `\uFEFF${ORIGINAL}`],
])('rejects a file encoded as %s', (encoding, text) => {
    expect(getMessage(Buffer.from(text, encoding).toString('utf8'))).toContain('not UTF-8');
});
