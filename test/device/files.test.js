import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { getDocumentAsync } from 'expo-document-picker';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { files } from '../../device/files';
import { Directory, Paths } from './fakes/expoFileSystem';
import { Platform } from './fakes/reactNative';

jest.mock('react-native', () => require('./fakes/reactNative'));
jest.mock('expo-file-system', () => require('./fakes/expoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BACKUP = { fileName: 'oakrise.json', text: '{"note":"Café 🌳"}', mimeType: 'application/json' };
const REPORT = { fileName: 'report.pdf', html: '<!doctype html><p>Report</p>' };

let cachePath;

const writeCacheFile = (relativePath, text) => {
    const filePath = path.join(cachePath, relativePath);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, text);
    return pathToFileURL(filePath).href;
};

const getSharedFile = () => {
    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    return { fileName: path.basename(uri), text: fs.readFileSync(fileURLToPath(uri), 'utf8'), mimeType };
};

beforeEach(() => {
    jest.resetAllMocks();
    cachePath = fs.mkdtempSync(path.join(os.tmpdir(), 'oakrise-cache-'));
    Paths.cache = new Directory(pathToFileURL(cachePath).href);
    Platform.OS = 'ios';
    getLocales.mockReturnValue([{ regionCode: 'GB' }]);
    printToFileAsync.mockImplementation(async () => ({ uri: writeCacheFile('Print/1.pdf', '%PDF') }));
    getDocumentAsync.mockImplementation(async () => ({
        canceled: false,
        assets: [{ name: 'strong.csv', size: null, uri: writeCacheFile('DocumentPicker/1.csv', 'Café') }],
    }));
});

afterEach(() => fs.rmSync(cachePath, { recursive: true }));

describe('shareText', () => {
    test('shares a file with the given name, text and type', async () => {
        await files.shareText(BACKUP);
        expect(getSharedFile()).toEqual(BACKUP);
    });

    test('replaces an earlier export of the same name', async () => {
        await files.shareText(BACKUP);
        await files.shareText({ ...BACKUP, text: '{}' });
        expect(getSharedFile().text).toBe('{}');
    });

    test('rejects when the share sheet fails', async () => {
        shareAsync.mockRejectedValue(new Error('Sharing failed'));
        await expect(files.shareText(BACKUP)).rejects.toThrow('Sharing failed');
    });
});

describe('sharePdf', () => {
    test('shares the printed file under the given name', async () => {
        await files.sharePdf(REPORT);
        expect(getSharedFile()).toEqual({ fileName: 'report.pdf', text: '%PDF', mimeType: 'application/pdf' });
    });

    test('replaces an earlier report of the same name', async () => {
        await files.sharePdf(REPORT);
        printToFileAsync.mockResolvedValue({ uri: writeCacheFile('Print/2.pdf', '%PDF second') });
        await files.sharePdf(REPORT);
        expect(getSharedFile().text).toBe('%PDF second');
    });

    test.each([
        ['GB', 595, 842],
        [null, 595, 842],
        ['US', 612, 792],
        ['CA', 612, 792],
    ])('in region %s uses paper of %i by %i points', async (regionCode, width, height) => {
        getLocales.mockReturnValue([{ regionCode }]);
        await files.sharePdf(REPORT);
        expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width, height });
    });

    test('sets the margins as an option on iOS', async () => {
        await files.sharePdf(REPORT);
        const margins = { top: 40, right: 40, bottom: 40, left: 40 };
        expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ html: REPORT.html, margins });
    });

    test('sets the margins in CSS on Android', async () => {
        Platform.OS = 'android';
        await files.sharePdf(REPORT);
        expect(printToFileAsync.mock.lastCall[0].html).toBe(`${REPORT.html}<style>@page { margin: 40pt; }</style>`);
    });
});

describe('pickFile', () => {
    test('reads the text of the picked file', async () => {
        const file = await files.pickFile();
        expect(await file.readText()).toBe('Café');
    });

    test('reports the name and byte size when the provider omits the size', async () => {
        expect(await files.pickFile()).toMatchObject({ name: 'strong.csv', size: 5 });
    });

    test('returns null when cancelled', async () => {
        getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
        expect(await files.pickFile()).toBeNull();
    });
});

describe('clearExports', () => {
    test('deletes shared, printed and picked files and nothing else', async () => {
        writeCacheFile('font.ttf', '');
        await files.shareText(BACKUP);
        await files.sharePdf(REPORT);
        await files.pickFile();
        await files.clearExports();
        expect(fs.readdirSync(cachePath)).toEqual(['font.ttf']);
    });

    test('resolves on an empty cache', async () => {
        await expect(files.clearExports()).resolves.toBeUndefined();
    });
});
