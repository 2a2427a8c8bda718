import { createFittedTicks } from '../../../components/charts/ticks';
import {
    convertScore,
    findTopSet,
    formatScore,
    formatScoreValue,
    SCORE_LABELS,
} from '../../../training/progress/lifts';
import { buildTrend, listTrendSets } from '../../../training/progress/trend';
import { shiftDate } from '../../../utils/dates';
import { formatAmount, formatSet, getBand } from '../../../utils/setText';
import { formatCount } from '../../../utils/text';
import { createTimeTicks, formatPastDate } from './timeAxis';

// A longer band name would leave the line too little room, so the axis then shows ranks.
const MAX_BAND_LABEL_LENGTH = 7;
const MIN_DAYS_FOR_MIDDLE_TICK = 7;

const createBandTicks = (ranks, profile) => {
    const [min, max] = [Math.min(...ranks), Math.max(...ranks)];
    const values = [...new Set([min, Math.round((min + max) / 2), max])];
    const ticks = values.map((value) => ({ value, label: getBand(value, profile).name }));
    const hasLongName = ticks.some(({ label }) => label.length > MAX_BAND_LABEL_LENGTH);
    return hasLongName ? values.map((value) => ({ value, label: `No. ${value}` })) : ticks;
};

const createSessionTicks = (bestSets) => {
    const [first, last] = [bestSets[0], bestSets.at(-1)];
    const dayCount = last.epochDay - first.epochDay;
    if (dayCount === 0) return createTimeTicks([{ position: 0.5, date: first.date }]);

    const offsets = dayCount < MIN_DAYS_FOR_MIDDLE_TICK ? [0, dayCount] : [0, Math.round(dayCount / 2), dayCount];
    return createTimeTicks(
        offsets.map((offset) => ({ position: offset / dayCount, date: shiftDate(first.date, offset) })),
    );
};

const describeTrend = (lift, { profile, today }) => {
    const trendSets = listTrendSets(lift.bestSets);
    const [first, last, top] = [trendSets[0], trendSets.at(-1), findTopSet(trendSets)];
    const formatValue = (set) => formatScore(set, lift, profile);
    const formatEntry = (set) => `${formatValue(set)} on ${formatPastDate(set.date, today)}`;
    const sessionsText = formatCount(lift.bestSets.length, 'session');

    if (first === last) return `Your first point is ${formatEntry(first)}. Each session adds another.`;
    if (trendSets.every(({ score }) => score === first.score)) {
        return `Holding at ${formatValue(first)} over ${sessionsText}.`;
    }

    const hasPeak = top.score > Math.max(first.score, last.score);
    const peakText = hasPeak ? ` Your best was ${formatEntry(top)}.` : '';
    return `From ${formatEntry(first)} to ${formatEntry(last)}, over ${sessionsText}.${peakText}`;
};

/** "Up 5.3 kg" or "Up 2 bands", from the start of the line to its end. Null without a rise. */
export const describeGain = (lift, profile) => {
    const values = listTrendSets(lift.bestSets).map(({ score }) => convertScore(score, lift, profile));
    const gain = values.at(-1) - values[0];
    if (gain <= 0) return null;
    return `Up ${lift.scoreType === 'band' ? formatCount(gain, 'band') : formatScoreValue(gain, lift, profile)}`;
};

const createSeries = (points, values) => {
    const filterValues = (isOnLine) =>
        values.map((value, index) => (points[index].isOnLine === isOnLine ? value : null));
    const segmentStarts = points.map(({ startsSegment }) => startsSegment);
    const line = { type: 'area', color: 'accent', values: filterValues(true), segmentStarts };
    const lowDays = {
        type: 'dots',
        color: 'outline',
        label: 'Low days, lighter on purpose',
        values: filterValues(false),
    };
    return points.every(({ isOnLine }) => isOnLine) ? [line] : [line, lowDays];
};

/**
 * @param {import('../../../training/progress/lifts').Lift} lift
 * @returns {import('../../../components/charts/shapes').Chart}
 */
export const buildStrengthChart = (lift, { profile, today }) => {
    const { points, sessionsPerPoint } = buildTrend(lift.bestSets);
    const values = points.map(({ score }) => convertScore(score, lift, profile));
    const hasWeight = lift.loadType === 'kg';

    const getReading = (index) => {
        const point = points[index];
        const details = [
            formatPastDate(point.date, today),
            hasWeight && `best set ${formatSet(point, lift, profile)}`,
            lift.loadType === 'band' && formatAmount(point, lift.measure),
            point.energy === 'low' && 'Low day',
        ];
        return {
            figure: formatScore(point, lift, profile),
            caption: hasWeight ? SCORE_LABELS[lift.scoreType] : 'in your best set',
            detail: details.filter(Boolean).join(' · '),
        };
    };

    const sentences = [
        describeTrend(lift, { profile, today }),
        sessionsPerPoint > 1 && `The line follows the best of every ${sessionsPerPoint} sessions.`,
        lift.scoreType === 'estimate' && 'This is an estimate, not a weight to try.',
    ];

    return {
        name: `${lift.name} by session`,
        positions: points.map(({ position }) => position),
        timeTicks: createSessionTicks(lift.bestSets),
        panels: [
            {
                key: 'strength',
                ticks: lift.scoreType === 'band' ? createBandTicks(values, profile) : createFittedTicks(values),
                series: createSeries(points, values),
            },
        ],
        defaultIndex: points.findLastIndex(({ isOnLine }) => isOnLine),
        getReading,
        summary: sentences.filter(Boolean).join(' '),
    };
};
