import { createBuckets } from '../../training/progress/buckets';
import { trimPeriod } from '../../training/progress/periods';
import { formatFullDate } from '../../utils/dates';
import { renderBenchmarkSection } from './benchmarkSection';
import { html } from './html';
import { renderNoteSection } from './noteSection';
import { renderCaption } from './parts';
import { renderStrengthSection } from './strengthSection';
import { STYLESHEET } from './stylesheet';
import { renderSymptomSection } from './symptomSection';
import { renderWeekSection } from './weekSection';

/**
 * @typedef {object} ReportData
 * @property {import('../../training/progress/periods').Period} period
 * @property {import('../../training/progress/periods').DateBounds} bounds
 * @property {import('../../constants/records').Profile} profile
 * @property {import('../../training/progress/buckets').WeekSums[]} weeks
 * @property {import('../../training/progress/buckets').Totals} totals
 * @property {import('../../training/progress/lifts').Lift[]} lifts
 * @property {import('../../constants/records').Benchmark[]} benchmarks Ascending.
 * @property {{date: string, note: string}[]} notes Ascending.
 */

const TITLE = 'Symptom and training report';
// Any three calendar months fit week by week.
const MAX_WEEK_ROW_COUNT = 14;

/**
 * The report as an HTML document of at most two pages of A4 or Letter.
 * @param {ReportData} data
 * @param {{includesNotes: boolean, today: string, protocols: object}} options `protocols` is BENCHMARKS.
 */
export const renderReport = (data, { includesNotes, today, protocols }) => {
    const { period, bounds, profile, weeks, totals, lifts, benchmarks, notes } = data;
    const buckets = createBuckets(weeks, trimPeriod(period, bounds), MAX_WEEK_ROW_COUNT);
    const sections = [
        renderSymptomSection({ period, buckets, totals }),
        renderWeekSection({ period, buckets, totals, profile }),
        renderStrengthSection({ lifts, profile }),
        renderBenchmarkSection(benchmarks, protocols),
        includesNotes ? renderNoteSection(notes) : null,
    ];
    const disclaimer = renderCaption([
        `Made on ${formatFullDate(today)} with Oakrise, a strength-training app.`,
        'Everything here is self-reported, apart from any steps that the phone counted.',
        'It is not a medical record or a diagnosis, and it does not show that training caused any change in symptoms.',
    ]);

    return html`<!doctype html>
        <html lang="en-GB">
            <head>
                <meta charset="utf-8" />
                <meta name="viewport" content="width=device-width, initial-scale=1" />
                <title>${TITLE}</title>
                ${STYLESHEET}
            </head>
            <body>
                <header>
                    <h1>${TITLE}</h1>
                    <p class="period">${formatFullDate(period.from)} to ${formatFullDate(period.to)}</p>
                    ${disclaimer}
                </header>
                <main>${sections}</main>
            </body>
        </html>`.source;
};
