import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export const readProjectFile = (relativePath) => fs.readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');

/** Runs an installed command without network access and returns its standard output. */
export const runTool = (name, args, cwd = PROJECT_ROOT) =>
    execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', name), args, {
        cwd,
        encoding: 'utf8',
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
