import { StyleSheet } from 'react-native';
import { SPACE, TOUCH_SIZE } from '../../constants/theme';

/** The columns that SetHeader and SetLine share. */
export const setColumns = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
    number: { minWidth: 28, flexShrink: 0, textAlign: 'center' },
    lastTime: { flex: 1, paddingLeft: SPACE.xs },
    value: { minWidth: 58, textAlign: 'center' },
    band: { minWidth: 84, textAlign: 'center' },
    action: { minWidth: TOUCH_SIZE, flexShrink: 0, textAlign: 'center' },
});
