import { MAX_FILE_BYTES } from '../constants/limits';
import { UserError } from '../utils/UserError';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Call before reading a file into memory. */
export const assertFileSize = (byteCount) => {
    if (byteCount > MAX_FILE_BYTES) {
        throw new UserError(`This file is over ${MAX_FILE_BYTES / BYTES_PER_MEGABYTE} MB, which is too large to open.`);
    }
};
