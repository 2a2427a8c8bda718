import * as v from 'valibot';
import { UserError } from '../../utils/UserError';
import { REPLACEMENT_CHARACTER } from '../constants';
import { applyDefaults } from './applyDefaults';
import { assertIntegrity } from './assertIntegrity';
import { createSchemaError } from './backupErrors';
import { backupSchema } from './backupSchema';
import { BACKUP_APP_ID, BACKUP_FORMAT_VERSION } from './format';

const parseJson = (text) => {
    // trim() also removes a byte-order mark.
    const json = text.trim();
    if (json === '') throw new UserError('This file is empty.');
    if (json.includes(REPLACEMENT_CHARACTER)) {
        throw new UserError('This file is not UTF-8 text. Choose the backup just as Oakrise exported it.');
    }
    try {
        return JSON.parse(json);
    } catch {
        throw new UserError(
            json.startsWith('{')
                ? 'This file is cut short or damaged: it is not valid JSON. Try another copy of the backup.'
                : 'This file is not an Oakrise backup: it is not JSON.',
        );
    }
};

const assertSupportedFormat = (backup) => {
    if (backup?.app !== BACKUP_APP_ID) {
        throw new UserError('This file is not an Oakrise backup: it holds JSON from another app.');
    }
    if (Number.isFinite(backup.formatVersion) && backup.formatVersion > BACKUP_FORMAT_VERSION) {
        throw new UserError('This backup was made by a newer version of Oakrise. Update the app to restore it.');
    }
};

const summarizeRecords = ({ sessions, checkIns, stepDays, benchmarks }) => ({
    sessionCount: sessions.length,
    checkInCount: checkIns.length,
    stepDayCount: stepDays.length,
    benchmarkCount: benchmarks.length,
    lastDate: [sessions, checkIns, stepDays, benchmarks]
        .flat()
        .reduce((latest, { date }) => (latest === null || date > latest ? date : latest), null),
});

/**
 * Validates a backup in full and fills its defaults. The returned records satisfy every database constraint.
 * @returns {{exportedAt: string, records: import('../../database/backup').Records,
 *     summary: import('../../database/backup').RecordSummary}}
 * @throws {UserError} One line that names the cause and the record.
 */
export const parseBackup = (text, catalogue) => {
    const backup = parseJson(text);
    assertSupportedFormat(backup);

    const result = v.safeParse(backupSchema, backup, { abortEarly: true });
    if (!result.success) throw createSchemaError(result.issues[0]);

    const { formatVersion, exportedAt, ...records } = result.output;
    assertIntegrity(records, catalogue);
    return { exportedAt, records: applyDefaults(records, catalogue), summary: summarizeRecords(records) };
};
