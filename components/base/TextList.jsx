import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import Text from './Text';

const TextList = ({ items, isNumbered }) => (
    <View role="list" style={styles.list}>
        {items.map((item, index) => (
            <View key={item} role="listitem" accessible style={styles.item}>
                <Text variant="strong" color="accent" isTabular aria-hidden={!isNumbered} style={styles.marker}>
                    {isNumbered ? index + 1 : '•'}
                </Text>
                <Text>{item}</Text>
            </View>
        ))}
    </View>
);

const styles = StyleSheet.create({
    list: { gap: SPACE.m },
    item: { flexDirection: 'row', gap: SPACE.m },
    marker: { flexShrink: 0 },
});

export default TextList;
