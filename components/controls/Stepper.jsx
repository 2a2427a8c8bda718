import { StyleSheet } from 'react-native';
import Row from '../layout/Row';
import Field from './Field';
import IconButton from './IconButton';
import Input from './Input';

/** A number that she can type or step. `text` stays as typed; `onStep` gets -1 or 1. */
const Stepper = ({
    label,
    text,
    error,
    tone = 'accent',
    inputMode = 'numeric',
    onChangeText,
    onStep,
    ...inputProps
}) => (
    <Field label={label} error={error}>
        <Row gap="s">
            <IconButton icon="remove" label={`${label}, less`} tone={tone} onPress={() => onStep(-1)} />
            <Input
                label={label}
                variant="heading"
                value={text}
                inputMode={inputMode}
                selectTextOnFocus
                isInvalid={Boolean(error)}
                onChangeText={onChangeText}
                style={styles.input}
                {...inputProps}
            />
            <IconButton icon="add" label={`${label}, more`} tone={tone} onPress={() => onStep(1)} />
        </Row>
    </Field>
);

const styles = StyleSheet.create({ input: { flex: 1, paddingHorizontal: 0, textAlign: 'center' } });

export default Stepper;
