import { addVectors, createTransform, getHeading, getPlanarDistance, interpolatePoint } from '../drawing/geometry.mjs';
import { PALETTE, shadeColor, tintColor } from '../drawing/palette.mjs';
import { createLinePath, drawCircle, drawRectangle, strokePath, transformGroup } from '../drawing/svg.mjs';
import { SIDES } from '../rig/skeleton.mjs';
import { SEAT_HEIGHT } from './furniture.mjs';
import {
    TOWER_WIDTH,
    createCable,
    createFootplate,
    createHandle,
    createLever,
    createPad,
    createPulley,
    createRoller,
    createTower,
    createTube,
} from './machineParts.mjs';

// Side views. A seated machine expects the hip at x = 0.

/** The selected plates stay this far above the rest at the start of a repetition. */
const STACK_CLEARANCE = 3;

/** `travel` is the distance that the handle has moved from its start. */
const getStackLift = (travel) => STACK_CLEARANCE + travel / 2;

const createSeat = () => [
    createTube([8, 2], [8, SEAT_HEIGHT - 5]),
    createPad({ from: [-13, SEAT_HEIGHT], to: [27, SEAT_HEIGHT] }),
];

/** A seat whose backrest follows the torso and is braced against the upright at `uprightX`. */
const createSeatWithBackrest = ({ transformTorsoPoint }, uprightX) => {
    const braces = [12, 36].map((y) => transformTorsoPoint([-14, y]));
    return [
        createTube([uprightX, 2], [22, 2]),
        braces.map((brace) => createTube(brace, [uprightX, brace[1]])),
        createSeat(),
        createPad({ from: transformTorsoPoint([-9.6, 54]), to: transformTorsoPoint([-10.6, -4]) }),
    ];
};

/** Upright handles on a lever that hangs from an overhead pivot. `startX` is the palm's x at the start. */
export const createChestPressMachine =
    ({ startX }) =>
    (skeleton) => {
        const { palm } = skeleton.near;
        const [uprightX, pivot] = [-32, [34, 152]];
        return [
            createTower({ left: uprightX - TOWER_WIDTH, height: pivot[1], lift: getStackLift(palm[0] - startX) }),
            createTube([uprightX, pivot[1]], pivot),
            createTube([uprightX, pivot[1] - 18], [uprightX + 18, pivot[1]]),
            createSeatWithBackrest(skeleton, uprightX),
            createLever({ pivot, end: addVectors(palm, [0, 10]), layer: 'overTorso' }),
            createHandle({ position: palm, length: 22 }),
        ];
    };

/** Handles on a lever that pivots behind the backrest. `startY` is the palm's y at the start. */
export const createShoulderPressMachine =
    ({ startY }) =>
    (skeleton) => {
        const { palm } = skeleton.near;
        const uprightX = -38;
        const pivot = [uprightX - TOWER_WIDTH / 2, 110];
        const angle = getHeading(pivot, palm) - 100;
        const [leverEnd, handleEnd] = [
            [12, -12],
            [12, 0],
        ].map(createTransform(palm, angle));
        return [
            createTower({ left: uprightX - TOWER_WIDTH, height: pivot[1], lift: getStackLift(palm[1] - startY) }),
            createSeatWithBackrest(skeleton, uprightX),
            createLever({ pivot, end: leverEnd }),
            { background: strokePath(createLinePath([leverEnd, handleEnd, palm]), PALETTE.iron, 3.4) },
            createHandle({ position: palm, angle }),
        ];
    };

/** The bar runs through both palms, so offset the far hand to show it obliquely. */
const createPulldownBar = ({ near, far }) => {
    const getBarPoint = (fraction, drop = 0) => addVectors(interpolatePoint(near.palm, far.palm, fraction), [0, -drop]);
    const drawBarHalf = (points) => strokePath(createLinePath(points), PALETTE.iron, 2.6);
    return {
        heldBy: SIDES,
        far: drawBarHalf([getBarPoint(0.5), getBarPoint(1.25), getBarPoint(1.45, 3)]),
        near: drawBarHalf([getBarPoint(0.5), getBarPoint(-0.25), getBarPoint(-0.45, 3)]),
    };
};

