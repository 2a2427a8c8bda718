import { addVectors, interpolatePoint } from '../drawing/geometry.mjs';
import { PALETTE, shadeColor, tintColor } from '../drawing/palette.mjs';
import { drawCircle, drawRectangle, fillShaded, strokePath, transformGroup } from '../drawing/svg.mjs';
import { SIDES } from '../rig/skeleton.mjs';
import { drawBand } from './bands.mjs';
import { MAT_HEIGHT, SEAT_HEIGHT } from './home.mjs';

/** Front view. A cushion between the forearms, which narrows as they close. */
export const createSqueezedCushion =
    () =>
    ({ near: { elbow, wrist } }) => {
        const [forearmX, y] = interpolatePoint(elbow, wrist, 0.5);
        const [sideX, cornerX] = [forearmX - 3, forearmX * 0.6 + 4.5];
        const bulgeY = 27 - forearmX / 2;
        const shape = `M${-cornerX} 14Q0 ${bulgeY} ${cornerX} 14Q${sideX} 0 ${cornerX} -14Q0 ${-bulgeY} ${-cornerX} -14Q${-sideX} 0 ${-cornerX} 14Z`;
        const creases = `M${-sideX * 0.6} 6L${sideX * 0.6} -6M${-sideX * 0.6} -6L${sideX * 0.6} 6`;
        const seamColor = shadeColor(PALETTE.mat, 0.22);
        return {
            near: transformGroup(
                { position: [0, y] },
                strokePath(shape, seamColor, 1.2),
                fillShaded([shape], tintColor(PALETTE.mat, 0.3), [1.5, 2.5], strokePath(creases, PALETTE.mat, 0.7)),
                drawCircle([0, 0], 1.3, seamColor),
            ),
        };
    };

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

/** A short-handled bag of bottles in the near hand. Its base is 29 cm below the palm. */
export const createShortHandledBag =
    () =>
    ({ near: { palm } }) => ({
        heldBy: ['near'],
        loads: [{ position: palm, kilograms: 4 }],
        near: transformGroup(
            { position: palm },
            [-10, 5].map((x) => [
                drawRectangle(x, -14, 5, 8, 2, tintColor(PALETTE.denim, 0.45)),
                drawRectangle(x + 1.2, -6.4, 2.6, 2.2, 0.5, PALETTE.denim),
            ]),
            fillShaded(
                ['M-12-10H12L11-27Q10.9-29 9-29H-9Q-10.9-29-11-27Z'],
                PALETTE.canvas,
                [2.4, 1.4],
                strokePath('M-14-22H14', tintColor(PALETTE.canvas, 0.55), 2.6),
            ),
            strokePath('M-5-13Q-4 0 0 0Q4 0 5-13', shadeColor(PALETTE.canvas, 0.28), 1.5),
        ),
    });

/** The shoulder straps of a backpack that hangs from the hands. */
export const createHeldBackpackStraps =
    () =>
    ({ near: { palm } }) => ({
        overTorso: transformGroup(
            { position: palm },
            strokePath('M14.5-22Q14-33 6-36', shadeColor(PALETTE.canvas, 0.35), 1.3),
            strokePath('M0 0Q17 0 14.5-22', shadeColor(PALETTE.canvas, 0.22), 3.2),
        ),
    });

/** A folded towel on a mat, centered on `x`. */
export const createFoldedTowel = ({ x }) => ({
    background: [0, 2].map((offset) => [
        drawRectangle(x - 8, MAT_HEIGHT + offset, 16, 2.2, 1.1, shadeColor(PALETTE.canvas, 0.15)),
        drawRectangle(x - 7.6, MAT_HEIGHT + offset + 0.5, 15.2, 1.5, 0.7, tintColor(PALETTE.canvas, 0.35)),
    ]),
});
