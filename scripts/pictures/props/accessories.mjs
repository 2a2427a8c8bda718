import { addVectors, interpolatePoint } from '../drawing/geometry.mjs';
import { PALETTE, shadeColor, tintColor } from '../drawing/palette.mjs';
import {
    drawCircle,
    drawEllipse,
    drawRectangle,
    fillPath,
    fillShaded,
    strokePath,
    transformGroup,
} from '../drawing/svg.mjs';
import { createLevelSurface } from '../rig/environment.mjs';

export const MAT_HEIGHT = 1.5;

export const createMat = ({ left, right }) => ({
    floorHeight: MAT_HEIGHT,
    footprint: [left + 6, right - 10],
    background: drawRectangle(left, -0.8, right - left, MAT_HEIGHT + 0.8, 1, PALETTE.mat),
});

/** A folded towel on a mat, centered on `x`. */
export const createFoldedTowel = ({ x }) => ({
    background: [0, 2].map((offset) => [
        drawRectangle(x - 8, MAT_HEIGHT + offset, 16, 2.2, 1.1, shadeColor(PALETTE.canvas, 0.15)),
        drawRectangle(x - 7.6, MAT_HEIGHT + offset + 0.5, 15.2, 1.5, 0.7, tintColor(PALETTE.canvas, 0.35)),
    ]),
});

/** A soft cushion under her torso, centered on `position`. The upper face is a support. */
export const createCushion = ({ position, width, height }) => {
    const [x, y] = [width / 2, height / 2];
    const shape = `M${-x} ${y * 0.6}Q0 ${y * 1.6} ${x} ${y * 0.6}Q${x - 1.5} 0 ${x} ${-y * 0.6}Q0 ${-y * 1.3} ${-x} ${-y * 0.6}Q${1.5 - x} 0 ${-x} ${y * 0.6}Z`;
    return {
        surfaces: [createLevelSurface(-x / 2, x / 2, y).map((point) => addVectors(position, point))],
        overTorso: transformGroup(
            { position },
            strokePath(shape, shadeColor(PALETTE.canvas, 0.13), 1.2),
            fillShaded([shape], PALETTE.canvas, [0, y * 0.8]),
        ),
    };
};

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

/** A tape measure on the floor. */
export const createTapeMeasure = ({ left, right }) => ({
    foreground: [
        drawRectangle(left, 0, right - left, 3.6, 0.6, PALETTE.ochre),
        strokePath(`M${left + 3} 2.4H${right - 1}`, shadeColor(PALETTE.ochre, 0.6), 1.1, 1, '0.01 4'),
    ],
});

/** A phone lying face up on the floor, centered on `x`. */
export const createFloorPhone = ({ x }) => ({
    footprint: [x],
    background: transformGroup(
        { position: [x, 0] },
        strokePath('M-8 .6H6L8 4.6H-6Z', PALETTE.iron, 2),
        fillPath('M-7.4 .8H5.6L7.4 4.4H-5.6Z', PALETTE.white),
        drawEllipse([0, 2.6], 2.6, 1.2, PALETTE.accent),
    ),
});
