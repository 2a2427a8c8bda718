import { useState } from 'react';
import ErrorNotice from '../../components/feedback/ErrorNotice';
import Notice from '../../components/feedback/Notice';
import { useStores } from '../../context/StoresContext';
import { useAction } from '../../context/useAction';
import RestoreSheet from './RestoreSheet';

/** Restore from a picked file. The caller renders `feedback`: the confirmation, then the outcome. */
export const useRestore = () => {
    const { data } = useStores();
    const [backup, setBackup] = useState(null);
    const [isRestored, setIsRestored] = useState(false);

    const picking = useAction(async () => {
        setIsRestored(false);
        setBackup(await data.pickBackup());
    });

    const feedback = (
        <>
            <ErrorNotice error={picking.error} fallback="That file could not be read." />
            {isRestored && <Notice role="status" icon="checkmark-circle" message="Your backup is restored." />}
            {backup && (
                <RestoreSheet backup={backup} onRestored={() => setIsRestored(true)} onClose={() => setBackup(null)} />
            )}
        </>
    );
    return { pickFile: picking.run, feedback };
};
