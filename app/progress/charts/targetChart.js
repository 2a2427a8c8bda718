import { createZeroBasedTicks } from '../../../components/charts/ticks';
import { formatCount } from '../../../utils/text';
import { createWeekAxis, describeBucket, describeGrouping } from './timeAxis';

const hasCredit = ({ credit }) => credit > 0;

const describeResult = ({ weekCount, metWeekCount, credit, target }) => {
    if (weekCount > 1) return `${metWeekCount} met`;
    return `${credit} of ${target}${metWeekCount > 0 ? ', met' : ''}`;
};

const describeTotals = ({ metWeekCount, sessionCount }) =>
    metWeekCount > 0
        ? `You met your target in ${formatCount(metWeekCount, 'week')} and finished ${formatCount(sessionCount, 'session')} in this period.`
        : 'Each session counts towards your week, and so does walking.';

/**
 * Each week's sessions and walking against the target that held then.
 * @param {import('../../../stores/progressStore').Overview} overview
 * @returns {import('../../../components/charts/shapes').Chart|null} Null when there is nothing to draw.
 */
export const buildTargetChart = ({ buckets, totals, today }) => {
    if (!hasCredit(totals)) return null;

    const listWeeklyValues = (field) => buckets.map((bucket) => bucket[field] / bucket.weekCount);
    // The sessions cover the lower part of the credit, which leaves the walking visible above them.
    const series = [
        { type: 'bars', color: 'ochreMark', label: 'Walking', values: listWeeklyValues('credit') },
        { type: 'bars', color: 'accent', label: 'Sessions', values: listWeeklyValues('sessionCount') },
        { type: 'threshold', color: 'outline', label: 'Target', values: buckets.map(({ target }) => target) },
    ];

    const getReading = (index) => {
        const bucket = buckets[index];
        const bucketText = describeBucket(bucket, today);
        // Until a week is met, the card leads with what she has done and not with a zero.
        if (totals.metWeekCount === 0 && bucket.weekCount === 1) {
            return { figure: describeResult(bucket), caption: 'sessions', detail: bucketText };
        }
        return {
            figure: formatCount(totals.metWeekCount, 'week'),
            caption: 'met in this period',
            detail: `${bucketText} · ${describeResult(bucket)}`,
        };
    };

    const sentences = [
        describeTotals(totals),
        'Every week keeps the target that you had at the time.',
        describeGrouping(buckets),
    ];
    return {
        ...createWeekAxis(buckets, hasCredit),
        name: 'Sessions and target by week',
        panels: [{ key: 'target', ticks: createZeroBasedTicks(series.flatMap(({ values }) => values)), series }],
        getReading,
        summary: sentences.filter(Boolean).join(' '),
    };
};
