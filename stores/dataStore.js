import { CATALOGUE } from '../content/catalogue';
import { replaceAllRecords, selectAllRecords, selectRecordSummary } from '../database/backup';
import { purgeDeletedContent, recreateTables } from '../database/erase';
import { parseBackup } from '../transfer/backup/parseBackup';
import { serializeBackup } from '../transfer/backup/serializeBackup';
import { toDateKey } from '../utils/dates';
import { pickTextFile } from './pickTextFile';

/** Her records as a whole: export, restore and Delete all. */
export const createDataStore = ({ services, database, profile, session, reminders }) => {
    const { clock, files } = services;

    const reloadState = () => Promise.all([session.loadState(), profile.loadState()]);

    const exportBackup = async () => {
        const now = clock.now();
        const text = serializeBackup(await database.read(selectAllRecords), now);
        await files.shareText({
            fileName: `oakrise-backup-${toDateKey(now)}.json`,
            text,
            mimeType: 'application/json',
        });
        await profile.saveChanges({ lastExportAt: now.toISOString() });
    };

    /** Reads and checks a picked backup, and changes nothing. Null when she cancels the picker. */
    const pickBackup = async () => {
        const file = await pickTextFile(files);
        if (!file) return null;
        return { ...parseBackup(file.text, CATALOGUE), currentSummary: await database.read(selectRecordSummary) };
    };

    const restoreRecords = async (records, onProgress) => {
        await database.write((connection) => replaceAllRecords(connection, records, onProgress));
        await reloadState();
        // A new phone has not been asked for notification permission yet.
        if (records.profile.reminderTime) await services.reminders.schedule(records.profile.reminderTime);
        await reminders.refreshReminder();
    };

    // The tables go last, so that after a failed step she is still on the screen that offers to try again.
    const deleteAllData = async () => {
        await services.reminders.cancelAll();
        await files.clearExports();
        await profile.clearDisclaimer();
        await database.write(recreateTables);
        await database.read(purgeDeletedContent);
        await reloadState();
    };

    return { exportBackup, pickBackup, restoreRecords, deleteAllData };
};
