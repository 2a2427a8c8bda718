import * as v from 'valibot';
import {
    BAND_SWATCHES,
    BENCHMARK_TYPES,
    BLOCKS,
    EFFORT_LEVELS,
    ENERGY_LEVELS,
    EQUIPMENT_TYPES,
    EXPERIENCE_LEVELS,
    IMPACT_SETTINGS,
    JOINTS,
    LOAD_TYPES,
    MEASURES,
    SESSION_SOURCES,
    SESSION_STATUSES,
    STEP_SOURCES,
    TRACKS,
    UNITS,
} from '../../constants/domain';
import { LIMITS, MAX_BAND_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../constants/limits';
import { BASE_REPS } from '../../training/loads/liftState';
import { MAX_SETS_PER_EXERCISE } from '../constants';
import {
    allowNull,
    booleanSchema,
    countSchema,
    createBoundedTextSchema,
    createEnumSchema,
    createIntegerSchema,
    createListSchema,
    createNumberSchema,
    createRecordSchema,
    dateSchema,
    keySchema,
    textSchema,
    timeOfDaySchema,
    timestampSchema,
} from './fieldSchemas';
import { BACKUP_FORMAT_VERSION } from './format';

// An optional field without a default here depends on other records and gets its default in applyDefaults.js.

const repsSchema = createIntegerSchema(LIMITS.reps);
const loadSchema = createNumberSchema(LIMITS.loadKg);
const sessionsPerWeekSchema = createIntegerSchema(LIMITS.sessionsPerWeek);
const stepTargetSchema = createIntegerSchema(LIMITS.stepTarget);
const checkInScaleSchema = createIntegerSchema(LIMITS.checkInScale);
const trackSchema = createEnumSchema(TRACKS);

const equipmentSchema = v.pipe(
    createListSchema(createEnumSchema(EQUIPMENT_TYPES)),
    v.nonEmpty('a list of at least 1 item'),
);

const bandSchema = createRecordSchema({
    name: createBoundedTextSchema(MAX_BAND_NAME_LENGTH),
    color: createEnumSchema(Object.keys(BAND_SWATCHES)),
});

const bandCountMessage = `a list of ${LIMITS.bandCount.min} to ${LIMITS.bandCount.max} items`;

const bandsSchema = v.pipe(
    createListSchema(bandSchema),
    v.minLength(LIMITS.bandCount.min, bandCountMessage),
    v.maxLength(LIMITS.bandCount.max, bandCountMessage),
);

const profileSchema = createRecordSchema({
    id: keySchema,
    equipment: equipmentSchema,
    experience: createEnumSchema(EXPERIENCE_LEVELS),
    sessionsPerWeek: sessionsPerWeekSchema,
    jointFlags: createListSchema(createEnumSchema(JOINTS)),
    stepTarget: stepTargetSchema,
    stepSync: booleanSchema,
    units: createEnumSchema(UNITS),
    reminderTime: allowNull(timeOfDaySchema),
    track: trackSchema,
    createdAt: timestampSchema,
    ownedWeights: allowNull(createListSchema(loadSchema)),
    bands: allowNull(bandsSchema),
    impact: v.optional(createEnumSchema(IMPACT_SETTINGS), 'standard'),
    lastExportAt: allowNull(timestampSchema),
    benchmarkOfferDismissedOn: allowNull(dateSchema),
});

const timerSchema = createRecordSchema({
    kind: createEnumSchema(['rest', 'set']),
    startedAt: timestampSchema,
    endsAt: timestampSchema,
});

const sessionSchema = createRecordSchema({
    id: keySchema,
    date: dateSchema,
    weekStart: v.optional(dateSchema),
    energy: createEnumSchema(ENERGY_LEVELS),
    status: createEnumSchema(SESSION_STATUSES),
    startedAt: timestampSchema,
    endedAt: allowNull(timestampSchema),
    track: v.optional(trackSchema),
    foundationsNumber: allowNull(createIntegerSchema({ min: 1, max: 6 })),
    equipment: allowNull(equipmentSchema),
    isAway: v.optional(booleanSchema, false),
    priorImpactCount: v.optional(countSchema),
    timer: allowNull(timerSchema),
    source: v.optional(createEnumSchema(SESSION_SOURCES), 'app'),
    title: allowNull(textSchema),
    importKey: allowNull(keySchema),
});

const liftStateSchema = createRecordSchema({
    exerciseId: keySchema,
    workingLoad: allowNull(loadSchema),
    lastProgressAt: allowNull(timestampSchema),
    reps: v.optional(repsSchema, BASE_REPS),
    targetReps: v.optional(repsSchema, BASE_REPS),
    hardCount: v.optional(countSchema, 0),
    lastDoneOn: allowNull(dateSchema),
    reason: allowNull(textSchema),
});

const sessionExerciseSchema = createRecordSchema({
    id: keySchema,
    sessionId: keySchema,
    exerciseId: keySchema,
    originalExerciseId: allowNull(keySchema),
    order: countSchema,
    targetSets: createIntegerSchema({ min: 0, max: MAX_SETS_PER_EXERCISE }),
    targetReps: repsSchema,
    targetLoad: allowNull(loadSchema),
    reps: v.optional(repsSchema),
    block: v.optional(createEnumSchema(BLOCKS)),
    loadType: v.optional(createEnumSchema(LOAD_TYPES)),
    measure: v.optional(createEnumSchema(MEASURES)),
    reason: allowNull(textSchema),
    stateBefore: v.nullish(liftStateSchema),
    chosenNextLoad: allowNull(loadSchema),
    isSwappedOut: v.optional(booleanSchema, false),
    importedName: allowNull(textSchema),
});

const setLogSchema = createRecordSchema({
    id: keySchema,
    sessionExerciseId: keySchema,
    setNo: createIntegerSchema({ min: 1, max: MAX_SETS_PER_EXERCISE }),
    reps: repsSchema,
    load: allowNull(loadSchema),
    effort: allowNull(createEnumSchema(EFFORT_LEVELS)),
    done: booleanSchema,
    seconds: allowNull(createIntegerSchema(LIMITS.setSeconds)),
    isWarmUp: v.optional(booleanSchema, false),
});

const checkInSchema = createRecordSchema({
    id: keySchema,
    date: dateSchema,
    sleep: checkInScaleSchema,
    mood: checkInScaleSchema,
    joints: checkInScaleSchema,
    hotFlashes: createIntegerSchema(LIMITS.hotFlashes),
    note: v.nullish(createBoundedTextSchema(MAX_NOTE_LENGTH), ''),
});

const stepDaySchema = createRecordSchema({
    date: dateSchema,
    steps: createIntegerSchema(LIMITS.steps),
    source: createEnumSchema(STEP_SOURCES),
});

const benchmarkSchema = v.variant(
    'type',
    BENCHMARK_TYPES.map((type) =>
        createRecordSchema({
            id: keySchema,
            type: v.literal(type),
            value: createNumberSchema(LIMITS.benchmark[type]),
            date: dateSchema,
        }),
    ),
    `one of: ${BENCHMARK_TYPES.join(', ')}`,
);

const rememberedSwapSchema = createRecordSchema({ exerciseId: keySchema, replacementId: keySchema });

const weeklyTargetSchema = createRecordSchema({
    weekStart: dateSchema,
    sessionsPerWeek: sessionsPerWeekSchema,
    stepTarget: stepTargetSchema,
});

const createTableSchema = (recordSchema) => v.optional(createListSchema(recordSchema), []);

export const backupSchema = createRecordSchema({
    formatVersion: v.literal(BACKUP_FORMAT_VERSION, `the number ${BACKUP_FORMAT_VERSION}`),
    exportedAt: timestampSchema,
    profile: profileSchema,
    sessions: createTableSchema(sessionSchema),
    sessionExercises: createTableSchema(sessionExerciseSchema),
    setLogs: createTableSchema(setLogSchema),
    checkIns: createTableSchema(checkInSchema),
    stepDays: createTableSchema(stepDaySchema),
    benchmarks: createTableSchema(benchmarkSchema),
    liftStates: createTableSchema(liftStateSchema),
    rememberedSwaps: createTableSchema(rememberedSwapSchema),
    weeklyTargets: createTableSchema(weeklyTargetSchema),
});
