import { addVectors, normalizeVector, scaleVector, subtractVectors } from '../drawing/geometry.mjs';
import { PALETTE, shadeColor, tintColor } from '../drawing/palette.mjs';
import {
    clipGroup,
    createLinePath,
    drawRectangle,
    fillPath,
    fillShaded,
    joinMarkup,
    strokePath,
    transformGroup,
} from '../drawing/svg.mjs';
import { createBags } from '../props/bags.mjs';
import { createUnderfootBand } from '../props/bands.mjs';
import { createDumbbells } from '../props/dumbbells.mjs';
import { getSkeleton } from '../rig/keyframes.mjs';
import { PLANTED_FOOT, STANDING_HIP } from '../rig/stances.mjs';
import { drawGrip } from './grip.mjs';
import { drawStandingFigure } from './standingFigure.mjs';

const INSET = { center: [77, 45], radius: 39.5 };
const FIGURE_TRANSFORM = { position: [12, 5], scale: 0.48 };
const HAND_RING_RADIUS = 7.2;
const HANGING_ARM = { angles: [0, 3] };

const createCirclePath = ([x, y], radius) =>
    `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;

/** The whole figure holding `prop`, with a ring around her hand that leads to `detail` in a circular inset. */
const drawFigureWithInset = (woman, { prop, nearHand }, detail) => {
    const start = { position: STANDING_HIP, feet: PLANTED_FOOT, nearHand, farHand: HANGING_ARM };
    const skeleton = getSkeleton({ start, end: {} }, 0);
    const palm = addVectors(FIGURE_TRANSFORM.position, scaleVector(skeleton.near.palm, FIGURE_TRANSFORM.scale));
    const direction = normalizeVector(subtractVectors(INSET.center, palm));
    const leaderPath = createLinePath([
        addVectors(palm, scaleVector(direction, HAND_RING_RADIUS)),
        subtractVectors(INSET.center, scaleVector(direction, INSET.radius)),
    ]);
    const insetPath = createCirclePath(INSET.center, INSET.radius);
    return joinMarkup(
        transformGroup(FIGURE_TRANSFORM, drawStandingFigure(skeleton, woman, [prop])),
        fillPath(insetPath, PALETTE.mat, 0.16),
        clipGroup([insetPath], transformGroup({ position: INSET.center }, detail)),
        strokePath(createCirclePath(palm, HAND_RING_RADIUS) + leaderPath + insetPath, PALETTE.accent, 0.7),
    );
};

const drawWristLine = () => strokePath('M-20-9V-80', PALETTE.cue, 1.1, 1, '2.2 2.8');

const drawDumbbellHead = (flip) =>
    transformGroup(
        { flip },
        drawRectangle(23, -7.5, 4, 15, 1.2, shadeColor(PALETTE.steel, 0.15)),
        fillPath('M25.5-15L28-18H39.5L42-15V15L39.5 18H28L25.5 15Z', PALETTE.iron),
        fillPath('M25.5 7.5H42V15L39.5 18H28L25.5 15Z', tintColor(PALETTE.iron, 0.25)),
        fillPath('M25.5-7.5H42V-15L39.5-18H28L25.5-15Z', shadeColor(PALETTE.iron, 0.22)),
        strokePath('M25.5-15L28-18H39.5L42-15V15L39.5 18H28L25.5 15Z', shadeColor(PALETTE.iron, 0.4), 0.8),
        strokePath('M29.5 13H38', tintColor(PALETTE.iron, 0.6), 1.4),
    );

const drawDumbbellDetail = () => [
    drawRectangle(-25, -4.8, 50, 9.6, 0, tintColor(PALETTE.steel, 0.2)),
    drawRectangle(-25, -4.8, 50, 2.8, 0, shadeColor(PALETTE.steel, 0.15)),
    drawRectangle(-25, 1.4, 50, 1.5, 0, tintColor(PALETTE.steel, 0.75)),
    [1, -1].map(drawDumbbellHead),
];

export const drawDumbbellHold = (woman) =>
    drawFigureWithInset(
        woman,
        { prop: createDumbbells({ sides: ['near'], orientation: 'neutral' }), nearHand: { angles: [26, 148] } },
        transformGroup({ position: [0, 7], scale: 0.78 }, drawGrip(woman, drawDumbbellDetail()), drawWristLine()),
    );

/** The taut length leaves past the little finger, and the loose end hangs past the thumb. */
const drawBandDetail = () => {
    const tautLength = 'M-80 9C-44 9-28 5.4-17 5.4H14C21 5.4 28 5 31.9 8.6C31.6-3 22-5.4 14-5.4H-17C-28-5.4-44-9-80-9Z';
    const looseEnd = 'M31.9 8.6C32 17 22 25 8 29.5L4.5 17.5C14 15 22 12 25 5Z';
    const drawBandFace = (path, color) => [
        fillPath(path, color),
        strokePath(path, shadeColor(PALETTE.band, 0.35), 0.5),
    ];
    return [
        drawBandFace(looseEnd, shadeColor(PALETTE.band, 0.2)),
        drawBandFace(tautLength, PALETTE.band),
        fillPath('M-16 1L-38 3L-16 2.6ZM-16-1.4L-30-3.4L-16-3Z', shadeColor(PALETTE.band, 0.2)),
    ];
};

export const drawBandHold = (woman) =>
    drawFigureWithInset(
        woman,
        { prop: createUnderfootBand(), nearHand: { angles: [-12, 68] } },
        transformGroup(
            { position: [9, 0], angle: -90, flip: -1, scale: 0.88 },
            drawGrip(woman, drawBandDetail()),
            drawWristLine(),
        ),
    );

/** In the frame of the grip, so the bag extends towards positive y. */
const drawBagDetail = () => [
    strokePath('M-17 44L-20 10Q-20.5 2-14 2H14Q20.5 2 20 10L17 44', shadeColor(PALETTE.canvas, 0.42), 4),
    drawRectangle(-12, 25, 13, 14, 1, PALETTE.steel),
    drawRectangle(-12, 28, 13, 14, 0, PALETTE.clay),
    drawRectangle(6.5, 20.5, 6, 4, 1, PALETTE.denim),
    fillPath('M7 24.5H12Q12 27 15 30V40H4V30Q7 27 7 24.5Z', tintColor(PALETTE.denim, 0.55)),
    fillShaded(['M-44 33H44L42 90H-42Z'], PALETTE.canvas, [0, 3.4]),
    strokePath('M-25 44L-22.5 9Q-22 0-14 0H14Q22 0 22.5 9L25 44', shadeColor(PALETTE.canvas, 0.25), 5.4),
    strokePath('M-25 44L-22.5 9Q-22 0-14 0H14Q22 0 22.5 9L25 44', tintColor(PALETTE.canvas, 0.45), 0.4, 1, '1.2 1.4'),
];

export const drawBagHold = (woman) =>
    drawFigureWithInset(
        woman,
        { prop: createBags(), nearHand: HANGING_ARM },
        transformGroup(
            { position: [0, 0], angle: 180, flip: -1, scale: 0.76 },
            drawGrip(woman, drawBagDetail()),
            drawWristLine(),
        ),
    );
