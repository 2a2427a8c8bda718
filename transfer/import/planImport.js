import { UNITS } from '../../constants/domain';
import { LIMITS } from '../../constants/limits';
import { sumBy } from '../../utils/arrays';
import { formatNumber } from '../../utils/text';
import { convertToKg } from '../../utils/units';
import { deriveLiftStates } from './liftStates';
import { createImportedSession } from './sessionRecords';

const findRangeError = (label, value, { min, max }, suffix = '') => {
    if (value < min) return `${label} below ${formatNumber(min)}${suffix}`;
    return value > max ? `${label} above ${formatNumber(max)}${suffix}` : null;
};

const findSkipReason = ({ loadKg, reps, seconds }) =>
    findRangeError('load', loadKg, LIMITS.loadKg, ' kg') ??
    findRangeError('reps', reps, LIMITS.reps) ??
    findRangeError('time', seconds, LIMITS.setSeconds, ' seconds') ??
    (Number.isInteger(reps) ? null : 'reps not a whole number');

const convertSet = ({ line, weight, units, reps, seconds, isWarmUp }, defaultUnits) => {
    const set = { loadKg: convertToKg(weight, units ?? defaultUnits), reps, seconds: Math.round(seconds), isWarmUp };
    return { set, line, reason: findSkipReason(set) };
};

const convertWorkouts = (workouts, { units, exercisesByName, source, createId }) => {
    const sessions = [];
    const skipped = [];
    for (const workout of workouts) {
        const entries = [];
        for (const { name, sets: parsedSets } of workout.exercises) {
            const sets = [];
            for (const parsedSet of parsedSets) {
                const { set, line, reason } = convertSet(parsedSet, units);
                if (reason) skipped.push({ line, reason });
                else sets.push(set);
            }
            if (sets.length > 0) entries.push({ name, exercise: exercisesByName.get(name), sets });
        }
        if (entries.length > 0) sessions.push(createImportedSession({ workout, entries, source, createId }));
    }
    return { sessions, skipped };
};

const getVolumeKg = ({ loadType, measure, sets }) =>
    loadType === 'kg' && measure === 'reps' ? sumBy(sets, ({ reps, load }) => reps * load) : 0;

/**
 * The records that importing `parsedFile` would add. Nothing is written.
 * @param {object} input
 * @param {import('./parseWorkoutFile').ParsedFile} input.parsedFile
 * @param {'kg'|'lb'} [input.units] Applies only to weights whose unit the file does not state.
 * @param {import('./matchExercises').Match[]} input.matches
 * @param {Set<string>} input.existingImportKeys
 * @param {import('../../constants/records').LiftState[]} input.liftStates The stored states, which never change.
 */
export const planImport = ({ parsedFile, units, matches, existingImportKeys, liftStates, catalogue, createId }) => {
    if (parsedFile.needsUnits && !UNITS.includes(units)) {
        throw new TypeError(`units is ${units}; expected "kg" or "lb" because parsedFile.needsUnits is true.`);
    }
    const newWorkouts = parsedFile.workouts.filter(({ importKey }) => !existingImportKeys.has(importKey));
    const { sessions, skipped } = convertWorkouts(newWorkouts, {
        units,
        exercisesByName: new Map(matches.map((match) => [match.name, catalogue.exercisesById.get(match.exerciseId)])),
        source: parsedFile.format,
        createId,
    });
    const loggedExercises = sessions.flatMap(({ exercises }) => exercises);
    const setLogs = loggedExercises.flatMap(({ sets }) => sets);

    return {
        sessions: sessions.map(({ exercises, ...session }) => session),
        sessionExercises: loggedExercises.map(({ sets, ...sessionExercise }) => sessionExercise),
        setLogs,
        liftStates: deriveLiftStates(sessions, liftStates, catalogue),
        skipped: [...parsedFile.skipped, ...skipped].sort((first, second) => first.line - second.line),
        duplicateSessionCount: parsedFile.workouts.length - newWorkouts.length,
        summary: {
            sessionCount: sessions.length,
            setCount: setLogs.length,
            volumeKg: sumBy(loggedExercises, getVolumeKg),
            firstDate: sessions[0]?.date ?? null,
            lastDate: sessions.at(-1)?.date ?? null,
        },
    };
};
