import { createRange } from '../drawing/geometry.mjs';
import { PALETTE, shadeColor, tintColor } from '../drawing/palette.mjs';
import { clipGroup, createLinePath, drawCircle, drawRectangle, strokePath, transformGroup } from '../drawing/svg.mjs';
import { createLevelSurface, createUprightSurface } from '../rig/environment.mjs';

export const WORKTOP_HEIGHT = 90;
export const STAIR = Object.freeze({ rise: 18, run: 32, railHeight: 92 });
const WALL_THICKNESS = 7;
const DOORWAY_HEIGHT = 184;
const JAMB_WIDTH = 9;

/** `x` is the face of the wall. `facing` is -1 for a wall on the figure's right and 1 for one on her left. */
export const createWall = ({ x, facing = -1, height = 174 }) => {
    const left = facing < 0 ? x : x - WALL_THICKNESS;
    return {
        surfaces: [createUprightSurface(x, height)],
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

/** A kitchen counter. The worktop overhangs the cabinet by 3 cm. */
export const createCounter = ({ left, right, height = WORKTOP_HEIGHT }) => {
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

/** Side view: a run of kitchen cupboards that she stands alongside. One door starts at `doorX`. */
export const createCounterRun = ({ left, right, doorWidth = (right - left - 6) / 3, doorX = left + 3 }) => {
    const width = right - left;
    const doors = createRange(-4, 4, 9).map((doorIndex) =>
        drawRectangle(doorX + doorIndex * doorWidth + 1, 12, doorWidth - 2, WORKTOP_HEIGHT - 19, 1, PALETTE.wall, 0.25),
    );
    return {
        // Only the end ahead of her is declared: her hips pass in front of the rest.
        surfaces: [createLevelSurface(right - 34, right, WORKTOP_HEIGHT)],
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

/** Front view, centered on x = 0. `halfWidth` is the distance to the middle of each jamb. */
export const createDoorway = ({ halfWidth }) => {
    const createFramePath = (inset) => `M${inset - halfWidth} 3V${DOORWAY_HEIGHT - inset}H${halfWidth - inset}V3`;
    const jambXs = [-halfWidth, halfWidth];
    return {
        surfaces: jambXs.map((x) => createUprightSurface(x, DOORWAY_HEIGHT)),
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
            surfaces: [createLevelSurface(x, right, top)],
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
