import { createDateTimeReader } from '../../../transfer/import/csv/dateTimes';
import { createNumberReader } from '../../../transfer/import/csv/numbers';
import { captureUserMessage } from '../support/errors';

const readDateTime = (cell, ...otherCells) => {
    const dateTime = createDateTimeReader([cell, ...otherCells])(cell, 2);
    return dateTime && `${dateTime.date} ${dateTime.time}`;
};

const readNumber = (cell, ...otherCells) => createNumberReader([cell, ...otherCells])(cell, 2);

describe('dates', () => {
    test.each([
        ['2026-06-02T23:30:05.120Z', '2026-06-02 23:30:05'],
        ['2026-06-02 23:30:05 -08:00', '2026-06-02 23:30:05'],
        ['2026/6/2', '2026-06-02 00:00:00'],
        ['15 Sep 2025, 07:48', '2025-09-15 07:48:00'],
        ['Jun 11, 2026, 1:01\u202FPM', '2026-06-11 13:01:00'],
        ['Jun 11, 2026, 12:01 AM', '2026-06-11 00:01:00'],
        ['4 de set. de 2026, 15:16', '2026-09-04 15:16:00'],
        ['mar. 4 août 2026, 15 h 16', '2026-08-04 15:16:00'],
        ['4. März 2026, 15.16', '2026-03-04 15:16:00'],
        ['2026年9月4日 下午3:16', '2026-09-04 15:16:00'],
        ['2026년 9월 4일 PM 3:16', '2026-09-04 15:16:00'],
        ['31-Jan-24 9:05', '2024-01-31 09:05:00'],
        ['1/31/24 9:05', '2024-01-31 09:05:00'],
        ['01.02.2024 09:05', '2024-02-01 09:05:00'],
        ['02/02/2024', '2024-02-02 00:00:00'],
        ['45624.7334259259', '2024-11-28 17:36:08'],
    ])('reads %s', (cell, expected) => {
        expect(readDateTime(cell)).toBe(expected);
    });

    test.each(['2026-02-30 07:30', '2026-06-02 24:30', '2026-06-02 13:30 PM', '4 Foo 2026', '13/13/2026', '2026'])(
        'returns null for %s',
        (cell) => {
            expect(readDateTime(cell)).toBeNull();
        },
    );

    test.each([
        ['13/02/2024', '2024-02-01 00:00:00'],
        ['02/13/2024', '2024-01-02 00:00:00'],
    ])('takes the order of 01/02/2024 from %s', (otherCell, expected) => {
        expect(readDateTime('01/02/2024', otherCell)).toBe(expected);
    });

    test.each([[['03/04/2024']], [['13/02/2024', '02/13/2024']]])('rejects 01/02/2024 beside %j', (otherCells) => {
        expect(captureUserMessage(() => readDateTime('01/02/2024', ...otherCells))).toMatch(
            /line 2, "01\/02\/2024" .* 2024-02-01 or 2024-01-02/,
        );
    });
});

describe('numbers', () => {
    test.each([
        ['', 0],
        ['7,5', 7.5],
        ['61.23492', 61.23492],
        ['0.454', 0.454],
        ['1.25E+01', 12.5],
        ['１２', 12],
        ['1,200.0', 1200],
        ['1 200', 1200],
    ])('reads "%s"', (cell, expected) => {
        expect(readNumber(cell)).toBe(expected);
    });

    test.each(['NaN', 'Infinity', '0x10', '2.5.1', 'about 8'])('returns null for %s', (cell) => {
        expect(readNumber(cell)).toBeNull();
    });

    test.each([
        ['7.5', 1.234],
        ['7,5', 1234],
    ])('takes the meaning of 1.234 from %s', (otherCell, expected) => {
        expect(readNumber('1.234', otherCell)).toBe(expected);
    });

    test('rejects 1.234 in a file without another decimal', () => {
        expect(captureUserMessage(() => readNumber('1.234', '10'))).toMatch(/line 2, "1.234" .* 1.2340 or 1234/);
    });
});
