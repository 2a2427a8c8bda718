import {
    parseWeights,
    parseEquipmentAnswer,
    parseExperienceAnswer,
    parseStepTarget,
} from '../../training/profileAnswers';
import { EquipmentFields, ExperienceFields, ImpactFields, JointFields, SessionsPerWeekFields } from './choiceFields';
import { StepSyncFields, StepTargetFields } from './stepFields';
import WeightsFields from './WeightsFields';

/**
 * @typedef {object} Question
 * @property {string} title
 * @property {string} hint
 * @property {boolean} [isOptional]
 * @property {Function} Fields A component with the props `label`, `answers`, `error` and `onChange(changes)`.
 * @property {(answers: object) => {changes?: object, error?: string}} parse Returns the profile fields that it sets.
 */

const acceptField = (field) => (answers) => ({ changes: { [field]: answers[field] } });

/** @type {Record<string, Question>} In the order of Onboarding. */
export const QUESTIONS = {
    equipment: {
        title: 'What do you have to train with?',
        hint: 'Choose all that apply.',
        Fields: EquipmentFields,
        parse: parseEquipmentAnswer,
    },
    weights: {
        title: 'Which weights do you own?',
        hint: 'Tell us, and you will only be asked to lift what you have.',
        isOptional: true,
        Fields: WeightsFields,
        parse: parseWeights,
    },
    experience: {
        title: 'Have you lifted before?',
        hint: 'This sets your exercises and starting weights.',
        Fields: ExperienceFields,
        parse: parseExperienceAnswer,
    },
    sessionsPerWeek: {
        title: 'How many sessions a week?',
        hint: 'Any days you like. Only the week counts.',
        Fields: SessionsPerWeekFields,
        parse: acceptField('sessionsPerWeek'),
    },
    jointFlags: {
        title: 'Do any joints need extra care?',
        hint: 'Your sessions will leave out exercises that stress them. Leave all unticked if none do.',
        isOptional: true,
        Fields: JointFields,
        parse: acceptField('jointFlags'),
    },
    impact: {
        title: 'Does any of this apply to you?',
        hint: 'Sessions include a little impact work, such as heel drops, for your bones. If more than one applies, choose the last.',
        isOptional: true,
        Fields: ImpactFields,
        parse: acceptField('impact'),
    },
    stepTarget: {
        title: 'What is your daily step target?',
        hint: 'Walking counts. Each day at your target adds half a session to your week, up to one session.',
        Fields: StepTargetFields,
        parse: parseStepTarget,
    },
    stepSync: {
        title: 'Sync steps from your phone?',
        hint: 'Oakrise reads daily step totals and nothing else. You can type them in instead.',
        isOptional: true,
        Fields: StepSyncFields,
        parse: acceptField('stepSync'),
    },
};

export const listOnboardingQuestions = ({ equipment }) => {
    const ownsWeights = equipment.includes('dumbbells') || equipment.includes('bands');
    return Object.values(QUESTIONS).filter((question) => question !== QUESTIONS.weights || ownsWeights);
};
