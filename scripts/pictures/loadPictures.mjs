import { readdirSync } from 'node:fs';

// Relative to the project root, which is the working directory of npm scripts and of Jest.
const POSE_DIRECTORY = 'scripts/pictures/poses';

/** Imports the `POSES` export of every pose file, and returns `[key, picture]` entries sorted by key. */
export const loadPictures = async () => {
    const pictures = new Map();
    for (const fileName of readdirSync(POSE_DIRECTORY).filter((name) => name.endsWith('.mjs'))) {
        const { POSES } = await import(`./poses/${fileName}`);
        if (!POSES) throw new Error(`Pose file ${fileName} does not export POSES.`);
        for (const [key, picture] of Object.entries(POSES)) {
            if (pictures.has(key)) throw new Error(`Duplicate picture key "${key}" in ${fileName}.`);
            pictures.set(key, picture);
        }
    }
    return [...pictures.keys()].sort().map((key) => [key, pictures.get(key)]);
};
