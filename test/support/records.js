import { CATALOGUE } from '../../content/catalogue';
import { SAMPLE_PROFILE } from '../../dev/model/sampleProfile';
import { parseBackup } from '../../transfer/backup/parseBackup';
import { getWeekStart } from '../../utils/dates';

const buildSessionRecords = (
    { date, status = 'completed', exerciseId = 'goblet-squat', load = 10, reps = [10] },
    index,
) => {
    const id = `session-${index}`;
    const sessionExerciseId = `${id}-exercise`;
    return {
        session: {
            id,
            date,
            weekStart: getWeekStart(date),
            energy: 'steady',
            status,
            startedAt: `${date}T09:00:00.000Z`,
            endedAt: `${date}T09:40:00.000Z`,
        },
        exercise: {
            id: sessionExerciseId,
            sessionId: id,
            exerciseId,
            order: 0,
            targetSets: reps.length,
            targetReps: 10,
            targetLoad: load,
        },
        sets: reps.map((repCount, setIndex) => ({
            id: `${id}-set-${setIndex}`,
            sessionExerciseId,
            setNo: setIndex + 1,
            reps: repCount,
            load,
            done: true,
        })),
    };
};

/**
 * Complete Records from a short description. The default profile is on the main track with dumbbells, where the
 * goblet squat starts at 10 kg.
 * @param {object} description Any other key is a list in the backup format.
 * @param {{date: string, status?: string, exerciseId?: string, load?: number|null, reps?: number[]}[]} [description.sessions]
 */
export const buildRecords = ({ profile, sessions = [], ...lists } = {}) => {
    const sessionRecords = sessions.map(buildSessionRecords);
    const backup = {
        app: 'oakrise',
        formatVersion: 1,
        exportedAt: SAMPLE_PROFILE.createdAt,
        profile: { ...SAMPLE_PROFILE, ...profile },
        sessions: sessionRecords.map(({ session }) => session),
        sessionExercises: sessionRecords.map(({ exercise }) => exercise),
        setLogs: sessionRecords.flatMap(({ sets }) => sets),
        ...lists,
    };
    return parseBackup(JSON.stringify(backup), CATALOGUE).records;
};

export const buildCheckIn = (date, fields) => ({
    id: `check-in-${date}`,
    date,
    sleep: 3,
    mood: 3,
    joints: 1,
    hotFlashes: 0,
    note: '',
    ...fields,
});

export const buildStepDay = (date, steps, source = 'manual') => ({ date, steps, source });
