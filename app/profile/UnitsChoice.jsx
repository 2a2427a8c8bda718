import ChipGroup from '../../components/controls/ChipGroup';
import { UNITS } from '../../constants/domain';

const UNIT_OPTIONS = UNITS.map((unit) => ({ value: unit, label: unit }));

const UnitsChoice = (props) => <ChipGroup label="Units" options={UNIT_OPTIONS} {...props} />;

export default UnitsChoice;
