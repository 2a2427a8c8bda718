import { CATALOGUE } from '../../content/catalogue';
import { SAMPLE_PROFILE } from '../../dev/model/sampleProfile';
import { indexBy } from '../../utils/arrays';

export const TODAY = '2027-01-07';

export const getExercise = (id) => CATALOGUE.exercisesById.get(id);

export const buildLiftState = (fields) => ({
    exerciseId: 'goblet-squat',
    workingLoad: 10,
    lastProgressAt: null,
    reps: 10,
    targetReps: 10,
    hardCount: 0,
    lastDoneOn: '2027-01-04',
    reason: null,
    ...fields,
});

export const buildContext = ({ profile, liftStates = [], rememberedSwaps = [], ...fields } = {}) => ({
    catalogue: CATALOGUE,
    today: TODAY,
    profile: { ...SAMPLE_PROFILE, ...profile },
    liftStates: indexBy(liftStates, 'exerciseId'),
    rememberedSwaps: indexBy(rememberedSwaps, 'exerciseId'),
    lastSession: null,
    lastFifthLiftId: null,
    foundationsCount: 0,
    ...fields,
});

export const filterBlock = ({ prescriptions }, block) =>
    prescriptions.filter((prescription) => prescription.block === block);

export const findPrescription = ({ prescriptions }, exerciseId = 'goblet-squat') =>
    prescriptions.find((prescription) => prescription.exerciseId === exerciseId);
