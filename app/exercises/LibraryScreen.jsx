import { useState } from 'react';
import FilterChips from '../../components/controls/FilterChips';
import SearchField from '../../components/controls/SearchField';
import EmptyState from '../../components/feedback/EmptyState';
import ListScreen from '../../components/layout/ListScreen';
import { PATTERN_LABELS } from '../../constants/labels';
import { CATALOGUE } from '../../content/catalogue';
import { searchExercises } from '../../training/exerciseSearch';
import { formatCount } from '../../utils/text';
import ExerciseCard from './ExerciseCard';
import { REQUIRED_EQUIPMENT_LABELS } from './exerciseText';

const NO_FILTERS = { query: '', pattern: null, equipment: null };

const LibraryScreen = ({ navigation }) => {
    const [filters, setFilters] = useState(NO_FILTERS);
    const exercises = searchExercises(CATALOGUE.exercises, filters);
    return (
        <ListScreen
            overline={formatCount(exercises.length, 'exercise')}
            title="Exercise library"
            onBack={navigation.goBack}
            data={exercises}
            renderItem={({ item }) => (
                <ExerciseCard
                    exercise={item}
                    onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: item.id })}
                />
            )}
            ListEmptyComponent={
                <EmptyState
                    icon="search"
                    title="Nothing matches"
                    message="Try a shorter word, or the name of a muscle."
                    actionLabel="Show all exercises"
                    onAction={() => setFilters(NO_FILTERS)}
                />
            }
        >
            <SearchField
                label="Search exercises"
                query={filters.query}
                onChange={(query) => setFilters({ ...filters, query })}
            />
            <FilterChips
                label="Movement"
                allLabel="All moves"
                labels={PATTERN_LABELS}
                value={filters.pattern}
                onChange={(pattern) => setFilters({ ...filters, pattern })}
            />
            <FilterChips
                label="Equipment"
                allLabel="Any kit"
                labels={REQUIRED_EQUIPMENT_LABELS}
                value={filters.equipment}
                onChange={(equipment) => setFilters({ ...filters, equipment })}
            />
        </ListScreen>
    );
};

export default LibraryScreen;
