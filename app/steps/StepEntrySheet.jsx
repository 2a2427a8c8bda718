import { useState } from 'react';
import Text from '../../components/base/Text';
import Button from '../../components/controls/Button';
import Field from '../../components/controls/Field';
import Input from '../../components/controls/Input';
import ErrorNotice from '../../components/feedback/ErrorNotice';
import Notice from '../../components/feedback/Notice';
import Sheet from '../../components/sheets/Sheet';
import { LIMITS } from '../../constants/limits';
import { useStores } from '../../context/StoresContext';
import { useSubmit } from '../../context/useAction';
import { parseWholeNumber } from '../../training/inputs';
import { formatLongDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';

const StepEntrySheet = ({ date, stepDay, onClose }) => {
    const { steps } = useStores();
    const [typedText, setTypedText] = useState(null);
    const [fieldError, setFieldError] = useState(null);
    const text = typedText ?? String(stepDay?.steps ?? '');

    const save = useSubmit(async (stepCount) => {
        await steps.saveManualSteps(date, stepCount);
        onClose();
    });

    const submitSteps = () => {
        const { value, error } = parseWholeNumber(text, LIMITS.steps);
        setFieldError(error);
        if (!error) save.run(value);
    };

    if (stepDay?.source === 'sync') {
        return (
            <Sheet title={formatLongDate(date)} onClose={onClose}>
                <Text variant="title">{formatCount(stepDay.steps, 'step')}</Text>
                <Notice tone="ochre" icon="lock-closed-outline" message={steps.syncedDayMessage} />
            </Sheet>
        );
    }

    return (
        <Sheet
            title={formatLongDate(date)}
            hasUnsavedInput={typedText !== null}
            footer={<Button label="Save steps" onPress={submitSteps} />}
            onClose={onClose}
        >
            <Field label="Steps" error={fieldError}>
                <Input
                    label="Steps"
                    variant="heading"
                    value={text}
                    inputMode="numeric"
                    selectTextOnFocus
                    isInvalid={Boolean(fieldError)}
                    onChangeText={setTypedText}
                />
            </Field>
            <ErrorNotice error={save.error} />
            {stepDay && <Button label="Clear this day" variant="plainDanger" onPress={() => save.run(null)} />}
        </Sheet>
    );
};

export default StepEntrySheet;
