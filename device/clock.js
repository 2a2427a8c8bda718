/** @type {import('../services/services').Clock} */
export const clock = { now: () => new Date() };
