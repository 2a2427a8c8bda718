import { getDistance, interpolatePoint } from '../drawing/geometry.mjs';
import { BONES, SIDES } from '../rig/skeleton.mjs';

const HAND_LENGTH = 15.5;
const FINGERTIP_TOLERANCE = 2.5;

/** Draws nothing: a hand counts as supported while its fingertips are at the point `position` of another prop. */
export const createFingertipSupport =
    ({ position }) =>
    (skeleton) => ({
        heldBy: SIDES.filter((sideName) => {
            const { wrist, palm } = skeleton[sideName];
            const fingertip = interpolatePoint(wrist, palm, HAND_LENGTH / BONES.palm);
            return getDistance(fingertip, position) <= FINGERTIP_TOLERANCE;
        }),
    });
