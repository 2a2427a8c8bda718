import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SPACE } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import Column from '../layout/Column';
import ChartLegend from './ChartLegend';
import ChartPanel from './ChartPanel';
import { findNearestIndex } from './geometry';
import TimeAxis from './TimeAxis';

// The width of a digit in the label style at the normal text size.
const LABEL_CHARACTER_WIDTH = 9;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS_BY_ACTION = { increment: 1, decrement: -1 };
const STEPS_BY_KEY = { ArrowRight: 1, ArrowLeft: -1 };

const getLabelWidth = (panels, fontScale) => {
    const labelLengths = panels.flatMap(({ ticks }) => ticks.map(({ label }) => label.length));
    return Math.max(...labelLengths) * LABEL_CHARACTER_WIDTH * fontScale + SPACE.s;
};

const describeSelection = ({ getReading, panels }, index) => {
    const { figure, caption, detail } = getReading(index);
    const panelTexts = panels
        .filter(({ title }) => title)
        .map((panel) => `${panel.title}: ${panel.describeValue(index)}`);
    return [detail, `${figure} ${caption}`, ...panelTexts].join('. ').replaceAll(' · ', ', ');
};

/**
 * The panels of a chart over one time axis. A drag, a tap, a screen reader or the arrow keys select a position.
 * @param {{chart: import('./shapes').Chart}} props
 */
const ChartFrame = ({ chart, selectedIndex, onSelect }) => {
    const { useFontScale } = useServices().system;
    const fontScale = useFontScale();
    const [width, setWidth] = useState(0);
    const labelWidth = getLabelWidth(chart.panels, fontScale);
    const plotWidth = width - labelWidth;
    const layout = { labelWidth, plotWidth, fontScale };
    const lastIndex = chart.positions.length - 1;

    const selectNearest = ({ x }) => onSelect(findNearestIndex(chart.positions, x - labelWidth, plotWidth));
    const stepSelection = (step = 0) => onSelect(Math.max(0, Math.min(lastIndex, selectedIndex + step)));

    // A mostly vertical move fails the drag, which leaves it to the scroll view.
    const dragGesture = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-6, 6])
        .failOffsetY([-10, 10])
        .onUpdate(selectNearest);
    const tapGesture = Gesture.Tap().runOnJS(true).maxDistance(10).onStart(selectNearest);

    return (
        <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
            <View
                accessible
                // On iOS, role="slider" does not set the adjustable trait.
                accessibilityRole="adjustable"
                tabIndex={0}
                aria-label={chart.name}
                aria-valuemin={0}
                aria-valuemax={lastIndex}
                aria-valuenow={selectedIndex}
                aria-valuetext={describeSelection(chart, selectedIndex)}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={({ nativeEvent }) => stepSelection(STEPS_BY_ACTION[nativeEvent.actionName])}
                onKeyDown={({ nativeEvent }) => stepSelection(STEPS_BY_KEY[nativeEvent.key])}
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            >
                <Column aria-hidden gap="xs" style={styles.content}>
                    {chart.panels.map((panel) => (
                        <ChartPanel
                            key={panel.key}
                            chart={chart}
                            panel={panel}
                            selectedIndex={selectedIndex}
                            {...layout}
                        />
                    ))}
                    <TimeAxis ticks={chart.timeTicks} {...layout} />
                    <ChartLegend series={chart.panels.flatMap(({ series }) => series)} />
                </Column>
            </View>
        </GestureDetector>
    );
};

const styles = StyleSheet.create({ content: { pointerEvents: 'none' } });

export default ChartFrame;
