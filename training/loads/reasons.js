import { SECONDS_PER_REP } from '../../constants/domain';

const MEASURE_WORDS = {
    reps: { more: 'More reps', less: 'Fewer reps', amount: 'the reps' },
    seconds: { more: 'A little longer', less: 'A little shorter', amount: 'the seconds' },
};

// The wording has no tense, because the summary shows it for next time and the session for today.
const buildReasonTexts = ({ loadType, measure }) => {
    const { more, less, amount } = MEASURE_WORDS[measure];
    const isBodyweight = loadType === 'bodyweight';
    const weight = loadType === 'band' ? 'band' : 'weight';
    return {
        firstTime: isBodyweight ? null : `A starting ${weight}. Tap it below to change it.`,
        imported: 'Picked up from the history that you imported.',
        welcomeBack: 'Welcome back. This eases you in.',
        lowEnergy: `A lighter ${weight}, to match your energy.`,
        nearestLoad: `Matched to the nearest ${weight} that you have.`,
        loadUp: `Up one ${weight}: you did every set and none felt hard.`,
        loadUpRepsReset: `Up one ${weight}, so ${amount} start lower and build again.`,
        aboveLifted: `One step up from the ${weight} that you used.`,
        repsUp: `${more}: you did every set and none felt hard.`,
        repsUpAtLifted: `${more}, with the ${weight} that you used.`,
        targetUp: isBodyweight
            ? `${more}: you did every set and none felt hard.`
            : `${more}, as you have no next ${weight} close to this one.`,
        topReached: isBodyweight ? 'You have mastered this one.' : `You have outgrown this ${weight}.`,
        repsDown: `${less}, because it felt hard.`,
        repeatAfterHard: 'The same again, because it felt hard.',
        loadDown: `Down one ${weight}, because it felt hard twice in a row.`,
        lightestReached: 'Kept gentle, because it felt hard twice in a row.',
        repeat: 'The same again, so that you can settle into it.',
        repeatAfterLow: 'Your usual amount: a Low day keeps your place.',
        choseToStay: `You chose to stay with this ${weight}, so ${amount} do the work.`,
        chosen: `The ${weight} that you chose.`,
    };
};

/** The one-line text of a reason code, or null when there is nothing to say. */
export const describeReason = ({ reason, loadType, measure }) =>
    buildReasonTexts({ loadType, measure })[reason] ?? null;

/** "8 reps today. Next weight at 10.", or null when today's reps are the target. */
export const describeRepGoal = ({ reps, targetReps, loadType, measure }) => {
    if (reps >= targetReps) return null;
    const scale = measure === 'seconds' ? SECONDS_PER_REP : 1;
    const goal = { kg: 'Next weight at', band: 'Next band at', bodyweight: 'Building to' }[loadType];
    return `${reps * scale} ${measure} today. ${goal} ${targetReps * scale}.`;
};
