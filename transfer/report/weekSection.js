import { getStepsPerDay } from '../../training/progress/buckets';
import { formatSymptomAverage, getSymptomAverage, SYMPTOMS } from '../../training/progress/symptoms';
import { formatShortDate } from '../../utils/dates';
import { formatNumber } from '../../utils/text';
import { convertFromKg } from '../../utils/units';
import { EMPTY_CELL, formatReportDate, renderCaption, renderSection, renderTable } from './parts';

/** "16 Nov – 22 Nov 2026" or "28 Dec 2026 – 3 Jan 2027" */
const formatDateRange = ({ from, to }) => {
    if (from === to) return formatReportDate(from);
    const isSameYear = from.slice(0, 4) === to.slice(0, 4);
    return `${isSameYear ? formatShortDate(from) : formatReportDate(from)} – ${formatReportDate(to)}`;
};

/** `getValue` returns null for a gap. A column with an `explanation` appears only if the period has a value for it. */
const listColumns = (totals, { units }) =>
    [
        { header: 'Check-ins', getValue: ({ checkInCount }) => checkInCount },
        ...SYMPTOMS.map((symptom) => ({
            header: symptom.label,
            getValue: (bucket) => getSymptomAverage(bucket, symptom),
            formatValue: formatSymptomAverage,
        })),
        { header: 'Sessions', getValue: ({ sessionCount }) => sessionCount },
        {
            header: `Volume (${units})`,
            getValue: ({ volumeKg }) => convertFromKg(volumeKg, units),
            explanation: 'Volume is reps × weight, added up.',
        },
        {
            header: 'Other reps',
            getValue: ({ unloadedRepCount }) => unloadedRepCount,
            explanation: 'Other reps were done with bodyweight or a band.',
        },
        { header: 'Steps a day', getValue: getStepsPerDay, explanation: 'Steps average the days with a count.' },
    ].filter(({ getValue, explanation }) => !explanation || getValue(totals) > 0);

export const renderWeekSection = ({ period, buckets, totals, profile }) => {
    const columns = listColumns(totals, profile);
    const listCells = (bucket) =>
        columns.map(({ getValue, formatValue = formatNumber }) => {
            const value = getValue(bucket);
            return value === null ? EMPTY_CELL : formatValue(value);
        });
    const { weekCount } = buckets.at(-1);

    return renderSection(
        weekCount > 1 ? `Symptoms and training, ${weekCount} weeks to a row` : 'Symptoms and training by week',
        [
            renderTable({
                className: 'weeks',
                headers: ['Dates', ...columns.map(({ header }) => header)],
                rows: buckets.map((bucket) => [formatDateRange(bucket), ...listCells(bucket)]),
                footer: ['Whole period', ...listCells(totals)],
            }),
            renderCaption([
                weekCount > 1 && 'Weeks are grouped to fit the page, so single weeks are not shown.',
                buckets[0].from > period.from && `Records begin on ${formatReportDate(buckets[0].from)}.`,
                'Symptoms are daily averages; a dash means that nothing was recorded.',
                'Sessions are finished strength sessions.',
                ...columns.map(({ explanation }) => explanation),
            ]),
        ],
    );
};
