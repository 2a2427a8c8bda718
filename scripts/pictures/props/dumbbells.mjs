import { addVectors, createRange, getHeading, interpolatePoint, rotateVector } from '../drawing/geometry.mjs';
import { FAR_SHADE, PALETTE, getSideColor, shadeColor, tintColor } from '../drawing/palette.mjs';
import { createLinePath, drawCircle, drawRectangle, fillShaded, strokePath, transformGroup } from '../drawing/svg.mjs';
import { SIDES } from '../rig/skeleton.mjs';

/** A dumbbell seen lengthways. */
export const drawDumbbell = (position, angle, color = PALETTE.iron) => {
    const drawWeightHead = (x) => [
        drawRectangle(x, -5, 7, 10, 1.8, color),
        drawRectangle(x, -5, 7, 3, 1.5, shadeColor(color, 0.22)),
        drawRectangle(x + 0.9, 2, 5.2, 1.6, 0.8, tintColor(color, 0.45)),
    ];
    const drawRim = (x) => drawRectangle(x - 0.5, -5.5, 8, 11, 2.2, shadeColor(color, 0.4));
    const headXs = [-12.8, 5.8];
    return transformGroup(
        { position, angle },
        drawRectangle(-7, -1.3, 14, 2.6, 1, tintColor(color, 0.45)),
        headXs.map(drawRim),
        headXs.map(drawWeightHead),
    );
};

/** A dumbbell seen from its end. */
const drawDumbbellEnd = (position, color) => {
    const hexagon = `${createLinePath(createRange(0, 300, 6).map((angle) => rotateVector([5.8, 0], angle)))}Z`;
    return transformGroup(
        { position },
        strokePath(hexagon, shadeColor(color, 0.4), 1.2),
        fillShaded([hexagon], color, [0, 2]),
        drawCircle([0, 0], 2.2, tintColor(color, 0.45)),
    );
};

/**
 * One dumbbell in each hand of `sides`. `orientation` is 'level' (lengthways), 'endOn' or 'neutral'
 * (lengthways and perpendicular to the hand, as in a hammer curl).
 */
export const createDumbbells =
    ({ sides = SIDES, orientation = 'level' } = {}) =>
    (skeleton) =>
        sides.map((sideName) => {
            const { wrist, palm } = skeleton[sideName];
            const color = getSideColor(PALETTE.iron, sideName, skeleton);
            const part = { heldBy: [sideName], loads: [{ position: palm, kilograms: 5 }] };
            if (orientation === 'endOn') {
                const isBehindBody = sideName === 'far' && skeleton.view === 'side';
                return { ...part, [isBehindBody ? 'betweenLegs' : 'foreground']: drawDumbbellEnd(palm, color) };
            }
            const angle = orientation === 'neutral' ? getHeading(wrist, palm) : 0;
            return { ...part, [sideName]: drawDumbbell(palm, angle, color) };
        });

/**
 * One upright dumbbell that both hands hold `gripHeight` above its center. It tilts by `leanFactor` times the
 * torso's lean.
 */
export const createGobletDumbbell =
    ({ leanFactor, gripHeight }) =>
    ({ near, far, lean }) => {
        const tilt = -lean * leanFactor;
        const position = addVectors(interpolatePoint(near.palm, far.palm, 0.5), rotateVector([0, -gripHeight], tilt));
        return { heldBy: SIDES, loads: [{ position, kilograms: 8 }], overTorso: drawDumbbell(position, 90 + tilt) };
    };

/** One upright dumbbell that hangs between the legs from both hands. Its base is 24 cm below the palms. */
export const createHangingDumbbell =
    () =>
    ({ near }) => {
        const position = addVectors(near.palm, [0, -10.7]);
        return { heldBy: SIDES, loads: [{ position, kilograms: 10 }], betweenLegs: drawDumbbell(position, 90) };
    };

/** A dumbbell across the hips of a supine figure, on a folded towel. Its far head is offset so that both show. */
export const createHipDumbbell =
    () =>
    ({ transformTorsoPoint, lean }) => {
        const nearHead = transformTorsoPoint([19.5, 3]);
        const farHead = transformTorsoPoint([19.5, -9.5]);
        return {
            heldBy: SIDES,
            loads: [{ position: nearHead, kilograms: 6 }],
            overTorso: [
                transformGroup(
                    { position: transformTorsoPoint([9.2, -3]), angle: -lean - 90 },
                    drawRectangle(-12, 0, 24, 5, 2.4, PALETTE.mat),
                    strokePath('M-11 2.5H9', PALETTE.white, 0.6),
                ),
                drawDumbbellEnd(farHead, shadeColor(PALETTE.iron, FAR_SHADE)),
                strokePath(createLinePath([nearHead, farHead]), tintColor(PALETTE.iron, 0.45), 2.6),
                drawDumbbellEnd(nearHead, PALETTE.iron),
            ],
        };
    };

const drawWrappedDumbbellEnd = () => [
    drawCircle([0, 0], 8, shadeColor(PALETTE.sole, 0.2)),
    drawCircle([0, 0], 7.4, PALETTE.sole),
    drawDumbbellEnd([0, 0], PALETTE.iron),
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
        const position = transformTorsoPoint([isFront ? 0 : 19, 27.5]);
        return {
            heldBy: SIDES,
            loads: [{ position, kilograms: 6 }],
            overTorso: transformGroup({ position }, isFront ? drawWrappedDumbbellLength() : drawWrappedDumbbellEnd()),
        };
    };
