import { parseArgs } from 'node:util';
import { parseISO } from 'date-fns/parseISO';
import { ENERGY_LEVELS } from '../../constants/domain';
import { CATALOGUE } from '../../content/catalogue';
import { openStores } from '../../stores/openStores';
import { describeReason, describeRepGoal } from '../../training/loads/reasons';
import { isMainTrackOffered } from '../../training/planning/foundations';
import { buildSessionPlan } from '../../training/planning/sessionPlan';
import { getWeekHeadline } from '../../training/week';
import { parseBackup } from '../../transfer/backup/parseBackup';
import { isDateKey, toDateKey } from '../../utils/dates';
import { formatPrescription } from '../../utils/setText';
import { openMemoryConnection } from '../node/memoryConnection';
import { createNodeServices } from '../node/nodeServices';
import { readInputFile } from './readInputFile';
import { runCommand } from './runCommand';

const USAGE = 'Usage: explain BACKUP [--today YYYY-MM-DD] [--energy low|steady|strong] [--finish]';

const parseOptions = () => {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: {
            today: { type: 'string', default: toDateKey(new Date()) },
            energy: { type: 'string', default: 'steady' },
            finish: { type: 'boolean', default: false },
        },
    });
    const energy = values.energy.toLowerCase();
    if (positionals.length !== 1) throw new Error(USAGE);
    if (!isDateKey(values.today)) throw new Error(`--today is "${values.today}"; expected a date as YYYY-MM-DD.`);
    if (!ENERGY_LEVELS.includes(energy))
        throw new Error(`--energy is "${values.energy}"; expected low, steady or strong.`);
    return { ...values, energy, backupPath: positionals[0] };
};

const describePrescription = (prescription, profile) => {
    const exercise = CATALOGUE.exercisesById.get(prescription.exerciseId);
    const { id, name, block, pattern, equipment, jointStress, loadType, measure } = exercise;
    return {
        exerciseId: id,
        name,
        block,
        pattern,
        equipment,
        jointStress,
        loadType,
        measure,
        sets: prescription.targetSets,
        reps: prescription.reps,
        targetReps: prescription.targetReps,
        load: prescription.targetLoad,
        heading: formatPrescription(prescription, exercise, profile),
        repGoal: describeRepGoal(prescription, exercise, profile),
        reason: describeReason(prescription.reason, exercise),
    };
};

runCommand(async () => {
    const { backupPath, today, energy, finish } = parseOptions();
    const { records } = parseBackup(await readInputFile(backupPath), CATALOGUE);
    const clock = { now: () => parseISO(`${today}T12:00`) };
    const stores = await openStores(createNodeServices({ connection: await openMemoryConnection(), clock }));
    await stores.data.restoreRecords(records);

    if (finish) {
        if (!stores.session.getSession()) throw new Error('--finish was given, but the backup has no active session.');
        await stores.session.finishSession();
    }

    const context = await stores.plan.loadContext(today);
    const { days, ...week } = await stores.plan.loadWeek(today);
    const { prescriptions, foundationsNumber, minutes } = buildSessionPlan(context, energy);
    return {
        week: { ...week, headline: getWeekHeadline(week) },
        track: context.profile.track,
        foundationsNumber,
        isMainTrackOffered: isMainTrackOffered(context),
        minutes,
        plan: prescriptions.map((prescription) => describePrescription(prescription, context.profile)),
    };
});
