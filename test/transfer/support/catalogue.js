const createExercise = (id, name, overrides) => ({
    id,
    name,
    block: 'lift',
    loadType: 'kg',
    measure: 'reps',
    implement: 'dumbbell',
    ...overrides,
});

const BODYWEIGHT = { loadType: 'bodyweight', implement: null };

const exercises = [
    createExercise('goblet-squat', 'Goblet squat'),
    createExercise('romanian-deadlift', 'Romanian deadlift', { implement: 'dumbbellPair' }),
    createExercise('leg-press', 'Leg press', { implement: 'machine' }),
    createExercise('farmers-carry', "Farmer's carry", { implement: 'dumbbellPair', measure: 'seconds' }),
    createExercise('band-row', 'Band row', { loadType: 'band', implement: null }),
    createExercise('push-up', 'Push-up', BODYWEIGHT),
    createExercise('plank', 'Plank', { ...BODYWEIGHT, measure: 'seconds' }),
    createExercise('march', 'March', { ...BODYWEIGHT, block: 'warmUp', measure: 'seconds' }),
];

/** One exercise of each load type and measure. */
export const TEST_CATALOGUE = {
    exercises,
    exercisesById: new Map(exercises.map((exercise) => [exercise.id, exercise])),
};
