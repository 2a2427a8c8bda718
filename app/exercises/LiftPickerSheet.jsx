import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import SearchField from '../../components/controls/SearchField';
import EmptyState from '../../components/feedback/EmptyState';
import ListSeparator from '../../components/layout/ListSeparator';
import Sheet from '../../components/sheets/Sheet';
import { SPACE } from '../../constants/theme';
import { CATALOGUE } from '../../content/catalogue';
import { searchExercises } from '../../training/exerciseSearch';
import ExerciseCard from './ExerciseCard';

// A fixed height keeps the search field still while the results change. It shrinks to fit the screen.
const LIST_HEIGHT = 560;

const LiftPickerSheet = ({ excludedIds = [], onSelect, onClose, ...sheetProps }) => {
    const [query, setQuery] = useState('');
    const lifts = CATALOGUE.exercises.filter(({ id, block }) => block === 'lift' && !excludedIds.includes(id));

    const selectLift = (exercise) => {
        onClose();
        onSelect(exercise);
    };

    const list = (
        <FlatList
            data={searchExercises(lifts, { query })}
            renderItem={({ item }) => (
                <ExerciseCard exercise={item} trailingIcon={null} onPress={() => selectLift(item)} />
            )}
            ListHeaderComponent={<SearchField label="Search lifts" query={query} onChange={setQuery} />}
            ListHeaderComponentStyle={styles.header}
            ListEmptyComponent={<EmptyState icon="search" title="Nothing matches" message="Try a shorter word." />}
            keyboardShouldPersistTaps="handled"
            ItemSeparatorComponent={ListSeparator}
            windowSize={5}
            style={styles.list}
            contentContainerStyle={styles.content}
        />
    );
    return <Sheet list={list} onClose={onClose} {...sheetProps} />;
};

const styles = StyleSheet.create({
    list: { height: LIST_HEIGHT },
    header: { paddingBottom: SPACE.m },
    content: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.m },
});

export default LiftPickerSheet;
