import { createRange } from '../../utils/arrays';
import { findTopSet } from './lifts';

// Six months of four sessions a week fit without downsampling.
const MAX_POINT_COUNT = 110;
const MAX_CONNECTED_DAYS = 21;

/** Adds `position`, from 0 to 1 on the time axis. Sessions on one date share that day, so that none hides another. */
const assignPositions = (bestSets) => {
    const days = bestSets.map(({ epochDay }) => epochDay);
    const times = days.map((day, index) => {
        let [startIndex, endIndex] = [index, index];
        while (days[startIndex - 1] === day) startIndex -= 1;
        while (days[endIndex] === day) endIndex += 1;
        return day - days[0] + (index - startIndex) / (endIndex - startIndex);
    });
    return bestSets.map((set, index) => ({ ...set, position: times.length === 1 ? 0.5 : times[index] / times.at(-1) }));
};

/** A Low day is lighter on purpose, so one that scores below the line says nothing about her strength. */
export const listTrendSets = (bestSets) => {
    const trendSets = bestSets.slice(0, 1);
    for (const set of bestSets.slice(1)) {
        if (set.energy !== 'low' || set.score >= trendSets.at(-1).score) trendSets.push(set);
    }
    return trendSets;
};

const splitAtGaps = (sets) => {
    const segments = [];
    for (const [index, set] of sets.entries()) {
        if (index === 0 || set.epochDay - sets[index - 1].epochDay > MAX_CONNECTED_DAYS) segments.push([]);
        segments.at(-1).push(set);
    }
    return segments;
};

/** Keeps both ends of `segment` and the top set of each `groupSize` sessions. */
const downsampleSegment = (segment, groupSize) => {
    const topSets = createRange(0, segment.length - 1, groupSize).map((offset) =>
        findTopSet(segment.slice(offset, offset + groupSize)),
    );
    return [...new Set([segment[0], ...topSets, segment.at(-1)])];
};

/**
 * The points of a lift's chart. Each is a BestSet with its `position`, `isOnLine`, and `startsSegment`, which is true
 * where the line begins or resumes after a break.
 * @param {import('./lifts').BestSet[]} bestSets
 */
export const buildTrend = (bestSets) => {
    const sets = assignPositions(bestSets);
    const sessionsPerPoint = Math.ceil(sets.length / MAX_POINT_COUNT);
    const segments = splitAtGaps(listTrendSets(sets)).map((segment) => downsampleSegment(segment, sessionsPerPoint));
    const lineSets = new Set(segments.flat());
    const firstSets = new Set(segments.map(([first]) => first));
    const points = (sessionsPerPoint === 1 ? sets : [...lineSets]).map((set) => ({
        ...set,
        isOnLine: lineSets.has(set),
        startsSegment: firstSets.has(set),
    }));
    return { points, sessionsPerPoint };
};
