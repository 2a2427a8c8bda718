import { StyleSheet } from 'react-native';
import { CORNER, ROW_HEIGHT, SPACE, TOUCH_SIZE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Icon from '../base/Icon';
import Text from '../base/Text';
import Touchable from '../base/Touchable';

const VARIANTS = {
    primary: { background: 'accent', foreground: 'onFill' },
    secondary: { background: 'accentWash', foreground: 'accent' },
    neutral: { background: 'well', foreground: 'accent' },
    plain: { foreground: 'accent' },
    danger: { background: 'danger', foreground: 'onFill' },
    plainDanger: { foreground: 'danger' },
};

/** `isCompact` gives a capsule for use inside a row. */
const Button = ({ label, icon, variant = 'primary', isCompact, onPress, style, ...props }) => {
    const { colors, isLargeText } = useTheme();
    const { background, foreground } = VARIANTS[variant];
    const isMain = foreground === 'onFill' && !isCompact;
    return (
        <Touchable
            onPress={() => onPress()}
            style={[
                styles.button,
                { backgroundColor: colors[background] },
                isMain && styles.main,
                isCompact && styles.compact,
                style,
            ]}
            {...props}
        >
            {icon && !isLargeText && <Icon name={icon} size={20} color={foreground} />}
            <Text variant="strong" color={foreground} isCentered>
                {label}
            </Text>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.s,
        maxWidth: '100%',
        paddingHorizontal: SPACE.l,
        paddingVertical: SPACE.xs,
        borderRadius: CORNER.card,
    },
    main: { minHeight: ROW_HEIGHT },
    compact: { borderRadius: TOUCH_SIZE / 2 },
});

export default Button;
