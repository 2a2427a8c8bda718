import sharp from 'sharp';
import { joinMarkup, transformGroup } from '../drawing/svg.mjs';
import { CAST } from '../figure/cast.mjs';
import { listLoopFrames } from '../rig/motion.mjs';
import { drawLoopFrame, drawStillPanels } from './scene.mjs';

/** @typedef {{left: number, bottom: number, width: number, height: number}} Bounds In centimeters. */

export const ASPECT_RATIO = 4 / 3;
/** The region that is searched for drawn content. */
const WORLD_BOUNDS = { left: -260, bottom: -20, width: 520, height: 300 };
const CLOSE_UP_VIEWPORT = { left: 0, bottom: 0, width: 120, height: 90 };
const MARGIN = 6;
const PANEL_GAP = 10;
/** Limits the zoom, so that a figure on the floor is not much larger than a standing one. */
const MIN_VIEWPORT_HEIGHT = 150;

/** An SVG document with y pointing up, as a buffer for sharp. */
export const createSvg = (markup, { left, bottom, width, height }, pixelWidth) =>
    Buffer.from(
        `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelWidth}" height="${Math.round((pixelWidth * height) / width)}" ` +
            `viewBox="${left} ${-bottom - height} ${width} ${height}"><g transform="scale(1 -1)">${markup}</g></svg>`,
    );

/** Rasterizes `markup` at one pixel per centimeter and returns the bounds of its visible pixels. */
const measureBounds = async (markup) => {
    const { info } = await sharp(createSvg(markup, WORLD_BOUNDS, WORLD_BOUNDS.width))
        .trim({ threshold: 1, lineArt: true })
        .raw()
        .toBuffer({ resolveWithObject: true });
    const top = WORLD_BOUNDS.bottom + WORLD_BOUNDS.height + info.trimOffsetTop;
    return {
        left: WORLD_BOUNDS.left - info.trimOffsetLeft,
        bottom: top - info.height,
        width: info.width,
        height: info.height,
    };
};

/** The smallest 4:3 viewport that is centered on `content` and leaves MARGIN around it. */
const fitViewport = (content) => {
    const height = Math.max(
        MIN_VIEWPORT_HEIGHT,
        content.height + 2 * MARGIN,
        (content.width + 2 * MARGIN) / ASPECT_RATIO,
    );
    const width = height * ASPECT_RATIO;
    return {
        left: content.left - (width - content.width) / 2,
        bottom: content.bottom - (height - content.height) / 2,
        width,
        height,
    };
};

// Each arrangement keeps the start panel at its world position and returns the offset of the end panel.

const arrangeInRow = (start, end, union) => {
    const panelsWidth = start.width + end.width;
    const fitWithGap = (gap) => fitViewport({ ...union, left: start.left, width: panelsWidth + gap });
    const gap = Math.max(PANEL_GAP, (fitWithGap(PANEL_GAP).width - panelsWidth) / 3);
    return { viewport: fitWithGap(gap), endOffset: [start.left + start.width + gap - end.left, 0] };
};

const arrangeInColumn = (start, end, union) => {
    const panelsHeight = start.height + end.height;
    const fitWithGap = (gap) =>
        fitViewport({ ...union, bottom: start.bottom - gap - end.height, height: panelsHeight + gap });
    const gap = Math.max(PANEL_GAP, (fitWithGap(PANEL_GAP).height - panelsHeight) / 3);
    return { viewport: fitWithGap(gap), endOffset: [0, start.bottom - gap - end.height - end.bottom] };
};

/** A row or a column, whichever shows the figure larger. */
const arrangeAutomatically = async (startPanel, endPanel) => {
    const bounds = await Promise.all([startPanel, endPanel, startPanel + endPanel].map(measureBounds));
    const [row, column] = [arrangeInRow(...bounds), arrangeInColumn(...bounds)];
    return column.viewport.height < row.viewport.height ? column : row;
};

const arrangeAtOffset = async (startPanel, endPanel, endOffset) => {
    const bounds = await measureBounds(startPanel + transformGroup({ position: endOffset }, endPanel));
    return { viewport: fitViewport(bounds), endOffset };
};

export const composeStill = async (picture) => {
    if (picture.drawCloseUp) return { markup: picture.drawCloseUp(CAST[picture.woman]), viewport: CLOSE_UP_VIEWPORT };
    const [startPanel, endPanel] = drawStillPanels(picture);
    const { viewport, endOffset } = picture.endOffset
        ? await arrangeAtOffset(startPanel, endPanel, picture.endOffset)
        : await arrangeAutomatically(startPanel, endPanel);
    return { markup: startPanel + transformGroup({ position: endOffset }, endPanel), viewport };
};

/** Draws every loop frame, and fits one viewport around all of them. */
export const composeLoop = async (picture) => {
    const frames = listLoopFrames(picture).map((frame) => ({
        markup: drawLoopFrame(picture, frame),
        delayMs: frame.delayMs,
    }));
    const bounds = await measureBounds(joinMarkup(frames.map(({ markup }) => markup)));
    return { frames, viewport: fitViewport(bounds) };
};
