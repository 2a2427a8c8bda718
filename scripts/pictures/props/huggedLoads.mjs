import { PALETTE, shadeColor, tintColor } from '../drawing/palette.mjs';
import { drawCircle, drawRectangle, fillShaded, strokePath, transformGroup } from '../drawing/svg.mjs';
import { SIDES } from '../rig/skeleton.mjs';
import { drawDumbbell } from './weights.mjs';

/** Centered on the origin, 20 cm deep and 30 cm high. */
const drawBagOfBooks = () => [
    drawRectangle(-6.5, 10, 4, 10.5, 0.6, PALETTE.denim),
    drawRectangle(-2.2, 10, 3.4, 8.5, 0.6, PALETTE.sole),
    drawRectangle(1.5, 10, 4.6, 11.5, 0.6, PALETTE.teal),
    fillShaded(
        ['M-9 15H9Q11 0 10-12Q10-15 7-15H-7Q-10-15-10-12Q-10.6 0-9 15Z'],
        PALETTE.canvas,
        [2, 1.4],
        strokePath('M-12-9H12', tintColor(PALETTE.canvas, 0.55), 3),
    ),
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

const drawWrappedDumbbellEnd = () => [
    drawCircle([0, 0], 8, shadeColor(PALETTE.sole, 0.2)),
    drawCircle([0, 0], 7.4, PALETTE.sole),
    fillShaded(['M5.8 0L2.9 5H-2.9L-5.8 0L-2.9-5H2.9Z'], PALETTE.iron, [0, 2]),
    drawCircle([0, 0], 2.2, tintColor(PALETTE.iron, 0.45)),
];

const drawWrappedDumbbellLength = () => [
    transformGroup({ scale: 1.35, scaleY: 1.05 }, drawDumbbell([0, 0], 0)),
    fillShaded(
        ['M-10.5 7Q0 5.6 10.5 7Q11.5 0 10.5-7Q0-6-10.5-7Q-11.5 0-10.5 7Z'],
        PALETTE.sole,
        [0, 2],
        strokePath('M-8.4 8V-8M8.4 8V-8', PALETTE.mat, 1),
    ),
];

/** One dumbbell in a towel, lying across both forearms at the lower chest. */
export const createWrappedDumbbell =
    () =>
    ({ transformTorsoPoint, view }) => {
        const isFront = view === 'front';
        const position = transformTorsoPoint([isFront ? 0 : 21, 34]);
        return {
            heldBy: SIDES,
            loads: [{ position, kilograms: 6 }],
            overTorso: transformGroup({ position }, isFront ? drawWrappedDumbbellLength() : drawWrappedDumbbellEnd()),
        };
    };
