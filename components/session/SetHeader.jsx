import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import Text from '../base/Text';
import { setColumns } from './setColumns';

/** Column titles. With large text the rows wrap and label their own values instead. */
const SetHeader = ({ loadType, measure, units, hasLastTime }) => {
    const { isLargeText, isNarrow } = useTheme();
    if (isLargeText) return null;
    const renderTitle = (title, style) => (
        <Text variant="label" color="inkSoft" style={style}>
            {title}
        </Text>
    );
    return (
        <View aria-hidden style={setColumns.row}>
            {renderTitle('Set', setColumns.number)}
            {renderTitle(hasLastTime && !isNarrow ? 'Last time' : '', setColumns.lastTime)}
            {loadType === 'kg' && renderTitle(units, setColumns.value)}
            {loadType === 'band' && renderTitle('Band', setColumns.band)}
            {renderTitle(measure === 'seconds' ? 'Secs' : 'Reps', setColumns.value)}
            {renderTitle('Done', setColumns.action)}
        </View>
    );
};

export default SetHeader;
