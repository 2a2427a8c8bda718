import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import Card from './Card';
import MediaRow from './MediaRow';

/** A card that holds one MediaRow and leads somewhere. */
const LinkCard = ({ background, onPress, 'aria-label': ariaLabel, ...rowProps }) => (
    <Card background={background} aria-label={ariaLabel} onPress={onPress} style={styles.card}>
        <MediaRow trailingIcon="chevron-forward" {...rowProps} />
    </Card>
);

const styles = StyleSheet.create({ card: { paddingVertical: SPACE.m } });

export default LinkCard;
