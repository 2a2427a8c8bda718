import { useState } from 'react';
import { useStore } from 'zustand';
import Button from '../../components/controls/Button';
import SubmitButton from '../../components/controls/SubmitButton';
import ProgressBar from '../../components/feedback/ProgressBar';
import Column from '../../components/layout/Column';
import Screen from '../../components/layout/Screen';
import { useStores } from '../../context/StoresContext';
import { useSubmit } from '../../context/useAction';
import { useRestore } from '../data/useRestore';
import QuestionForm from '../profile/QuestionForm';
import { listOnboardingQuestions } from '../profile/questions';

/** One question. Each step is its own route, so that the system's Back goes one question back. */
const OnboardingScreen = ({ navigation, route }) => {
    const profileStore = useStores().profile;
    const answers = useStore(profileStore.state, (state) => state.onboardingAnswers);
    const [validationError, setValidationError] = useState(null);
    const restore = useRestore();

    const stepIndex = route.params?.stepIndex ?? 0;
    const questions = listOnboardingQuestions(answers);
    const question = questions[stepIndex];
    const isLastStep = stepIndex === questions.length - 1;

    const changeAnswers = (changes) => {
        setValidationError(null);
        profileStore.changeOnboardingAnswers(changes);
    };

    const advance = useSubmit(() => {
        if (!isLastStep) return navigation.push('Onboarding', { stepIndex: stepIndex + 1 });
        return profileStore.createProfile(Object.assign({}, ...questions.map(({ parse }) => parse(answers).changes)));
    });

    const submitStep = () => {
        const { error } = question.parse(answers);
        if (error) setValidationError(error);
        else advance.run();
    };

    return (
        <Screen
            overline={`Step ${stepIndex + 1} of ${questions.length}${question.isOptional ? ' · optional' : ''}`}
            title={question.title}
            onBack={stepIndex > 0 ? navigation.goBack : undefined}
            topBar={
                <Column isFlexible>
                    <ProgressBar label="Set-up progress" fraction={(stepIndex + 1) / questions.length} />
                </Column>
            }
            footer={<SubmitButton label="Continue" submission={advance} onPress={submitStep} />}
        >
            <QuestionForm question={question} answers={answers} error={validationError} onChange={changeAnswers} />
            {stepIndex === 0 && (
                <Button label="New phone? Restore a backup" variant="plain" onPress={restore.pickFile} />
            )}
            {restore.feedback}
        </Screen>
    );
};

export default OnboardingScreen;
