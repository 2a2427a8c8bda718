import { rotateVector } from '../drawing/geometry.mjs';
import { PALETTE, tintColor } from '../drawing/palette.mjs';
import {
    drawCircle,
    drawRectangle,
    fillPath,
    formatPoint,
    joinMarkup,
    strokePath,
    transformGroup,
} from '../drawing/svg.mjs';
import { createDumbbells, drawDumbbell } from '../props/dumbbells.mjs';
import { getSkeleton } from '../rig/keyframes.mjs';
import { HAND_ON_HIP } from '../rig/stances.mjs';
import { drawArrow } from '../scene/guides.mjs';
import { drawStandingFigure } from './standingFigure.mjs';

const DIAL_RADIUS = 26;
/** Easy, Right and Hard, from left to right. */
const DIAL_ZONES = [
    { fromAngle: 180, toAngle: 124, thickness: 9, color: tintColor(PALETTE.denim, 0.25) },
    { fromAngle: 117, toAngle: 63, thickness: 14, color: PALETTE.accent },
    { fromAngle: 56, toAngle: 0, thickness: 9, color: PALETTE.cue },
];
const PROGRESSION_STEPS = [
    { left: 46, width: 19, height: 12, dumbbellScale: 0.52 },
    { left: 66.5, width: 22, height: 25, dumbbellScale: 0.68 },
    { left: 90, width: 26, height: 38, dumbbellScale: 0.86 },
];

const drawFrontFigure = (woman, arms, props) => {
    const start = { position: [0, 86.4], feet: { position: [11, 0] }, ...arms };
    const skeleton = getSkeleton({ view: 'front', start, end: {} }, 0);
    return transformGroup({ position: [25, 5], scale: 0.48 }, drawStandingFigure(skeleton, woman, props));
};

const drawDialZone = ({ fromAngle, toAngle, thickness, color }) => {
    const [innerRadius, outerRadius] = [DIAL_RADIUS - 5, DIAL_RADIUS - 5 + thickness];
    const formatPolarPoint = (radius, angle) => formatPoint(rotateVector([radius, 0], angle));
    const path =
        `M${formatPolarPoint(outerRadius, fromAngle)}A${outerRadius} ${outerRadius} 0 0 0 ${formatPolarPoint(outerRadius, toAngle)}` +
        `L${formatPolarPoint(innerRadius, toAngle)}A${innerRadius} ${innerRadius} 0 0 1 ${formatPolarPoint(innerRadius, fromAngle)}Z`;
    return [fillPath(path, color), strokePath(path, color, 1.4)];
};

export const drawEffortDial = (woman) =>
    joinMarkup(
        drawFrontFigure(woman, { hands: { angles: [12, 158], depthAngles: [15, 30] } }, [createDumbbells()]),
        transformGroup(
            { position: [83, 31] },
            DIAL_ZONES.map(drawDialZone),
            strokePath('M-4 28L-1.2 25L4.2 31.2', PALETTE.white, 1.8),
            fillPath('M-2.2 0L-.4 17.6Q0 18.6 .4 17.6L2.2 0Z', PALETTE.iron),
            drawCircle([0, 0], 3.8, PALETTE.iron),
            drawCircle([0, 0], 1.5, tintColor(PALETTE.iron, 0.6)),
        ),
    );

const drawProgressionStep = ({ left, width, height, dumbbellScale }) => [
    drawRectangle(left, 0, width, height, 1.5, PALETTE.mat, 0.45),
    drawRectangle(left, height - 2.4, width, 2.4, 1.2, PALETTE.upholstery),
    transformGroup(
        { position: [left + width / 2, height + 5.5 * dumbbellScale], scale: dumbbellScale },
        drawDumbbell([0, 0], 0),
    ),
];

export const drawProgressionSteps = (woman) =>
    joinMarkup(
        drawFrontFigure(woman, { hands: HAND_ON_HIP }, []),
        transformGroup({ position: [0, 4.5] }, PROGRESSION_STEPS.map(drawProgressionStep)),
        transformGroup({ position: [53, 33], scale: 0.65 }, drawArrow({ from: [0, 0], to: [70, 48] })),
    );
