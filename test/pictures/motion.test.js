import { getDistance } from '../../scripts/pictures/drawing/geometry.mjs';
import { POSES } from '../../scripts/pictures/poses/impact.mjs';
import { getSkeleton } from '../../scripts/pictures/rig/keyframes.mjs';
import { listLoopFrames } from '../../scripts/pictures/rig/motion.mjs';
import { PLANTED_FOOT, RELAXED_HAND, STANDING_HIP } from '../../scripts/pictures/rig/stances.mjs';

const PICTURE = {
    start: { position: STANDING_HIP, feet: PLANTED_FOOT, hands: RELAXED_HAND },
    end: { position: [2, 70] },
};

/** Vertical hip movement between consecutive frames, from `start` to `end`. */
const listHipDrops = (motion) => {
    const frames = listLoopFrames({ ...PICTURE, motion });
    const endIndex = frames.findIndex(({ progress }) => progress === 1);
    const heights = frames.slice(0, endIndex + 1).map(({ skeleton }) => skeleton.hip[1]);
    return heights.slice(1).map((height, index) => heights[index] - height);
};

test('an impact is fastest at the landing', () => {
    const drops = listHipDrops('impact');

    expect(drops.at(-1)).toBe(Math.max(...drops));
});

test('a lift is slowest as it reaches the end position', () => {
    const drops = listHipDrops('lift');

    expect(drops.at(-1)).toBeCloseTo(Math.min(...drops));
});

test('a limb moves continuously from bone angles to a position target', () => {
    const target = [30, 120];
    const picture = { ...PICTURE, end: { nearHand: { position: target } } };

    expect(getDistance(getSkeleton(picture, 0.999).near.palm, target)).toBeLessThan(0.5);
});

describe('impact exercises', () => {
    test('the stomp changes feet between landings', () => {
        const frames = listLoopFrames(POSES.stomp);
        const framesBeforeLanding = frames.filter((_, index) => frames[index + 1]?.isLanding);

        const raisedSides = framesBeforeLanding.map(({ skeleton: { near, far } }) =>
            near.ankle[1] > far.ankle[1] ? 'near' : 'far',
        );

        expect(raisedSides).toEqual(['near', 'far']);
    });

    test.each(['low-jump', 'side-to-side-jump'])('%s pauses longest at standing height', (key) => {
        const [longestFrame] = listLoopFrames(POSES[key]).sort((a, b) => b.delayMs - a.delayMs);

        expect(longestFrame.skeleton.hip[1]).toBeCloseTo(STANDING_HIP[1], 0);
    });
});
