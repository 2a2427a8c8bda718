import { EXERCISES } from './exercises';
import { FOUNDATIONS_SESSIONS } from './foundations';
import { PROGRAM } from './program';

/** @type {import('./shapes').Catalogue} */
export const CATALOGUE = {
    exercises: EXERCISES,
    exercisesById: new Map(EXERCISES.map((exercise) => [exercise.id, exercise])),
    program: PROGRAM,
    foundations: FOUNDATIONS_SESSIONS,
};
