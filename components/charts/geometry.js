// Leaves room for the selection marker at either end of the time axis.
const HORIZONTAL_INSET = 8;

export const getAxisWidth = (plotWidth) => plotWidth - 2 * HORIZONTAL_INSET;

export const getX = (position, plotWidth) => HORIZONTAL_INSET + position * getAxisWidth(plotWidth);

/** Returns a function from a value to its y. An axis with one tick centers it. */
export const createValueScale = (ticks, { height, inset }) => {
    const min = ticks[0].value;
    const span = ticks.at(-1).value - min;
    return (value) => height - inset - (span === 0 ? 0.5 : (value - min) / span) * (height - 2 * inset);
};

export const findNearestIndex = (positions, x, plotWidth) => {
    const distances = positions.map((position) => Math.abs(getX(position, plotWidth) - x));
    return distances.indexOf(Math.min(...distances));
};

/**
 * The indexes of each connected part of a line.
 * @param {import('./shapes').Series} series
 */
export const listSegments = ({ values, segmentStarts }) => {
    const segments = [];
    for (const [index, value] of values.entries()) {
        if (value === null) continue;
        const startsSegment = segmentStarts ? segmentStarts[index] : index === 0 || values[index - 1] === null;
        if (startsSegment) segments.push([]);
        segments.at(-1).push(index);
    }
    return segments;
};
