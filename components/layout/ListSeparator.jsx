import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';

/** Spaces the rows of a FlatList. With `gap` instead, a window edge that falls between two rows renders every row. */
const ListSeparator = () => <View style={styles.separator} />;

const styles = StyleSheet.create({ separator: { height: SPACE.m } });

export default ListSeparator;
