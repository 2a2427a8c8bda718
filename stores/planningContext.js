import { CATALOGUE } from '../content/catalogue';
import { countFoundationsSessions, selectLastDoneId, selectLastSession } from '../database/history';
import { selectLiftStates } from '../database/liftStates';
import { selectProfile } from '../database/profile';
import { selectRememberedSwaps } from '../database/rememberedSwaps';
import { isFifthLift } from '../training/planning/sessionPlan';
import { indexBy } from '../utils/arrays';

const FIFTH_LIFT_IDS = CATALOGUE.exercises.filter(isFifthLift).map(({ id }) => id);

/** @returns {Promise<import('../training/planning/sessionPlan').PlanningContext>} */
export const readPlanningContext = async (connection, today) => ({
    catalogue: CATALOGUE,
    today,
    profile: await selectProfile(connection),
    liftStates: indexBy(await selectLiftStates(connection), 'exerciseId'),
    rememberedSwaps: indexBy(await selectRememberedSwaps(connection), 'exerciseId'),
    lastSession: await selectLastSession(connection),
    lastFifthLiftId: await selectLastDoneId(connection, FIFTH_LIFT_IDS),
    foundationsCount: await countFoundationsSessions(connection),
});
