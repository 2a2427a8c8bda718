import {
    Canvas,
    Circle,
    DashPathEffect,
    Group,
    LinearGradient,
    Path,
    Rect,
    RoundedRect,
} from '@shopify/react-native-skia';
import { useTheme } from '../../context/ThemeContext';
import { getAxisWidth, getX, listSegments } from './geometry';

// Import this module only through PlotCanvasProvider. React context does not reach the children of a Canvas, so each
// series takes `plot`: `{ xValues, getY, slotWidth, baselineY, selectedIndex, colors }`.

const BAR_FILL_RATIO = 0.62;
const BAR_RADIUS = 5;
const MIN_BAR_HEIGHT = 2;
const DOT_RADIUS = 3.5;
const MARKER_RADIUS = 7;
const LINE_WIDTH = 2.5;
const CURSOR_WIDTH = 2;
const MAX_DOT_COUNT = 14;
const AREA_OPACITY = 0.2;

const buildLinePath = (points) => `M ${points.map(({ x, y }) => `${x} ${y}`).join(' L ')}`;

const Bars = ({ series: { values, color }, plot: { xValues, getY, slotWidth, baselineY, colors } }) => {
    const width = slotWidth * BAR_FILL_RATIO;
    return values.map((value, index) => {
        if (!value) return null;
        const height = Math.max(MIN_BAR_HEIGHT, baselineY - getY(value));
        return (
            <RoundedRect
                key={index}
                x={xValues[index] - width / 2}
                y={baselineY - height}
                width={width}
                height={height}
                r={BAR_RADIUS}
                color={colors[color]}
            />
        );
    });
};

const Threshold = ({ series: { values, color }, plot: { xValues, getY, slotWidth, colors } }) => {
    const points = values.flatMap((value, index) =>
        [-slotWidth / 2, slotWidth / 2].map((offset) => ({ x: xValues[index] + offset, y: getY(value) })),
    );
    return (
        <Path path={buildLinePath(points)} style="stroke" strokeWidth={1.5} color={colors[color]}>
            <DashPathEffect intervals={[5, 4]} />
        </Path>
    );
};

const listPointSegments = (series, { xValues, getY }) =>
    listSegments(series).map((indexes) =>
        indexes.map((index) => ({ x: xValues[index], y: getY(series.values[index]) })),
    );

/** One dot for each of `points`, and a ring on the series' selected value. */
const Dots = ({ series, plot, points = listPointSegments(series, plot).flat() }) => {
    const { xValues, getY, selectedIndex, colors } = plot;
    const selectedValue = series.values[selectedIndex];
    const marker = selectedValue !== null && { x: xValues[selectedIndex], y: getY(selectedValue) };
    return (
        <Group color={colors[series.color]}>
            {points.map((point) => (
                <Circle key={point.x} c={point} r={DOT_RADIUS} />
            ))}
            {marker && <Circle c={marker} r={MARKER_RADIUS} />}
            {marker && <Circle c={marker} r={MARKER_RADIUS - LINE_WIDTH} color={colors.card} />}
        </Group>
    );
};

const Line = ({ series, plot }) => {
    const segments = listPointSegments(series, plot);
    const isCrowded = plot.xValues.length > MAX_DOT_COUNT;
    const dottedSegments = isCrowded ? segments.filter((points) => points.length === 1) : segments;
    return (
        <>
            <Path
                path={segments.map(buildLinePath).join(' ')}
                style="stroke"
                strokeWidth={LINE_WIDTH}
                strokeCap="round"
                strokeJoin="round"
                color={plot.colors[series.color]}
            />
            <Dots series={series} plot={plot} points={dottedSegments.flat()} />
        </>
    );
};

const Area = ({ series, plot }) => {
    const { baselineY, colors } = plot;
    const buildAreaPath = (points) =>
        buildLinePath([{ x: points[0].x, y: baselineY }, ...points, { x: points.at(-1).x, y: baselineY }]);
    return (
        <>
            <Path path={listPointSegments(series, plot).map(buildAreaPath).join(' ')} opacity={AREA_OPACITY}>
                <LinearGradient
                    start={{ x: 0, y: 0 }}
                    end={{ x: 0, y: baselineY * 1.25 }}
                    colors={[colors[series.color], colors.card]}
                />
            </Path>
            <Line series={series} plot={plot} />
        </>
    );
};

const SERIES_COMPONENTS = { bars: Bars, threshold: Threshold, dots: Dots, line: Line, area: Area };

/** Draws one panel of `chart`: the selection, the grid lines and each series. */
const PlotCanvas = ({ chart, panel, selectedIndex, width, height, getY }) => {
    const { colors } = useTheme();
    const xValues = chart.positions.map((position) => getX(position, width));
    const slotWidth = (chart.slotWidth ?? 0) * getAxisWidth(width);
    const cursorWidth = Math.max(slotWidth, CURSOR_WIDTH);
    const plot = { xValues, getY, slotWidth, baselineY: getY(panel.ticks[0].value), selectedIndex, colors };

    return (
        <Canvas style={{ width, height }}>
            <RoundedRect
                x={xValues[selectedIndex] - cursorWidth / 2}
                y={0}
                width={cursorWidth}
                height={height}
                r={BAR_RADIUS}
                color={colors.well}
            />
            {panel.ticks.map(({ value }) => (
                <Rect key={value} x={0} y={getY(value) - 0.5} width={width} height={1} color={colors.hairline} />
            ))}
            {panel.series.map((series, index) => {
                const SeriesComponent = SERIES_COMPONENTS[series.type];
                return <SeriesComponent key={index} series={series} plot={plot} />;
            })}
        </Canvas>
    );
};

export default PlotCanvas;
