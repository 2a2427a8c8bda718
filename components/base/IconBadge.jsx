import { StyleSheet, View } from 'react-native';
import { CORNER, TOUCH_SIZE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Icon from './Icon';

/** An icon on a disc. `tone` is accent, clay, plum or ochre. */
const IconBadge = ({ icon, tone = 'accent', isFilled }) => {
    const { colors } = useTheme();
    return (
        <View style={[styles.badge, { backgroundColor: colors[isFilled ? tone : `${tone}Wash`] }]}>
            <Icon name={icon} size={24} color={isFilled ? 'onFill' : tone} />
        </View>
    );
};

const styles = StyleSheet.create({
    badge: {
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        borderRadius: CORNER.capsule,
        alignItems: 'center',
        justifyContent: 'center',
    },
});

export default IconBadge;
