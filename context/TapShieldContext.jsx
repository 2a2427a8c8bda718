import { createContext, useCallback, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const TapShieldContext = createContext(null);

/** Covers the app for a moment, so that the second tap of a double tap cannot land on whatever the first revealed. */
export const TapShieldProvider = ({ children }) => {
    const [shieldCount, setShieldCount] = useState(0);

    const blockTapsUntil = useCallback(async (promise) => {
        setShieldCount((count) => count + 1);
        await promise;
        setShieldCount((count) => count - 1);
    }, []);

    return (
        <TapShieldContext value={blockTapsUntil}>
            {children}
            {shieldCount > 0 && <View collapsable={false} style={StyleSheet.absoluteFill} />}
        </TapShieldContext>
    );
};

export const useTapShield = () => useContext(TapShieldContext);
