import { createContext, useContext, useEffect, useReducer, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS } from '../constants/theme';

const TapShieldContext = createContext(null);

/** Covers its parent for a moment, so that the second tap of a double tap cannot land on what the first revealed. */
export const TapShield = () => {
    const [isActive, setIsActive] = useState(true);
    useEffect(() => {
        const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_MS);
        return () => clearTimeout(timeoutId);
    }, []);
    return isActive ? <View collapsable={false} style={styles.shield} /> : null;
};

export const TapShieldProvider = ({ children }) => {
    const [shieldCount, raiseShield] = useReducer((count) => count + 1, 0);
    return (
        <TapShieldContext value={raiseShield}>
            {children}
            {shieldCount > 0 && <TapShield key={shieldCount} />}
        </TapShieldContext>
    );
};

/** Returns a function that covers the whole app with a TapShield. */
export const useTapShield = () => useContext(TapShieldContext);

// react-native-actions-sheet draws a sheet at zIndex 999.
const styles = StyleSheet.create({ shield: { position: 'absolute', inset: 0, zIndex: 1000 } });
