import { parseISO } from 'date-fns/parseISO';
import { prescribeExercise } from '../planning/prescription';
import { buildSessionPlan } from '../planning/sessionPlan';
import { createSession, createSessionExercise } from './creation';
import { createPrescribedSet, listSets, mergeSets } from './sets';

// A draft is a LoggedSession that is being added or edited after the fact. It shows only done sets.

const ADDED_EXERCISE_SET_COUNT = 3;

const markAllSetsDone = (sessionExercise) => ({
    ...sessionExercise,
    sets: listSets(sessionExercise).map((set) => ({ ...set, done: true })),
});

// A load chosen in the summary answered the sets as they were, so an edit withdraws it.
const changeDraftExercise = (draft, sessionExerciseId, update) => ({
    ...draft,
    exercises: draft.exercises.map((exercise) =>
        exercise.id === sessionExerciseId ? { ...update(exercise), chosenNextLoad: null } : exercise,
    ),
});

/** A completed session on the context's date, filled in with the lifts that she would have been given. */
export const createDraft = (context, createId) => {
    const plan = buildSessionPlan(context, 'steady');
    const session = createSession({
        plan: { ...plan, prescriptions: plan.prescriptions.filter(({ block }) => block === 'lift') },
        energy: 'steady',
        profile: context.profile,
        isAway: false,
        now: parseISO(`${context.today}T12:00`),
        createId,
    });
    return {
        ...session,
        status: 'completed',
        source: 'manual',
        endedAt: session.startedAt,
        exercises: session.exercises.map(markAllSetsDone),
    };
};

export const editDraftSet = (draft, sessionExerciseId, setNo, changes) =>
    changeDraftExercise(draft, sessionExerciseId, (exercise) => ({
        ...exercise,
        sets: exercise.sets.map((set) => (set.setNo === setNo ? { ...set, ...changes } : set)),
    }));

const renumberDoneSets = (sets) => sets.filter((set) => set.done).map((set, index) => ({ ...set, setNo: index + 1 }));

/** Adds a copy of the last done set. */
export const addDraftSet = (draft, sessionExerciseId) =>
    changeDraftExercise(draft, sessionExerciseId, (exercise) => {
        const sets = renumberDoneSets(exercise.sets);
        const prescribedSet = createPrescribedSet(exercise, sets.length + 1);
        const { reps, load, seconds } = sets.at(-1) ?? prescribedSet;
        return mergeSets({ ...exercise, sets }, [{ ...prescribedSet, reps, load, seconds, done: true }]);
    });

export const removeDraftSet = (draft, sessionExerciseId, setNo) =>
    changeDraftExercise(draft, sessionExerciseId, (exercise) => ({
        ...exercise,
        sets: renumberDoneSets(exercise.sets.filter((set) => set.setNo !== setNo)),
    }));

export const addDraftExercise = (draft, exercise, context, id) => {
    const prescription = prescribeExercise({
        exercise,
        targetSets: ADDED_EXERCISE_SET_COUNT,
        context,
        energy: draft.energy,
    });
    const order = (draft.exercises.at(-1)?.order ?? -1) + 1;
    const added = markAllSetsDone(createSessionExercise(prescription, { id, sessionId: draft.id, order }));
    return { ...draft, exercises: [...draft.exercises, added] };
};

export const removeDraftExercise = (draft, sessionExerciseId) => ({
    ...draft,
    exercises: draft.exercises.filter((exercise) => exercise.id !== sessionExerciseId),
});
