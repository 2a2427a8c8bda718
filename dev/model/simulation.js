import { CATALOGUE } from '../../content/catalogue';
import { BASE_REPS } from '../../training/loads/liftState';
import { advanceLiftState } from '../../training/loads/progression';
import { prescribeExercise } from '../../training/planning/prescription';
import { createSessionExercise } from '../../training/session/creation';
import { createRange } from '../../utils/arrays';
import { shiftDate } from '../../utils/dates';
import { SAMPLE_PROFILE } from './sampleProfile';
import { createCapacityModel, createRandom, performLift } from './trainee';

const CAPACITY_RANGES_KG = {
    'overhead-press': [4.5, 8],
    'goblet-squat': [12, 22],
    'one-arm-row': [8, 14],
    'leg-press': [45, 85],
};
const TOO_LIGHT_SPARE_REPS = 8;
const PROFILE = { ...SAMPLE_PROFILE, equipment: ['gym'], experience: 'new' };

// Mondays and Thursdays for 52 weeks.
const SESSION_DATES = createRange(0, 51).flatMap((week) =>
    [0, 3].map((day) => shiftDate('2027-01-04', week * 7 + day)),
);

/** The reps to spare in the last set of each session of one lift. */
const simulateLift = (exerciseId, random, { isRating, hasFixedReps }) => {
    const exercise = CATALOGUE.exercisesById.get(exerciseId);
    const getNextCapacity = createCapacityModel(random.drawUniform(...CAPACITY_RANGES_KG[exerciseId]), random);
    const liftStates = new Map();

    return SESSION_DATES.map((date) => {
        const session = { date, energy: 'steady', endedAt: null };
        const context = { profile: PROFILE, liftStates, today: date };
        const planned = createSessionExercise(
            prescribeExercise({ exercise, targetSets: 3, context, energy: 'steady' }),
            {},
        );
        const { sets, lastSetSpareReps } = performLift(planned, { capacity: getNextCapacity(), isRating });

        const state = advanceLiftState({ sessionExercise: { ...planned, sets }, session, exercise, profile: PROFILE });
        liftStates.set(exerciseId, hasFixedReps ? { ...state, reps: BASE_REPS, targetReps: BASE_REPS } : state);
        return lastSetSpareReps;
    });
};

const simulateGroup = (traineeCount, options) => {
    // Each group has the same seeds, so it is the same trainees on the same days.
    const spareReps = createRange(1, traineeCount).flatMap((seed) => {
        const random = createRandom(seed);
        return Object.keys(CAPACITY_RANGES_KG).flatMap((exerciseId) => simulateLift(exerciseId, random, options));
    });
    const getShare = (predicate) => Number((spareReps.filter(predicate).length / spareReps.length).toFixed(4));
    return {
        unfinishable: getShare((count) => count < 0),
        tooLight: getShare((count) => count >= TOO_LIGHT_SPARE_REPS),
    };
};

/** A year on the app's rules, beside a baseline with the same load rule and reps fixed at 10. */
export const simulateYear = (traineeCount) => {
    const compareWithBaseline = (isRating) => ({
        app: simulateGroup(traineeCount, { isRating, hasFixedReps: false }),
        baseline: simulateGroup(traineeCount, { isRating, hasFixedReps: true }),
    });
    return { traineeCount, rated: compareWithBaseline(true), unrated: compareWithBaseline(false) };
};
