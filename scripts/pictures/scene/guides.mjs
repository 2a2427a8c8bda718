import {
    addVectors,
    getHeading,
    interpolatePoint,
    normalizeVector,
    rotateVector,
    scaleVector,
    subtractVectors,
} from '../drawing/geometry.mjs';
import { PALETTE } from '../drawing/palette.mjs';
import { createLinePath, fillPath, formatPoint, joinMarkup, strokePath, transformGroup } from '../drawing/svg.mjs';

/** `curvature` displaces the midpoint to the left of the direction of travel, in centimeters. */
export const drawArrow = ({ from, to, curvature = 0 }) => {
    const normal = rotateVector(normalizeVector(subtractVectors(to, from)), 90);
    const control = addVectors(interpolatePoint(from, to, 0.5), scaleVector(normal, curvature * 2));
    const tip = 'M-3.2 1L0-4.6L3.2 1Z';
    return joinMarkup(
        strokePath(`M${formatPoint(from)}Q${formatPoint(control)} ${formatPoint(to)}`, PALETTE.accent, 2.2),
        transformGroup(
            { position: to, angle: getHeading(control, to) },
            fillPath(tip, PALETTE.accent),
            strokePath(tip, PALETTE.accent, 1.2),
        ),
    );
};

export const drawAlignmentLine = (...points) => strokePath(createLinePath(points), PALETTE.cue, 1.2, 1, '2.4 3');

/** `flip` is 1 for marks to the right of `position` and -1 for marks to its left. */
export const drawImpactMarks = (position, flip) =>
    transformGroup({ position, flip }, strokePath('M4 1.6L10 2.6M3.6 5L8.4 8.6M2 8.4L4 13', PALETTE.cue, 1.3));

/** Form cues. Each takes a skeleton and returns markup. */
export const CUES = {
    straightBack: ({ transformTorsoPoint }) =>
        drawAlignmentLine(transformTorsoPoint([-18.5, -6]), transformTorsoPoint([-15, 57])),
    straightBody: ({ transformTorsoPoint }) =>
        drawAlignmentLine(transformTorsoPoint([-18, -74]), transformTorsoPoint([-18, 66])),
    shoulderToKnee: ({ near }) => drawAlignmentLine(near.shoulder, interpolatePoint(near.shoulder, near.knee, 1.2)),
    heelImpact: ({ near }) => drawImpactMarks(near.heel, -1),
};
