import { useState } from 'react';
import Text from '../base/Text';
import Column from '../layout/Column';
import CaptionedText from './CaptionedText';
import ChartBoundary from './ChartBoundary';
import ChartFrame from './ChartFrame';
import { usePlotCanvas } from './PlotCanvasProvider';

/**
 * A chart between the figure of its selected position and its summary. `children` go under the chart. The selection
 * returns to the chart's default when `dataSource` changes.
 * @param {{chart: import('./shapes').Chart, dataSource: object}} props
 */
const ChartView = ({ chart, dataSource, children }) => {
    const [selection, setSelection] = useState(null);
    const selectedIndex = selection?.dataSource === dataSource ? selection.index : chart.defaultIndex;
    const { figure, caption, detail } = chart.getReading(selectedIndex);
    const { error } = usePlotCanvas();

    const selectIndex = (index) => {
        if (index !== selectedIndex) setSelection({ dataSource, index });
    };

    return (
        <>
            <Column accessible>
                <CaptionedText variant="title" isTabular text={figure} caption={caption} />
                <Text variant="small" color="inkSoft">
                    {detail}
                </Text>
            </Column>
            <ChartBoundary loadError={error}>
                <ChartFrame chart={chart} selectedIndex={selectedIndex} onSelect={selectIndex} />
            </ChartBoundary>
            {children}
            <Text variant="small" color="inkSoft">
                {chart.summary}
            </Text>
        </>
    );
};

export default ChartView;
