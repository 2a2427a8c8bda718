import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Heading from '../../components/base/Heading';
import IconButton from '../../components/controls/IconButton';
import ListRow from '../../components/controls/ListRow';
import Column from '../../components/layout/Column';
import ListGroup from '../../components/layout/ListGroup';
import Row from '../../components/layout/Row';
import { EFFORT_LABELS } from '../../constants/labels';
import { SPACE } from '../../constants/theme';
import { useProfile } from '../../context/StoresContext';
import { addDraftSet, editDraftSet, removeDraftExercise, removeDraftSet } from '../../training/session/draft';
import { formatSet, formatSetName } from '../../utils/setText';
import { getExerciseName } from '../exercises/exerciseText';
import SetEditorSheet from '../session/sheets/SetEditorSheet';

const DraftExerciseCard = ({ draft, sessionExercise, onChange }) => {
    const { id } = sessionExercise;
    const profile = useProfile();
    const [editedSet, setEditedSet] = useState(null);
    const name = getExerciseName(sessionExercise);

    const renderSet = (set) => {
        const setText = formatSet(set, sessionExercise, profile);
        return (
            <ListRow
                key={set.setNo}
                label={setText}
                value={EFFORT_LABELS[set.effort]}
                aria-label={`${formatSetName(name, set)}, ${setText}, change`}
                icon="create-outline"
                onPress={() => setEditedSet(set)}
            />
        );
    };

    const removeEditedSet = () => {
        onChange(removeDraftSet(draft, id, editedSet.setNo));
        setEditedSet(null);
    };

    return (
        <>
            <ListGroup>
                <Row style={styles.header}>
                    <Column isFlexible>
                        <Heading variant="strong">{name}</Heading>
                    </Column>
                    <IconButton
                        icon="trash-outline"
                        label={`Remove ${name}`}
                        onPress={() => onChange(removeDraftExercise(draft, id))}
                    />
                </Row>
                {sessionExercise.sets.filter((set) => set.done).map(renderSet)}
                <ListRow
                    label="Add a set"
                    aria-label={`Add a set of ${name}`}
                    color="accent"
                    icon="add"
                    onPress={() => onChange(addDraftSet(draft, id))}
                />
            </ListGroup>
            {editedSet && (
                <SetEditorSheet
                    sessionExercise={sessionExercise}
                    set={editedSet}
                    profile={profile}
                    onSave={(changes) => onChange(editDraftSet(draft, id, editedSet.setNo, changes))}
                    onRemove={removeEditedSet}
                    onClose={() => setEditedSet(null)}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({ header: { paddingVertical: SPACE.s } });

export default DraftExerciseCard;
