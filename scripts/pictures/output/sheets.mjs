import sharp from 'sharp';
import { BACKGROUNDS, PALETTE } from '../drawing/palette.mjs';
import { hasLoop } from '../rig/motion.mjs';
import { ASPECT_RATIO, composeLoop, composeStill, createSvg } from '../scene/layout.mjs';

const GAP = 8;
const LABEL_HEIGHT = 26;
const CONTACT_SHEET = { columnCount: 8, tileWidth: 320 };
const PREVIEW = { stillWidth: 560, frameWidth: 280, frameColumnCount: 3, frameCount: 6 };

const createLabel = (text, left, top, width) => ({
    input: Buffer.from(
        `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${LABEL_HEIGHT}">` +
            `<text x="2" y="19" font-family="sans-serif" font-size="16" fill="${PALETTE.ink}">${text}</text></svg>`,
    ),
    left,
    top,
});

const renderTile = ({ markup, viewport }, width, background) =>
    sharp(createSvg(markup, viewport, width))
        .flatten({ background })
        .png()
        .toBuffer();

const compositeSheet = (width, height, layers) =>
    sharp({ create: { width, height, channels: 3, background: BACKGROUNDS.lightCard } })
        .composite(layers)
        .removeAlpha();

/** A WebP grid of every still. `entries` is a list of `[key, picture]`. */
export const renderContactSheet = async (entries) => {
    const { columnCount, tileWidth } = CONTACT_SHEET;
    const rowHeight = LABEL_HEIGHT + tileWidth / ASPECT_RATIO + GAP;
    const layers = [];
    for (const [index, [key, picture]] of entries.entries()) {
        const left = GAP + (index % columnCount) * (tileWidth + GAP);
        const top = Math.floor(index / columnCount) * rowHeight;
        const input = await renderTile(await composeStill(picture), tileWidth, BACKGROUNDS.lightWash);
        layers.push(createLabel(key, left, top, tileWidth), { input, left, top: top + LABEL_HEIGHT });
    }
    const height = Math.ceil(entries.length / columnCount) * rowHeight;
    return compositeSheet(GAP + columnCount * (tileWidth + GAP), height, layers)
        .webp({ quality: 80 })
        .toBuffer();
};

const createStillLayers = async (picture, top) => {
    const still = await composeStill(picture);
    return Promise.all(
        [BACKGROUNDS.lightWash, BACKGROUNDS.darkWash].map(async (background, index) => ({
            input: await renderTile(still, PREVIEW.stillWidth, background),
            left: index * PREVIEW.stillWidth,
            top,
        })),
    );
};

const createFrameLayers = async (picture, top) => {
    const { stillWidth, frameWidth, frameColumnCount, frameCount } = PREVIEW;
    const { frames, viewport } = await composeLoop(picture);
    return Promise.all(
        Array.from({ length: frameCount }, async (_, index) => {
            const rowIndex = Math.floor(index / frameColumnCount);
            // Eighths of the loop, without 0 and 4: the still already shows the start and the end.
            const { markup } = frames[Math.round((frames.length * (index + rowIndex + 1)) / 8)];
            const background = rowIndex === 0 ? BACKGROUNDS.lightCard : BACKGROUNDS.darkCard;
            return {
                input: await renderTile({ markup, viewport }, frameWidth, background),
                left: 2 * stillWidth + (index % frameColumnCount) * frameWidth,
                top: top + (rowIndex * frameWidth) / ASPECT_RATIO,
            };
        }),
    );
};

/** A PNG with one row per picture: the still on both washes, then intermediate frames on both card colors. */
export const renderPreview = async (entries) => {
    const { stillWidth, frameWidth, frameColumnCount } = PREVIEW;
    const width = 2 * stillWidth + frameColumnCount * frameWidth;
    const rowHeight = LABEL_HEIGHT + stillWidth / ASPECT_RATIO;
    const layers = [];
    for (const [index, [key, picture]] of entries.entries()) {
        const top = index * rowHeight;
        layers.push(createLabel(key, 0, top, width), ...(await createStillLayers(picture, top + LABEL_HEIGHT)));
        if (hasLoop(picture)) layers.push(...(await createFrameLayers(picture, top + LABEL_HEIGHT)));
    }
    return compositeSheet(width, entries.length * rowHeight, layers)
        .png()
        .toBuffer();
};
