import { useSubmit } from '../../context/useAction';
import Text from '../base/Text';
import Button from '../controls/Button';
import SubmitButton from '../controls/SubmitButton';
import Sheet from './Sheet';

/** Asks before an action. If `onConfirm` rejects, the sheet stays open and shows why. */
const ConfirmSheet = ({
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    onConfirm,
    onClose,
    children,
}) => {
    const confirmation = useSubmit(onConfirm);
    return (
        <Sheet title={title} onClose={onClose}>
            <Text>{message}</Text>
            {children}
            <SubmitButton
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                submission={confirmation}
            />
            <Button label={cancelLabel} variant="plain" onPress={onClose} />
        </Sheet>
    );
};

export default ConfirmSheet;
