import { CATALOGUE } from '../content/catalogue';
import { countFoundationsSessions, selectRecentSessions } from '../database/history';
import { selectLiftStates } from '../database/liftStates';
import { selectProfile } from '../database/profile';
import { selectRememberedSwaps } from '../database/rememberedSwaps';
import { indexBy } from '../utils/arrays';

// The top impact level needs 18 sessions with impact work; the margin allows for some without it.
const RECENT_SESSION_LIMIT = 30;

/** @returns {Promise<import('../training/planning/sessionPlan').PlanningContext>} */
export const readPlanningContext = async (connection, today) => ({
    catalogue: CATALOGUE,
    today,
    profile: await selectProfile(connection),
    liftStates: indexBy(await selectLiftStates(connection), 'exerciseId'),
    rememberedSwaps: indexBy(await selectRememberedSwaps(connection), 'exerciseId'),
    recentSessions: await selectRecentSessions(connection, RECENT_SESSION_LIMIT),
    foundationsCount: await countFoundationsSessions(connection),
});