/** `startY` is the near palm's y at the start. */
export const createPulldownMachine =
    ({ startY }) =>
    (skeleton) => {
        const { near, far } = skeleton;
        const [uprightX, height] = [58, 180];
        const pulley = [9, height - 3];
        const roller = addVectors(near.knee, [-9, 11.5]);
        return [
            createTower({ left: uprightX, height, lift: getStackLift(startY - near.palm[1]) }),
            createTube([pulley[0], height], [uprightX, height]),
            createTube([uprightX - 18, height], [uprightX, height - 18]),
            createTube([-10, 2], [uprightX, 2]),
            createTube([8, 30], [roller[0], 30], roller),
            createSeat(),
            createRoller({ position: roller }),
            createCable({ points: [addVectors(pulley, [-3, 0]), interpolatePoint(near.palm, far.palm, 0.5)] }),
            createPulley({ position: pulley }),
            createPulldownBar(skeleton),
        ];
    };

/** A low bench with footplates and a narrow handle. `startX` is the palm's x at the start. */
export const createSeatedRowMachine =
    ({ benchHeight, startX }) =>
    ({ near: { palm, heel, ball } }) => {
        const uprightX = 80;
        const pulley = [uprightX - 1, 72];
        const transformHandlePoint = createTransform(palm, getHeading(palm, pulley) - 90);
        const [top, bottom, apex] = [
            transformHandlePoint([0, 7]),
            transformHandlePoint([0, -7]),
            transformHandlePoint([14, 0]),
        ];
        const getSolePoint = (fraction) => interpolatePoint(heel, ball, fraction);
        return [
            createTower({ left: uprightX, height: 118, lift: getStackLift(startX - palm[0]) }),
            createTube([-8, 2], [uprightX, 2]),
            [-6, 26].map((x) => createTube([x, 2], [x, benchHeight - 5])),
            createPad({ from: [-15, benchHeight], to: [38, benchHeight] }),
            createTube(addVectors(getSolePoint(0.5), [3, -1]), [uprightX, 10]),
            createFootplate({ from: getSolePoint(-0.3), to: getSolePoint(1.6) }),
            createCable({ points: [pulley, apex], layer: 'overTorso' }),
            createPulley({ position: pulley, layer: 'overTorso' }),
            { heldBy: SIDES, near: strokePath(`${createLinePath([top, bottom, apex])}Z`, PALETTE.iron, 2) },
        ];
    };

/** A cable from `pulley` to a padded cuff just above the near elbow. `startLength` is its length at the start. */
export const createCuffCableMachine =
    ({ pulley, startLength }) =>
    ({ near: { shoulder, elbow } }) => {
        const cuff = { position: interpolatePoint(shoulder, elbow, 0.72), angle: getHeading(shoulder, elbow) };
        const ring = createTransform(cuff.position, cuff.angle)([6, 0]);
        const uprightX = pulley[0] + 4;
        return [
            createTower({
                left: uprightX,
                height: 174,
                lift: getStackLift(getPlanarDistance(pulley, ring) - startLength),
            }),
            { background: drawRectangle(uprightX - 3.5, pulley[1] - 8, 7, 16, 1.5, PALETTE.iron) },
            createCable({ points: [pulley, ring], layer: 'foreground' }),
            createPulley({ position: pulley, layer: 'foreground' }),
            {
                foreground: transformGroup(
                    cuff,
                    drawCircle([6, 0], 1.8, tintColor(PALETTE.steel, 0.4)),
                    drawRectangle(-5.2, -3.6, 10.4, 7.2, 1.6, shadeColor(PALETTE.iron, 0.35)),
                    drawRectangle(-5.2, -1, 10.4, 2, 0, PALETTE.steel),
                ),
            },
        ];
    };
