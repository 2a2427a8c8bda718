import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStores } from './StoresContext';

/**
 * Runs `load` when the screen gains focus and after each write while it has focus. A covered screen does no work.
 * The previous data stays until the new data arrives.
 * @param {() => Promise<unknown>} load Must be stable or memoized with useCallback.
 * @returns {{data: any, error: Error|null, retry: () => void}} `data` is undefined until the first result.
 */
export const useQuery = (load) => {
    const { subscribeToWrites } = useStores();
    const [query, setQuery] = useState({ data: undefined, error: null, retry: null });

    useFocusEffect(
        useCallback(() => {
            let isCurrent = true;
            const runQuery = async () => {
                try {
                    const data = await load();
                    if (isCurrent) setQuery({ data, error: null, retry: runQuery });
                } catch (error) {
                    if (isCurrent) setQuery(({ data }) => ({ data, error, retry: runQuery }));
                }
            };

            runQuery();
            const unsubscribe = subscribeToWrites(runQuery);
            return () => {
                isCurrent = false;
                unsubscribe();
            };
        }, [load, subscribeToWrites]),
    );

    return query;
};
