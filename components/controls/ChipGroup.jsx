import Row from '../layout/Row';
import Chip from './Chip';

/**
 * A single choice among chips, which wrap when they don't fit.
 * @param {{options: {value: unknown, label: string, accessibleName?: string, leading?: JSX.Element}[]}} props
 */
const ChipGroup = ({ label, options, value, onChange, gap = 's', style, ...chipProps }) => (
    <Row role="radiogroup" aria-label={label} gap={gap} isWrapping style={style}>
        {options.map((option) => (
            <Chip
                key={String(option.value)}
                label={option.label}
                leading={option.leading}
                aria-label={option.accessibleName}
                isChecked={option.value === value}
                onPress={() => onChange(option.value)}
                {...chipProps}
            />
        ))}
    </Row>
);

export default ChipGroup;
