import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';

/** `gap` is a key of SPACE. `isFlexible` fills the free space of the parent. */
const Column = ({ gap, isFlexible, style, ...props }) => (
    <View style={[{ gap: SPACE[gap] }, isFlexible && styles.flexible, style]} {...props} />
);

const styles = StyleSheet.create({ flexible: { flex: 1 } });

export default Column;
