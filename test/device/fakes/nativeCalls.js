/** The error with which a native module rejects a promise. */
export const createNativeError = (code) => Object.assign(new Error(`Native call failed with ${code}`), { code });

export const createPendingPromise = () => new Promise(() => {});

export const USER_DELAY_MS = 10 * 60 * 1000;

/** Delays the next call of `mockFunction` by USER_DELAY_MS, like a system prompt that stays open. */
export const delayNextCall = (mockFunction) => {
    const implementation = mockFunction.getMockImplementation();
    mockFunction.mockImplementationOnce(async (...args) => {
        await new Promise((resolve) => setTimeout(resolve, USER_DELAY_MS));
        return implementation(...args);
    });
};

/** Advances Jest's fake timers by `durationMs`, and settles as `promise` does. */
export const settleAfter = async (promise, durationMs) => {
    const [result] = await Promise.all([promise, jest.advanceTimersByTimeAsync(durationMs)]);
    return result;
};
