import { formatNumber } from '../../utils/text';

const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];
const STEP_MAGNITUDES = [1, 1e1, 1e2, 1e3, 1e4, 1e5, 1e6, 1e7, 1e8, 1e9];
const ROUND_STEPS = STEP_MAGNITUDES.flatMap((magnitude) =>
    STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude),
).filter(Number.isInteger);

/** Three round whole numbers, equally spaced, that enclose `min` and `max`. */
const getTickValues = (min, max) => {
    const getStart = (step) => Math.floor(min / step) * step;
    const step = ROUND_STEPS.find((candidate) => getStart(candidate) + 2 * candidate >= max);
    return [0, 1, 2].map((index) => getStart(step) + index * step);
};

const formatCompactNumber = (value) => (value >= 1000 ? `${formatNumber(value / 1000, 1)}k` : String(value));

/** Ticks from zero, for bars and counts. Null values are ignored. */
export const createZeroBasedTicks = (values) =>
    getTickValues(0, Math.max(...values)).map((value) => ({ value, label: formatCompactNumber(value) }));

/** Ticks close around `values`, for a line. A flat line stays clear of the lowest tick. */
export const createFittedTicks = (values) => {
    const max = Math.max(...values);
    const min = Math.max(0, Math.min(...values, max - 1));
    return getTickValues(min, max).map((value) => ({ value, label: formatNumber(value) }));
};
