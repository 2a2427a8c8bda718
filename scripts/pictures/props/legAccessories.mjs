import { addVectors, interpolatePoint } from '../drawing/geometry.mjs';
import { FAR_SHADE, PALETTE, shadeColor, tintColor } from '../drawing/palette.mjs';
import { createLinePath, drawCircle, drawRectangle, strokePath, transformGroup } from '../drawing/svg.mjs';
import { SIDES } from '../rig/skeleton.mjs';
import { drawBand } from './bands.mjs';
import { MAT_HEIGHT, SEAT_HEIGHT, createChair, createStep, createWall } from './home.mjs';
import { drawDumbbell, drawDumbbellEnd } from './weights.mjs';

const CUSHION = { width: 38, height: 6.5 };
export const STAIR = Object.freeze({ rise: 18, run: 32, railHeight: 92 });

const createFirmCushion = (left, bottom) => {
    const { width, height } = CUSHION;
    return {
        // The front edge is not declared: it compresses under the thighs.
        surfaces: [[left, left + width - 6].map((x) => [x, bottom + height])],
        background: [
            drawRectangle(left, bottom, width, height, 3, shadeColor(PALETTE.mat, 0.2)),
            drawRectangle(left + 0.5, bottom + 1.4, width - 1, height - 1.4, 2.6, PALETTE.mat),
            strokePath(`M${left + 3} ${bottom + height / 2}h${width - 6}`, tintColor(PALETTE.mat, 0.5), 0.6),
        ],
    };
};

/** A chair backed against a wall, with `cushionCount` firm cushions on its seat. `x` is as for `createChair`. */
export const createChairAtWall = ({ x, cushionCount = 0 }) => [
    createWall({ x: x - 6.2, facing: 1, height: 164 }),
    createChair({ x }),
    Array.from({ length: cushionCount }, (_, index) => createFirmCushion(x + 3, SEAT_HEIGHT + index * CUSHION.height)),
];

/** The bottom two stairs, rising to the right from `left`, with a handrail on the far side. */
export const createStairs = ({ left }) => {
    const { rise, run, railHeight } = STAIR;
    const right = left + 2 * run;
    const getRailPoint = (offset) => [left + offset, railHeight + (offset * rise) / run];
    const drawPost = (offset, color, width) =>
        strokePath(createLinePath([[left + offset, rise], getRailPoint(offset)]), color, width);
    const rail = [getRailPoint(4), getRailPoint(2 * run - 2)];
    const treads = [0, 1].map((index) => {
        const [x, top] = [left + index * run, (index + 1) * rise];
        return {
            surfaces: [[x, right].map((edge) => [edge, top])],
            solids: [{ left: x, right, top }],
            background: [
                drawRectangle(x, 0, right - x, top - 1, 0, PALETTE.wall),
                drawRectangle(x - 1, top - 3.4, run + 1, 3.4, 1.2, PALETTE.wood),
            ],
        };
    });
    const banister = {
        heldBy: ['far'],
        footprint: [left, right - 6],
        background: [
            [22, 40, 57].map((offset) => drawPost(offset, tintColor(PALETTE.wall, 0.2), 1.8)),
            drawPost(4, PALETTE.wood, 4),
            strokePath(createLinePath(rail), PALETTE.wood, 3.8),
            drawCircle(rail[0], 3.2, PALETTE.wood),
        ],
    };
    return [banister, treads];
};

/** A step that she stands astride, so it is drawn between her legs and supports nothing. Options as for `createStep`. */
export const createStraddledStep = (options) => {
    const { background, footprint } = createStep(options);
    return { footprint, betweenLegs: background };
};

/** One upright dumbbell that hangs between the legs from both hands. Its base is 24 cm below the palms. */
export const createHangingDumbbell =
    () =>
    ({ near }) => {
        const position = addVectors(near.palm, [0, -10.7]);
        return { heldBy: SIDES, loads: [{ position, kilograms: 10 }], betweenLegs: drawDumbbell(position, 90) };
    };

/** A dumbbell across the hips of a supine figure, on a folded towel. Its far head is offset so that both show. */
export const createHipDumbbell =
    () =>
    ({ transformTorsoPoint, lean }) => {
        const nearHead = transformTorsoPoint([19.5, 3]);
        const farHead = transformTorsoPoint([19.5, -9.5]);
        return {
            heldBy: SIDES,
            loads: [{ position: nearHead, kilograms: 6 }],
            overTorso: [
                transformGroup(
                    { position: transformTorsoPoint([9.2, -3]), angle: -lean - 90 },
                    drawRectangle(-12, 0, 24, 5, 2.4, PALETTE.mat),
                    strokePath('M-11 2.5H9', PALETTE.white, 0.6),
                ),
                drawDumbbellEnd(farHead, shadeColor(PALETTE.iron, FAR_SHADE)),
                strokePath(createLinePath([nearHead, farHead]), tintColor(PALETTE.iron, 0.45), 2.6),
                drawDumbbellEnd(nearHead, PALETTE.iron),
            ],
        };
    };

/** A long band across the hips of a supine figure, pinned to the mat under her forearm. */
export const createHipBand =
    () =>
    ({ transformTorsoPoint, near }) => {
        const [pinX] = interpolatePoint(near.elbow, near.wrist, 0.6);
        const points = [transformTorsoPoint([10.5, 2]), [pinX, MAT_HEIGHT + 0.4], [pinX - 10, MAT_HEIGHT + 0.4]];
        return { overTorso: drawBand(points, PALETTE.band, 2.6) };
    };
