import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CATALOGUE } from '../../content/catalogue';
import { selectAllRecords } from '../../database/backup';
import { openDatabase } from '../../database/database';
import { openMemoryConnection } from '../../dev/node/memoryConnection';
import { parseBackup } from '../../transfer/backup/parseBackup';
import { openTestDatabase } from './support/database';

// The fixtures stand for files on users' phones. Never regenerate them: every later release must open them.
const readFixture = (fileName) => readFileSync(join(__dirname, '../fixtures/format-1', fileName));

const BACKUP_TEXT = readFixture('backup.json').toString('utf8');
const { app, formatVersion, exportedAt, ...EXPECTED_RECORDS } = JSON.parse(BACKUP_TEXT);

test('opens a format 1 database with every record', async () => {
    const database = await openDatabase(await openMemoryConnection(readFixture('oakrise.db')));
    expect(await database.read(selectAllRecords)).toMatchObject(EXPECTED_RECORDS);
});

test('restores a format 1 backup with every record', async () => {
    const database = await openTestDatabase(parseBackup(BACKUP_TEXT, CATALOGUE).records);
    expect(await database.read(selectAllRecords)).toMatchObject(EXPECTED_RECORDS);
});

test.each(Object.keys(EXPECTED_RECORDS))('the fixture has a value for every field of %s', (table) => {
    const records = [EXPECTED_RECORDS[table]].flat();
    const emptyFields = Object.keys(records[0]).filter((field) => !records.some((record) => record[field]));
    expect(emptyFields).toEqual([]);
});

test('a backup covers every table of the database', async () => {
    const database = await openTestDatabase();
    const tables = await database.read((connection) =>
        connection.getAllAsync("SELECT name FROM sqlite_schema WHERE type = 'table'"),
    );
    expect(Object.keys(await database.read(selectAllRecords)).sort()).toEqual(tables.map(({ name }) => name).sort());
});
