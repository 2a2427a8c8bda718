import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import Heading from '../base/Heading';

const SectionTitle = ({ children }) => (
    <Heading variant="overline" color="inkSoft" style={styles.title}>
        {children}
    </Heading>
);

const styles = StyleSheet.create({ title: { marginTop: SPACE.m } });

export default SectionTitle;
