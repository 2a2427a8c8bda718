import { getWeekStart } from '../../utils/dates';
import { IMPORTED_ID_PREFIX } from '../constants';
import { quoteText } from '../quoteText';
import { createRecordError } from './backupErrors';

// A check takes each record of one table in turn, and returns the cause of its refusal or null.

/** Null values are exempt, as in a SQL UNIQUE constraint. */
const createUniqueCheck = (getKey, describeDuplicate) => {
    const seenKeys = new Set();
    return (record) => {
        const key = getKey(record);
        if (seenKeys.has(key)) return describeDuplicate(record);
        if (key !== null) seenKeys.add(key);
        return null;
    };
};

const requireUnique = (field) =>
    createUniqueCheck(
        (record) => record[field],
        (record) => `${field} ${quoteText(record[field])} is used twice`,
    );

const requireUniqueSetNumber = () =>
    createUniqueCheck(
        ({ setNo, sessionExerciseId }) => `${setNo} ${sessionExerciseId}`,
        ({ setNo }) => `set number ${setNo} is used twice in one exercise`,
    );

const requireSingleActiveSession = () =>
    createUniqueCheck(
        ({ status }) => (status === 'active' ? status : null),
        () => 'status is "active", but only one session can be under way',
    );

const requireReference = (field, isKnown, targetLabel) => (record) =>
    record[field] === null || isKnown(record[field])
        ? null
        : `${field} ${quoteText(record[field])} is not ${targetLabel}`;

const requireParent = (field, parents, parentLabel) => {
    const parentIds = new Set(parents.map(({ id }) => id));
    return requireReference(field, (id) => parentIds.has(id), `${parentLabel} in this backup`);
};

const checkReplacementDiffers = ({ exerciseId, replacementId }) =>
    exerciseId === replacementId ? `${quoteText(exerciseId)} is swapped for itself` : null;

const checkWeekStartsOnMonday = ({ weekStart }) =>
    weekStart === getWeekStart(weekStart) ? null : `weekStart ${quoteText(weekStart)} is not a Monday`;

const createChecksByTable = ({ sessions, sessionExercises }, catalogue) => {
    const isCatalogueId = (id) => catalogue.exercisesById.has(id);
    const isHistoryId = (id) => isCatalogueId(id) || (id.startsWith(IMPORTED_ID_PREFIX) && id !== IMPORTED_ID_PREFIX);
    const requireExercise = (field, isKnown) => requireReference(field, isKnown, 'an exercise that Oakrise knows');
    const checkCatalogueExercise = requireExercise('exerciseId', isCatalogueId);
    const activeSessionId = sessions.find(({ status }) => status === 'active')?.id;

    return {
        sessions: [requireUnique('id'), requireUnique('importKey'), requireSingleActiveSession()],
        sessionExercises: [
            requireUnique('id'),
            requireParent('sessionId', sessions, 'a session'),
            requireExercise('exerciseId', isHistoryId),
            requireExercise('originalExerciseId', isHistoryId),
            // Resuming a session needs the catalogue entry of each of its exercises.
            (record) => (record.sessionId === activeSessionId ? checkCatalogueExercise(record) : null),
        ],
        setLogs: [
            requireUnique('id'),
            requireParent('sessionExerciseId', sessionExercises, 'an exercise'),
            requireUniqueSetNumber(),
        ],
        checkIns: [requireUnique('id'), requireUnique('date')],
        stepDays: [requireUnique('date')],
        benchmarks: [requireUnique('id')],
        liftStates: [requireUnique('exerciseId'), checkCatalogueExercise],
        rememberedSwaps: [
            requireUnique('exerciseId'),
            checkCatalogueExercise,
            requireExercise('replacementId', isCatalogueId),
            checkReplacementDiffers,
        ],
        weeklyTargets: [requireUnique('weekStart'), checkWeekStartsOnMonday],
    };
};

/** Throws a UserError for the first record that breaks a key or a reference. */
export const assertIntegrity = (records, catalogue) => {
    for (const [table, checks] of Object.entries(createChecksByTable(records, catalogue))) {
        for (const check of checks) {
            records[table].forEach((record, index) => {
                const cause = check(record);
                if (cause !== null) throw createRecordError({ table, index, record }, cause);
            });
        }
    }
};
