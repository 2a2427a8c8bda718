import { getHeading, getPlanarDistance } from '../drawing/geometry.mjs';
import { PALETTE, shadeColor, tintColor } from '../drawing/palette.mjs';
import { createLinePath, drawCircle, drawRectangle, strokePath, transformGroup } from '../drawing/svg.mjs';
import { SIDES } from '../rig/skeleton.mjs';

// Primitives that give all gym equipment one style.

const STACK_PLATE = { width: 20, height: 4.6, count: 9, liftedCount: 4 };
const STACK_BASE_HEIGHT = 6;
export const TOWER_WIDTH = 28;

/** A transform whose origin is `from` and whose x axis points at `to`. */
const getSegmentTransform = (from, to) => ({ position: from, angle: getHeading(from, to) - 90 });

/** Steel tubing through `points`. A tube that lies on the floor has y = 2. */
export const createFrame = ({ points, width = 4, layer = 'background' }) => ({
    footprint: points.filter(([, y]) => y <= width).map(([x]) => x),
    [layer]: strokePath(createLinePath(points), PALETTE.steel, width),
});

/** `createFrame` with its default width and layer. */
export const createTube = (...points) => createFrame({ points });

/** A pad whose supporting face runs from `from` to `to`. Its body is to the right of that direction: below a left-to-right face. */
export const createPad = ({ from, to, thickness = 7, color = PALETTE.upholstery }) => ({
    surfaces: [[from, to]],
    background: transformGroup(
        getSegmentTransform(from, to),
        drawRectangle(0, -thickness, getPlanarDistance(from, to), thickness, 2.6, shadeColor(color, 0.2)),
        drawRectangle(0, -thickness * 0.65, getPlanarDistance(from, to), thickness * 0.65, 2.2, color),
    ),
});

/** A metal plate for the feet, oriented like a pad. */
export const createFootplate = (options) => createPad({ thickness: 4, color: PALETTE.iron, ...options });

/** A cylindrical pad seen from its end. */
export const createRoller = ({ position }) => ({
    overTorso: [
        drawCircle(position, 5.5, shadeColor(PALETTE.upholstery, 0.2)),
        drawCircle(position, 4.3, PALETTE.upholstery),
        drawCircle(position, 1.5, tintColor(PALETTE.steel, 0.4)),
    ],
});

export const createPulley = ({ position, layer = 'background' }) => ({
    [layer]: [drawCircle(position, 4.2, PALETTE.iron), drawCircle(position, 1.5, tintColor(PALETTE.steel, 0.4))],
});

/** A moving arm from `pivot` to `end`. */
export const createLever = ({ pivot, end, layer = 'background' }) => [
    { [layer]: strokePath(createLinePath([pivot, end]), PALETTE.iron, 3.4) },
    createPulley({ position: pivot, layer }),
];

/** A grip centered on `position`; `angle` 0 is level and 90 is upright. */
export const createHandle = ({ position, angle = 90, length = 15 }) => ({
    heldBy: SIDES,
    near: transformGroup({ position, angle }, drawRectangle(-length / 2, -1.6, length, 3.2, 1.6, PALETTE.iron)),
});

export const createCable = ({ points, layer = 'background' }) => ({
    [layer]: strokePath(createLinePath(points), PALETTE.iron, 1.1),
});

const createWeightStack = ({ x, height, lift }) => {
    const { width, height: plateHeight, count, liftedCount } = STACK_PLATE;
    const firstLiftedIndex = count - liftedCount;
    const getPlateY = (index) => STACK_BASE_HEIGHT + index * plateHeight + (index >= firstLiftedIndex ? lift : 0);
    return [
        createCable({
            points: [
                [x, getPlateY(count - 1)],
                [x, height],
            ],
        }),
        {
            background: [
                strokePath(`M${x - 6} 3V${height}M${x + 6} 3V${height}`, PALETTE.steel, 1),
                Array.from({ length: count }, (_, index) =>
                    drawRectangle(x - width / 2, getPlateY(index), width, plateHeight - 0.7, 1, PALETTE.iron),
                ),
                drawCircle([x, getPlateY(firstLiftedIndex) + 2], 1.4, PALETTE.ochre),
            ],
        },
    ];
};

/** A framed weight stack whose upper plates are raised by `lift` centimeters. */
export const createTower = ({ left, height, lift }) => {
    const [x, right] = [left + TOWER_WIDTH / 2, left + TOWER_WIDTH];
    return [
        createWeightStack({ x, height, lift }),
        createTube([left, 2], [left, height], [right, height], [right, 2], [left, 2]),
        createPulley({ position: [x, height - 3] }),
    ];
};
