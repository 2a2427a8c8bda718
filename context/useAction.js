import { useRef, useState } from 'react';
import { DOUBLE_TAP_MS } from '../constants/theme';
import { useTapShield } from './TapShieldContext';

/**
 * Runs an async action and keeps its error for an ErrorNotice.
 * @returns {{run: (...args: any[]) => Promise<boolean>, isPending: boolean, error: Error|null}} `run` resolves to
 * whether the action succeeded, and never rejects.
 */
export const useAction = (action) => {
    const [status, setStatus] = useState({ isPending: false, error: null });

    const run = async (...args) => {
        setStatus({ isPending: true, error: null });
        try {
            await action(...args);
            setStatus({ isPending: false, error: null });
            return true;
        } catch (error) {
            setStatus({ isPending: false, error });
            return false;
        }
    };

    return { ...status, run };
};

/**
 * Like useAction, for a button on which a double tap must count once.
 * `staysInPlace` is for a button that is still there afterwards, and leaves the rest of the screen usable.
 */
export const useSubmit = (action, { staysInPlace = false } = {}) => {
    const raiseShield = useTapShield();
    const { run, ...status } = useAction(action);
    const isLockedRef = useRef(false);

    const runOnce = async (...args) => {
        if (isLockedRef.current) return false;
        isLockedRef.current = true;
        const doubleTapWindow = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
        if (!staysInPlace) raiseShield();
        const hasSucceeded = await run(...args);
        if (hasSucceeded) await doubleTapWindow;
        isLockedRef.current = false;
        return hasSucceeded;
    };

    return { ...status, run: runOnce };
};
