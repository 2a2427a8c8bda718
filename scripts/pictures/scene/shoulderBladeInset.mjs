import { PALETTE, shadeColor, tintColor } from '../drawing/palette.mjs';
import { clipGroup, fillPath, strokePath, transformGroup } from '../drawing/svg.mjs';

const OUTLINE = 'M-24 0A24 24 0 0 0 24 0A24 24 0 0 0-24 0Z';

const drawBackHalf = ({ skin, top, hair }) => [
    strokePath('M17.5-6L19-24', skin, 6.5),
    fillPath('M-.2 16H3.6Q3.6 10 7 8H-.2Z', skin),
    fillPath('M-.2 26H6Q9.4 19 8 13.4Q4 12-.2 12.2Z', hair.color),
    strokePath('M2 24Q3 19 2.6 14M5 23Q6.4 19 5.8 14.6', hair.streak, 0.5),
    fillPath('M-.2 8.4Q3 8.4 5.4 9.6L15 6.4Q20.6 4.4 21.4-8L14.4-9.4L13-25H-.2Z', top),
    fillPath('M3 2.6Q7 4.4 12 2.8Q11-6 5-11.4Q2-6 3 2.6Z', shadeColor(top, 0.28)),
    strokePath('M14-2.4H5.4M8.2 .4L5.4-2.4L8.2-5.2', PALETTE.white, 1.4),
];

/** A round rear view of the upper back of `woman`, with arrows that bring the shoulder blades together. */
export const drawShoulderBladeInset = (position, woman) =>
    transformGroup(
        { position },
        fillPath(OUTLINE, tintColor(PALETTE.mat, 0.85)),
        clipGroup(
            [OUTLINE],
            [1, -1].map((flip) => transformGroup({ flip }, drawBackHalf(woman))),
        ),
        strokePath(OUTLINE, PALETTE.cue, 1.2),
    );
