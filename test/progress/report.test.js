import { UserError } from '../../utils/UserError';
import { buildCheckIn, buildRecords, buildStepDay } from '../support/records';
import { openTestApp } from '../support/testApp';
import { listDates, TODAY } from './support';

const PERIOD = { from: '2026-12-21', to: TODAY };
const MARKUP_TEXT = '<b>Tired</b> & "sore"';
const ESCAPED_TEXT = '&#60;b&#62;Tired&#60;/b&#62; &#38; &#34;sore&#34;';

/** The shared file, with `text`: its body without tags. */
const shareReport = async (description, options) => {
    const { stores, services } = await openTestApp({ records: buildRecords(description) });
    await stores.report.shareReport({ period: PERIOD, includesNotes: false, ...options });
    const [file] = services.files.shared;
    return { ...file, text: file.html.split('<body>')[1].replace(/(<[^>]*>|\s)+/g, ' ') };
};

describe('with one check-in, the report', () => {
    const description = { checkIns: [buildCheckIn(TODAY, { note: MARKUP_TEXT })] };

    test('is named after its period', async () => {
        expect((await shareReport(description)).fileName).toBe('oakrise-report-2026-12-21-to-2027-01-07.pdf');
    });

    test.each([
        '21 December 2026 to 7 January 2027',
        'self-reported',
        'check-ins on 1 of 18 days',
        'Joint pain: 1 no pain, 2 mild, 3 moderate, 4 strong, 5 severe.',
        'Records begin on 7 Jan 2027.',
        'No lifts in this period.',
    ])('says "%s"', async (expected) => {
        expect((await shareReport(description)).text).toContain(expected);
    });

    test('leaves the page size and margins to the files service', async () => {
        expect((await shareReport(description)).html).not.toContain('@page');
    });

    test('has no note unless she includes them', async () => {
        expect((await shareReport(description)).html).not.toContain('Tired');
    });

    test('keeps an included note as text', async () => {
        expect((await shareReport(description, { includesNotes: true })).text).toContain(`7 Jan 2027 ${ESCAPED_TEXT}`);
    });
});

test('an imported name stays text', async () => {
    const { text } = await shareReport({ sessions: [{ date: TODAY, exerciseId: `imported:${MARKUP_TEXT}` }] });
    expect(text).toContain(ESCAPED_TEXT);
});

test('each week is a row, and a week without a check-in has dashes', async () => {
    const { text } = await shareReport({
        checkIns: [buildCheckIn('2026-12-21', { sleep: 2, hotFlashes: 5 }), buildCheckIn('2026-12-27')],
        sessions: [{ date: '2026-12-29' }],
        stepDays: [buildStepDay('2026-12-29', 4000), buildStepDay('2027-01-03', 6000)],
    });
    expect(text).toContain(
        '21 Dec – 27 Dec 2026 2 2.5 3.0 1.0 2.5 0 0 – 28 Dec 2026 – 3 Jan 2027 0 – – – – 1 100 5,000',
    );
});

test('a period that cuts a week counts only its own days', async () => {
    const checkIns = listDates('2026-12-21', 7).map((date) => buildCheckIn(date));
    const { text } = await shareReport({ checkIns }, { period: { from: '2026-12-23', to: '2026-12-25' } });
    expect(text).toContain('23 Dec – 25 Dec 2026 3 3.0');
});

test('a year is grouped, and the report says so', async () => {
    const checkIns = listDates('2026-01-12', 52, 7).map((date) => buildCheckIn(date));
    const { text } = await shareReport({ checkIns }, { period: { from: '2026-01-12', to: TODAY } });
    expect(text).toMatch(/4 weeks to a row.* 12 Jan – 8 Feb 2026 4 3\.0 .* single weeks are not shown/);
});

test('a lift shows its first, latest and best set', async () => {
    const sessions = [6, 12, 9].map((load, index) => ({ date: `2027-01-0${index + 1}`, load }));
    expect((await shareReport({ sessions })).text).toContain(
        'Goblet squat 3 6 kg × 10 (8 kg) 9 kg × 10 (12 kg) 12 kg × 10 (16 kg)',
    );
});

test('lifts beyond the sixth are counted as left out', async () => {
    const sessions = Array.from('ABCDEFGH', (name) => ({ date: TODAY, exerciseId: `imported:${name}` }));
    expect((await shareReport({ sessions })).text).toContain('Left out: 2 other lifts.');
});

test('a benchmark shows its first, latest and best result', async () => {
    const benchmarks = [0, 14, 13].map((value, index) => ({
        id: `result-${index}`,
        type: 'sitToStand30s',
        value,
        date: `2027-01-0${index + 1}`,
    }));
    expect((await shareReport({ benchmarks })).text).toContain(
        'Sit-to-stand in 30 s 3 0 (1 Jan 2027) 13 (3 Jan 2027) 14 (2 Jan 2027)',
    );
});

test('the earliest notes are counted as left out when they do not all fit', async () => {
    const checkIns = listDates('2026-12-09', 30).map((date, index) =>
        buildCheckIn(date, { note: `Entry ${index + 1}` }),
    );
    const { text } = await shareReport(
        { checkIns },
        { period: { from: '2026-12-07', to: TODAY }, includesNotes: true },
    );
    expect(text).toMatch(/Notes 16 Dec 2026 Entry 8 .* Entry 30 Left out, to keep to two pages: 7 earlier notes\./);
});

test('a period with no records is refused with a message for her', async () => {
    await expect(shareReport({ checkIns: [buildCheckIn('2026-12-20')] })).rejects.toThrow(UserError);
});
