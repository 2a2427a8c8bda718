import { createRange } from '../../utils/arrays';
import { shiftDate } from '../../utils/dates';
import { buildRecords } from '../support/records';
import { openTestApp } from '../support/testApp';

/** A Thursday. The default range starts on Monday 16 November. */
export const TODAY = '2027-01-07';

export const listDates = (firstDate, count, intervalDays = 1) =>
    createRange(0, count - 1).map((index) => shiftDate(firstDate, index * intervalDays));

/** A description for buildRecords of one session today. Each of `exercises` is a partial record with its `sets`. */
export const describeSession = (exercises, sessionFields) => ({
    sessions: [{ date: TODAY, ...sessionFields }],
    sessionExercises: exercises.map(({ sets, ...fields }, order) => ({
        id: `exercise-${order}`,
        sessionId: 'session-0',
        exerciseId: 'goblet-squat',
        order,
        targetSets: sets.length,
        targetReps: 10,
        targetLoad: sets[0].load ?? null,
        ...fields,
    })),
    setLogs: exercises.flatMap(({ sets }, order) =>
        sets.map((fields, index) => ({
            id: `set-${order}-${index}`,
            sessionExerciseId: `exercise-${order}`,
            setNo: index + 1,
            reps: 10,
            load: null,
            done: true,
            ...fields,
        })),
    ),
});

/** The Overview of a description for buildRecords, read from real SQLite. */
export const loadOverview = async (description, { rangeKey = 'eightWeeks', today = TODAY } = {}) => {
    const { stores } = await openTestApp({ records: buildRecords(description) });
    return stores.progress.loadOverview(rangeKey, today);
};
