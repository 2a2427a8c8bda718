import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const EXPORT_DIRECTORY = 'Exports';
// expo-print and expo-document-picker write their copies to the last two.
const CACHE_DIRECTORIES = [EXPORT_DIRECTORY, 'Print', 'DocumentPicker'];

// Sizes are in points.
const A4_SIZE = { width: 595, height: 842 };
const LETTER_SIZE = { width: 612, height: 792 };
const PAGE_MARGIN = 40;
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

// The file outlives the share sheet because the receiving app can read it later. clearExports deletes it.
const prepareExportFile = (fileName) => {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY);
    directory.create({ idempotent: true });
    return new File(directory, fileName);
};

const shareText = async ({ fileName, text, mimeType }) => {
    const file = prepareExportFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
};

// iOS takes page margins as an option. Android takes them from CSS, and applies the system text scale unless
// `textZoom` is set.
const createPrintOptions = (html) => {
    const paperSize = LETTER_REGIONS.includes(getLocales()[0].regionCode) ? LETTER_SIZE : A4_SIZE;
    if (Platform.OS === 'android') {
        return { ...paperSize, html: `${html}<style>@page { margin: ${PAGE_MARGIN}pt; }</style>`, textZoom: 100 };
    }
    const margins = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };
    return { ...paperSize, html, margins };
};

const sharePdf = async ({ fileName, html }) => {
    const { uri } = await printToFileAsync(createPrintOptions(html));
    const file = prepareExportFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
};

// The picker accepts any type because file providers mislabel JSON and CSV. Some also omit the size, so it is read
// from the cached copy.
const pickFile = async () => {
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    const [{ name, uri }] = assets;
    const file = new File(uri);
    return { name, size: file.size, readText: () => file.text() };
};

const clearExports = async () => {
    for (const name of CACHE_DIRECTORIES) {
        const directory = new Directory(Paths.cache, name);
        if (directory.exists) directory.delete();
    }
};

/** @type {import('../services/files').Files} */
export const files = { shareText, sharePdf, pickFile, clearExports };
