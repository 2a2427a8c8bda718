// Writes assets/fonts: Inter and Ionicons, reduced to the glyphs that the app uses.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';
import { ICON_NAMES } from './iconNames.mjs';

const require = createRequire(import.meta.url);

const OUTPUT_DIRECTORY = new URL('../../assets/fonts/', import.meta.url);
const ICON_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const INTER_WEIGHTS = ['400Regular', '500Medium', '600SemiBold', '700Bold'];

// Latin, Latin Extended-A, punctuation, the euro sign and minus. The phone's own font draws any other character.
const TEXT_CODE_POINT_RANGES = [
    [0x20, 0x17f],
    [0x2010, 0x2026],
    [0x20ac, 0x20ac],
    [0x2212, 0x2212],
];

const writeSubset = async (sourceModule, fileName, codePoints) => {
    const source = await readFile(require.resolve(sourceModule));
    await writeFile(new URL(fileName, OUTPUT_DIRECTORY), await subsetFont(source, String.fromCodePoint(...codePoints)));
};

const textCodePoints = TEXT_CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
);
for (const weight of INTER_WEIGHTS) {
    await writeSubset(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`, `Inter_${weight}.ttf`, textCodePoints);
}
await copyFile(
    require.resolve('@expo-google-fonts/inter/LICENSE_FONT'),
    new URL('Inter-LICENSE.txt', OUTPUT_DIRECTORY),
);

const allGlyphs = require(`${ICON_DIRECTORY}/glyphmaps/Ionicons.json`);
const glyphs = Object.fromEntries(ICON_NAMES.map((name) => [name, allGlyphs[name]]));
await writeSubset(`${ICON_DIRECTORY}/Fonts/Ionicons.ttf`, 'Ionicons.ttf', Object.values(glyphs));
await writeFile(new URL('iconGlyphs.json', OUTPUT_DIRECTORY), `${JSON.stringify(glyphs, null, 4)}\n`);
