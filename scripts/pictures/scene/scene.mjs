import { clampNumber, createRange } from '../drawing/geometry.mjs';
import { PALETTE } from '../drawing/palette.mjs';
import { drawEllipse, drawRectangle, joinMarkup } from '../drawing/svg.mjs';
import { CAST } from '../figure/cast.mjs';
import { drawFigure } from '../figure/figure.mjs';
import { listBodyParts, listContacts } from '../rig/contacts.mjs';
import { resolveEnvironment } from '../rig/environment.mjs';
import { listStillFrames } from '../rig/motion.mjs';
import { drawArrow } from './guides.mjs';
import { listPanelPictures } from './panels.mjs';

/** Body parts higher than this cast no floor shadow. */
const SHADOW_MAX_HEIGHT = 20;
const WALKWAY_HALF_WIDTH = 64;
const FLOOR_MARKS_PER_STRIDE = 4;

const drawFloorShadow = (skeleton, footprint) => {
    const positions = listBodyParts(skeleton).map(({ position }) => position);
    const lowXs = positions.filter(([, y]) => y < SHADOW_MAX_HEIGHT).map(([x]) => x);
    const xs = lowXs.length + footprint.length > 0 ? [...lowXs, ...footprint] : [skeleton.hip[0]];
    const toeLength = skeleton.view === 'side' ? 4 : 0;
    const [left, right] = [Math.min(...xs), Math.max(...xs) + toeLength];
    return drawEllipse([(left + right) / 2, -0.2], (right - left) / 2 + 8, 2.8, PALETTE.shadow, 0.25);
};

/** Dashes that scroll backwards under a walking figure. */
const drawWalkway = (strideLength, floorOffset) => {
    const spacing = strideLength / FLOOR_MARKS_PER_STRIDE;
    return createRange(-3, 3, 7).map((markIndex) => {
        const x = markIndex * spacing - (floorOffset % spacing);
        const [left, right] = [x, x + spacing * 0.6].map((edge) =>
            clampNumber(edge, -WALKWAY_HALF_WIDTH, WALKWAY_HALF_WIDTH),
        );
        return drawRectangle(left, -2, right - left, 2, 1, PALETTE.shadow, 0.5);
    });
};

/** Evaluated once for the whole picture, so that the hairstyle is the same in every frame. */
const hasHeadSupport = (picture) =>
    listStillFrames(picture).some(({ skeleton }) =>
        listContacts(skeleton, resolveEnvironment(picture, skeleton).surfaces).some(({ type }) => type === 'head'),
    );

const drawScene = (picture, skeleton, walkway) => {
    const environment = resolveEnvironment(picture, skeleton);
    return joinMarkup(
        walkway ?? drawFloorShadow(skeleton, environment.footprint),
        drawFigure(skeleton, CAST[picture.woman], environment, hasHeadSupport(picture)),
    );
};

/** The two panels of a still, in world coordinates: the start with its arrows, and the end with its form cue. */
export const drawStillPanels = (picture) => {
    const { arrows = [], drawCue } = picture;
    const [startPicture, endPicture] = listPanelPictures(picture);
    const [{ skeleton: start }] = listStillFrames(startPicture);
    const [, { skeleton: end }] = listStillFrames(endPicture);
    return [
        joinMarkup(drawScene(startPicture, start), arrows.map(drawArrow)),
        joinMarkup(drawScene(endPicture, end), drawCue?.(end, { isReturning: false })),
    ];
};

/** One loop frame, in world coordinates. An impact shows its cue at the landing. */
export const drawLoopFrame = (picture, { skeleton, floorOffset, isLanding, isReturning }) => {
    const { strideLength, drawCue } = picture;
    return joinMarkup(
        drawScene(picture, skeleton, strideLength && drawWalkway(strideLength, floorOffset)),
        isLanding && drawCue?.(skeleton, { isReturning }),
    );
};
