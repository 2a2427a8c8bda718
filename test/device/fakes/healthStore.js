/**
 * The state behind the HealthKit and Health Connect fakes. A walk is `{time, stepsBySource}`; like both real stores,
 * an aggregate counts only its highest-priority source, the first.
 */
export const healthStore = {};

export const resetHealthStore = () =>
    Object.assign(healthStore, {
        availability: 'available',
        acceptsPrompt: true,
        isPermitted: false,
        isInitialized: false,
        promptCount: 0,
        walks: [],
    });

export const showPermissionPrompt = () => {
    healthStore.promptCount += 1;
    healthStore.isPermitted = healthStore.acceptsPrompt;
};

const aggregateSteps = (start, end) =>
    healthStore.walks
        .filter(({ time }) => time >= start && time < end)
        .reduce((total, { stepsBySource }) => total + Object.values(stepsBySource)[0], 0);

/** Splits a range into consecutive `{start, end, steps}` buckets, anchored at `rangeStart`. */
export const createBuckets = (rangeStart, rangeEnd, getNextStart) => {
    const buckets = [];
    for (let start = rangeStart; start < rangeEnd; start = getNextStart(start)) {
        const end = new Date(Math.min(getNextStart(start), rangeEnd));
        buckets.push({ start, end, steps: aggregateSteps(start, end) });
    }
    return buckets;
};
