import { addVectors, getDistance, getHeading, rotateVector } from '../drawing/geometry.mjs';
import { PALETTE, tintColor } from '../drawing/palette.mjs';
import { drawCircle, fillPath, formatPoint, joinMarkup, strokePath, transformGroup } from '../drawing/svg.mjs';
import { drawArrow } from './guides.mjs';

/** Marks a stretched muscle. `span` is two fractions along `bone`, and `offset` is centimeters in front of it. */
export const drawStretchHighlight = ({ bone: [from, to], span, offset }) => {
    const [top, bottom] = span.map((fraction) => -fraction * getDistance(from, to));
    const createSpindlePath = (width) =>
        `M${offset} ${top}Q${offset + width} ${(top + bottom) / 2} ${offset} ${bottom}` +
        `Q${offset - width} ${(top + bottom) / 2} ${offset} ${top}Z`;
    return transformGroup(
        { position: from, angle: getHeading(from, to) },
        fillPath(createSpindlePath(7.5), PALETTE.cue),
        [2.6, 7.5].map((width) => strokePath(createSpindlePath(width), tintColor(PALETTE.cue, 0.6), 0.45)),
    );
};

/** An anticlockwise arrow around most of a circle: up on the right, over the top and down on the left. */
export const drawCircularArrow = ({ center, radius }) => {
    const [tail, arcEnd, tip] = [-60, 200, 235].map((angle) => addVectors(center, rotateVector([radius, 0], angle)));
    return joinMarkup(
        strokePath(`M${formatPoint(tail)}A${radius} ${radius} 0 1 1 ${formatPoint(arcEnd)}`, PALETTE.accent, 2.2),
        drawArrow({ from: arcEnd, to: tip, curvature: -radius * 0.06 }),
    );
};

/** The symbol of a timed test, centered on `position`. */
export const drawStopwatch = (position) =>
    transformGroup(
        { position },
        strokePath('M0 10V14M-3 14.5H3M7.5 7.5L10 10', PALETTE.accent, 2.4),
        drawCircle([0, 0], 11, PALETTE.accent),
        drawCircle([0, 0], 8.8, PALETTE.white),
        fillPath('M0 0V7A7 7 0 0 0 6.06-3.5Z', PALETTE.cue),
        drawCircle([0, 0], 1.3, PALETTE.accent),
    );
