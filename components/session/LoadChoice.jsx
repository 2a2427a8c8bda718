import { formatLoad, getBand } from '../../utils/setText';
import ChipGroup from '../controls/ChipGroup';
import BandSwatch from './BandSwatch';

/** One chip for each rung of `ladder`. */
const LoadChoice = ({ ladder, loadType, load, profile, ...chipProps }) => {
    const isBand = loadType === 'band';
    const options = ladder.map((rung) => ({
        value: rung,
        label: isBand ? getBand(rung, profile).name : formatLoad(rung, loadType, profile),
        accessibleName: formatLoad(rung, loadType, profile),
        leading: isBand && <BandSwatch color={getBand(rung, profile).color} />,
    }));
    return <ChipGroup label={isBand ? 'Band' : 'Weight'} options={options} value={load} {...chipProps} />;
};

export default LoadChoice;
