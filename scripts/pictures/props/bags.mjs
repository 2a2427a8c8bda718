import { addVectors } from '../drawing/geometry.mjs';
import { PALETTE, getSideColor, shadeColor, tintColor } from '../drawing/palette.mjs';
import { createCurvePath, drawRectangle, fillShaded, strokePath, transformGroup } from '../drawing/svg.mjs';
import { SIDES } from '../rig/skeleton.mjs';

const BACKPACK_KILOGRAMS = 5;

/** A canvas bag with the outline `path` and a pale stripe at `stripeY`. */
const drawBagBody = (path, stripeY, color = PALETTE.canvas) =>
    fillShaded([path], color, [2.4, 1.4], strokePath(`M-16 ${stripeY}H16`, tintColor(color, 0.55), 3));

/** A shopping bag that hangs from each hand of `sides`. Its base is 38 cm below the palm. */
export const createBags =
    ({ sides = SIDES } = {}) =>
    (skeleton) =>
        sides.map((sideName) => {
            const { palm } = skeleton[sideName];
            const color = getSideColor(PALETTE.canvas, sideName, skeleton);
            return {
                heldBy: [sideName],
                loads: [{ position: palm, kilograms: 4 }],
                [sideName]: transformGroup(
                    { position: palm, scale: skeleton.view === 'front' ? 0.55 : 1, scaleY: 1 },
                    drawBagBody('M-14-12H14L12.5-36Q12.4-38 10-38H-10Q-12.4-38-12.5-36Z', -28, color),
                    strokePath('M-7-15Q-5 0 0 0Q5 0 7-15', shadeColor(color, 0.28), 1.5),
                ),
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
            drawBagBody('M-12-10H12L11-27Q10.9-29 9-29H-9Q-10.9-29-11-27Z', -22),
            strokePath('M-5-13Q-4 0 0 0Q4 0 5-13', shadeColor(PALETTE.canvas, 0.28), 1.5),
        ),
    });

/** Centered on the origin, 20 cm deep and 30 cm high. */
const drawBagOfBooks = () => [
    drawRectangle(-6.5, 10, 4, 10.5, 0.6, PALETTE.denim),
    drawRectangle(-2.2, 10, 3.4, 8.5, 0.6, PALETTE.sole),
    drawRectangle(1.5, 10, 4.6, 11.5, 0.6, PALETTE.teal),
    drawBagBody('M-9 15H9Q11 0 10-12Q10-15 7-15H-7Q-10-15-10-12Q-10.6 0-9 15Z', -9),
    strokePath('M-5 14C-5 3 5 3 5 14', shadeColor(PALETTE.canvas, 0.28), 1.4),
];

/** Side view: a bag of books against her abdomen, or centered on the point `position` if that is given. */
export const createHuggedBag =
    ({ position } = {}) =>
    ({ transformTorsoPoint }) => {
        const center = position ?? transformTorsoPoint([21.5, 19]);
        return {
            heldBy: SIDES,
            loads: [{ position: center, kilograms: 4 }],
            overTorso: transformGroup({ position: center }, drawBagOfBooks()),
        };
    };

/** Centered on the origin, 17 cm deep and 36 cm high, with its pocket on the left. */
const drawBackpack = () => [
    strokePath('M-2 17Q1 24 5 17', shadeColor(PALETTE.canvas, 0.35), 1.4),
    drawRectangle(-12, -15, 8, 17, 3, shadeColor(PALETTE.canvas, 0.22)),
    fillShaded(['M8.5-14V14Q8.5 18 3 18Q-8.5 18-8.5 4V-14Q-8.5-18-4-18H4Q8.5-18 8.5-14Z'], PALETTE.canvas, [1.6, 2]),
    strokePath('M3 14.5Q-4.6 14-4.8 1', tintColor(PALETTE.canvas, 0.6), 0.8),
];

/** Side view: a backpack on her back. */
export const createWornBackpack =
    () =>
    ({ transformTorsoPoint, chestLean }) => {
        const position = transformTorsoPoint([-18, 31]);
        // prettier-ignore
        const strapPoints = [[-11, 46], [-2, 52], [7, 44], [5, 29], [-10, 18]].map(transformTorsoPoint);
        return {
            loads: [{ position, kilograms: BACKPACK_KILOGRAMS }],
            overTorso: [
                strokePath(createCurvePath(strapPoints), shadeColor(PALETTE.canvas, 0.22), 2.6),
                transformGroup({ position, angle: -chestLean }, drawBackpack()),
            ],
        };
    };

/** Side view: a backpack that hangs from the hands. Its base is 39 cm below the near palm. */
export const createHeldBackpack =
    () =>
    ({ near: { palm } }) => {
        const position = addVectors(palm, [-1, -21]);
        return {
            heldBy: SIDES,
            loads: [{ position, kilograms: BACKPACK_KILOGRAMS }],
            overTorso: [
                transformGroup(
                    { position: palm },
                    strokePath('M14.5-22Q14-33 6-36', shadeColor(PALETTE.canvas, 0.35), 1.3),
                    strokePath('M0 0Q17 0 14.5-22', shadeColor(PALETTE.canvas, 0.22), 3.2),
                ),
                transformGroup({ position }, drawBackpack()),
            ],
        };
    };
