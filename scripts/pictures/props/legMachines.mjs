import { addVectors, createTransform, getDistance, interpolatePoint } from '../drawing/geometry.mjs';
import { PALETTE, shadeColor, tintColor } from '../drawing/palette.mjs';
import { createCurvePath, createLinePath, drawCircle, strokePath } from '../drawing/svg.mjs';
import { SIDES } from '../rig/skeleton.mjs';
import {
    TOWER_WIDTH,
    createCable,
    createFootplate,
    createFrame,
    createHandle,
    createLever,
    createPad,
    createPulley,
    createTower,
    createTube,
} from './machineParts.mjs';

const ROPE_LENGTH = 34;
/** The pose that fits `createLegPress`. `handleOffset` is relative to the hip. */
export const LEG_PRESS = Object.freeze({ hipHeight: 56, lean: -20, plateAngle: 76, handleOffset: [16, -3] });
/** Center of the footplate's face while the stack is at rest. */
const PLATE_REST_CENTER = [64, 65];

const createLegPressSeat = ({ hip, transformTorsoPoint }) => {
    const [x, y] = hip;
    const handle = addVectors(hip, LEG_PRESS.handleOffset);
    return [
        createTube([x - 26, 2], [x - 26, 24]),
        createFrame({
            points: [
                [x - 30, 24],
                [24, 24],
            ],
            width: 6,
        }),
        { background: strokePath(`M20 24H${x - 28}`, shadeColor(PALETTE.iron, 0.2), 1.8, 1, '0.01 6') },
        createTube(transformTorsoPoint([-20, 36]), [x - 18, 29], [x + 6, 29], [x + 6, y - 15]),
        createPad({ from: transformTorsoPoint([-10.5, 56]), to: transformTorsoPoint([-13, -9]) }),
        createPad({ from: [x - 12, y - 11.5], to: [x + 20, y - 9] }),
        createFrame({ points: [[x + 2, y - 17], addVectors(handle, [-7, -2])], width: 2.6, layer: 'overTorso' }),
        createHandle({ position: handle, angle: 16 }),
    ];
};

/**
 * A seated leg press whose footplate swings on two parallel arms. The seat follows the hip. `heelOffset` is the
 * distance along the plate from its center to the heel; negative is lower.
 */
export const createLegPress =
    ({ heelOffset }) =>
    (skeleton) => {
        const center = createTransform(skeleton.near.heel, LEG_PRESS.plateAngle)([-heelOffset, 0]);
        const transformPlatePoint = createTransform(center, LEG_PRESS.plateAngle);
        const travel = Math.max(0, center[0] - PLATE_REST_CENTER[0]);
        const armEnds = [4, 12].map((x) => addVectors(center, [x, -6]));
        return [
            createTower({ left: 25, height: 104, lift: travel * 0.45 }),
            createTube([skeleton.hip[0] - 27, 2], [74, 2]),
            createLegPressSeat(skeleton),
            armEnds.map((end, index) => createLever({ pivot: [64 + 8 * index, 6], end })),
            createTube(...armEnds, transformPlatePoint([12, -4])),
            createFootplate({ from: transformPlatePoint([-24, 0]), to: transformPlatePoint([24, 0]), thickness: 5 }),
        ];
    };

/** The heel position on the leg press plate after `travel` centimeters. `heelOffset` is as for `createLegPress`. */
export const getLegPressHeel = (heelOffset, travel) =>
    createTransform(addVectors(PLATE_REST_CENTER, [travel, 0]), LEG_PRESS.plateAngle)([heelOffset, 0]);

/** The back pad's axle, in the world and in torso coordinates, and the height of the footplate. */
export const HIP_THRUST = Object.freeze({ pivot: [-36, 36], torsoPivot: [-19, 40], plateHeight: 9 });

/** A hip thrust machine: a tilting back pad, a footplate, and a padded belt that a cable joins to the stack. */
export const createHipThrustMachine =
    () =>
    ({ transformTorsoPoint }) => {
        const { pivot, plateHeight } = HIP_THRUST;
        const pulley = [4, 6];
        const towerLeft = -116;
        const buckle = transformTorsoPoint([-9, -1]);
        const beltPad = createCurvePath(
            [
                [12, 1],
                [6, 0],
                [-1, -0.5],
            ].map(transformTorsoPoint),
        );
        return [
            createTower({ left: towerLeft, height: 82, lift: Math.max(0, getDistance(pulley, buckle) - 22) * 0.7 }),
            createCable({ points: [[towerLeft + TOWER_WIDTH, 6], pulley] }),
            createTube([towerLeft, 2], [68, 2]),
            createTube([pivot[0] - 16, 2], pivot, [pivot[0] + 4, 2]),
            createPad({ from: transformTorsoPoint([-10, 54]), to: transformTorsoPoint([-10.5, 20]), thickness: 8 }),
            createPulley({ position: pivot }),
            createFootplate({ from: [32, plateHeight], to: [72, plateHeight], thickness: 6 }),
            createCable({ points: [pulley, buckle], layer: 'overTorso' }),
            createPulley({ position: pulley, layer: 'overTorso' }),
            {
                overTorso: [
                    strokePath(
                        createLinePath([transformTorsoPoint([0, -0.5]), buckle]),
                        shadeColor(PALETTE.iron, 0.45),
                        4,
                    ),
                    strokePath(beltPad, shadeColor(PALETTE.upholstery, 0.3), 9.5),
                    strokePath(beltPad, PALETTE.upholstery, 7.5),
                    drawCircle(buckle, 2, tintColor(PALETTE.steel, 0.4)),
                ],
            },
        ];
    };

/** A cable column on the figure's left, with a rope handle that runs from the point `pulley` between her legs. */
export const createLowRopeCable =
    ({ pulley, restLength }) =>
    ({ near }) => {
        const cableLength = getDistance(pulley, near.palm);
        const [clip, ropeEnd] = [ROPE_LENGTH, -5.5].map((distance) =>
            interpolatePoint(near.palm, pulley, distance / cableLength),
        );
        const rope = createLinePath([clip, ropeEnd]);
        const towerLeft = pulley[0] - TOWER_WIDTH - 4;
        return [
            createTower({ left: towerLeft, height: 166, lift: Math.max(0, cableLength - restLength) / 2 }),
            createTube([towerLeft, 2], [pulley[0] + 6, 2]),
            createCable({ points: [pulley, clip], layer: 'betweenLegs' }),
            createPulley({ position: pulley, layer: 'betweenLegs' }),
            {
                heldBy: SIDES,
                betweenLegs: [
                    strokePath(rope, PALETTE.canvas, 3),
                    strokePath(rope, shadeColor(PALETTE.canvas, 0.3), 1.4, 1, '0.6 2.6'),
                    drawCircle(clip, 2.2, PALETTE.steel),
                    drawCircle(ropeEnd, 2.8, PALETTE.iron),
                ],
            },
        ];
    };
