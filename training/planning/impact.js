import { countDaysBetween } from '../../utils/dates';
import { BREAK_DAYS } from '../loads/liftState';

export const CONTACTS_PER_SET = 10;

const SESSIONS_PER_LEVEL = 6;
const JOINTS_THAT_LIMIT_IMPACT = ['knee', 'lowerBack'];

/**
 * @typedef {object} ImpactLevel
 * @property {0|1|2} stage Selects the program's impact slots.
 * @property {number[]} setCounts One for each slot.
 */
const BALANCE_LEVEL = { stage: 0, setCounts: [2] };
const IMPACT_LEVELS = [
    { stage: 1, setCounts: [2] },
    { stage: 2, setCounts: [2, 1] },
    { stage: 2, setCounts: [2, 2] },
    { stage: 2, setCounts: [3, 2] },
];

/** The highest impact stage that a session may hold. Stage 3 is never planned; she reaches it by a swap. */
export const getMaxImpactStage = ({ impact, jointFlags }, energy) => {
    if (impact === 'off') return 0;
    const isLimited =
        impact === 'heelDropsOnly' ||
        energy === 'low' ||
        jointFlags.some((joint) => JOINTS_THAT_LIMIT_IMPACT.includes(joint));
    return isLimited ? 1 : 3;
};

/** Her sessions with impact work since her last break. Each session carries the count forward. */
export const countImpactSessions = ({ lastSession, today, catalogue }) => {
    if (!lastSession || countDaysBetween(lastSession.date, today) >= BREAK_DAYS) return 0;
    const { priorImpactCount, doneImpactId } = lastSession;
    const hadImpact = catalogue.exercisesById.get(doneImpactId)?.impactStage > 0;
    return priorImpactCount + (hadImpact ? 1 : 0);
};

/** @returns {ImpactLevel} */
export const getImpactLevel = (impactSessionCount, profile, energy) => {
    const maxStage = getMaxImpactStage(profile, energy);
    const reachedLevelCount = 1 + Math.floor(impactSessionCount / SESSIONS_PER_LEVEL);
    return IMPACT_LEVELS.slice(0, reachedLevelCount).findLast(({ stage }) => stage <= maxStage) ?? BALANCE_LEVEL;
};
