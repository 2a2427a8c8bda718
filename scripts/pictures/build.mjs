import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';
import { format, resolveConfig } from 'prettier';
import { checkPicture } from './checks/checkPicture.mjs';
import { loadPictures } from './loadPictures.mjs';
import { createDescriptionsSource, createIndexSource } from './output/pictureIndex.mjs';
import { renderContactSheet, renderPreview } from './output/sheets.mjs';
import { encodeLoop, encodeStill } from './output/webp.mjs';
import { hasLoop } from './rig/motion.mjs';

const ASSET_DIRECTORY = 'assets/pictures';
const CONTACT_SHEET_PATH = 'docs/images/contact-sheet.webp';

const writeOutput = async (path, data) => {
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, data);
    console.log(`${path.padEnd(64)}${(data.length / 1000).toFixed(1).padStart(8)} KB`);
};

const writeSource = async (path, source) =>
    writeOutput(path, await format(source, { ...(await resolveConfig(path)), filepath: path }));

const writePictures = async (entries) => {
    for (const [key, picture] of entries) {
        const loopPath = `${ASSET_DIRECTORY}/loops/${key}.webp`;
        await writeOutput(`${ASSET_DIRECTORY}/stills/${key}.webp`, await encodeStill(picture));
        if (hasLoop(picture)) await writeOutput(loopPath, await encodeLoop(picture));
        else await rm(loopPath, { force: true });
    }
};

const removeOrphanedFiles = async (entries) => {
    const expectedNames = entries.map(([key]) => `${key}.webp`);
    for (const directory of [`${ASSET_DIRECTORY}/stills`, `${ASSET_DIRECTORY}/loops`]) {
        const orphanedNames = (await readdir(directory)).filter((name) => !expectedNames.includes(name));
        await Promise.all(orphanedNames.map((name) => rm(`${directory}/${name}`)));
    }
};

const writeSharedFiles = async (entries) => {
    await writeSource(`${ASSET_DIRECTORY}/index.js`, createIndexSource(entries));
    await writeSource(`${ASSET_DIRECTORY}/descriptions.json`, createDescriptionsSource(entries));
    await writeOutput(CONTACT_SHEET_PATH, await renderContactSheet(entries));
};

const selectEntries = (entries, keys) =>
    keys.map((key) => {
        const entry = entries.find(([entryKey]) => entryKey === key);
        if (!entry) throw new Error(`--only: no pose file defines the key "${key}".`);
        return entry;
    });

const buildPictures = async ({ only, preview }) => {
    const allEntries = await loadPictures();
    const entries = only === undefined ? allEntries : selectEntries(allEntries, only.split(','));
    const failures = entries.flatMap(([key, picture]) => checkPicture(picture).map((failure) => `${key}: ${failure}`));
    if (failures.length > 0) {
        console.error(failures.join('\n'));
        process.exitCode = 1;
    }
    if (preview) {
        await writeOutput(preview, await renderPreview(entries));
        return;
    }
    if (failures.length > 0) return;
    await writePictures(entries);
    if (only) return;
    await removeOrphanedFiles(entries);
    await writeSharedFiles(entries);
};

await buildPictures(parseArgs({ options: { only: { type: 'string' }, preview: { type: 'string' } } }).values);
