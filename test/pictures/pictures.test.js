import { createHash } from 'node:crypto';
import { readFileSync, readdirSync, statSync } from 'node:fs';
import { checkPicture } from '../../scripts/pictures/checks/checkPicture.mjs';
import { loadPictures } from '../../scripts/pictures/loadPictures.mjs';
import { hasLoop } from '../../scripts/pictures/rig/motion.mjs';
import { drawStillPanels } from '../../scripts/pictures/scene/scene.mjs';

const MAX_TOTAL_BYTES = 12_000_000;

const listAssetPaths = (directory) =>
    readdirSync(`assets/pictures/${directory}`).map((name) => `assets/pictures/${directory}/${name}`);
const ASSET_PATHS = [...listAssetPaths('stills'), ...listAssetPaths('loops')];

/** The names in `[name, content]` pairs whose content repeats an earlier pair's. */
const findDuplicateNames = (pairs) => {
    const hashes = pairs.map(([, content]) => createHash('sha256').update(content).digest('hex'));
    return pairs.filter((_, index) => hashes.indexOf(hashes[index]) < index).map(([name]) => name);
};

let entries;
beforeAll(async () => {
    entries = await loadPictures();
});

test('every pose passes the checks', () => {
    const failures = entries.flatMap(([key, picture]) => checkPicture(picture).map((failure) => `${key}: ${failure}`));

    expect(failures).toEqual([]);
});

test('every picture has a description of one or two sentences', () => {
    const invalidEntries = entries.filter(([, { description }]) => !/^([^.]+\.){1,2}$/.test(description));

    expect(invalidEntries.map(([key]) => key)).toEqual([]);
});

test('no two pictures have the same poses and props', () => {
    const drawings = entries
        .filter(([, picture]) => !picture.drawCloseUp)
        .map(([key, picture]) => [
            key,
            drawStillPanels({ ...picture, woman: 'silverBob', arrows: [], drawCue: undefined }).join(''),
        ]);

    expect(findDuplicateNames(drawings)).toEqual([]);
});

test('the pictures show at least four women', () => {
    expect(new Set(entries.map(([, { woman }]) => woman)).size).toBeGreaterThanOrEqual(4);
});

test('there is exactly one still file per picture', () => {
    const expectedPaths = entries.map(([key]) => `assets/pictures/stills/${key}.webp`);

    expect(listAssetPaths('stills').sort()).toEqual(expectedPaths.sort());
});

test('there is exactly one loop file per moving picture', () => {
    const expectedPaths = entries
        .filter(([, picture]) => hasLoop(picture))
        .map(([key]) => `assets/pictures/loops/${key}.webp`);

    expect(listAssetPaths('loops').sort()).toEqual(expectedPaths.sort());
});

test('no two files have the same content', () => {
    expect(findDuplicateNames(ASSET_PATHS.map((path) => [path, readFileSync(path)]))).toEqual([]);
});

test('all files together are at most 12 MB', () => {
    const totalBytes = ASSET_PATHS.reduce((sum, path) => sum + statSync(path).size, 0);

    expect(totalBytes).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
});
