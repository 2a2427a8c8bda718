import { StyleSheet, View } from 'react-native';
import { SPACE, TEXT_STYLES } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Text from '../base/Text';
import Column from '../layout/Column';
import { createValueScale } from './geometry';
import { usePlotCanvas } from './PlotCanvasProvider';

const AXIS_HEIGHT = 112;
const COMPACT_AXIS_HEIGHT = 64;

/** One value axis with its title, its labels and its drawing. The labels are text, so they follow the system size. */
const ChartPanel = ({ chart, panel, selectedIndex, labelWidth, plotWidth, fontScale }) => {
    const { PlotCanvas } = usePlotCanvas();
    const { isLargeText } = useTheme();
    const labelHeight = TEXT_STYLES.label.lineHeight * fontScale;
    const axisHeight = Math.max(panel.isCompact ? COMPACT_AXIS_HEIGHT : AXIS_HEIGHT, labelHeight * panel.ticks.length);
    const height = axisHeight + labelHeight;
    const getY = createValueScale(panel.ticks, { height, inset: labelHeight / 2 });

    return (
        <Column gap="xs">
            {panel.title && (
                <View style={[styles.header, !isLargeText && styles.inlineHeader]}>
                    <Text variant="label" color="inkSoft">
                        {panel.title}
                    </Text>
                    <Text variant="label" color={panel.series[0].color} style={styles.value}>
                        {panel.describeValue(selectedIndex)}
                    </Text>
                </View>
            )}
            <View style={{ height, paddingLeft: labelWidth }}>
                {panel.ticks.map(({ value, label }) => (
                    <Text
                        key={value}
                        variant="label"
                        color="inkSoft"
                        style={[styles.tickLabel, { top: getY(value) - labelHeight / 2 }]}
                    >
                        {label}
                    </Text>
                ))}
                {PlotCanvas && plotWidth > 0 && (
                    <PlotCanvas
                        chart={chart}
                        panel={panel}
                        selectedIndex={selectedIndex}
                        width={plotWidth}
                        height={height}
                        getY={getY}
                    />
                )}
            </View>
        </Column>
    );
};

const styles = StyleSheet.create({
    header: { marginTop: SPACE.s },
    inlineHeader: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.s },
    value: { flexShrink: 0 },
    tickLabel: { position: 'absolute', left: 0 },
});

export default ChartPanel;
