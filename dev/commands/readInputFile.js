import { readFile, stat } from 'node:fs/promises';
import { assertFileSize } from '../../transfer/fileSize';

/** Reads `path` as UTF-8, under the app's file size limit. */
export const readInputFile = async (path) => {
    assertFileSize((await stat(path)).size);
    return readFile(path, 'utf8');
};
