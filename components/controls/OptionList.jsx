import Column from '../layout/Column';
import OptionCard from './OptionCard';

/**
 * OptionCards for one question. An array `value` makes them checkboxes. `onSelect` gets the pressed option's value.
 * @param {{options: {value: unknown, title: string, detail?: string}[]}} props
 */
const OptionList = ({ label, options, value, onSelect }) => {
    const isMultiple = Array.isArray(value);
    return (
        <Column role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} gap="s">
            {options.map(({ value: optionValue, ...cardProps }) => (
                <OptionCard
                    key={optionValue}
                    role={isMultiple ? 'checkbox' : 'radio'}
                    isChecked={isMultiple ? value.includes(optionValue) : value === optionValue}
                    onPress={() => onSelect(optionValue)}
                    {...cardProps}
                />
            ))}
        </Column>
    );
};

export default OptionList;
