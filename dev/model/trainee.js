import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { listSets, suggestEffort } from '../../training/session/sets';

// A model of a trainee, not a trial. Capacity is the load at which she can do no rep.

const DAILY_VARIATION = 0.035;
const GAIN_RANGE = [0.35, 0.75];
const GROWTH_TIME_CONSTANT_SESSIONS = 35;
const EASY_SPARE_REPS = 5;

export const createRandom = (seed) => {
    const generator = mersenne(seed);
    const drawUniform = (min, max) => min + (max - min) * uniformFloat64(generator);
    // The sum of three uniform values on [-1, 1] is close to normal, with a standard deviation of 1.
    const drawNormal = () => drawUniform(-1, 1) + drawUniform(-1, 1) + drawUniform(-1, 1);
    return { drawUniform, drawNormal };
};

/** Returns a function that gives one lift's capacity in each successive session. */
export const createCapacityModel = (initialCapacity, random) => {
    const maxGain = random.drawUniform(...GAIN_RANGE);
    let sessionCount = 0;
    return () => {
        const gain = maxGain * (1 - Math.exp(-sessionCount / GROWTH_TIME_CONSTANT_SESSIONS));
        sessionCount += 1;
        return initialCapacity * (1 + gain) * (1 + DAILY_VARIATION * random.drawNormal());
    };
};

const rateEffort = (spareReps) => {
    if (spareReps <= 0) return 'hard';
    return spareReps >= EASY_SPARE_REPS ? 'easy' : 'right';
};

/**
 * Does every set of `sessionExercise`. A trainee who doesn't rate keeps only the Hard that the app preselects.
 * @returns {{sets: object[], lastSetSpareReps: number}} Negative spare reps mean that she could not finish.
 */
export const performLift = (sessionExercise, { capacity, isRating }) => {
    const firstSetMaxReps = Math.floor(30 * (capacity / sessionExercise.targetLoad - 1));
    const getMaxReps = (setNo) => Math.max(0, firstSetMaxReps - (setNo - 1));

    const sets = listSets(sessionExercise).map((set) => {
        const maxReps = getMaxReps(set.setNo);
        const reps = Math.min(set.reps, maxReps);
        const effort = isRating ? rateEffort(maxReps - set.reps) : suggestEffort(sessionExercise, set, reps);
        return { ...set, reps, effort, done: true };
    });
    return { sets, lastSetSpareReps: getMaxReps(sets.length) - sessionExercise.reps };
};
