import { StyleSheet } from 'react-native';
import { ROW_HEIGHT, SPACE } from '../../constants/theme';
import Icon from '../base/Icon';
import Text from '../base/Text';
import Touchable from '../base/Touchable';
import Row from '../layout/Row';

/** A row of a ListGroup, with its current value on the right. */
const ListRow = ({ label, value, color, icon = 'chevron-forward', onPress, ...props }) => (
    <Touchable
        aria-label={value ? `${label}, ${value}` : label}
        onPress={() => onPress()}
        style={styles.row}
        {...props}
    >
        <Row isSpread style={styles.texts}>
            <Text color={color}>{label}</Text>
            {value ? <Text color="inkSoft">{value}</Text> : null}
        </Row>
        <Icon name={icon} size={20} color={color ?? 'inkSoft'} />
    </Touchable>
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, minHeight: ROW_HEIGHT, paddingVertical: SPACE.s },
    texts: { flex: 1, rowGap: 0 },
});

export default ListRow;
