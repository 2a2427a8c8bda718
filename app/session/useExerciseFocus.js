import { useCallback, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { DOUBLE_TAP_MS, SPACE } from '../../constants/theme';
import { useStores } from '../../context/StoresContext';
import { useTapShield } from '../../context/TapShieldContext';
import { findCurrentExercise, findUnfinishedExercise } from '../../training/session/sets';

/** Which exercise is open and which has just been finished, and the scrolling that keeps them in view. */
export const useExerciseFocus = () => {
    const { getSession } = useStores().session;
    const raiseShield = useTapShield();
    const isMotionReduced = useReducedMotion();
    const [focus, setFocus] = useState(() => ({
        openId: findCurrentExercise(getSession().exercises)?.id ?? null,
        finishedId: null,
    }));
    const scrollRef = useRef(null);
    const scrollTargetIdRef = useRef(focus.openId);
    const advanceTimeoutRef = useRef(null);

    useEffect(() => () => clearTimeout(advanceTimeoutRef.current), []);

    const onOpen = useCallback((openId) => {
        clearTimeout(advanceTimeoutRef.current);
        scrollTargetIdRef.current = openId;
        setFocus({ openId, finishedId: null });
    }, []);

    // The delay and the shield keep a late tap off the next exercise's tick.
    const onFinished = useCallback(
        (finishedId) => {
            advanceTimeoutRef.current = setTimeout(() => {
                const exercises = getSession()?.exercises ?? [];
                const nextExercise = findUnfinishedExercise(
                    exercises,
                    exercises.findIndex(({ id }) => id === finishedId),
                );
                scrollTargetIdRef.current = finishedId;
                raiseShield();
                setFocus({ openId: nextExercise?.id ?? null, finishedId });
            }, DOUBLE_TAP_MS);
        },
        [getSession, raiseShield],
    );

    const onPositioned = useCallback(
        (id, y) => {
            if (id !== scrollTargetIdRef.current) return;
            scrollTargetIdRef.current = null;
            scrollRef.current?.scrollTo({ y: Math.max(0, y - SPACE.m), animated: !isMotionReduced });
        },
        [isMotionReduced],
    );

    return { ...focus, scrollRef, onOpen, onFinished, onPositioned };
};
