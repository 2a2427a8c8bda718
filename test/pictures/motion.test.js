import { getDistance } from '../../scripts/pictures/drawing/geometry.mjs';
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
