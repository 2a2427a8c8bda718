import { createZeroBasedTicks } from '../../../components/charts/ticks';
import { formatSymptomAverage, getSymptomAverage } from '../../../training/progress/symptoms';
import { formatCount, formatList, formatNumber } from '../../../utils/text';
import { convertFromKg } from '../../../utils/units';
import { createWeekAxis, describeBucket, describeGrouping, formatWeeklyCaption } from './timeAxis';

const RATING_TICKS = [1, 3, 5].map((value) => ({ value, label: String(value) }));

export const getSymptomTone = ({ isRating }) => (isRating ? 'plum' : 'clay');

/** The training metrics that she has any of in the period. The first one leads the card. */
const listMetrics = ({ totals, profile: { units } }) =>
    [
        {
            key: 'volume',
            title: `Volume, reps × ${units}`,
            caption: 'lifted',
            getTotal: ({ volumeKg }) => convertFromKg(volumeKg, units),
            formatValue: (value) => `${formatNumber(value)} ${units}`,
            describeTotal: (total) => `lifted ${formatNumber(total)} ${units}`,
        },
        {
            key: 'reps',
            title: 'Bodyweight and band reps',
            caption: 'done',
            getTotal: ({ unloadedRepCount }) => unloadedRepCount,
            formatValue: (value) => formatCount(Math.round(value), 'rep'),
            describeTotal: (total) => `did ${formatCount(total, 'bodyweight and band rep')}`,
        },
    ].filter(({ getTotal }) => getTotal(totals) > 0);

const getWeeklyValue = (bucket, metric) => metric.getTotal(bucket) / bucket.weekCount;

const createMetricPanel = (buckets, metric, isCompact) => {
    const values = buckets.map((bucket) => getWeeklyValue(bucket, metric));
    return {
        key: metric.key,
        title: metric.title,
        describeValue: (index) => metric.formatValue(values[index]),
        isCompact,
        ticks: createZeroBasedTicks(values),
        series: [{ type: 'bars', color: 'accent', values }],
    };
};

const describeAverage = (totals, symptom) => {
    const average = getSymptomAverage(totals, symptom);
    return average === null ? 'No check-in' : `${formatSymptomAverage(average)} ${symptom.unitText}`;
};

const createSymptomPanel = (buckets, symptom, isCompact) => {
    const values = buckets.map((bucket) => getSymptomAverage(bucket, symptom));
    return {
        key: 'symptom',
        title: `${symptom.label}, ${symptom.scaleText}`,
        describeValue: (index) => describeAverage(buckets[index], symptom),
        isCompact,
        ticks: symptom.isRating ? RATING_TICKS : createZeroBasedTicks(values),
        series: [{ type: 'line', color: getSymptomTone(symptom), values }],
    };
};

const describeTraining = ({ buckets, totals }, metrics) => {
    if (metrics.length === 0) return 'Your lifting will appear here as bars, on the same weeks.';

    const [leadMetric] = metrics;
    const weeklyTotals = buckets.map(leadMetric.getTotal).filter((total) => total > 0);
    const hasPeak = weeklyTotals.length > 1 && buckets.at(-1).weekCount === 1;
    const peakText = hasPeak ? ` Your biggest week was ${leadMetric.formatValue(Math.max(...weeklyTotals))}.` : '';
    const totalTexts = metrics.map((metric) => metric.describeTotal(metric.getTotal(totals)));
    return `You ${formatList(totalTexts)} in this period.${peakText}`;
};

const describeSymptom = ({ buckets, totals }, symptom) => {
    if (totals.checkInCount === 0) return 'Add a check-in to see how you felt in the same weeks.';

    const averages = buckets.map((bucket) => getSymptomAverage(bucket, symptom)).filter((average) => average !== null);
    const [min, max] = [Math.min(...averages), Math.max(...averages)].map(formatSymptomAverage);
    const rangeText = min === max ? '' : `, with averages from ${min} to ${max}`;
    const countText = formatCount(totals.checkInCount, 'check-in');
    return `${symptom.label} averaged ${describeAverage(totals, symptom)} over ${countText}${rangeText}.`;
};

/**
 * Weekly volume and the separate rep count, under one symptom's line.
 * @param {import('../../../stores/progressStore').Overview} overview
 * @returns {import('../../../components/charts/shapes').Chart|null} Null when there is nothing to draw.
 */
export const buildTrainingChart = (overview, symptom) => {
    const { buckets, totals, today } = overview;
    const metrics = listMetrics(overview);
    const [leadMetric] = metrics;
    const hasCheckIns = totals.checkInCount > 0;
    if (!leadMetric && !hasCheckIns) return null;

    const hasData = (bucket) => (leadMetric ? leadMetric.getTotal(bucket) : bucket.checkInCount) > 0;
    const panels = [
        hasCheckIns && createSymptomPanel(buckets, symptom, metrics.length > 0),
        ...metrics.map((metric) => createMetricPanel(buckets, metric, metric !== leadMetric)),
    ];

    const getHeadline = (bucket) =>
        leadMetric
            ? {
                  figure: leadMetric.formatValue(getWeeklyValue(bucket, leadMetric)),
                  caption: formatWeeklyCaption(leadMetric.caption, bucket),
              }
            : { figure: describeAverage(bucket, symptom), caption: `for ${symptom.label.toLowerCase()}` };

    const getReading = (index) => {
        const bucket = buckets[index];
        const details = [
            describeBucket(bucket, today),
            bucket.checkInCount > 0 && formatCount(bucket.checkInCount, 'check-in'),
        ];
        return { ...getHeadline(bucket), detail: details.filter(Boolean).join(' · ') };
    };

    const sentences = [
        describeTraining(overview, metrics),
        describeSymptom(overview, symptom),
        describeGrouping(buckets),
    ];
    return {
        ...createWeekAxis(buckets, hasData),
        name: 'Training and check-ins by week',
        panels: panels.filter(Boolean),
        getReading,
        summary: sentences.filter(Boolean).join(' '),
    };
};
