import { createTransform } from '../drawing/geometry.mjs';
import { PALETTE, shadeColor, tintColor } from '../drawing/palette.mjs';
import { createLinePath, drawCircle, drawRectangle, fillShaded, strokePath, transformGroup } from '../drawing/svg.mjs';
import { SIDES } from '../rig/skeleton.mjs';

export const MAT_HEIGHT = 1.5;
export const SEAT_HEIGHT = 44;
const CHAIR_BACK_HEIGHT = 92;
const WALL_THICKNESS = 7;

const createLevelSurface = (left, right, y) => [
    [left, y],
    [right, y],
];

export const createMat = ({ left, right }) => ({
    floorHeight: MAT_HEIGHT,
    footprint: [left + 6, right - 10],
    background: drawRectangle(left, -0.8, right - left, MAT_HEIGHT + 0.8, 1, PALETTE.mat),
});

/** `x` is the face of the wall. `facing` is -1 for a wall on the figure's right and 1 for one on her left. */
export const createWall = ({ x, facing = -1, height = 174 }) => {
    const left = facing < 0 ? x : x - WALL_THICKNESS;
    return {
        surfaces: [
            [
                [x, 0],
                [x, height],
            ],
        ],
        solids: [{ left, right: left + WALL_THICKNESS, top: height }],
        footprint: [left + 4, left],
        background: transformGroup(
            { position: [x, 0], flip: -facing },
            drawRectangle(0, 0, WALL_THICKNESS, height, 1, tintColor(PALETTE.wall, 0.3)),
            drawRectangle(0, 0, 1.8, height, 0.6, PALETTE.wall),
            drawRectangle(-1, 0, WALL_THICKNESS + 1, 9, 0.8, PALETTE.wall),
        ),
    };
};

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

/** A kitchen counter. The worktop overhangs the cabinet by 3 cm. */
export const createCounter = ({ left, right = left + 40, height = 90 }) => {
    const width = right - left;
    return {
        surfaces: [createLevelSurface(left, right, height)],
        solids: [{ left: left + 3, right: right - 3, top: height }],
        footprint: [left + 6, right - 10],
        background: [
            drawRectangle(left + 7, 0, width - 14, 10, 0, shadeColor(PALETTE.wall, 0.2)),
            drawRectangle(left + 3, 9, width - 6, height - 12, 1, PALETTE.wall),
            drawRectangle(left + 6, 12, width - 12, height - 35, 1, tintColor(PALETTE.wall, 0.3)),
            drawRectangle(left + 6, height - 20, width - 12, 12, 1, tintColor(PALETTE.wall, 0.3)),
            strokePath(`M${left + width / 2 - 4} ${height - 14}h8M${left + 10} ${height - 29}v-8`, PALETTE.iron, 1.4),
            drawRectangle(left, height - 4.5, width, 4.5, 1.4, PALETTE.wood),
        ],
    };
};

/** An exercise step, or a box when `height` is over 25 cm. */
export const createStep = ({ left, right = left + 40, height = 18 }) => {
    const width = right - left;
    const base =
        height > 25
            ? [
                  drawRectangle(left, 0, width, height - 1, 1.5, PALETTE.wood),
                  drawRectangle(left + width / 2 - 6, height - 15, 12, 4, 2, shadeColor(PALETTE.wood, 0.35)),
              ]
            : [
                  [left + 1, right - 12].map((x) => drawRectangle(x, 0, 11, height - 3, 1.5, PALETTE.iron)),
                  drawRectangle(left, height - 7, width, 6, 1.5, PALETTE.steel),
              ];
    return {
        surfaces: [createLevelSurface(left, right, height)],
        solids: [{ left, right, top: height }],
        footprint: [left + 2, right - 6],
        background: [base, drawRectangle(left, height - 3, width, 3, 1.4, PALETTE.upholstery)],
    };
};

/** `position` is the center. The upper face is a support. */
export const createCushion = ({ position, width = 34, height = 9, angle = 0, layer = 'background' }) => {
    const [x, y] = [width / 2, height / 2];
    const shape = `M${-x} ${y * 0.6}Q0 ${y * 1.6} ${x} ${y * 0.6}Q${x - 1.5} 0 ${x} ${-y * 0.6}Q0 ${-y * 1.3} ${-x} ${-y * 0.6}Q${1.5 - x} 0 ${-x} ${y * 0.6}Z`;
    return {
        surfaces: [createLevelSurface(-x / 2, x / 2, y).map(createTransform(position, angle))],
        [layer]: transformGroup(
            { position, angle },
            strokePath(shape, shadeColor(PALETTE.canvas, 0.13), 1.2),
            fillShaded([shape], PALETTE.canvas, [0, y * 0.8]),
        ),
    };
};

/** A rolled towel seen from its end. `position` is the center. */
export const createRolledTowel = ({ position, radius = 5, layer = 'background' }) => ({
    surfaces: [createLevelSurface(position[0] - 1, position[0] + 1, position[1] + radius)],
    [layer]: transformGroup(
        { position, scale: radius / 5 },
        drawCircle([0, 0], 5, PALETTE.mat),
        strokePath('M0 0A.9 .9 0 0 1 1.6 .4A1.9 1.9 0 0 1-2.1 .4A2.8 2.8 0 0 1 3.4-.6', PALETTE.white, 0.6),
    ),
});

/** A towel pulled taut along `points`. */
export const createTowel = ({ points, layer = 'near', heldBy = SIDES }) => ({
    heldBy,
    [layer]: [
        strokePath(createLinePath(points), PALETTE.mat, 5),
        strokePath(createLinePath(points), PALETTE.white, 0.7, 0.7, '7 4'),
    ],
});
