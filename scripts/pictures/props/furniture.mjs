import { PALETTE, shadeColor, tintColor } from '../drawing/palette.mjs';
import { drawRectangle, strokePath, transformGroup } from '../drawing/svg.mjs';
import { createLevelSurface } from '../rig/environment.mjs';
import { createWall } from './room.mjs';

export const SEAT_HEIGHT = 44;
export const TABLE_HEIGHT = 80;
const CHAIR_BACK_HEIGHT = 92;
const CUSHION = { width: 38, height: 6.5 };

/** Side view. `x` is the chair's back; the seat extends 42 cm in the direction of `facing`. */
export const createChair = ({ x, facing = 1 }) => ({
    surfaces: [
        createLevelSurface(x, x + 42 * facing, SEAT_HEIGHT),
        createLevelSurface(x - 6 * facing, x - 2 * facing, CHAIR_BACK_HEIGHT),
    ],
    footprint: [x, x + 36 * facing],
    background: transformGroup(
        { position: [x, 0], flip: facing },
        strokePath('M6 41L3 1.4M33 41L35 1.4M1 19H38', shadeColor(PALETTE.wood, 0.22), 2.4),
        strokePath(`M-3 1.6L1 42Q1 62-4 ${CHAIR_BACK_HEIGHT - 1.6}M38 41L40 1.6`, PALETTE.wood, 3.2),
        strokePath(`M-.2 70L-3.6 ${CHAIR_BACK_HEIGHT - 2.5}`, shadeColor(PALETTE.wood, 0.12), 5),
        drawRectangle(-1, SEAT_HEIGHT - 4.4, 43, 4.4, 2, shadeColor(PALETTE.wood, 0.12)),
    ),
});

/** Side view: a chair that she stands alongside. Her legs pass in front of the seat, so only the back is a support. */
export const createChairAlongside = ({ x }) => {
    const chair = createChair({ x, facing: -1 });
    return { ...chair, surfaces: chair.surfaces.filter(([[, y]]) => y > SEAT_HEIGHT) };
};

const createFirmCushion = (left, bottom) => {
    const { width, height } = CUSHION;
    return {
        // The front edge is not declared: it compresses under the thighs.
        surfaces: [createLevelSurface(left, left + width - 6, bottom + height)],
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

/** Front view, centered on `x`. */
export const createFrontChair = ({ x }) => ({
    // Only the middle of the seat is declared: the legs pass in front of the rest.
    surfaces: [createLevelSurface(x - 4, x + 4, SEAT_HEIGHT)],
    footprint: [x - 20, x + 20],
    background: transformGroup(
        { position: [x, 0] },
        strokePath(
            `M-18 1.4L-20 ${CHAIR_BACK_HEIGHT - 3}M18 1.4L20 ${CHAIR_BACK_HEIGHT - 3}M-21 19H21M-19 66H19`,
            shadeColor(PALETTE.wood, 0.22),
            2.6,
        ),
        strokePath('M-22.5 1.6L-21 42M22.5 1.6L21 42', PALETTE.wood, 3.2),
        drawRectangle(-23, CHAIR_BACK_HEIGHT - 12, 46, 12, 3, PALETTE.wood),
        drawRectangle(-24, SEAT_HEIGHT - 4.4, 48, 4.4, 2, shadeColor(PALETTE.wood, 0.12)),
    ),
});

export const createTable = ({ left, right }) => ({
    surfaces: [createLevelSurface(left, right, TABLE_HEIGHT)],
    footprint: [left + 4, right - 8],
    background: [
        drawRectangle(left + 5, TABLE_HEIGHT - 11, right - left - 10, 8, 0, shadeColor(PALETTE.wood, 0.22)),
        [left + 4, right - 8].map((x) => drawRectangle(x, 0, 4, TABLE_HEIGHT - 2, 1.2, shadeColor(PALETTE.wood, 0.1))),
        drawRectangle(left, TABLE_HEIGHT - 4, right - left, 4, 1.4, PALETTE.wood),
    ],
});
