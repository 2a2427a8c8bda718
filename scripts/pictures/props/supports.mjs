import { createRange, getDistance, interpolatePoint } from '../drawing/geometry.mjs';
import { PALETTE, shadeColor, tintColor } from '../drawing/palette.mjs';
import { clipGroup, drawRectangle, strokePath } from '../drawing/svg.mjs';
import { BONES, SIDES } from '../rig/skeleton.mjs';
import { SEAT_HEIGHT, createChair } from './home.mjs';

export const WORKTOP_HEIGHT = 90;
export const TABLE_HEIGHT = 80;
const DOORWAY_HEIGHT = 184;
const JAMB_WIDTH = 9;
const HAND_LENGTH = 15.5;
const FINGERTIP_TOLERANCE = 2.5;

/** Side view: a run of kitchen cupboards that she stands alongside. One door starts at `doorX`. */
export const createCounterRun = ({ left, right, doorWidth = (right - left - 6) / 3, doorX = left + 3 }) => {
    const width = right - left;
    const doors = createRange(-4, 4, 9).map((doorIndex) =>
        drawRectangle(doorX + doorIndex * doorWidth + 1, 12, doorWidth - 2, WORKTOP_HEIGHT - 19, 1, PALETTE.wall, 0.25),
    );
    return {
        // Only the end ahead of her is declared: her hips pass in front of the rest.
        surfaces: [[right - 34, right].map((x) => [x, WORKTOP_HEIGHT])],
        footprint: [left + 8, right - 12],
        // The cupboards are translucent, so that her legs contrast with them in both themes.
        background: [
            drawRectangle(left + 5, 0, width - 10, 9, 0, PALETTE.wall, 0.5),
            drawRectangle(left + 2, 9, width - 4, WORKTOP_HEIGHT - 12, 1, PALETTE.wall, 0.22),
            clipGroup([`M${left + 2} 0H${right - 2}V${WORKTOP_HEIGHT}H${left + 2}Z`], doors),
            drawRectangle(left, WORKTOP_HEIGHT - 4.5, width, 4.5, 1.4, PALETTE.wood),
        ],
    };
};

/** Side view: a chair that she stands alongside. Her legs pass in front of the seat, so only the back is a support. */
export const createChairAlongside = ({ x }) => {
    const chair = createChair({ x, facing: -1 });
    return { ...chair, surfaces: chair.surfaces.filter(([[, y]]) => y > SEAT_HEIGHT) };
};

export const createTable = ({ left, right }) => ({
    surfaces: [[left, right].map((x) => [x, TABLE_HEIGHT])],
    footprint: [left + 4, right - 8],
    background: [
        drawRectangle(left + 5, TABLE_HEIGHT - 11, right - left - 10, 8, 0, shadeColor(PALETTE.wood, 0.22)),
        [left + 4, right - 8].map((x) => drawRectangle(x, 0, 4, TABLE_HEIGHT - 2, 1.2, shadeColor(PALETTE.wood, 0.1))),
        drawRectangle(left, TABLE_HEIGHT - 4, right - left, 4, 1.4, PALETTE.wood),
    ],
});

/** Front view, centered on x = 0. `halfWidth` is the distance to the middle of each jamb. */
export const createDoorway = ({ halfWidth }) => {
    const createFramePath = (inset) => `M${inset - halfWidth} 3V${DOORWAY_HEIGHT - inset}H${halfWidth - inset}V3`;
    const jambXs = [-halfWidth, halfWidth];
    return {
        surfaces: jambXs.map((x) => [0, DOORWAY_HEIGHT].map((y) => [x, y])),
        footprint: jambXs,
        // She faces the viewer, so her forearms press on the far side of the frame.
        foreground: [
            strokePath(createFramePath(0), tintColor(PALETTE.wall, 0.3), JAMB_WIDTH),
            strokePath(createFramePath(JAMB_WIDTH / 2 - 0.9), PALETTE.wall, 1.8),
            jambXs.map((x) => drawRectangle(x - 5, -1.5, 10, 12, 0.8, PALETTE.wall)),
        ],
    };
};

/** The same doorway seen from the side, as one upright centered on `x`. */
export const createDoorJamb = ({ x }) => ({
    footprint: [x],
    background: [
        drawRectangle(x - JAMB_WIDTH / 2, 0, JAMB_WIDTH, DOORWAY_HEIGHT + 4.5, 1, tintColor(PALETTE.wall, 0.3)),
        drawRectangle(x - JAMB_WIDTH / 2, 0, 1.8, DOORWAY_HEIGHT + 4.5, 0.6, PALETTE.wall),
        drawRectangle(x - 5, -1.5, 10, 12, 0.8, PALETTE.wall),
    ],
});

/** Draws nothing: a hand counts as supported while its fingertips are at the point `position` of another prop. */
export const createFingertipSupport =
    ({ position }) =>
    (skeleton) => ({
        heldBy: SIDES.filter((sideName) => {
            const { wrist, palm } = skeleton[sideName];
            const fingertip = interpolatePoint(wrist, palm, HAND_LENGTH / BONES.palm);
            return getDistance(fingertip, position) <= FINGERTIP_TOLERANCE;
        }),
    });
