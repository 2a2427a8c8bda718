import { DEFAULT_BANDS } from '../../constants/domain';
import { hasDumbbells } from '../../training/planning/equipment';
import BandsCard from './BandsCard';
import DumbbellsCard from './DumbbellsCard';

const WeightsFields = ({ answers, onChange }) => (
    <>
        {hasDumbbells(answers.equipment) && <DumbbellsCard answers={answers} onChange={onChange} />}
        {answers.equipment.includes('bands') && (
            <BandsCard bands={answers.bands ?? DEFAULT_BANDS} onChange={(bands) => onChange({ bands })} />
        )}
    </>
);

export default WeightsFields;
