import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import Text from '../base/Text';

/** `text` with a small caption on its baseline, or under it when there is no room. */
const CaptionedText = ({ text, caption, ...textProps }) => (
    <View style={styles.row}>
        <Text {...textProps}>{text}</Text>
        <Text variant="small" color="inkSoft">
            {caption}
        </Text>
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.s },
});

export default CaptionedText;
