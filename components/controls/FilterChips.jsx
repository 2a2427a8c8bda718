import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { toOptions } from '../../utils/arrays';
import ChipGroup from './ChipGroup';

/** A sideways-scrolling filter over `labels`. Its first chip, `allLabel`, has the value null. */
const FilterChips = ({ allLabel, labels, ...groupProps }) => (
    <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
    >
        <ChipGroup
            options={[{ value: null, label: allLabel }, ...toOptions(labels)]}
            style={styles.chips}
            {...groupProps}
        />
    </ScrollView>
);

const styles = StyleSheet.create({
    scroll: { flexGrow: 0, marginHorizontal: -SPACE.l },
    // Yoga would resolve Row's maxWidth against the screen, leaving nothing to scroll.
    chips: { flexWrap: 'nowrap', maxWidth: undefined, paddingHorizontal: SPACE.l },
});

export default FilterChips;
