import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';

/** Asks before Back leaves a screen that has unsaved changes. A screen that has saved leaves with `leaveAfterSave`. */
const DiscardGuard = ({ hasChanges }) => {
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState(null);

    usePreventRemove(hasChanges, ({ data: { action } }) => {
        if (action.payload?.isSaved) navigation.dispatch(action);
        else setBlockedAction(action);
    });

    if (!blockedAction) return null;
    return (
        <ConfirmSheet
            title="Leave without saving?"
            message="The changes that you made here have not been saved."
            confirmLabel="Discard changes"
            cancelLabel="Keep editing"
            isDestructive
            onConfirm={() => navigation.dispatch(blockedAction)}
            onClose={() => setBlockedAction(null)}
        />
    );
};

export const leaveAfterSave = (navigation) => navigation.dispatch({ type: 'GO_BACK', payload: { isSaved: true } });

export default DiscardGuard;
