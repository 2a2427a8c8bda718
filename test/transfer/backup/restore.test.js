import * as fc from 'fast-check';
import { replaceAllRecords, selectAllRecords, selectRecordSummary } from '../../../database/backup';
import { parseBackup } from '../../../transfer/backup/parseBackup';
import { serializeBackup } from '../../../transfer/backup/serializeBackup';
import { shiftDate } from '../../../utils/dates';
import { TEST_CATALOGUE } from '../support/catalogue';
import { injectWriteFailure, openTestDatabase } from '../support/database';
import { createMinimalBackup } from '../support/minimalBackup';
import { recordsArbitrary } from '../support/recordArbitraries';

const EXPORTED_AT = new Date('2027-01-07T09:00:00.000Z');
const PROPERTY_OPTIONS = { seed: 7, numRuns: 60 };
const RECORDS = parseBackup(JSON.stringify(createMinimalBackup()), TEST_CATALOGUE).records;

let database;

beforeEach(async () => {
    database = await openTestDatabase();
});

const storeRecords = (records, onProgress) =>
    database.write((connection) => replaceAllRecords(connection, records, onProgress));

const exportText = async () => serializeBackup(await database.read(selectAllRecords), EXPORTED_AT);

test('writes the app id, the format version and the export time beside the records', () => {
    expect(JSON.parse(serializeBackup(RECORDS, EXPORTED_AT))).toEqual({
        app: 'oakrise',
        formatVersion: 1,
        exportedAt: '2027-01-07T09:00:00.000Z',
        ...RECORDS,
    });
});

test('parses serialized records unchanged', () => {
    const property = fc.property(recordsArbitrary, (records) => {
        expect(parseBackup(serializeBackup(records, EXPORTED_AT), TEST_CATALOGUE).records).toEqual(records);
    });
    fc.assert(property, PROPERTY_OPTIONS);
});

test('exports identical text after a restore over other data', async () => {
    const property = fc.asyncProperty(recordsArbitrary, async (records) => {
        await storeRecords(records);
        const firstExport = await exportText();
        await storeRecords(RECORDS);
        await storeRecords(parseBackup(firstExport, TEST_CATALOGUE).records);
        expect(await exportText()).toBe(firstExport);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
});

test('summarizes a database and its backup alike', async () => {
    const property = fc.asyncProperty(recordsArbitrary, async (records) => {
        await storeRecords(records);
        const { summary } = parseBackup(await exportText(), TEST_CATALOGUE);
        expect(await database.read(selectRecordSummary)).toEqual(summary);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
});

test('summarizes the counts and the latest date of any record', async () => {
    await storeRecords(RECORDS);
    expect(await database.read(selectRecordSummary)).toEqual({
        sessionCount: 1,
        checkInCount: 1,
        stepDayCount: 1,
        benchmarkCount: 1,
        lastDate: '2027-01-06',
    });
});

test('reports increasing progress that ends at 1', async () => {
    const stepDays = Array.from({ length: 2500 }, (_, index) => ({
        date: shiftDate('2020-01-01', index),
        steps: index,
        source: 'sync',
    }));
    const fractions = [];
    await storeRecords({ ...RECORDS, stepDays }, (fraction) => fractions.push(fraction));
    expect(fractions).toEqual([...new Set(fractions)].sort((first, second) => first - second));
    expect(fractions.filter((fraction) => fraction > 0.1 && fraction < 0.9)).toHaveLength(2);
    expect(fractions.at(-1)).toBe(1);
});

test('keeps the previous records when any one write fails', async () => {
    await storeRecords({ ...RECORDS, checkIns: [] });
    const exportBefore = await exportText();
    const runAsync = jest.fn();
    await replaceAllRecords({ runAsync }, RECORDS);

    expect.hasAssertions();
    for (const failureIndex of runAsync.mock.calls.keys()) {
        const restore = database.write((connection) =>
            replaceAllRecords(injectWriteFailure(connection, failureIndex), RECORDS),
        );
        await expect(restore).rejects.toThrow('Injected write failure');
        expect(await exportText()).toBe(exportBefore);
    }
});
