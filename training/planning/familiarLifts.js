import { isEligible } from './eligibility';
import { buildSessionPlan } from './sessionPlan';

/**
 * For each planned lift that she has never done, the eligible lift of the same pattern that she did most recently.
 * @param {import('./sessionPlan').PlanningContext} context
 * @returns {{planned: object, familiar: object}[]}
 */
export const listFamiliarLifts = (context) => {
    const { catalogue, profile, liftStates } = context;
    const getExercise = ({ exerciseId }) => catalogue.exercisesById.get(exerciseId);
    const plannedLifts = buildSessionPlan(context, 'steady')
        .prescriptions.filter(({ block }) => block === 'lift')
        .map(getExercise);
    const doneLifts = [...liftStates.values()]
        .sort((a, b) => (b.lastDoneOn ?? '').localeCompare(a.lastDoneOn ?? ''))
        .map(getExercise)
        .filter((exercise) => isEligible(exercise, profile) && !plannedLifts.includes(exercise));

    return plannedLifts
        .filter(({ id }) => !liftStates.has(id))
        .map((planned) => ({ planned, familiar: doneLifts.find(({ pattern }) => pattern === planned.pattern) }))
        .filter(({ familiar }) => familiar);
};
