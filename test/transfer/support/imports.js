import { randomUUID } from 'node:crypto';
import { matchExercises } from '../../../transfer/import/matchExercises';
import { parseWorkoutFile } from '../../../transfer/import/parseWorkoutFile';
import { planImport } from '../../../transfer/import/planImport';
import { TEST_CATALOGUE } from './catalogue';

export const STRONG_HEADER =
    'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';

export const buildStrongRow = ({
    date = '2026-06-02 07:30:00',
    title = 'Legs',
    duration = '1h 5m',
    name = 'Goblet Squat',
    setOrder = 1,
    weight = 8,
    reps = 10,
    seconds = 0,
    notes = '',
} = {}) =>
    [date, title, duration, name, setOrder, weight, reps, 0, seconds, notes, '', ''].map((cell) => `"${cell}"`).join();

/** A Strong export with one row for each object of overrides. */
export const buildStrongFile = (...rows) => `${[STRONG_HEADER, ...rows.map(buildStrongRow)].join('\n')}\n`;

export const parseText = (text) => parseWorkoutFile(text, { today: '2027-01-07' });

export const listParsedSets = ({ workouts }) =>
    workouts.flatMap(({ exercises }) => exercises).flatMap(({ sets }) => sets);

export const matchText = (text) =>
    matchExercises(parseText(text).workouts, TEST_CATALOGUE, { 'goblet-squat': ['Goblet Squat'] });

export const planText = (text, overrides) =>
    planImport({
        parsedFile: parseText(text),
        units: 'kg',
        matches: matchText(text),
        existingImportKeys: new Set(),
        liftStates: [],
        catalogue: TEST_CATALOGUE,
        createId: randomUUID,
        ...overrides,
    });
