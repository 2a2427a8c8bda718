import {
    countRequiredDays,
    formatSymptomAverage,
    getSymptomAverage,
    MIN_DAYS_PER_SIDE,
} from '../../training/progress/symptoms';
import { formatCount, formatList } from '../../utils/text';

/** "Sleep averaged 3.6 of 5 on 21 days that followed training, and 3.1 of 5 on 27 other days." */
export const describePattern = ({ afterTraining, otherDays }, symptom) => {
    const describeSide = (side, noun) =>
        `${formatSymptomAverage(getSymptomAverage(side, symptom))} ${symptom.unitText} on ${formatCount(side.checkInCount, noun)}`;
    return `${symptom.label} averaged ${describeSide(afterTraining, 'day')} that followed training, and ${describeSide(otherDays, 'other day')}.`;
};

/** What a Comparison with too few days still needs. */
export const describeRequiredDays = ({ afterTraining, otherDays }) => {
    const requirements = [
        { count: countRequiredDays(afterTraining), kind: 'after training' },
        { count: countRequiredDays(otherDays), kind: 'on other days' },
    ]
        .filter(({ count }) => count > 0)
        .map(({ count, kind }) => `${count} more ${kind}`);
    return `A fair comparison takes ${MIN_DAYS_PER_SIDE} check-ins of each kind, so this period needs ${formatList(requirements)}.`;
};
