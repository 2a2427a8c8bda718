import { addSeconds } from 'date-fns/addSeconds';
import { isExerciseFinished } from './sets';

export const REST_SECONDS = { warmUp: 0, impact: 30, lift: 90, coolDown: 0 };
const REST_EXTENSION_SECONDS = 30;

/** Time to get into position before a timed set starts. */
const COUNT_IN_SECONDS = 5;

const createTimer = (kind, start, seconds) => ({
    kind,
    startedAt: start.toISOString(),
    endsAt: addSeconds(start, seconds).toISOString(),
});

/** The rest after a set of `block`, or null when no impact or lift set is left to rest for. */
export const createRestTimer = (exercises, block, now) => {
    const hasWorkLeft = exercises.some((exercise) => REST_SECONDS[exercise.block] > 0 && !isExerciseFinished(exercise));
    return hasWorkLeft && REST_SECONDS[block] > 0 ? createTimer('rest', now, REST_SECONDS[block]) : null;
};

export const createSetTimer = (seconds, now) => createTimer('set', addSeconds(now, COUNT_IN_SECONDS), seconds);

export const extendTimer = (timer) => ({
    ...timer,
    endsAt: addSeconds(new Date(timer.endsAt), REST_EXTENSION_SECONDS).toISOString(),
});
