import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Text from '../base/Text';
import Row from '../layout/Row';

/** Names each of `series` that has a label. */
const ChartLegend = ({ series }) => {
    const { colors } = useTheme();
    const labeledSeries = series.filter(({ label }) => label);
    if (labeledSeries.length === 0) return null;
    return (
        <Row gap="l" isWrapping style={styles.legend}>
            {labeledSeries.map(({ type, color, label }) => (
                <Row key={label} gap="s">
                    <View style={[styles[type], { backgroundColor: colors[color] }]} />
                    <Text variant="label" color="inkSoft">
                        {label}
                    </Text>
                </Row>
            ))}
        </Row>
    );
};

const styles = StyleSheet.create({
    legend: { marginTop: SPACE.s, rowGap: SPACE.xs },
    bars: { width: SPACE.m, height: SPACE.m, borderRadius: SPACE.xs },
    dots: { width: SPACE.s, height: SPACE.s, borderRadius: SPACE.xs },
    threshold: { width: SPACE.m, height: 2 },
});

export default ChartLegend;
