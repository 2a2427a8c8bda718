import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAX_FILE_BYTES } from '../../../constants/limits';
import { buildStrongFile } from '../support/imports';

let inputDirectory;
let inputPath;

beforeEach(() => {
    inputDirectory = mkdtempSync(join(tmpdir(), 'oakrise-'));
    inputPath = join(inputDirectory, 'strong.csv');
    writeFileSync(inputPath, buildStrongFile({}, { name: 'Sled Push' }, { weight: 700 }));
});

afterEach(() => rmSync(inputDirectory, { recursive: true }));

const runReadImport = (...options) =>
    spawnSync('npm', ['run', '-s', 'read-import', '--', inputPath, ...options], { encoding: 'utf8' });

test('prints what the file would add, assuming kg', () => {
    expect(JSON.parse(runReadImport().stdout)).toMatchObject({
        format: 'strong',
        units: 'kg',
        unitsAssumed: true,
        sessions: 1,
        sets: 2,
        volumeKg: 160,
        firstDate: '2026-06-02',
        lastDate: '2026-06-02',
        unmatchedExercises: ['Sled Push'],
        skipped: [{ line: 4, reason: 'load above 300 kg' }],
    });
});

test('reads pounds with --units lb', () => {
    const output = JSON.parse(runReadImport('--units', 'lb').stdout);
    expect(output).toMatchObject({ units: 'lb', unitsAssumed: false, volumeKg: 72.57 });
});

test('exits 1 with one line on stderr for an oversized file', () => {
    truncateSync(inputPath, MAX_FILE_BYTES + 1);
    expect(runReadImport()).toMatchObject({ status: 1, stdout: '', stderr: expect.stringMatching(/^.*50 MB.*\n$/) });
});
