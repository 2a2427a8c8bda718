/** Caches a one-argument function by its argument. Files repeat their dates and names on every row. */
export const memoize = (compute) => {
    const cache = new Map();
    return (key) => {
        if (!cache.has(key)) cache.set(key, compute(key));
        return cache.get(key);
    };
};
