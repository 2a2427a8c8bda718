import { formatAmount, getSetAmount } from '../../utils/setText';
import { findReachableRung, getLadder } from './ladder';
import { getSteadyLoad } from './liftState';

const MEASURE_WORDS = {
    reps: { more: 'More reps', less: 'Fewer reps', amount: 'the reps' },
    seconds: { more: 'A little longer', less: 'A little shorter', amount: 'the seconds' },
};

const getLoadWord = (loadType) => (loadType === 'band' ? 'band' : 'weight');

// There may be no harder variant for her kit and joints, so this names a way on that needs none.
const describeTopReached = ({ loadType, measure, householdLoad }) => {
    if (householdLoad) return 'You have mastered this load. Add a tin or a bottle.';
    if (loadType !== 'bodyweight') {
        return `You have outgrown this ${getLoadWord(loadType)}. Add a heavier one to My weights when you can.`;
    }
    return `You have mastered this one. ${measure === 'reps' ? 'Slow each rep down' : 'Try a Swap'} for a new challenge.`;
};

// The wording has no tense, because the summary shows it for next time and the session for today.
const buildReasonTexts = (exercise) => {
    const { loadType, measure } = exercise;
    const { more, less, amount } = MEASURE_WORDS[measure];
    const isBodyweight = loadType === 'bodyweight';
    const weight = getLoadWord(loadType);
    return {
        firstTime: isBodyweight ? null : `A starting ${weight}. Tap it below to change it.`,
        imported: 'Picked up from the history that you imported.',
        welcomeBack: 'Welcome back to this one. Ease in gently.',
        lowEnergy: `A lighter ${weight}, to match your energy.`,
        lowEnergySets: 'Fewer sets, to match your energy.',
        nearestLoad: `Matched to the nearest ${weight} that you have.`,
        loadUp: `Up one ${weight}: you did every set and none felt hard.`,
        loadUpRepsReset: `Up one ${weight}, so ${amount} start lower and build again.`,
        aboveLifted: `One step up from the ${weight} that you used.`,
        repsUp: `${more}: you did every set and none felt hard.`,
        repsUpAtLifted: `${more}, with the ${weight} that you used.`,
        targetUp: isBodyweight
            ? `${more}: you did every set and none felt hard.`
            : `${more}, as there is no small step up from this ${weight}.`,
        topReached: describeTopReached(exercise),
        repsDown: `${less}, because it felt hard.`,
        repeatAfterHard: 'The same again, because it felt hard.',
        loadDown: `Down one ${weight}, because it felt hard twice in a row.`,
        lightestReached: 'Kept gentle, because it felt hard twice in a row.',
        repeat: 'The same again. If it is a struggle, rate it Hard and it will ease.',
        repeatAfterLow: 'The same as before your Low day.',
        choseToStay: `You chose to stay with this ${weight}, so ${amount} do the work.`,
        chosen: `The ${weight} that you chose.`,
    };
};

/** The one-line text of a reason code, or null when there is nothing to say. */
export const describeReason = (reason, exercise) => buildReasonTexts(exercise)[reason] ?? null;

/** "8 reps today. Next weight at 10.", or null when today's reps are the target. */
export const describeRepGoal = ({ reps, targetReps, targetLoad, stateBefore }, exercise, profile) => {
    if (reps >= targetReps) return null;
    const { loadType, measure } = exercise;
    const usualLoad = stateBefore ? getSteadyLoad(stateBefore, exercise, profile) : targetLoad;
    const hasNextRung = findReachableRung(getLadder(exercise, profile), usualLoad) !== null;
    const goal = hasNextRung ? `Next ${getLoadWord(loadType)} at` : 'Building to';
    return `${formatAmount({ reps }, measure)} today. ${goal} ${getSetAmount({ reps: targetReps }, measure)}.`;
};
