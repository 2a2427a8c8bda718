import { useState } from 'react';
import Text from '../../components/base/Text';
import TextList from '../../components/base/TextList';
import Button from '../../components/controls/Button';
import SubmitButton from '../../components/controls/SubmitButton';
import Notice from '../../components/feedback/Notice';
import Card from '../../components/layout/Card';
import Screen from '../../components/layout/Screen';
import { useStores } from '../../context/StoresContext';
import { useAction } from '../../context/useAction';
import { formatCount } from '../../utils/text';
import UnitsChoice from '../profile/UnitsChoice';
import FamiliarLiftOffers from './FamiliarLiftOffers';
import ImportPreview from './ImportPreview';

const INSTRUCTIONS = [
    'In Strong or Hevy, open the settings and export your workouts as a CSV file.',
    'Save the file on this phone, then choose it here.',
    'Check the preview. Nothing is added until you say so.',
];

const ImportScreen = ({ navigation }) => {
    const { imports } = useStores();
    const [choices, setChoices] = useState(null);
    const [importedSummary, setImportedSummary] = useState(null);
    const picking = useAction(async () => setChoices(await imports.pickWorkoutFile()));

    if (importedSummary) {
        return (
            <Screen
                overline="Import"
                title="Your history is in"
                footer={<Button label="Done" onPress={navigation.goBack} />}
            >
                <Notice
                    role="status"
                    icon="checkmark-circle"
                    message={`Added ${formatCount(importedSummary.sessionCount, 'session')} with ${formatCount(importedSummary.setCount, 'set')}.`}
                />
                <Text>
                    You will find them in Train and Progress. Matched lifts that are new to Oakrise start from the
                    weights that you last used.
                </Text>
                <FamiliarLiftOffers />
            </Screen>
        );
    }

    if (!choices) {
        return (
            <Screen
                overline="Strong or Hevy"
                title="Bring your history"
                onBack={navigation.goBack}
                footer={
                    <SubmitButton
                        label="Choose a file"
                        pendingLabel="Reading…"
                        errorFallback="That file could not be read."
                        submission={picking}
                    />
                }
            >
                <Text color="inkSoft">Keep your past sessions and start from the weights that you really lift.</Text>
                <Card>
                    <TextList items={INSTRUCTIONS} isNumbered />
                </Card>
            </Screen>
        );
    }

    if (choices.parsedFile.needsUnits && !choices.units) {
        return (
            <Screen overline="Import" title="Kilograms or pounds?" onBack={navigation.goBack}>
                <Text color="inkSoft">
                    This file does not say which unit its weights are in. Choose the one that you used in that app.
                </Text>
                <UnitsChoice
                    value={null}
                    background="card"
                    isTile
                    onChange={(units) => setChoices({ ...choices, units })}
                />
            </Screen>
        );
    }

    return (
        <ImportPreview
            choices={choices}
            onChange={setChoices}
            onImported={setImportedSummary}
            onBack={navigation.goBack}
        />
    );
};

export default ImportScreen;
