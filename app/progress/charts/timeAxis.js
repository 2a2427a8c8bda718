import { countDaysBetween, formatDate, formatShortDate } from '../../../utils/dates';

const DAYS_PER_YEAR = 365;

/** "16 Nov", with the year from eleven months before `today`, where it could be taken for a recent date. */
export const formatPastDate = (date, today) =>
    countDaysBetween(date, today) > DAYS_PER_YEAR - 31 ? formatDate(date, 'd MMM yyyy') : formatShortDate(date);

const getTickPattern = (firstDate, lastDate) => {
    const yearCount = countDaysBetween(firstDate, lastDate) / DAYS_PER_YEAR;
    if (yearCount >= 3) return 'yyyy';
    return yearCount >= 0.75 ? 'MMM yyyy' : 'd MMM';
};

/** Labels `points`, which are `{ position, date }` in ascending order. */
export const createTimeTicks = (points) => {
    const pattern = getTickPattern(points[0].date, points.at(-1).date);
    return points.map(({ position, date }) => ({ position, label: formatDate(date, pattern) }));
};

/**
 * The fields of a Chart that put `buckets` on the time axis. It opens on the latest bucket for which `hasData` is
 * true, so that a Monday does not lead with a zero.
 */
export const createWeekAxis = (buckets, hasData) => {
    const positions = buckets.map((bucket, index) => (index + 0.5) / buckets.length);
    const tickIndexes = [0, Math.floor(buckets.length / 2), buckets.length - 1];
    return {
        positions,
        slotWidth: 1 / buckets.length,
        timeTicks: createTimeTicks(
            tickIndexes.map((index) => ({ position: positions[index], date: buckets[index].from })),
        ),
        defaultIndex: buckets.findLastIndex(hasData),
    };
};

/** "This week", "Week of 16 Nov" or "10 weeks from 2 Nov 2020" */
export const describeBucket = ({ from, to, weekCount }, today) => {
    if (weekCount > 1) return `${weekCount} weeks from ${formatPastDate(from, today)}`;
    return from <= today && today <= to ? 'This week' : `Week of ${formatPastDate(from, today)}`;
};

/** Marks `caption` as a weekly average when the bucket has several weeks. */
export const formatWeeklyCaption = (caption, { weekCount }) => (weekCount > 1 ? `${caption} a week` : caption);

/** A sentence for a chart whose buckets have several weeks, or null. */
export const describeGrouping = (buckets) => {
    const { weekCount } = buckets.at(-1);
    return weekCount > 1 ? `Each bar is the average of ${weekCount} weeks.` : null;
};
