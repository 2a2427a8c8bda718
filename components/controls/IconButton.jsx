import { StyleSheet } from 'react-native';
import { CORNER } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Icon from '../base/Icon';
import Touchable from '../base/Touchable';

/** `tone` is accent, clay, plum or ochre; without one the button is neutral. */
const IconButton = ({ icon, label, tone, onPress, ...props }) => {
    const { colors } = useTheme();
    const backgroundColor = colors[tone ? `${tone}Wash` : 'well'];
    return (
        <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, { backgroundColor }]} {...props}>
            <Icon name={icon} size={24} color={tone} />
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: { borderRadius: CORNER.capsule, alignItems: 'center', justifyContent: 'center' },
});

export default IconButton;
