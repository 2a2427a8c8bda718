import { StyleSheet } from 'react-native';
import Row from '../layout/Row';
import IconButton from './IconButton';
import Input from './Input';

const MAX_QUERY_LENGTH = 60;

const SearchField = ({ label, query, onChange }) => (
    <Row gap="s">
        <Input
            label={label}
            placeholder="Search"
            value={query}
            maxLength={MAX_QUERY_LENGTH}
            enterKeyHint="search"
            autoCapitalize="none"
            autoCorrect={false}
            onChangeText={onChange}
            style={styles.input}
        />
        {query !== '' && <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />}
    </Row>
);

const styles = StyleSheet.create({ input: { flex: 1 } });

export default SearchField;
