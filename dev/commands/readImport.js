import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import { UNITS } from '../../constants/domain';
import { CATALOGUE } from '../../content/catalogue';
import { IMPORT_NAMES } from '../../content/importNames';
import { matchExercises } from '../../transfer/import/matchExercises';
import { parseWorkoutFile } from '../../transfer/import/parseWorkoutFile';
import { planImport } from '../../transfer/import/planImport';
import { toDateKey } from '../../utils/dates';
import { readInputFile } from './readInputFile';
import { runCommand } from './runCommand';

const DEFAULT_UNITS = 'kg';

const readArguments = () => {
    const { values, positionals } = parseArgs({ options: { units: { type: 'string' } }, allowPositionals: true });
    if (positionals.length !== 1) throw new Error('Expected one FILE. Usage: read-import FILE [--units kg|lb]');
    if (values.units !== undefined && !UNITS.includes(values.units)) {
        throw new Error(`--units is "${values.units}"; expected kg or lb.`);
    }
    return { path: positionals[0], requestedUnits: values.units };
};

const describeUnits = (workouts, defaultUnits) => {
    const sets = workouts.flatMap(({ exercises }) => exercises).flatMap((exercise) => exercise.sets);
    const setUnits = sets.filter(({ weight }) => weight !== 0).map(({ units }) => units ?? defaultUnits);
    return new Set(setUnits).size > 1 ? 'mixed' : (setUnits[0] ?? defaultUnits);
};

runCommand(async () => {
    const { path, requestedUnits } = readArguments();
    const units = requestedUnits ?? DEFAULT_UNITS;
    const parsedFile = parseWorkoutFile(await readInputFile(path), { today: toDateKey(new Date()) });
    const matches = matchExercises(parsedFile.workouts, CATALOGUE, IMPORT_NAMES);
    const { summary, skipped, liftStates } = planImport({
        parsedFile,
        units,
        matches,
        existingImportKeys: new Set(),
        liftStates: [],
        catalogue: CATALOGUE,
        createId: randomUUID,
    });

    return {
        format: parsedFile.format,
        units: describeUnits(parsedFile.workouts, units),
        unitsAssumed: parsedFile.needsUnits && requestedUnits === undefined,
        sessions: summary.sessionCount,
        sets: summary.setCount,
        volumeKg: Number(summary.volumeKg.toFixed(2)),
        firstDate: summary.firstDate,
        lastDate: summary.lastDate,
        matchedExercises: matches.filter(({ exerciseId }) => exerciseId !== null),
        unmatchedExercises: matches.filter(({ exerciseId }) => exerciseId === null).map(({ name }) => name),
        liftStates,
        skipped,
    };
});
