import { StyleSheet } from 'react-native';
import { CORNER, SPACE, TOUCH_SIZE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Text from '../base/Text';
import Touchable from '../base/Touchable';

/** One choice. `background` is its unchecked color; `isTile` squares it and lets it share its row's width. */
const Chip = ({
    label,
    leading,
    isChecked,
    role = 'radio',
    tone = 'accent',
    background = 'well',
    isTile,
    ...props
}) => {
    const { colors, isLargeText } = useTheme();
    return (
        <Touchable
            role={role}
            aria-checked={isChecked}
            style={[
                styles.chip,
                isTile && styles.tile,
                isTile && !isLargeText && styles.equalWidth,
                { backgroundColor: colors[isChecked ? tone : background] },
            ]}
            {...props}
        >
            {leading}
            <Text variant="strong" color={isChecked ? 'onFill' : 'ink'} isCentered>
                {label}
            </Text>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.s,
        maxWidth: '100%',
        justifyContent: 'center',
        paddingHorizontal: SPACE.l,
        borderRadius: TOUCH_SIZE / 2,
    },
    tile: { flexGrow: 1, paddingHorizontal: SPACE.xs, borderRadius: CORNER.tile },
    equalWidth: { flexBasis: 0 },
});

export default Chip;
