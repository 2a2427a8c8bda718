import { RANGES } from '../../training/progress/periods';

/** The options of a ChipGroup or SegmentedControl for keys of RANGES. */
export const createRangeOptions = (rangeKeys) =>
    rangeKeys.map((value) => {
        const { label } = RANGES[value];
        return { value, label, accessibleName: value === 'all' ? 'All time' : `Last ${label}` };
    });
