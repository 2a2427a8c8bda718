import { StyleSheet } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import Text from '../../components/base/Text';
import OptionCard from '../../components/controls/OptionCard';
import ListSeparator from '../../components/layout/ListSeparator';
import Sheet from '../../components/sheets/Sheet';
import { SPACE } from '../../constants/theme';
import { SCORE_LABELS } from '../../training/progress/lifts';
import { capitalize, formatCount } from '../../utils/text';

/** The lifts that she did in the period of `overview`. */
const LiftChoiceSheet = ({ overview: { lifts, hasEarlierRecords }, selectedKey, onSelect, onClose }) => {
    const selectLift = ({ key }) => {
        onClose();
        onSelect(key);
    };

    const renderLift = ({ item: lift }) => (
        <OptionCard
            title={lift.name}
            detail={`${capitalize(SCORE_LABELS[lift.scoreType])} · ${formatCount(lift.bestSets.length, 'session')}`}
            isChecked={lift.key === selectedKey}
            onPress={() => selectLift(lift)}
        />
    );

    const earlierLiftsHint = (
        <Text variant="small" color="inkSoft" isCentered>
            For lifts that you did earlier, choose a longer period.
        </Text>
    );

    const list = (
        <FlatList
            role="radiogroup"
            aria-label="Lift"
            data={lifts}
            renderItem={renderLift}
            ListFooterComponent={hasEarlierRecords ? earlierLiftsHint : null}
            ListFooterComponentStyle={styles.footer}
            ItemSeparatorComponent={ListSeparator}
            windowSize={5}
            contentContainerStyle={styles.content}
        />
    );
    return <Sheet title="Choose a lift" list={list} onClose={onClose} />;
};

const styles = StyleSheet.create({
    footer: { paddingTop: SPACE.m },
    content: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.m },
});

export default LiftChoiceSheet;
