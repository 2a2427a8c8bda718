import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

/** A decorative ring, filled clockwise from the top, with `children` at its center. */
const ProgressRing = ({ size, thickness, fraction, color = 'accent', children }) => {
    const { colors } = useTheme();
    const radius = (size - thickness) / 2;
    const circumference = 2 * Math.PI * radius;
    const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: thickness, fill: 'none' };
    return (
        <View style={[styles.container, { width: size, height: size }]}>
            <View aria-hidden style={styles.drawing}>
                <Svg width={size} height={size}>
                    <Circle {...circleProps} stroke={colors.hairline} />
                    {fraction > 0 && (
                        <Circle
                            {...circleProps}
                            stroke={colors[color]}
                            strokeLinecap="round"
                            strokeDasharray={[circumference * fraction, circumference]}
                        />
                    )}
                </Svg>
            </View>
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    container: { alignItems: 'center', justifyContent: 'center' },
    drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

export default ProgressRing;
