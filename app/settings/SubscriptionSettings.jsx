import { useState } from 'react';
import { useStore } from 'zustand';
import ListRow from '../../components/controls/ListRow';
import ErrorNotice from '../../components/feedback/ErrorNotice';
import Notice from '../../components/feedback/Notice';
import ListGroup from '../../components/layout/ListGroup';
import { useStores } from '../../context/StoresContext';
import { useSubmit } from '../../context/useAction';
import { capitalize } from '../../utils/text';

const SubscriptionSettings = () => {
    const { access } = useStores();
    const { entitlement, level } = useStore(access.state);
    const [isRestored, setIsRestored] = useState(false);
    const management = useSubmit(access.openManagement);
    const restore = useSubmit(async () => setIsRestored(await access.restorePurchase()));

    return (
        <>
            <ListGroup>
                <ListRow
                    label="Manage subscription"
                    value={level === 'active' && entitlement.active ? capitalize(entitlement.plan) : 'Not active'}
                    icon="open-outline"
                    onPress={management.run}
                />
                <ListRow label="Restore purchase" icon="refresh" onPress={restore.run} />
            </ListGroup>
            <ErrorNotice error={management.error ?? restore.error} />
            {isRestored && !restore.error && (
                <Notice role="status" icon="checkmark-circle" message="Your subscription is active." />
            )}
        </>
    );
};

export default SubscriptionSettings;
