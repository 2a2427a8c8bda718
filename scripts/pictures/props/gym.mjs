import { createTransform, getHeading } from '../drawing/geometry.mjs';
import { PALETTE, shadeColor } from '../drawing/palette.mjs';
import { createLinePath, strokePath, transformGroup } from '../drawing/svg.mjs';
import { SIDES } from '../rig/skeleton.mjs';
import { getForearmCuffEdges } from './bands.mjs';
import { SEAT_HEIGHT } from './home.mjs';
import { createCable, createFrame, createHandle, createPad, createPulley, createWeightStack } from './machineParts.mjs';

const COLUMN_WIDTH = 30;
const INCLINE_BACKREST_LENGTH = 84;

/** One straight tube. */
const createTube = (from, to, width) => createFrame({ points: [from, to], width });

const createBenchLeg = (x, height) => [createTube([x, height - 6], [x, 2]), createTube([x - 6, 2], [x + 6, 2])];

/** A flat bench: about 115 cm from `left` to `right` seen from the side, or 32 cm seen from its end. */
export const createBench = ({ left, right, height = SEAT_HEIGHT }) => {
    const legInset = Math.min(14, (right - left) / 4);
    return [
        createBenchLeg(left + legInset, height),
        createBenchLeg(right - legInset, height),
        createTube([left + legInset, height - 9], [right - legInset, height - 9]),
        createPad({ from: [left, height], to: [right, height] }),
    ];
};

/** The seat extends to the right of `x`, and the backrest rises to the left at `angle` degrees from the horizontal. */
export const createInclineBench = ({ x, angle = 40, height = SEAT_HEIGHT }) => {
    const transformBackrestPoint = createTransform([x, height], -angle);
    const strutTop = transformBackrestPoint([-46, -6]);
    return [
        createTube([strutTop[0] - 14, 2], [x + 28, 2]),
        createTube(strutTop, [strutTop[0] - 6, 2]),
        createFrame({ points: [strutTop, [x - 3, height - 8], [x + 20, height - 8], [x + 20, 2]] }),
        createPad({ from: transformBackrestPoint([-INCLINE_BACKREST_LENGTH, 0]), to: [x, height] }),
        createPad({ from: [x, height], to: [x + 34, height] }),
    ];
};

/** A rack upright at `x`, seen from the side. Its bar hook and optional safety arm point in the direction of `facing`. */
export const createRack = ({ x, hookHeight = 128, safetyHeight, height = 180, facing = -1 }) => [
    createTube([x + 30 * facing, 2], [x - 12 * facing, 2]),
    createTube([x, 3], [x, height], 6),
    {
        background: transformGroup(
            { position: [x, 0], flip: facing },
            strokePath(`M0 40V${height - 4}`, shadeColor(PALETTE.iron, 0.2), 1.5, 1, '0.01 8'),
            strokePath(`M3 ${hookHeight + 6}V${hookHeight - 3}H10l2 4`, PALETTE.iron, 2.4),
            safetyHeight && strokePath(`M3 ${safetyHeight - 10}l12 10M3 ${safetyHeight}H52l2 3`, PALETTE.iron, 3),
        ),
    },
];

/**
 * A cable column whose cable runs from the point `pulley` to a handle in the hands of `sides`. The stack rises once
 * the cable is longer than `restLength`. `facing` is -1 for a column on the figure's right and 1 for one on her left.
 * `boomLength` is the horizontal distance from the pulley to the column. `hasCuff` replaces the handle with a
 * forearm cuff.
 */
export const createCableColumn =
    ({
        pulley,
        restLength,
        facing = -1,
        height = 186,
        boomLength = 5,
        sides = SIDES,
        hasCuff = false,
        layer = 'overTorso',
    }) =>
    (skeleton) => {
        const [sideName] = sides;
        const cuffEdges = getForearmCuffEdges(skeleton[sideName]);
        const cableEnd = hasCuff ? cuffEdges[0] : skeleton[sideName].palm;
        const attachment = hasCuff
            ? { [sideName]: strokePath(createLinePath(cuffEdges), PALETTE.iron, 5) }
            : createHandle({ position: cableEnd, angle: getHeading(pulley, cableEnd), layer: sideName, heldBy: sides });
        const frontX = pulley[0] - facing * boomLength;
        const backX = frontX - facing * COLUMN_WIDTH;
        const cableLength = Math.hypot(cableEnd[0] - pulley[0], cableEnd[1] - pulley[1]);
        return [
            createWeightStack({ x: (frontX + backX) / 2, height, lift: Math.max(0, cableLength - restLength) / 2 }),
            createFrame({
                points: [
                    [frontX, 2],
                    [frontX, height],
                    [backX, height],
                    [backX, 2],
                ],
            }),
            createTube([frontX + facing * 8, 2], [backX - facing * 2, 2]),
            createTube([frontX, pulley[1]], pulley),
            createCable({ points: [pulley, cableEnd], layer }),
            createPulley({ position: pulley, layer }),
            attachment,
        ];
    };
