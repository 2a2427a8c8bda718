import { createRange, rotateVector } from '../drawing/geometry.mjs';
import { PALETTE, shadeColor, tintColor } from '../drawing/palette.mjs';
import { createClosedPath, drawCircle, drawRectangle, strokePath, transformGroup } from '../drawing/svg.mjs';
import { SIDES } from '../rig/skeleton.mjs';
import { SEAT_HEIGHT } from './furniture.mjs';
import { createFrame, createPad, createTube } from './machineParts.mjs';

const drawPlateOutline = (radius) => {
    const rim = createClosedPath(createRange(0, 345, 24).map((angle) => rotateVector([radius - 0.8, 0], angle)));
    return [drawCircle([0, 0], radius, PALETTE.iron, 0.18), strokePath(rim, PALETTE.steel, 1.6)];
};

/**
 * Side view. Only the far plate is solid, so that her posture stays visible. `hasNearPlate` outlines the near one,
 * for lifts in which her legs hide much of the far plate.
 */
export const createBarbell =
    ({ plateRadius = 17, hasNearPlate = false } = {}) =>
    ({ near: { palm } }) => ({
        heldBy: SIDES,
        loads: [{ position: palm, kilograms: 20 }],
        background: [
            drawCircle(palm, plateRadius, PALETTE.iron),
            drawCircle(palm, plateRadius - 2.2, shadeColor(PALETTE.iron, 0.2)),
            drawCircle(palm, plateRadius * 0.4, PALETTE.iron),
        ],
        foreground: [
            hasNearPlate && transformGroup({ position: palm }, drawPlateOutline(plateRadius)),
            drawCircle(palm, 3, shadeColor(PALETTE.iron, 0.3)),
            drawCircle(palm, 2, tintColor(PALETTE.steel, 0.4)),
        ],
    });

/** A rack upright at `x`, seen from the side. Its bar hook and optional safety arm point in the direction of `facing`. */
export const createRack = ({ x, hookHeight, safetyHeight, height, facing = -1 }) => [
    createTube([x + 30 * facing, 2], [x - 12 * facing, 2]),
    createFrame({ points: [3, height].map((y) => [x, y]), width: 6 }),
    {
        background: transformGroup(
            { position: [x, 0], flip: facing },
            strokePath(`M0 40V${height - 4}`, shadeColor(PALETTE.iron, 0.2), 1.5, 1, '0.01 8'),
            strokePath(`M3 ${hookHeight + 6}V${hookHeight - 3}H10l2 4`, PALETTE.iron, 2.4),
            safetyHeight && strokePath(`M3 ${safetyHeight - 10}l12 10M3 ${safetyHeight}H52l2 3`, PALETTE.iron, 3),
        ),
    },
];

const createBenchLeg = (x, height) => [createTube([x, height - 6], [x, 2]), createTube([x - 6, 2], [x + 6, 2])];

/** A flat bench: about 100 cm from `left` to `right` seen from the side, or 30 cm seen from its end. */
export const createBench = ({ left, right, height = SEAT_HEIGHT }) => {
    const legInset = Math.min(14, (right - left) / 4);
    return [
        createBenchLeg(left + legInset, height),
        createBenchLeg(right - legInset, height),
        createTube([left + legInset, height - 9], [right - legInset, height - 9]),
        createPad({ from: [left, height], to: [right, height] }),
    ];
};

/** An exercise step that she stands astride, so it is drawn between her legs and supports nothing. */
export const createStraddledStep = ({ left, right, height }) => ({
    footprint: [left + 2, right - 6],
    betweenLegs: [
        [left + 1, right - 12].map((x) => drawRectangle(x, 0, 11, height - 3, 1.5, PALETTE.iron)),
        drawRectangle(left, height - 7, right - left, 6, 1.5, PALETTE.steel),
        drawRectangle(left, height - 3, right - left, 3, 1.4, PALETTE.upholstery),
    ],
});
