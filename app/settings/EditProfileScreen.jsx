import { useState } from 'react';
import SubmitButton from '../../components/controls/SubmitButton';
import Screen from '../../components/layout/Screen';
import { useProfile, useStores } from '../../context/StoresContext';
import { useSubmit } from '../../context/useAction';
import QuestionForm from '../profile/QuestionForm';
import { QUESTIONS } from '../profile/questions';
import DiscardGuard, { leaveAfterSave } from '../root/DiscardGuard';

const EditProfileScreen = ({ navigation, route }) => {
    const question = QUESTIONS[route.params.questionKey];
    const { saveChanges } = useStores().profile;
    const [edits, setEdits] = useState(null);
    const [isSubmitted, setIsSubmitted] = useState(false);
    const answers = { ...useProfile(), ...edits };
    const { changes, error } = question.parse(answers);

    const save = useSubmit(async () => {
        await saveChanges(changes);
        leaveAfterSave(navigation);
    });

    return (
        <Screen
            overline="Your profile"
            title={question.title}
            onBack={navigation.goBack}
            footer={
                <SubmitButton
                    label="Save"
                    submission={save}
                    onPress={() => (error ? setIsSubmitted(true) : save.run())}
                />
            }
        >
            <QuestionForm
                question={question}
                answers={answers}
                error={isSubmitted && error}
                onChange={(edit) => setEdits({ ...edits, ...edit })}
            />
            <DiscardGuard hasChanges={edits !== null} />
        </Screen>
    );
};

export default EditProfileScreen;
