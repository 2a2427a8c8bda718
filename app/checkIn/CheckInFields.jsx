import { StyleSheet } from 'react-native';
import Text from '../../components/base/Text';
import ChipGroup from '../../components/controls/ChipGroup';
import Field from '../../components/controls/Field';
import Input from '../../components/controls/Input';
import Stepper from '../../components/controls/Stepper';
import FieldError from '../../components/feedback/FieldError';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import { CHECK_IN_SCALES } from '../../constants/labels';
import { LIMITS } from '../../constants/limits';
import { stepWholeNumber } from '../../training/inputs';

const Scale = ({ label, words, value, error, onChange }) => (
    <Column gap="xs">
        <Row isSpread gap="xs">
            <Text variant="strong">{label}</Text>
            <Text variant="strong" color="plum" aria-hidden>
                {words[value - 1]}
            </Text>
        </Row>
        <ChipGroup
            label={label}
            options={words.map((word, index) => ({
                value: index + 1,
                label: String(index + 1),
                accessibleName: `${label} ${index + 1}, ${word}`,
            }))}
            value={value}
            onChange={onChange}
            tone="plum"
            gap="xs"
            isTile
        />
        <Row isSpread aria-hidden>
            <Text variant="small" color="inkSoft">
                {words[0]}
            </Text>
            <Text variant="small" color="inkSoft">
                {words.at(-1)}
            </Text>
        </Row>
        <FieldError message={error} />
    </Column>
);

/** The fields of a result of useCheckInForm. */
const CheckInFields = ({ checkInForm: { form, errors, changeForm } }) => (
    <>
        <Card>
            {Object.entries(CHECK_IN_SCALES).map(([scale, texts]) => (
                <Scale
                    key={scale}
                    value={form[scale]}
                    error={errors[scale]}
                    onChange={(value) => changeForm({ [scale]: value })}
                    {...texts}
                />
            ))}
        </Card>
        <Card>
            <Stepper
                label="Hot flashes since yesterday"
                tone="plum"
                text={form.hotFlashesText}
                error={errors.hotFlashes}
                onChangeText={(hotFlashesText) => changeForm({ hotFlashesText })}
                onStep={(direction) =>
                    changeForm({ hotFlashesText: stepWholeNumber(form.hotFlashesText, direction, LIMITS.hotFlashes) })
                }
            />
            <Field label="Note (optional)" error={errors.note}>
                <Input
                    label="Note (optional)"
                    value={form.note}
                    multiline
                    isInvalid={Boolean(errors.note)}
                    onChangeText={(note) => changeForm({ note })}
                    style={styles.note}
                />
            </Field>
        </Card>
    </>
);

const styles = StyleSheet.create({ note: { maxHeight: 120 } });

export default CheckInFields;
