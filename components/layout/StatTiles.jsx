import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import Text from '../base/Text';
import Card from './Card';
import Row from './Row';

/** @param {{tiles: {value: string, label: string}[]}} props */
const StatTiles = ({ tiles }) => (
    <Row gap="s" isWrapping>
        {tiles.map(({ value, label }) => (
            <Card key={label} accessible style={styles.tile}>
                <Text variant="heading">{value}</Text>
                <Text variant="small" color="inkSoft">
                    {label}
                </Text>
            </Card>
        ))}
    </Row>
);

const styles = StyleSheet.create({ tile: { flexGrow: 1, maxWidth: '100%', gap: 0, padding: SPACE.m } });

export default StatTiles;
