import { StyleSheet } from 'react-native';
import { BLOCK_LABELS } from '../../constants/labels';
import { SPACE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Text from '../base/Text';
import ProgressBar from '../feedback/ProgressBar';
import Column from '../layout/Column';
import Row from '../layout/Row';

/** @param {{blocks: {block: string, setCount: number, doneCount: number}[]}} props */
const BlockStrip = ({ blocks, currentBlock }) => {
    const { isLargeText } = useTheme();
    return (
        <Row gap="xs" style={styles.strip}>
            {blocks.map(({ block, setCount, doneCount }) => (
                <Column key={block} gap="xs" style={isLargeText ? styles.block : styles.labeledBlock}>
                    <ProgressBar
                        label={`${BLOCK_LABELS[block]} progress`}
                        fraction={setCount > 0 ? doneCount / setCount : 0}
                        color={block === 'impact' ? 'clay' : 'accent'}
                    />
                    {!isLargeText && (
                        <Text variant="label" color={block === currentBlock ? 'accent' : 'inkSoft'} aria-hidden>
                            {BLOCK_LABELS[block]}
                        </Text>
                    )}
                </Column>
            ))}
        </Row>
    );
};

const styles = StyleSheet.create({
    strip: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs },
    block: { flex: 1 },
    labeledBlock: { flexGrow: 1, minWidth: '22%' },
});

export default BlockStrip;
