import { REPLACEMENT_CHARACTER } from '../constants';
import { BACKUP_APP_ID, BACKUP_FORMAT_VERSION } from './format';

/**
 * @param {import('../../database/backup').Records} records
 * @param {Date} exportedAt
 */
export const serializeBackup = (records, exportedAt) => {
    const backup = {
        app: BACKUP_APP_ID,
        formatVersion: BACKUP_FORMAT_VERSION,
        exportedAt: exportedAt.toISOString(),
        ...records,
    };
    // parseBackup treats a raw U+FFFD as a decoding error, so one that she pasted into a note is escaped.
    return JSON.stringify(backup).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
};
