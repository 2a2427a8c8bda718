// Runs the date tests once in each time zone. Node reads TZ only at start-up, so each run is its own process.
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const JEST_PATH = createRequire(import.meta.url).resolve('jest/bin/jest');
const TIME_ZONES = ['Pacific/Auckland', 'America/Los_Angeles', 'Europe/London', 'America/Santiago'];

for (const timeZone of TIME_ZONES) {
    console.log(`\nTZ=${timeZone}`);
    execFileSync(process.execPath, [JEST_PATH, '(timeZones|losAngeles)\\.test'], {
        env: { ...process.env, TZ: timeZone },
        stdio: 'inherit',
    });
}
