import { createZeroBasedTicks } from '../../../components/charts/ticks';
import { getStepsPerDay, getStepsPerWeek } from '../../../training/progress/buckets';
import { formatCount, formatNumber } from '../../../utils/text';
import { createWeekAxis, describeBucket, describeGrouping, formatWeeklyCaption } from './timeAxis';

const hasSteps = ({ stepDayCount }) => stepDayCount > 0;

/**
 * @param {import('../../../stores/progressStore').Overview} overview
 * @returns {import('../../../components/charts/shapes').Chart|null} Null when there is nothing to draw.
 */
export const buildStepsChart = ({ buckets, totals, today }) => {
    if (!hasSteps(totals)) return null;
    const values = buckets.map(getStepsPerWeek);

    const getReading = (index) => {
        const bucket = buckets[index];
        const bucketText = describeBucket(bucket, today);
        if (!hasSteps(bucket)) return { figure: 'No steps', caption: 'recorded', detail: bucketText };
        return {
            figure: formatNumber(values[index]),
            caption: formatWeeklyCaption('steps', bucket),
            detail: `${bucketText} · ${formatCount(bucket.stepDayCount, 'day')}`,
        };
    };

    const averageText = formatCount(Math.round(getStepsPerDay(totals)), 'step');
    const sentences = [
        `You averaged ${averageText} a day over ${formatCount(totals.stepDayCount, 'recorded day')}.`,
        describeGrouping(buckets),
    ];
    return {
        ...createWeekAxis(buckets, hasSteps),
        name: 'Steps by week',
        panels: [
            {
                key: 'steps',
                ticks: createZeroBasedTicks(values),
                series: [{ type: 'bars', color: 'ochreMark', values }],
            },
        ],
        getReading,
        summary: sentences.filter(Boolean).join(' '),
    };
};
