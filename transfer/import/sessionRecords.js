import { parseSetAmount } from '../../training/inputs';
import { getWeekStart } from '../../utils/dates';
import { IMPORTED_ID_PREFIX, MAX_SETS_PER_EXERCISE } from '../constants';

/** @typedef {{loadKg: number, reps: number, seconds: number, isWarmUp: boolean}} ValidSet Within LIMITS. */

/** A session exercise has one measure and a bounded set count, so one name can need several. */
const partitionSets = (sets) => {
    const hasReps = sets.some(({ reps }) => reps > 0);
    const isTimedOnly = !hasReps && sets.some(({ seconds }) => seconds > 0);
    const isTimed = ({ reps, seconds }) => isTimedOnly || (reps === 0 && seconds > 0);
    const setsByMeasure = { reps: sets.filter((set) => !isTimed(set)), seconds: sets.filter(isTimed) };

    const groups = [];
    for (const [measure, measureSets] of Object.entries(setsByMeasure)) {
        for (let offset = 0; offset < measureSets.length; offset += MAX_SETS_PER_EXERCISE) {
            groups.push({ measure, sets: measureSets.slice(offset, offset + MAX_SETS_PER_EXERCISE) });
        }
    }
    return groups;
};

// A weight in the file overrides the match's load type, so that it is never dropped or read as a band's rank.
const selectLoadType = (sets, exercise) =>
    sets.some(({ loadKg }) => loadKg > 0) ? 'kg' : (exercise?.loadType ?? 'bodyweight');

const getSetAmount = ({ reps, seconds }, measure) =>
    measure === 'seconds' ? parseSetAmount(String(seconds), measure).value : { reps, seconds: seconds || null };

const createLoggedExercise = ({ name, exercise, measure, sets }, { sessionId, order, createId }) => {
    const id = createId();
    const loadType = selectLoadType(sets, exercise);
    const setLogs = sets.map((set, index) => ({
        id: createId(),
        sessionExerciseId: id,
        setNo: index + 1,
        ...getSetAmount(set, measure),
        // Strong writes 0 for a weight that was never entered.
        load: set.loadKg > 0 ? set.loadKg : null,
        effort: null,
        done: true,
        isWarmUp: set.isWarmUp,
    }));
    // The file has no prescription, so the first working set supplies it.
    const { reps, load } = setLogs.find(({ isWarmUp }) => !isWarmUp) ?? setLogs[0];

    return {
        id,
        sessionId,
        exerciseId: exercise?.id ?? `${IMPORTED_ID_PREFIX}${name}`,
        originalExerciseId: null,
        order,
        targetSets: setLogs.length,
        targetReps: reps,
        targetLoad: load,
        reps,
        block: exercise?.block ?? 'lift',
        loadType,
        measure,
        reason: null,
        stateBefore: null,
        chosenNextLoad: null,
        isSwappedOut: false,
        importedName: exercise ? null : name,
        sets: setLogs,
    };
};

/**
 * @param {object} input
 * @param {import('./parseWorkoutFile').Workout} input.workout
 * @param {{name: string, exercise: object|undefined, sets: ValidSet[]}[]} input.entries `exercise` is the match.
 * @returns {import('../../training/session/sets').LoggedSession}
 */
export const createImportedSession = ({ workout, entries, source, createId }) => {
    const sessionId = createId();
    const groups = entries.flatMap((entry) => partitionSets(entry.sets).map((group) => ({ ...entry, ...group })));
    return {
        id: sessionId,
        date: workout.date,
        weekStart: getWeekStart(workout.date),
        energy: 'steady',
        status: 'completed',
        startedAt: workout.startedAt,
        endedAt: workout.endedAt,
        track: 'main',
        foundationsNumber: null,
        equipment: null,
        isAway: false,
        priorImpactCount: 0,
        timer: null,
        source,
        title: workout.title,
        importKey: workout.importKey,
        exercises: groups.map((group, order) => createLoggedExercise(group, { sessionId, order, createId })),
    };
};
