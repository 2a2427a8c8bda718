import { addVectors, createTransform, getHeading, interpolatePoint } from '../drawing/geometry.mjs';
import { PALETTE, shadeColor, tintColor } from '../drawing/palette.mjs';
import { createLinePath, drawCircle, drawRectangle, joinMarkup, strokePath, transformGroup } from '../drawing/svg.mjs';
import { SIDES } from '../rig/skeleton.mjs';
import { getSideColor } from './weights.mjs';

const DOOR_HEIGHT = 190;
const DOOR_WIDTH = 20;

/** A length of band along `points`. The darker edge separates it from clothing of a similar color. */
export const drawBand = (points, color = PALETTE.band, width = 1.7) =>
    joinMarkup(
        strokePath(createLinePath(points), shadeColor(color, 0.3), width + 0.7),
        strokePath(createLinePath(points), color, width),
    );

const createBandsToHands = (sides, getRoute) => (skeleton) =>
    sides.map((sideName) => ({
        heldBy: [sideName],
        [sideName]: drawBand(
            [...getRoute(skeleton[sideName]), skeleton[sideName].palm],
            getSideColor(PALETTE.band, sideName, skeleton),
        ),
    }));

/** A long band from the point `anchor` to each hand of `sides`. */
export const createAnchoredBand = ({ anchor, sides = SIDES }) => createBandsToHands(sides, () => [anchor]);

/** The two edges of the forearm just below the elbow, where a band loop or a cable cuff sits. */
export const getForearmCuffEdges = ({ elbow, wrist }) => {
    const transformArmPoint = createTransform(interpolatePoint(elbow, wrist, 0.3), getHeading(elbow, wrist));
    return [transformArmPoint([-3.4, 0]), transformArmPoint([3.4, 0])];
};

/** A long band from the point `anchor`, looped around each forearm. */
export const createForearmBand =
    ({ anchor }) =>
    (skeleton) =>
        SIDES.map((sideName) => {
            const edges = getForearmCuffEdges(skeleton[sideName]);
            const knot = interpolatePoint(edges[0], anchor, 0.3);
            return {
                [sideName]: drawBand([anchor, knot, ...edges, knot], getSideColor(PALETTE.band, sideName, skeleton)),
            };
        });

/** A long band from under each foot to the hand on the same side. */
export const createUnderfootBand = ({ sides = SIDES } = {}) =>
    createBandsToHands(sides, ({ heel, ball }) => [addVectors(interpolatePoint(heel, ball, 0.6), [0, 1])]);

/** A long band held between the hands, with a loose end below each. */
export const createHandheldBand =
    () =>
    ({ near, far }) => ({
        heldBy: SIDES,
        near: drawBand([addVectors(far.palm, [-1, -13]), far.palm, near.palm, addVectors(near.palm, [1, -13])]),
    });

/** A loop band around both legs. `level` is 'thighs' (just above the knees) or 'ankles'. */
export const createLoopBand =
    ({ level = 'thighs' } = {}) =>
    (skeleton) => {
        const [from, to, halfWidth] = level === 'thighs' ? ['hip', 'knee', 5.6] : ['knee', 'ankle', 2.6];
        const [nearEdges, farEdges] = SIDES.map((sideName) => {
            const side = skeleton[sideName];
            const transformLegPoint = createTransform(
                interpolatePoint(side[from], side[to], 0.82),
                getHeading(side[from], side[to]),
            );
            return [transformLegPoint([-halfWidth, 0]), transformLegPoint([halfWidth, 0])];
        });
        const wholeLoop = drawBand([...farEdges, ...nearEdges], getSideColor(PALETTE.band, 'far', skeleton), 3.2);
        return skeleton.view === 'front'
            ? { overTorso: wholeLoop }
            : { betweenLegs: wholeLoop, overTorso: drawBand(nearEdges, PALETTE.band, 3.2) };
    };

/** A closed door, foreshortened, with a band anchor at `anchor` on its edge. `facing` is as for `createWall`. */
export const createDoorAnchor = ({ anchor: [x, y], facing = -1 }) => ({
    surfaces: [
        [
            [x, 0],
            [x, DOOR_HEIGHT],
        ],
    ],
    footprint: [x, x - facing * (DOOR_WIDTH - 8)],
    background: transformGroup(
        { position: [x, 0], flip: -facing },
        drawRectangle(0, 0, DOOR_WIDTH, DOOR_HEIGHT, 1, PALETTE.wall),
        drawRectangle(2.4, 0.8, DOOR_WIDTH - 4.8, DOOR_HEIGHT - 4, 0.6, tintColor(PALETTE.wall, 0.35)),
        [14, 108].map((bottom) => drawRectangle(5.5, bottom, DOOR_WIDTH - 11, 68, 0.8, tintColor(PALETTE.wall, 0.12))),
        strokePath(`M${DOOR_WIDTH - 5.5} 88h-6`, PALETTE.iron, 1.6),
        drawCircle([DOOR_WIDTH - 5.5, 88], 1.9, PALETTE.iron),
    ),
    foreground: transformGroup(
        { position: [x, y], flip: -facing },
        drawRectangle(-3, -2.2, 6.5, 4.4, 2, shadeColor(PALETTE.iron, 0.25)),
        drawCircle([-1, 0], 1, PALETTE.steel),
    ),
});
