import { StyleSheet } from 'react-native';
import Chip from '../../components/controls/Chip';
import SwitchRow from '../../components/controls/SwitchRow';
import ListGroup from '../../components/layout/ListGroup';
import Row from '../../components/layout/Row';
import { EQUIPMENT_LABELS } from '../../constants/labels';
import { SPACE } from '../../constants/theme';
import { toggleEquipment } from '../../training/planning/equipment';

const NO_EQUIPMENT = ['none'];

/** `equipment` is null while she uses her own kit. */
const AwayEquipmentCard = ({ equipment, onChange }) => {
    const toggleType = (type) => {
        const toggled = toggleEquipment(equipment, type);
        onChange(toggled.length > 0 ? toggled : NO_EQUIPMENT);
    };
    return (
        <ListGroup>
            <SwitchRow
                label="Away from my kit"
                detail={equipment && 'What do you have, just for today?'}
                isOn={equipment !== null}
                onChange={(isAway) => onChange(isAway ? NO_EQUIPMENT : null)}
            />
            {equipment && (
                <Row role="group" aria-label="Equipment for today" gap="s" isWrapping style={styles.chips}>
                    {Object.entries(EQUIPMENT_LABELS).map(([type, label]) => (
                        <Chip
                            key={type}
                            role="checkbox"
                            label={label}
                            isChecked={equipment.includes(type)}
                            onPress={() => toggleType(type)}
                        />
                    ))}
                </Row>
            )}
        </ListGroup>
    );
};

const styles = StyleSheet.create({ chips: { paddingVertical: SPACE.m } });

export default AwayEquipmentCard;
