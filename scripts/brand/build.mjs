// Generates assets/brand/ and assets/sounds/. Usage: node scripts/brand/build.mjs
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';

import { synthesizeChime } from './chime.mjs';
import { createSvg, drawBackground, drawLeaf } from './mark.mjs';

const ASSETS_URL = new URL('../../assets/', import.meta.url);

const COLORS_ON_DARK = ['#F4F2ED', '#E2B04A'];
const COLORS_ON_LIGHT = ['#0B5653', '#C9962B'];
const COLORS_MONOCHROME = ['#FFFFFF', '#FFFFFF'];

const ICON_SCALE = 1.12;
// Android keeps only the central 61% of an adaptive icon under every launcher mask.
const ADAPTIVE_ICON_SCALE = 0.68;
const FULL_SCALE = 1.25;

const ROUNDED_ICON_LAYERS = [drawBackground(230), drawLeaf(COLORS_ON_DARK, ICON_SCALE)];

const IMAGES = [
    // App Store Connect rejects an icon with an alpha channel.
    { name: 'icon', size: 1024, layers: [drawBackground(0), drawLeaf(COLORS_ON_DARK, ICON_SCALE)], isOpaque: true },
    { name: 'adaptive-icon', size: 1024, layers: [drawLeaf(COLORS_ON_DARK, ADAPTIVE_ICON_SCALE)] },
    { name: 'adaptive-icon-monochrome', size: 1024, layers: [drawLeaf(COLORS_MONOCHROME, ADAPTIVE_ICON_SCALE)] },
    { name: 'splash-light', size: 1024, layers: [drawLeaf(COLORS_ON_LIGHT, FULL_SCALE)] },
    { name: 'splash-dark', size: 1024, layers: [drawLeaf(COLORS_ON_DARK, FULL_SCALE)] },
    { name: 'notification-icon', size: 96, layers: [drawLeaf(COLORS_MONOCHROME, FULL_SCALE)] },
    { name: 'mark', size: 264, layers: ROUNDED_ICON_LAYERS },
    { name: 'favicon', size: 48, layers: ROUNDED_ICON_LAYERS },
];

const renderPng = ({ size, layers, isOpaque }) => {
    const image = sharp(Buffer.from(createSvg(layers))).resize(size);
    return (isOpaque ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toBuffer();
};

const writeAsset = async (relativePath, content) => {
    await writeFile(new URL(relativePath, ASSETS_URL), content);
    console.log(`assets/${relativePath}: ${content.length} bytes`);
};

for (const image of IMAGES) {
    await writeAsset(`brand/${image.name}.png`, await renderPng(image));
}
await writeAsset('sounds/chime.wav', synthesizeChime());
