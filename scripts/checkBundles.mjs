// Checks the output of `npm run bundle`: the screens are in it, nothing from dev/ is, and it fits the size budget.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const MAX_ANDROID_BYTES = 5.7e6;

const resolveOutput = (path) => new URL(`../dist/${path}`, import.meta.url);
const readJson = (path) => JSON.parse(readFileSync(resolveOutput(path), 'utf8'));
const sumBytes = (paths) => [...new Set(paths)].reduce((sum, path) => sum + statSync(resolveOutput(path)).size, 0);
const formatMegabytes = (byteCount) => `${(byteCount / 1e6).toFixed(2)} MB`;

const { fileMetadata } = readJson('metadata.json');

for (const platform of ['android', 'ios']) {
    const { bundle, assets } = fileMetadata[platform];
    const { sources } = readJson(`${bundle}.map`);
    assert.ok(sources.includes('/app/session/SessionScreen.jsx'), `The ${platform} bundle has no screens.`);
    assert.deepEqual(
        sources.filter((source) => /^\/(dev|test|scripts)\//.test(source)),
        [],
        `The ${platform} bundle holds dev code.`,
    );

    const bytecodeBytes = sumBytes([bundle]);
    const assetBytes = sumBytes(assets.filter(({ ext }) => ext !== 'webp').map(({ path }) => path));
    console.log(
        `${platform}: ${formatMegabytes(bytecodeBytes)} of bytecode and ${formatMegabytes(assetBytes)} of assets, pictures aside`,
    );
    if (platform === 'android') {
        assert.ok(
            bytecodeBytes + assetBytes <= MAX_ANDROID_BYTES,
            `The android bundle exceeds ${formatMegabytes(MAX_ANDROID_BYTES)}.`,
        );
    }
}
