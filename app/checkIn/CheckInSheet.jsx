import { useState } from 'react';
import Button from '../../components/controls/Button';
import SubmitButton from '../../components/controls/SubmitButton';
import Text from '../../components/base/Text';
import Sheet from '../../components/sheets/Sheet';
import { useStores } from '../../context/StoresContext';
import { useSubmit } from '../../context/useAction';
import { formatLongDate } from '../../utils/dates';
import CheckInFields from './CheckInFields';
import { useCheckInForm } from './useCheckInForm';

/** Adds, edits or deletes the check-in of one day. */
const CheckInSheet = ({ date, checkIn, onClose }) => {
    const { checkIns } = useStores();
    const [isDeleting, setIsDeleting] = useState(false);
    const checkInForm = useCheckInForm({ date, checkIn, onSaved: onClose });
    const deletion = useSubmit(async () => {
        await checkIns.removeCheckIn(date);
        onClose();
    });

    if (isDeleting) {
        return (
            <Sheet title="Delete this check-in?" onClose={onClose}>
                <Text>{formatLongDate(date)} will have no check-in.</Text>
                <SubmitButton label="Delete" variant="danger" submission={deletion} />
                <Button label="Keep it" variant="plain" onPress={() => setIsDeleting(false)} />
            </Sheet>
        );
    }

    return (
        <Sheet
            title={formatLongDate(date)}
            hasUnsavedInput={checkInForm.hasChanges}
            footer={<SubmitButton label="Save check-in" submission={checkInForm.submission} />}
            onClose={onClose}
        >
            <CheckInFields checkInForm={checkInForm} />
            {checkIn && <Button label="Delete check-in" variant="plainDanger" onPress={() => setIsDeleting(true)} />}
        </Sheet>
    );
};

export default CheckInSheet;
