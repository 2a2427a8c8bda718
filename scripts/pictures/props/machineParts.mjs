import { getHeading } from '../drawing/geometry.mjs';
import { PALETTE, shadeColor, tintColor } from '../drawing/palette.mjs';
import { createLinePath, drawCircle, drawRectangle, strokePath, transformGroup } from '../drawing/svg.mjs';
import { SIDES } from '../rig/skeleton.mjs';

// Primitives that give all gym equipment one style. Each returns a PropPart, and `layer` sets its drawing order.

const STACK_PLATE = { width: 20, height: 4.6, count: 9, liftedCount: 4 };
const STACK_BASE_HEIGHT = 6;

/** A transform whose origin is `from` and whose x axis points at `to`. */
const getSegmentTransform = (from, to) => ({ position: from, angle: getHeading(from, to) - 90 });
const getPlanarLength = (from, to) => Math.hypot(to[0] - from[0], to[1] - from[1]);

/** Steel tubing through `points`. A tube that lies on the floor has y = 2. */
export const createFrame = ({ points, width = 4, layer = 'background' }) => ({
    footprint: points.filter(([, y]) => y <= width).map(([x]) => x),
    [layer]: strokePath(createLinePath(points), PALETTE.steel, width),
});

/** A pad whose supporting face runs from `from` to `to`. Its body is to the right of that direction: below a left-to-right face. */
export const createPad = ({ from, to, thickness = 7, color = PALETTE.upholstery, layer = 'background' }) => ({
    surfaces: [[from, to]],
    [layer]: transformGroup(
        getSegmentTransform(from, to),
        drawRectangle(0, -thickness, getPlanarLength(from, to), thickness, 2.6, shadeColor(color, 0.2)),
        drawRectangle(0, -thickness * 0.65, getPlanarLength(from, to), thickness * 0.65, 2.2, color),
    ),
});

/** A metal plate for the feet, oriented like a pad. */
export const createFootplate = (options) => createPad({ thickness: 4, color: PALETTE.iron, ...options });

/** A cylindrical pad seen from its end. */
export const createRoller = ({ position, radius = 5.5, layer = 'overTorso' }) => ({
    [layer]: [
        drawCircle(position, radius, shadeColor(PALETTE.upholstery, 0.2)),
        drawCircle(position, radius - 1.2, PALETTE.upholstery),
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
export const createHandle = ({ position, angle = 90, length = 15, layer = 'near', heldBy = SIDES }) => ({
    heldBy,
    [layer]: transformGroup({ position, angle }, drawRectangle(-length / 2, -1.6, length, 3.2, 1.6, PALETTE.iron)),
});

export const createCable = ({ points, layer = 'background' }) => ({
    [layer]: strokePath(createLinePath(points), PALETTE.iron, 1.1),
});

/** A weight stack centered on `x`, with guide rods up to `height`. Its upper plates are raised by `lift` centimeters. */
export const createWeightStack = ({ x, height, lift = 0 }) => {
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
