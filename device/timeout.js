export const QUERY_TIMEOUT_MS = 15000;

export class TimeoutError extends Error {
    name = 'TimeoutError';
}

/** Rejects with a TimeoutError unless `query` settles in time. Not for a call that waits for user input. */
export const withTimeout = (query) => {
    let timer;
    const timeout = new Promise((_, reject) => {
        timer = setTimeout(() => reject(new TimeoutError(`Query exceeded ${QUERY_TIMEOUT_MS} ms`)), QUERY_TIMEOUT_MS);
    });
    return Promise.race([query, timeout]).finally(() => clearTimeout(timer));
};
