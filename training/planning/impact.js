import { countDaysBetween } from '../../utils/dates';
import { BREAK_DAYS } from '../loads/liftState';

export const CONTACTS_PER_SET = 10;

/** The top level needs 18 sessions with impact work; the margin allows for some without it. */
export const IMPACT_HISTORY_LENGTH = 24;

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

const countImpactSessionsSinceBreak = ({ recentImpact, today, catalogue }) => {
    const isImpactExercise = (id) => catalogue.exercisesById.get(id)?.impactStage > 0;
    let sessionCount = 0;
    let laterDate = today;
    for (const { date, exerciseId, done } of recentImpact) {
        if (countDaysBetween(date, laterDate) >= BREAK_DAYS) break;
        // A session added for an earlier day records only its lifts.
        if (exerciseId === null || (done && isImpactExercise(exerciseId))) sessionCount += 1;
        laterDate = date;
    }
    return sessionCount;
};

/** @returns {ImpactLevel} */
export const getImpactLevel = (context, energy) => {
    const maxStage = getMaxImpactStage(context.profile, energy);
    const reachedLevelCount = 1 + Math.floor(countImpactSessionsSinceBreak(context) / SESSIONS_PER_LEVEL);
    return IMPACT_LEVELS.slice(0, reachedLevelCount).findLast(({ stage }) => stage <= maxStage) ?? BALANCE_LEVEL;
};
