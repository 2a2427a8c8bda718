import { interpolateNumber } from '../drawing/geometry.mjs';
import { getSkeleton } from './keyframes.mjs';

const easeLinear = (time) => time;
const easeIn = (time) => time ** 2;
const easeOut = (time) => 1 - (1 - time) ** 2;
// Part linear: a pure cosine spends several of the few frames on movements too small to see.
const easeInOut = (time) => interpolateNumber(time, (1 - Math.cos(Math.PI * time)) / 2, 0.6);

/**
 * The two phases of each loop: `start` to `end`, then back. `delayMs` is the duration of one frame, and `pauseMs`
 * is added to the first frame of the phase.
 */
const MOTION_PHASES = {
    lift: [
        { frameCount: 14, delayMs: 85, pauseMs: 600, applyEasing: easeInOut },
        { frameCount: 14, delayMs: 85, pauseMs: 450, applyEasing: easeInOut },
    ],
    balance: [
        { frameCount: 10, delayMs: 110, pauseMs: 600, applyEasing: easeInOut },
        { frameCount: 13, delayMs: 190, pauseMs: 2000, applyEasing: easeInOut },
    ],
    impact: [
        { frameCount: 6, delayMs: 40, pauseMs: 450, applyEasing: easeIn },
        { frameCount: 14, delayMs: 70, pauseMs: 750, applyEasing: easeInOut },
    ],
    jump: [
        { frameCount: 10, delayMs: 45, pauseMs: 900, applyEasing: easeOut },
        { frameCount: 10, delayMs: 40, pauseMs: 0, applyEasing: easeIn },
    ],
    leap: [
        { frameCount: 12, delayMs: 50, pauseMs: 700, applyEasing: easeLinear },
        { frameCount: 12, delayMs: 50, pauseMs: 700, applyEasing: easeLinear },
    ],
    alternate: [
        { frameCount: 14, delayMs: 65, pauseMs: 100, applyEasing: easeInOut },
        { frameCount: 14, delayMs: 65, pauseMs: 100, applyEasing: easeInOut },
    ],
    cycle: [
        { frameCount: 13, delayMs: 65, pauseMs: 0, applyEasing: easeLinear },
        { frameCount: 13, delayMs: 65, pauseMs: 0, applyEasing: easeLinear },
    ],
};

export const MOTION_TYPES = [...Object.keys(MOTION_PHASES), 'hold'];

export const hasLoop = ({ motion, drawCloseUp }) => motion !== 'hold' && !drawCloseUp;

/**
 * @typedef {object} Frame
 * @property {object} skeleton
 * @property {number} progress 0 at `start`, 1 at `end`.
 * @property {number} floorOffset Centimeters that the floor has scrolled under a walking figure.
 * @property {number} [delayMs]
 */

/** @returns {Frame[]} The two positions of the still: by default, `start` and `end`. */
export const listStillFrames = (picture) =>
    (picture.stillProgress ?? [0, 1]).map((progress) => ({
        skeleton: getSkeleton(picture, progress),
        progress,
        floorOffset: 0,
    }));

const listPhaseFrames = (picture, { frameCount, delayMs, pauseMs, applyEasing }, isReturning) =>
    Array.from({ length: frameCount }, (_, index) => {
        const amount = applyEasing(index / frameCount);
        const progress = isReturning ? 1 - amount : amount;
        return {
            skeleton: getSkeleton(picture, progress, isReturning),
            progress,
            delayMs: delayMs + (index === 0 ? pauseMs : 0),
        };
    });

/** @returns {Frame[]} One repetition. */
export const listLoopFrames = (picture) => {
    const { motion = 'lift', strideLength = 0 } = picture;
    const [outwardPhase, returnPhase] = MOTION_PHASES[motion];
    const frames = [...listPhaseFrames(picture, outwardPhase, false), ...listPhaseFrames(picture, returnPhase, true)];
    return frames.map((frame, index) => ({ ...frame, floorOffset: (strideLength * index) / frames.length }));
};
