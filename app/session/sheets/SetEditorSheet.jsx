import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../components/controls/Button';
import Stepper from '../../../components/controls/Stepper';
import ErrorNotice from '../../../components/feedback/ErrorNotice';
import Notice from '../../../components/feedback/Notice';
import Card from '../../../components/layout/Card';
import Row from '../../../components/layout/Row';
import EffortChoice from '../../../components/session/EffortChoice';
import LoadChoice from '../../../components/session/LoadChoice';
import Sheet from '../../../components/sheets/Sheet';
import { CATALOGUE } from '../../../content/catalogue';
import { useSubmit } from '../../../context/useAction';
import { parseLoad, parseSetAmount, stepLoad, stepSetAmount } from '../../../training/inputs';
import { getLadder } from '../../../training/loads/ladder';
import { needsLoadConfirmation, suggestEffort } from '../../../training/session/sets';
import { formatSetName, formatWeight, formatWeightValue, getSetAmount } from '../../../utils/setText';
import { getExerciseName } from '../../exercises/exerciseText';

/** Edits one set's load, reps and effort. `onSave(changes)` may return a promise; the sheet closes once it resolves. */
const SetEditorSheet = ({ sessionExercise, set, profile, onSave, onRemove, onClose }) => {
    const { exerciseId, block, loadType, measure, targetLoad } = sessionExercise;
    const { units } = profile;
    const initialForm = {
        loadText: formatWeightValue(set.load ?? 0, units),
        load: set.load,
        amountText: String(getSetAmount(set, measure)),
        chosenEffort: null,
    };
    const [form, setForm] = useState(initialForm);
    // The extra changes of the button that she pressed, or null until she presses one.
    const [submittedChanges, setSubmittedChanges] = useState(null);
    const isSubmitted = submittedChanges !== null;
    const changeForm = (changes) => {
        setForm({ ...form, ...changes });
        setSubmittedChanges(null);
    };

    // An imported exercise may have no catalogue entry, or another load type than the catalogue's.
    const ladder = getLadder({ ...CATALOGUE.exercisesById.get(exerciseId), loadType }, profile);
    // Text that she has not touched keeps the stored load, which is more precise than its display.
    const isLoadTyped = loadType === 'kg' && form.loadText !== initialForm.loadText;
    const load = isLoadTyped ? parseLoad(form.loadText, units) : { value: form.load };
    const amount = parseSetAmount(form.amountText, measure);
    const effort = form.chosenEffort ?? suggestEffort(sessionExercise, set, amount.value?.reps ?? set.reps);
    const isValid = !load.error && !amount.error;
    const needsConfirmation = isValid && isLoadTyped && needsLoadConfirmation(sessionExercise, load.value);

    const save = useSubmit(async (extraChanges) => {
        await onSave({ ...amount.value, load: load.value, effort, ...extraChanges });
        onClose();
    });

    const submitForm = (extraChanges) => {
        setSubmittedChanges(extraChanges);
        if (isValid && !needsConfirmation) save.run(extraChanges);
    };

    const setName = formatSetName(getExerciseName(sessionExercise), set);
    const footer = (
        <>
            {isSubmitted && needsConfirmation && (
                <Notice
                    role="alert"
                    tone="ochre"
                    message={`That is more than double the ${formatWeight(targetLoad, units)} in your plan. Is it right?`}
                >
                    <Button
                        label={`Yes, save ${formatWeight(load.value, units)}`}
                        variant="plain"
                        onPress={() => save.run(submittedChanges)}
                    />
                </Notice>
            )}
            <ErrorNotice error={save.error} />
            <Row gap="s" isWrapping style={styles.buttons}>
                <Button
                    label="Save set"
                    variant={set.done ? 'primary' : 'secondary'}
                    onPress={() => submitForm({})}
                    style={styles.button}
                />
                {!set.done && (
                    <Button label="Save and tick" onPress={() => submitForm({ done: true })} style={styles.button} />
                )}
            </Row>
        </>
    );

    return (
        <Sheet
            title={setName}
            hasUnsavedInput={isLoadTyped || form.amountText !== initialForm.amountText}
            footer={footer}
            onClose={onClose}
        >
            <Card>
                {loadType === 'kg' && (
                    <Stepper
                        label={`Weight (${units})`}
                        inputMode="decimal"
                        text={form.loadText}
                        error={isSubmitted && load.error}
                        onChangeText={(loadText) => changeForm({ loadText })}
                        onStep={(direction) =>
                            changeForm({ loadText: stepLoad(form.loadText, direction, ladder, units) })
                        }
                    />
                )}
                {loadType === 'band' && (
                    <LoadChoice
                        ladder={ladder}
                        loadType="band"
                        load={form.load}
                        profile={profile}
                        onChange={(rank) => changeForm({ load: rank })}
                    />
                )}
                <Stepper
                    label={measure === 'seconds' ? 'Seconds' : 'Reps'}
                    text={form.amountText}
                    error={isSubmitted && amount.error}
                    onChangeText={(amountText) => changeForm({ amountText })}
                    onStep={(direction) =>
                        changeForm({ amountText: stepSetAmount(form.amountText, direction, measure) })
                    }
                />
                {block === 'lift' && (
                    <EffortChoice
                        setName="This set"
                        effort={effort}
                        onChange={(chosenEffort) => changeForm({ chosenEffort })}
                    />
                )}
            </Card>
            {onRemove && <Button label="Remove this set" variant="plainDanger" onPress={onRemove} />}
        </Sheet>
    );
};

const styles = StyleSheet.create({ buttons: { alignItems: 'stretch' }, button: { flexGrow: 1 } });

export default SetEditorSheet;
