import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { TOUCH_SIZE } from '../../constants/theme';

/** The base of every control: the minimum target size and the pressed state. */
const Touchable = ({ role = 'button', disabled, style, ...props }) => {
    const isMotionReduced = useReducedMotion();
    const getStyle = ({ pressed }) => [
        styles.target,
        style,
        disabled && styles.disabled,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
    ];
    return <Pressable role={role} disabled={disabled} style={getStyle} {...props} />;
};

const styles = StyleSheet.create({
    target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
    disabled: { opacity: 0.5 },
    dimmed: { opacity: 0.8 },
    scaled: { transform: [{ scale: 0.98 }] },
});

export default Touchable;
