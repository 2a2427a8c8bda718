import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import Text from '../base/Text';
import Row from '../layout/Row';
import { getX } from './geometry';

// Three labels such as "Sep 2026" need this many points at the normal text size.
const MIN_WIDTH_FOR_MIDDLE_TICK = 240;

const TickLabel = ({ tick, ...textProps }) => (
    <Text variant="label" color="inkSoft" {...textProps}>
        {tick.label}
    </Text>
);

/** The dates under a chart. Large text also uses the room under the value labels. */
const TimeAxis = ({ ticks, labelWidth, plotWidth, fontScale }) => {
    const { isLargeText } = useTheme();
    if (ticks.length === 1) return <TickLabel tick={ticks[0]} isCentered style={{ marginLeft: labelWidth }} />;

    const hasRoom = !isLargeText && plotWidth >= MIN_WIDTH_FOR_MIDDLE_TICK * fontScale;
    const middleTick = hasRoom && ticks.length === 3 && ticks[1];
    return (
        <Row gap="s" style={[styles.axis, !isLargeText && { marginLeft: labelWidth }]}>
            <TickLabel tick={ticks[0]} />
            {middleTick && (
                <View style={[styles.middleTick, { left: getX(middleTick.position, plotWidth) - plotWidth / 4 }]}>
                    <TickLabel tick={middleTick} />
                </View>
            )}
            <TickLabel tick={ticks.at(-1)} style={styles.lastTick} />
        </Row>
    );
};

const styles = StyleSheet.create({
    axis: { justifyContent: 'space-between' },
    lastTick: { textAlign: 'right' },
    middleTick: { position: 'absolute', width: '50%', alignItems: 'center' },
});

export default TimeAxis;
