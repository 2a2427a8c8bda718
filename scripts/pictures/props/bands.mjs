import { addVectors, createTransform, getHeading, interpolatePoint } from '../drawing/geometry.mjs';
import { PALETTE, getSideColor, shadeColor, tintColor } from '../drawing/palette.mjs';
import { createLinePath, drawCircle, drawRectangle, joinMarkup, strokePath, transformGroup } from '../drawing/svg.mjs';
import { createUprightSurface } from '../rig/environment.mjs';
import { SIDES } from '../rig/skeleton.mjs';
import { MAT_HEIGHT } from './accessories.mjs';
import { SEAT_HEIGHT } from './furniture.mjs';

const DOOR_HEIGHT = 190;
const DOOR_WIDTH = 20;

/** A length of band along `points`. The darker edge separates it from clothing of a similar color. */
const drawBand = (points, color = PALETTE.band, width = 1.7) =>
    joinMarkup(
        strokePath(createLinePath(points), shadeColor(color, 0.3), width + 0.7),
        strokePath(createLinePath(points), color, width),
    );

const createBandsToHands = (getRoute) => (skeleton) =>
    SIDES.map((sideName) => ({
        heldBy: [sideName],
        [sideName]: drawBand(
            [...getRoute(skeleton[sideName]), skeleton[sideName].palm],
            getSideColor(PALETTE.band, sideName, skeleton),
        ),
    }));

/** A long band from the point `anchor` to each hand. */
export const createAnchoredBand = ({ anchor }) => createBandsToHands(() => [anchor]);

/** The two edges of the forearm just below the elbow, where a band loop sits. */
const getForearmCuffEdges = ({ elbow, wrist }) => {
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
export const createUnderfootBand = () =>
    createBandsToHands(({ heel, ball }) => [addVectors(interpolatePoint(heel, ball, 0.6), [0, 1])]);

/** One half of the band: from its loose end, through the hand, to the outer edge of the shoe. */
const listBandPoints = ({ palm: [x, y], ankle, flip }) => [
    [x + 5.5 * flip, y - 17],
    [x + 4.5 * flip, y - 4],
    [x, y],
    [ankle[0] + 7.5 * flip, 0.6],
];

/** Front view: one band that passes under both feet. */
export const createFrontUnderfootBand =
    () =>
    ({ near, far }) => ({
        betweenLegs: drawBand([...listBandPoints(far), ...listBandPoints(near).reverse()]),
    });

/** A long band held between the hands, with a loose end below each. */
export const createHandheldBand =
    () =>
    ({ near, far }) => ({
        heldBy: SIDES,
        near: drawBand([addVectors(far.palm, [-1, -13]), far.palm, near.palm, addVectors(near.palm, [1, -13])]),
    });

/** Side view. A long band around the upper back and under the arms, with an end in each hand. */
export const createBandAroundBack =
    () =>
    ({ near, transformTorsoPoint }) => ({
        heldBy: SIDES,
        overTorso: drawBand(
            [transformTorsoPoint([-10, 36]), transformTorsoPoint([4, 34]), near.palm, addVectors(near.palm, [0, -12])],
            PALETTE.band,
            2.4,
        ),
    });

/** Front view. A long band that she sits on, running outside each arm to the hand. */
export const createBandUnderSeat = () => (skeleton) =>
    SIDES.map((sideName) => {
        const { palm, flip } = skeleton[sideName];
        const seatEdge = [22 * flip, SEAT_HEIGHT + 1];
        return {
            heldBy: [sideName],
            betweenLegs: drawBand([[0, seatEdge[1]], seatEdge, addVectors(palm, [4.5 * flip, 0]), palm]),
        };
    });

/** A long band across the hips of a supine figure, pinned to the mat under her forearm. */
export const createHipBand =
    () =>
    ({ transformTorsoPoint, near }) => {
        const [pinX] = interpolatePoint(near.elbow, near.wrist, 0.6);
        const points = [transformTorsoPoint([10.5, 2]), [pinX, MAT_HEIGHT + 0.4], [pinX - 10, MAT_HEIGHT + 0.4]];
        return { overTorso: drawBand(points, PALETTE.band, 2.6) };
    };

/** A closed door on her right, foreshortened, with a band anchor at `anchor` on its edge. */
export const createDoorAnchor = ({ anchor: [x, y] }) => ({
    surfaces: [createUprightSurface(x, DOOR_HEIGHT)],
    footprint: [x, x + DOOR_WIDTH - 8],
    background: transformGroup(
        { position: [x, 0] },
        drawRectangle(0, 0, DOOR_WIDTH, DOOR_HEIGHT, 1, PALETTE.wall),
        drawRectangle(2.4, 0.8, DOOR_WIDTH - 4.8, DOOR_HEIGHT - 4, 0.6, tintColor(PALETTE.wall, 0.35)),
        [14, 108].map((bottom) => drawRectangle(5.5, bottom, DOOR_WIDTH - 11, 68, 0.8, tintColor(PALETTE.wall, 0.12))),
        strokePath(`M${DOOR_WIDTH - 5.5} 88h-6`, PALETTE.iron, 1.6),
        drawCircle([DOOR_WIDTH - 5.5, 88], 1.9, PALETTE.iron),
    ),
    foreground: transformGroup(
        { position: [x, y] },
        drawRectangle(-3, -2.2, 6.5, 4.4, 2, shadeColor(PALETTE.iron, 0.25)),
        drawCircle([-1, 0], 1, PALETTE.steel),
    ),
});
