import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import IconBadge from '../base/IconBadge';
import Text from '../base/Text';
import Button from '../controls/Button';
import Column from '../layout/Column';

/** Says what will appear here, and offers at most one action. */
const EmptyState = ({ icon, tone, title, message, actionLabel, onAction }) => (
    <Column gap="s" style={styles.container}>
        <IconBadge icon={icon} tone={tone} />
        <Text variant="strong" isCentered>
            {title}
        </Text>
        <Text color="inkSoft" isCentered>
            {message}
        </Text>
        {onAction && <Button label={actionLabel} variant="secondary" isCompact onPress={onAction} />}
    </Column>
);

const styles = StyleSheet.create({ container: { alignItems: 'center', paddingVertical: SPACE.l } });

export default EmptyState;
