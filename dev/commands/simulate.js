import { parseArgs } from 'node:util';
import { simulateYear } from '../model/simulation';
import { runCommand } from './runCommand';

const TRAINEE_COUNT = 200;

runCommand(() => {
    parseArgs({});
    return simulateYear(TRAINEE_COUNT);
});
