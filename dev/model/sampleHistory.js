import { addMinutes } from 'date-fns/addMinutes';
import { parseISO } from 'date-fns/parseISO';
import { CATALOGUE } from '../../content/catalogue';
import { advanceLiftState } from '../../training/loads/progression';
import { buildSessionPlan, isFifthLift } from '../../training/planning/sessionPlan';
import { createSession } from '../../training/session/creation';
import { listSets } from '../../training/session/sets';
import { createRange } from '../../utils/arrays';
import { shiftDate } from '../../utils/dates';
import { SAMPLE_PROFILE } from './sampleProfile';
import { createCapacityModel, createRandom, performLift } from './trainee';

const TRAINING_WEEKDAYS = [1, 3, 6];
const BENCHMARK_INTERVAL_DAYS = 28;

const createSessionGenerator = ({ profile, random, createId }) => {
    const liftStates = new Map();
    const capacityModels = new Map();
    let lastSession = null;
    let lastFifthLiftId = null;

    const performSets = (planned) => {
        if (planned.loadType !== 'kg') return listSets(planned).map((set) => ({ ...set, done: true }));
        if (!capacityModels.has(planned.exerciseId)) {
            capacityModels.set(
                planned.exerciseId,
                createCapacityModel(planned.targetLoad * random.drawUniform(1.7, 2.1), random),
            );
        }
        return performLift(planned, { capacity: capacityModels.get(planned.exerciseId)(), isRating: true }).sets;
    };

    const drawEnergy = () => {
        const value = random.drawUniform(0, 1);
        if (value < 0.15) return 'low';
        return value < 0.85 ? 'steady' : 'strong';
    };

    const generateSession = (date) => {
        const energy = drawEnergy();
        const context = {
            catalogue: CATALOGUE,
            profile,
            today: date,
            liftStates,
            rememberedSwaps: new Map(),
            lastSession,
            lastFifthLiftId,
            foundationsCount: 0,
        };
        const plan = buildSessionPlan(context, energy);
        const now = parseISO(`${date}T08:00`);
        const started = createSession({ plan, energy, profile, isAway: false, now, createId });
        const exercises = started.exercises.map((planned) => ({
            ...planned,
            sets: performSets(planned).map((set) => ({ ...set, id: createId() })),
        }));
        const session = {
            ...started,
            exercises,
            status: 'completed',
            endedAt: addMinutes(now, plan.minutes).toISOString(),
        };

        for (const sessionExercise of exercises.filter(({ block }) => block === 'lift')) {
            const exercise = CATALOGUE.exercisesById.get(sessionExercise.exerciseId);
            liftStates.set(exercise.id, advanceLiftState({ sessionExercise, session, exercise, profile }));
            if (isFifthLift(exercise)) lastFifthLiftId = exercise.id;
        }
        const doneImpactId = exercises.find(({ block }) => block === 'impact').exerciseId;
        lastSession = { date, priorImpactCount: session.priorImpactCount, doneImpactId };
        return session;
    };

    return { generateSession, liftStates };
};

const generateCheckIn = (date, { random, createId }) => {
    const drawInteger = (mean, min, max) => Math.min(max, Math.max(min, Math.round(mean + random.drawNormal())));
    return {
        id: createId(),
        date,
        sleep: drawInteger(3.3, 1, 5),
        mood: drawInteger(3.6, 1, 5),
        joints: drawInteger(2, 1, 5),
        hotFlashes: drawInteger(2, 0, 20),
        note: '',
    };
};

const generateBenchmarks = (date, round, createId) => {
    const gain = Math.round(8 * (1 - Math.exp(-round / 5)));
    const values = { sitToStand30s: 12 + gain, wallPushups: 10 + gain, plank: 20 + 5 * gain };
    return Object.entries(values).map(([type, value]) => ({ id: createId(), type, value, date }));
};

/**
 * The records of a modelled trainee who followed the app's own rules for the `weekCount` weeks before `today`.
 * @returns {import('../../database/backup').Records}
 */
export const generateHistory = ({ today, weekCount, profile: ownProfile, seed = 1 }) => {
    const random = createRandom(seed);
    let idCount = 0;
    // As long as the app's ids, and ordered by time like them.
    const createId = () => String((idCount += 1)).padStart(36, '0');
    const dates = createRange(-weekCount * 7, -1).map((offset) => shiftDate(today, offset));
    const profile = { ...SAMPLE_PROFILE, ...ownProfile, track: 'main', createdAt: parseISO(dates[0]).toISOString() };

    const { generateSession, liftStates } = createSessionGenerator({ profile, random, createId });
    const sessions = dates.filter((date) => TRAINING_WEEKDAYS.includes(parseISO(date).getDay())).map(generateSession);
    const exercises = sessions.flatMap((session) => session.exercises);

    return {
        profile,
        sessions: sessions.map(({ exercises: omitted, ...session }) => session),
        sessionExercises: exercises.map(({ sets, ...exercise }) => exercise),
        setLogs: exercises.flatMap(({ sets }) => sets),
        liftStates: [...liftStates.values()],
        checkIns: dates
            .filter(() => random.drawUniform(0, 1) < 0.85)
            .map((date) => generateCheckIn(date, { random, createId })),
        stepDays: dates.map((date) => ({ date, steps: Math.round(random.drawUniform(2200, 7400)), source: 'manual' })),
        benchmarks: dates
            .filter((date, index) => index % BENCHMARK_INTERVAL_DAYS === 0)
            .flatMap((date, round) => generateBenchmarks(date, round, createId)),
        rememberedSwaps: [],
        weeklyTargets: [],
    };
};
