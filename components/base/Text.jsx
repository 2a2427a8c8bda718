import { Text as NativeText, StyleSheet } from 'react-native';
import { MAX_FONT_SCALES, TEXT_STYLES } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

/** `variant` is a key of TEXT_STYLES and `color` a key of the palette. `isTabular` steadies a changing number. */
const Text = ({ variant = 'body', color = 'ink', isCentered, isTabular, style, ...props }) => {
    const { colors } = useTheme();
    return (
        <NativeText
            maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
            style={[
                styles.base,
                styles[variant],
                { color: colors[color] },
                isCentered && styles.centered,
                isTabular && styles.tabular,
                style,
            ]}
            {...props}
        />
    );
};

const styles = StyleSheet.create({
    ...TEXT_STYLES,
    base: { flexShrink: 1, maxWidth: '100%' },
    centered: { textAlign: 'center' },
    tabular: { fontVariant: ['tabular-nums'] },
});

export default Text;
