import { useState } from 'react';
import Heading from '../../components/base/Heading';
import Text from '../../components/base/Text';
import Button from '../../components/controls/Button';
import Chip from '../../components/controls/Chip';
import Field from '../../components/controls/Field';
import Input from '../../components/controls/Input';
import Card from '../../components/layout/Card';
import Row from '../../components/layout/Row';
import Sheet from '../../components/sheets/Sheet';
import { isWeightOwned, listWeightChoices, parseOwnedWeight, setWeightOwned } from '../../training/profileAnswers';
import { formatWeight, formatWeightValue } from '../../utils/setText';
import UnitsChoice from './UnitsChoice';

const AddWeightSheet = ({ units, onAdd, onClose }) => {
    const [text, setText] = useState('');
    const [error, setError] = useState(null);
    const label = `Weight of one dumbbell (${units})`;

    const submitWeight = () => {
        const parsed = parseOwnedWeight(text, units);
        if (parsed.error) return setError(parsed.error);
        onAdd(parsed.value);
        onClose();
    };

    return (
        <Sheet
            title="Another weight"
            hasUnsavedInput={text !== ''}
            onClose={onClose}
            footer={<Button label="Add" onPress={submitWeight} />}
        >
            <Field label={label} error={error}>
                <Input
                    label={label}
                    value={text}
                    inputMode="decimal"
                    isInvalid={Boolean(error)}
                    onChangeText={setText}
                />
            </Field>
        </Sheet>
    );
};

const DumbbellsCard = ({ answers, onChange }) => {
    const { ownedWeights, units } = answers;
    const [isAdding, setIsAdding] = useState(false);
    const changeWeight = (kg, isOwned) => onChange({ ownedWeights: setWeightOwned(ownedWeights, kg, isOwned) });

    return (
        <Card>
            <Row isSpread>
                <Heading variant="strong">Dumbbells</Heading>
                <UnitsChoice value={units} onChange={(value) => onChange({ units: value })} />
            </Row>
            <Text variant="small" color="inkSoft">
                Tick the weight of one dumbbell in each pair. With none ticked, Oakrise assumes a full rack.
            </Text>
            <Row role="group" aria-label="Dumbbells that you own" gap="s" isWrapping>
                {listWeightChoices(answers).map((kg) => (
                    <Chip
                        key={kg}
                        role="checkbox"
                        label={formatWeightValue(kg, units)}
                        aria-label={formatWeight(kg, units)}
                        isChecked={isWeightOwned(ownedWeights, kg)}
                        onPress={() => changeWeight(kg, !isWeightOwned(ownedWeights, kg))}
                    />
                ))}
            </Row>
            <Button label="Add another weight" icon="add" variant="secondary" onPress={() => setIsAdding(true)} />
            {isAdding && (
                <AddWeightSheet
                    units={units}
                    onAdd={(kg) => changeWeight(kg, true)}
                    onClose={() => setIsAdding(false)}
                />
            )}
        </Card>
    );
};

export default DumbbellsCard;
