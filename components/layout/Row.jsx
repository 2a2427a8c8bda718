import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';

/** `gap` is a key of SPACE. `isSpread` pushes the children apart and wraps them when they don't fit. */
const Row = ({ gap = 'm', isWrapping, isSpread, style, ...props }) => (
    <View
        style={[styles.row, { gap: SPACE[gap] }, isWrapping && styles.wrapping, isSpread && styles.spread, style]}
        {...props}
    />
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
    wrapping: { flexWrap: 'wrap' },
    spread: { flexWrap: 'wrap', justifyContent: 'space-between' },
});

export default Row;
