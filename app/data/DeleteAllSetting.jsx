import { useState } from 'react';
import Text from '../../components/base/Text';
import Field from '../../components/controls/Field';
import Input from '../../components/controls/Input';
import ListRow from '../../components/controls/ListRow';
import SubmitButton from '../../components/controls/SubmitButton';
import ListGroup from '../../components/layout/ListGroup';
import Sheet from '../../components/sheets/Sheet';
import { useStores } from '../../context/StoresContext';
import { useSubmit } from '../../context/useAction';

const CONFIRMATION_WORD = 'DELETE';
const FIELD_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

const DeleteAllSheet = ({ onClose }) => {
    const [text, setText] = useState('');
    const [isSubmitted, setIsSubmitted] = useState(false);
    const deletion = useSubmit(useStores().data.deleteAllData);
    const isConfirmed = text.trim().toUpperCase() === CONFIRMATION_WORD;
    const error = isSubmitted && !isConfirmed ? `Type the word ${CONFIRMATION_WORD} first.` : null;

    return (
        <Sheet
            title="Delete all data?"
            onClose={onClose}
            footer={
                <SubmitButton
                    label="Delete everything"
                    variant="danger"
                    submission={deletion}
                    onPress={() => (isConfirmed ? deletion.run() : setIsSubmitted(true))}
                />
            }
        >
            <Text>Your profile, sessions, check-ins, steps and benchmarks are removed from this phone for good.</Text>
            <Text>This does not cancel your subscription. To do that, use Manage subscription.</Text>
            <Field label={FIELD_LABEL} error={error}>
                <Input
                    label={FIELD_LABEL}
                    value={text}
                    autoCapitalize="characters"
                    autoCorrect={false}
                    isInvalid={Boolean(error)}
                    onChangeText={setText}
                />
            </Field>
        </Sheet>
    );
};

const DeleteAllSetting = () => {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <ListGroup>
                <ListRow label="Delete all data" color="danger" icon="trash-outline" onPress={() => setIsOpen(true)} />
            </ListGroup>
            {isOpen && <DeleteAllSheet onClose={() => setIsOpen(false)} />}
        </>
    );
};

export default DeleteAllSetting;
