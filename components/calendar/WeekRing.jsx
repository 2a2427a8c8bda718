import { Fragment, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { MOTION_MS, SPACE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { buildArcPath } from '../../utils/arcs';
import { createRange } from '../../utils/arrays';
import Text from '../base/Text';

const SIZE = 148;
const THICKNESS = 13;
const GAP_ANGLE = 18;
const CIRCLE = { center: SIZE / 2, radius: (SIZE - THICKNESS) / 2 };
const STROKE_PROPS = { fill: 'none', strokeWidth: THICKNESS, strokeLinecap: 'round' };

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Fills segment `index` by the part of `credit` that falls in it. */
const SegmentFill = ({ path, length, index, credit, color }) => {
    const animatedCredit = useSharedValue(0);
    useEffect(() => animatedCredit.set(withTiming(credit, { duration: MOTION_MS })), [animatedCredit, credit]);

    const animatedProps = useAnimatedProps(() => {
        const fraction = Math.min(1, Math.max(0, animatedCredit.get() - index));
        return { strokeDashoffset: length * (1 - fraction), strokeOpacity: fraction > 0 ? 1 : 0 };
    });
    return (
        <AnimatedPath
            d={path}
            stroke={color}
            strokeDasharray={[length, length]}
            animatedProps={animatedProps}
            {...STROKE_PROPS}
        />
    );
};

/** One segment for each session of the target: sessions fill them in teal, then walking in ochre. */
const WeekRing = ({ week: { credit, sessionCount, target, met } }) => {
    const { colors, isLargeText } = useTheme();
    const segmentAngle = 360 / target;
    const length = ((segmentAngle - GAP_ANGLE) / 180) * Math.PI * CIRCLE.radius;
    const caption = (
        <Text variant="label" color="inkSoft">
            of {target} sessions
        </Text>
    );

    const renderSegment = (index) => {
        const path = buildArcPath(
            CIRCLE,
            index * segmentAngle + GAP_ANGLE / 2,
            (index + 1) * segmentAngle - GAP_ANGLE / 2,
        );
        return (
            <Fragment key={index}>
                <Path d={path} stroke={colors.well} {...STROKE_PROPS} />
                <SegmentFill path={path} length={length} index={index} credit={credit} color={colors.ochreMark} />
                <SegmentFill path={path} length={length} index={index} credit={sessionCount} color={colors.accent} />
            </Fragment>
        );
    };

    return (
        <View
            accessible
            role="img"
            aria-label={`${credit} of ${target} sessions${met ? ', target met' : ''}`}
            style={styles.container}
        >
            <View style={styles.ring}>
                <Svg width={SIZE} height={SIZE} style={styles.drawing}>
                    {createRange(0, target - 1).map(renderSegment)}
                </Svg>
                <Text variant="figure">{credit}</Text>
                {!isLargeText && caption}
            </View>
            {isLargeText && caption}
        </View>
    );
};

const styles = StyleSheet.create({
    container: { alignItems: 'center' },
    ring: { width: SIZE, height: SIZE, paddingBottom: SPACE.m, alignItems: 'center', justifyContent: 'center' },
    drawing: { position: 'absolute' },
});

export default WeekRing;
