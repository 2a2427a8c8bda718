import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { CORNER, ELEVATIONS, LARGE_TEXT_SCALE, PALETTES, SPACE, TEXT_STYLES, TOUCH_SIZE } from '../constants/theme';
import { useServices } from './ServicesContext';

const ThemeContext = createContext(null);

const createTheme = (scheme, isLargeText) => {
    const styleCache = new Map();
    const theme = {
        scheme,
        isLargeText,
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
    const theme = useMemo(() => createTheme(scheme, isLargeText), [scheme, isLargeText]);
    return <ThemeContext value={theme}>{children}</ThemeContext>;
};

export const useTheme = () => useContext(ThemeContext);

/** Calls `makeStyles(theme)` once for each theme, however many components use it. */
export const useThemedStyles = (makeStyles) => useTheme().resolveStyles(makeStyles);
