import sharp from 'sharp';
import { composeLoop, composeStill, createSvg } from '../scene/layout.mjs';

const STILL_WIDTH = 960;
const STILL_OPTIONS = { quality: 72, alphaQuality: 50, effort: 5, smartSubsample: true };
const LOOP_WIDTH = 660;
const LOOP_OPTIONS = { quality: 50, alphaQuality: 20, effort: 4, loop: 0 };

export const encodeStill = async (picture) => {
    const { markup, viewport } = await composeStill(picture);
    return sharp(createSvg(markup, viewport, STILL_WIDTH))
        .webp(STILL_OPTIONS)
        .toBuffer();
};

export const encodeLoop = async (picture) => {
    const { frames, viewport } = await composeLoop(picture);
    const images = frames.map(({ markup }) => createSvg(markup, viewport, LOOP_WIDTH));
    return sharp(images, { join: { animated: true } })
        .webp({ ...LOOP_OPTIONS, delay: frames.map(({ delayMs }) => delayMs) })
        .toBuffer();
};
