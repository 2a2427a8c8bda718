import { PLANTED_FOOT } from './stances.mjs';

const STRIDE_LENGTH = 104;

// One foot at each tenth of the gait cycle, from heel strike. In stance it moves back at the speed of the floor.
const STANCE_PITCHES = [-14, 0, 0, 0, 6, 22, 48];
const WALK_FEET = [
    ...STANCE_PITCHES.map((pitch, index) => ({ position: [22 - (STRIDE_LENGTH * index) / 10, 0], pitch })),
    { position: [-30, 4], pitch: 48 },
    { position: [-6, 3], pitch: 18 },
    { position: [18, 2.5], pitch: -6 },
];
const WALK_HIP_HEIGHTS = [84.8, 85.2, 86.1, 85.7, 85.1];

/**
 * The keyframes of a side-view walk, to spread into a picture. `upperBody` sets the hands and the lean.
 * The figure stays centered while marks on the floor scroll by `strideLength`.
 */
export const createWalk = (upperBody) => {
    const stepKeyframeCount = WALK_HIP_HEIGHTS.length;
    const keyframes = WALK_FEET.map((nearFoot, index) => ({
        position: [0, WALK_HIP_HEIGHTS[index % stepKeyframeCount]],
        nearFoot,
        farFoot: WALK_FEET[(index + stepKeyframeCount) % WALK_FEET.length],
    }));
    return {
        motion: 'cycle',
        isDynamic: true,
        strideLength: STRIDE_LENGTH,
        start: { lean: 2, ...upperBody, ...keyframes[0] },
        via: keyframes.slice(1, stepKeyframeCount),
        end: keyframes[stepKeyframeCount],
        viaReturn: keyframes.slice(stepKeyframeCount + 1),
    };
};

/**
 * The keyframes of a side-view march on the spot, to spread into a picture: near knee up, then far knee up.
 * `upperBody` applies throughout; `midway` and `end` override it, for an arm swing.
 */
export const createMarch = (upperBody, { footHeight = 28, midway = {}, end = {} } = {}) => {
    const raisedFoot = { position: [22, footHeight], pitch: 18 };
    const farPlantedFoot = { position: [3, 0] };
    return {
        motion: 'alternate',
        isDynamic: true,
        start: { position: [2, 86.2], ...upperBody, nearFoot: raisedFoot, farFoot: farPlantedFoot },
        via: [{ ...midway, nearFoot: PLANTED_FOOT }],
        end: { ...end, nearFoot: PLANTED_FOOT, farFoot: raisedFoot },
    };
};
