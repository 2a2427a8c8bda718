import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import Icon from '../../components/base/Icon';
import IconBadge from '../../components/base/IconBadge';
import Text from '../../components/base/Text';
import ProgressBar from '../../components/feedback/ProgressBar';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import { useProfile, useStores } from '../../context/StoresContext';
import { useTheme } from '../../context/ThemeContext';
import { formatNumber } from '../../utils/text';

const SYNC_STOPPED_TEXT = 'Step sync is off. Tap to enter steps yourself.';

const StepsCard = ({ stepDay, onPress }) => {
    const { isLargeText } = useTheme();
    const { stepTarget } = useProfile();
    const hasSyncProblem = useStore(useStores().steps.state, (state) => state.syncProblem !== null);
    const stepCount = stepDay?.steps ?? 0;
    const label = `Steps today, ${formatNumber(stepCount)} of ${formatNumber(stepTarget)}`;

    return (
        <Card aria-label={hasSyncProblem ? `${label}. ${SYNC_STOPPED_TEXT}` : label} onPress={onPress}>
            <Row aria-hidden>
                {!isLargeText && <IconBadge icon="walk" tone="ochre" />}
                <Column isFlexible gap="xs">
                    <Text variant="overline" color="inkSoft">
                        Steps today
                    </Text>
                    <Row gap="s" isWrapping style={styles.figures}>
                        <Text variant="title">{formatNumber(stepCount)}</Text>
                        <Text color="inkSoft">of {formatNumber(stepTarget)}</Text>
                    </Row>
                    <ProgressBar label="Step target" fraction={stepCount / stepTarget} color="ochreMark" />
                    {hasSyncProblem && (
                        <Text variant="small" color="inkSoft">
                            {SYNC_STOPPED_TEXT}
                        </Text>
                    )}
                </Column>
                <Icon name="chevron-forward" color="inkSoft" />
            </Row>
        </Card>
    );
};

const styles = StyleSheet.create({ figures: { alignItems: 'baseline', rowGap: 0 } });

export default StepsCard;
