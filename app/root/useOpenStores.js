import { useCallback, useEffect, useState } from 'react';
import { openStores } from '../../stores/openStores';

export const useOpenStores = (services) => {
    const [result, setResult] = useState({ stores: null, error: null });

    const attemptOpen = useCallback(
        () =>
            openStores(services).then(
                (stores) => setResult({ stores, error: null }),
                (error) => setResult({ stores: null, error }),
            ),
        [services],
    );

    useEffect(() => {
        attemptOpen();
    }, [attemptOpen]);

    return { ...result, retry: attemptOpen };
};
