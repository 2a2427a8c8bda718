import { createContext, useContext, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import {
    CORNER,
    ELEVATIONS,
    LARGE_TEXT_SCALE,
    NARROW_WIDTH,
    PALETTES,
    SPACE,
    TEXT_STYLES,
    TOUCH_SIZE,
} from '../constants/theme';
import { useServices } from './ServicesContext';

const ThemeContext = createContext(null);

const createTheme = (scheme, isLargeText, isNarrow) => {
    const styleCache = new Map();
    const theme = {
        scheme,
        isLargeText,
        isNarrow,
        colors: PALETTES[scheme],
        elevation: ELEVATIONS[scheme],
        text: TEXT_STYLES,
        space: SPACE,
        corner: CORNER,
        touch: TOUCH_SIZE,
        resolveStyles: (makeStyles) => {
            if (!styleCache.has(makeStyles)) styleCache.set(makeStyles, makeStyles(theme));
            return styleCache.get(makeStyles);
        },
    };
    return theme;
};

export const ThemeProvider = ({ children }) => {
    const { useFontScale } = useServices().system;
    const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const isLargeText = useFontScale() >= LARGE_TEXT_SCALE;
    const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
    const theme = useMemo(() => createTheme(scheme, isLargeText, isNarrow), [scheme, isLargeText, isNarrow]);
    return <ThemeContext value={theme}>{children}</ThemeContext>;
};

export const useTheme = () => useContext(ThemeContext);

/** Calls `makeStyles(theme)` once for each theme, however many components use it. */
export const useThemedStyles = (makeStyles) => useTheme().resolveStyles(makeStyles);
