import { interpolateNumber } from '../drawing/geometry.mjs';
import { getSkeleton } from './keyframes.mjs';

const easeLinear = (time) => time;
const easeIn = (time) => time ** 2;
const easeOut = (time) => 1 - (1 - time) ** 2;
// Part linear: a pure cosine spends several of the few frames on movements too small to see.
const easeInOut = (time) => interpolateNumber(time, (1 - Math.cos(Math.PI * time)) / 2, 0.6);

/** `phases`, then the same timing from `end` back to `start`. */
const addReturnPhases = (phases) => [...phases, ...phases.map((phase) => ({ ...phase, to: 1 - phase.to }))];

/**
 * The phases of each loop. A phase runs from the progress at which the previous one ended to `to`. `delayMs` is the
 * duration of one frame, and `pauseMs` is added to the first. `isLanding` marks a phase that starts with an impact.
 */
const MOTION_PHASES = {
    lift: [
        { to: 1, frameCount: 14, delayMs: 85, pauseMs: 600, applyEasing: easeInOut },
        { to: 0, frameCount: 14, delayMs: 85, pauseMs: 450, applyEasing: easeInOut },
    ],
    balance: [
        { to: 1, frameCount: 10, delayMs: 110, pauseMs: 600, applyEasing: easeInOut },
        { to: 0, frameCount: 13, delayMs: 190, pauseMs: 2000, applyEasing: easeInOut },
    ],
    impact: [
        { to: 1, frameCount: 6, delayMs: 40, pauseMs: 450, applyEasing: easeIn },
        { to: 0, frameCount: 14, delayMs: 70, pauseMs: 750, applyEasing: easeInOut, isLanding: true },
    ],
    stomp: addReturnPhases([
        { to: 1 / 2, frameCount: 5, delayMs: 45, pauseMs: 350, applyEasing: easeIn },
        { to: 1, frameCount: 9, delayMs: 80, pauseMs: 700, applyEasing: easeInOut, isLanding: true },
    ]),
    jump: [
        { to: 1 / 4, frameCount: 5, delayMs: 85, pauseMs: 1100, applyEasing: easeInOut },
        { to: 1, frameCount: 8, delayMs: 50, pauseMs: 60, applyEasing: easeOut },
        { to: 1 / 4, frameCount: 8, delayMs: 50, pauseMs: 0, applyEasing: easeIn },
        { to: 0, frameCount: 6, delayMs: 85, pauseMs: 200, applyEasing: easeInOut },
    ],
    leap: addReturnPhases([
        { to: 1 / 8, frameCount: 3, delayMs: 90, pauseMs: 800, applyEasing: easeInOut },
        { to: 7 / 8, frameCount: 10, delayMs: 55, pauseMs: 60, applyEasing: easeLinear },
        { to: 1, frameCount: 3, delayMs: 100, pauseMs: 160, applyEasing: easeInOut },
    ]),
    alternate: addReturnPhases([{ to: 1, frameCount: 14, delayMs: 65, pauseMs: 100, applyEasing: easeInOut }]),
    cycle: addReturnPhases([{ to: 1, frameCount: 13, delayMs: 65, pauseMs: 0, applyEasing: easeLinear }]),
};

export const MOTION_TYPES = [...Object.keys(MOTION_PHASES), 'hold'];

export const hasLoop = ({ motion, drawCloseUp }) => motion !== 'hold' && !drawCloseUp;

/**
 * @typedef {object} Frame
 * @property {object} skeleton
 * @property {number} progress 0 at `start`, 1 at `end`.
 * @property {number} floorOffset Centimeters that the floor has scrolled under a walking figure.
 * @property {number} [delayMs]
 * @property {boolean} [isReturning] Whether the figure is moving towards `start`.
 * @property {boolean} [isLanding] Whether this is the moment of an impact.
 */

/** @returns {Frame[]} The two positions of the still: by default, `start` and `end`. */
export const listStillFrames = (picture) =>
    (picture.stillProgress ?? [0, 1]).map((progress) => ({
        skeleton: getSkeleton(picture, progress),
        progress,
        floorOffset: 0,
    }));

const listPhaseFrames = (picture, from, { to, frameCount, delayMs, pauseMs, applyEasing, isLanding = false }) =>
    Array.from({ length: frameCount }, (_, index) => {
        const progress = interpolateNumber(from, to, applyEasing(index / frameCount));
        const isReturning = to < from;
        return {
            skeleton: getSkeleton(picture, progress, isReturning),
            progress,
            isReturning,
            isLanding: isLanding && index === 0,
            delayMs: delayMs + (index === 0 ? pauseMs : 0),
        };
    });

/** @returns {Frame[]} One repetition. */
export const listLoopFrames = (picture) => {
    const { motion = 'lift', strideLength = 0 } = picture;
    const phases = MOTION_PHASES[motion];
    const frames = phases.flatMap((phase, index) => listPhaseFrames(picture, phases.at(index - 1).to, phase));
    return frames.map((frame, index) => ({ ...frame, floorOffset: (strideLength * index) / frames.length }));
};
