import { addVectors } from '../drawing/geometry.mjs';
import { shadeColor } from '../drawing/palette.mjs';
import { clipGroup, createLinePath, fillPath, strokePath } from '../drawing/svg.mjs';
import { CAST } from '../figure/cast.mjs';
import { createArmShapes, drawLegs } from '../figure/limbs.mjs';

// Side-view exceptions to the figure's drawing order. `woman` must equal the picture's `woman`.

/** Redraws the near forearm with a contour line, so that it stays distinct when folded over the upper arm. */
export const createNearForearmOverlay =
    ({ woman }) =>
    ({ near, view }) => {
        const [, forearm] = createArmShapes(near, CAST[woman], view).skin;
        const { skin } = CAST[woman];
        return { near: [strokePath(forearm, shadeColor(skin, 0.2), 0.9), fillPath(forearm, skin)] };
    };

/** Redraws the near leg over the near hand, so that the hands pass between the thighs. */
export const createNearLegOverlay =
    ({ woman }) =>
    ({ near, view }) => {
        // prettier-ignore
        const corners = [[-9, -9], [14, -9], [14, 14], [-9, 14]].map((offset) => addVectors(near.palm, offset));
        return { foreground: clipGroup([`${createLinePath(corners)}Z`], drawLegs([near], CAST[woman], view)) };
    };
