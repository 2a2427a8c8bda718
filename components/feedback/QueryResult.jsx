import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import Button from '../controls/Button';
import ErrorNotice from './ErrorNotice';

/** Renders `children(data)` for a result of useQuery, a placeholder until it has data, and its error with a retry. */
const QueryResult = ({ query, placeholderHeight = 120, children }) => {
    const { colors } = useTheme();
    const { data, error, retry } = query;
    return (
        <>
            <ErrorNotice error={error} fallback="This could not be loaded.">
                <Button label="Try again" variant="plain" onPress={retry} />
            </ErrorNotice>
            {data !== undefined && children(data)}
            {data === undefined && !error && (
                <View style={[styles.placeholder, { height: placeholderHeight }]}>
                    <ActivityIndicator aria-label="Loading" color={colors.outline} />
                </View>
            )}
        </>
    );
};

const styles = StyleSheet.create({ placeholder: { justifyContent: 'center' } });

export default QueryResult;
