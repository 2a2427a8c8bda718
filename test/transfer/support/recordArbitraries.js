import * as fc from 'fast-check';
import * as domain from '../../../constants/domain';
import { LIMITS, MAX_BAND_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../../constants/limits';
import { getWeekStart, shiftDate } from '../../../utils/dates';
import { TEST_CATALOGUE } from './catalogue';

const pickOne = (values) => fc.constantFrom(...values);
const generateRecord = (fields) => fc.record(fields, { noNullPrototype: true });
const generateList = (item) => fc.array(item, { maxLength: 3 });
const generateUniqueList = (item, key) => fc.uniqueArray(item, { maxLength: 3, selector: (record) => record[key] });
const generateText = (maxLength) => fc.string({ unit: pickOne([...'a é🌳\n"\'\\;\uFFFD']), maxLength, size: 'max' });

const date = fc.integer({ min: 0, max: 20 }).map((offset) => shiftDate('2026-12-20', offset));
const timestamp = date.map((dateKey) => `${dateKey}T09:00:00.000Z`);
const reps = fc.integer(LIMITS.reps);
const load = fc.double({ ...LIMITS.loadKg, noNaN: true });
const exerciseId = pickOne([...TEST_CATALOGUE.exercisesById.keys()]);
const equipment = fc.subarray(domain.EQUIPMENT_TYPES, { minLength: 1 });
const targets = { sessionsPerWeek: fc.integer(LIMITS.sessionsPerWeek), stepTarget: fc.integer(LIMITS.stepTarget) };

const band = generateRecord({
    name: generateText(MAX_BAND_NAME_LENGTH),
    color: pickOne(Object.keys(domain.BAND_SWATCHES)),
});

const profile = generateRecord({
    id: fc.uuid(),
    equipment,
    experience: pickOne(domain.EXPERIENCE_LEVELS),
    ...targets,
    jointFlags: fc.subarray(domain.JOINTS),
    stepSync: fc.boolean(),
    units: pickOne(domain.UNITS),
    reminderTime: pickOne([null, '00:00', '23:59']),
    track: pickOne(domain.TRACKS),
    createdAt: timestamp,
    ownedWeights: fc.option(generateList(load)),
    bands: fc.option(fc.array(band, { minLength: LIMITS.bandCount.min, maxLength: LIMITS.bandCount.max })),
    impact: pickOne(domain.IMPACT_SETTINGS),
    lastExportAt: fc.option(timestamp),
    benchmarkOfferDismissedOn: fc.option(date),
});

const liftState = generateRecord({
    exerciseId,
    workingLoad: fc.option(load),
    lastProgressAt: fc.option(timestamp),
    reps,
    targetReps: reps,
    hardCount: fc.nat(5),
    lastDoneOn: fc.option(date),
    reason: fc.option(generateText(10)),
});

const setLog = generateRecord({
    reps,
    load: fc.option(load),
    effort: fc.option(pickOne(domain.EFFORT_LEVELS)),
    done: fc.boolean(),
    seconds: fc.option(fc.integer(LIMITS.setSeconds)),
    isWarmUp: fc.boolean(),
});

const sessionExercise = generateRecord({
    exerciseId,
    originalExerciseId: fc.option(exerciseId),
    order: fc.nat(2),
    targetSets: fc.nat(5),
    targetReps: reps,
    targetLoad: fc.option(load),
    reps,
    block: pickOne(domain.BLOCKS),
    loadType: pickOne(domain.LOAD_TYPES),
    measure: pickOne(domain.MEASURES),
    reason: fc.option(generateText(10)),
    stateBefore: fc.option(liftState),
    chosenNextLoad: fc.option(load),
    isSwappedOut: fc.boolean(),
    importedName: fc.constant(null),
    sets: generateList(setLog),
});

const session = generateRecord({
    date,
    energy: pickOne(domain.ENERGY_LEVELS),
    status: pickOne(domain.SESSION_STATUSES),
    startedAt: timestamp,
    endedAt: fc.option(timestamp),
    track: pickOne(domain.TRACKS),
    foundationsNumber: fc.option(fc.integer({ min: 1, max: 6 })),
    equipment: fc.option(equipment),
    isAway: fc.boolean(),
    priorImpactCount: fc.nat(),
    timer: fc.option(generateRecord({ kind: pickOne(['rest', 'set']), startedAt: timestamp, endsAt: timestamp })),
    source: pickOne(domain.SESSION_SOURCES),
    title: fc.option(generateText(20)),
    exercises: generateList(sessionExercise),
});

const checkIn = generateRecord({
    date,
    sleep: fc.integer(LIMITS.checkInScale),
    mood: fc.integer(LIMITS.checkInScale),
    joints: fc.integer(LIMITS.checkInScale),
    hotFlashes: fc.integer(LIMITS.hotFlashes),
    note: generateText(MAX_NOTE_LENGTH),
});

const stepDay = generateRecord({ date, steps: fc.integer(LIMITS.steps), source: pickOne(domain.STEP_SOURCES) });

const benchmark = pickOne(domain.BENCHMARK_TYPES).chain((type) =>
    generateRecord({ type: fc.constant(type), value: fc.integer(LIMITS.benchmark[type]), date }),
);

const rememberedSwap = generateRecord({ exerciseId, replacementId: exerciseId }).filter(
    (swap) => swap.exerciseId !== swap.replacementId,
);

const assignIds = (records, prefix = 'record') =>
    records.map((record, index) => ({ id: `${prefix}-${index}`, ...record }));

const flattenSessions = (nestedSessions) => {
    const tables = { sessions: [], sessionExercises: [], setLogs: [] };
    for (const { exercises, ...record } of assignIds(nestedSessions)) {
        const importKey = record.source === 'strong' ? record.id : null;
        tables.sessions.push({ ...record, weekStart: getWeekStart(record.date), importKey });
        for (const { sets, ...exercise } of assignIds(exercises, record.id)) {
            tables.sessionExercises.push({ ...exercise, sessionId: record.id });
            assignIds(sets, exercise.id).forEach((set, index) => {
                tables.setLogs.push({ ...set, sessionExerciseId: exercise.id, setNo: index + 1 });
            });
        }
    }
    return tables;
};

/** Any contents that the database can hold. */
export const recordsArbitrary = generateRecord({
    profile,
    sessions: generateList(session).filter((list) => list.filter(({ status }) => status === 'active').length <= 1),
    checkIns: generateUniqueList(checkIn, 'date').map(assignIds),
    stepDays: generateUniqueList(stepDay, 'date'),
    benchmarks: generateList(benchmark).map(assignIds),
    liftStates: generateUniqueList(liftState, 'exerciseId'),
    rememberedSwaps: generateUniqueList(rememberedSwap, 'exerciseId'),
    weeklyTargets: generateUniqueList(generateRecord({ weekStart: date.map(getWeekStart), ...targets }), 'weekStart'),
}).map((records) => ({ ...records, ...flattenSessions(records.sessions) }));
