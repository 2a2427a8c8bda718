import OptionList from '../../components/controls/OptionList';
import FieldError from '../../components/feedback/FieldError';
import { EQUIPMENT_LABELS, EXPERIENCE_LABELS, JOINT_LABELS } from '../../constants/labels';
import { toggleEquipment } from '../../training/planning/equipment';
import { toggleItem } from '../../utils/arrays';

const combineLabels = (titles, details) =>
    Object.entries(titles).map(([value, title]) => ({ value, title, detail: details[value] }));

const EQUIPMENT_OPTIONS = combineLabels(EQUIPMENT_LABELS, {
    dumbbells: 'One light pair is enough to start',
    bands: 'Long bands or tubes',
    gym: 'Machines, barbells and dumbbells',
    none: 'Your body, a chair and a wall',
});

const EXPERIENCE_OPTIONS = combineLabels(EXPERIENCE_LABELS, {
    new: 'Start with Foundations: six short sessions that teach the basics',
    some: 'I know the moves, but not lately or not often',
    regular: 'Most weeks, for six months or more',
});

const SESSIONS_PER_WEEK_OPTIONS = [
    { value: 2, title: '2 sessions', detail: 'Enough to get stronger' },
    { value: 3, title: '3 sessions', detail: 'A steady rhythm, with a day between' },
    { value: 4, title: '4 sessions', detail: 'If training is already a habit' },
];

const JOINT_OPTIONS = combineLabels(JOINT_LABELS, {
    knee: 'No deep bends, lunges or kneeling',
    shoulder: 'Nothing overhead or wide',
    wrist: 'No hard grip or weight on your hands',
    lowerBack: 'No unsupported bending',
});

const IMPACT_OPTIONS = [
    { value: 'standard', title: 'None of these', detail: 'Standard: impact work builds up slowly' },
    {
        value: 'heelDropsOnly',
        title: 'Leaking, pelvic heaviness or osteoporosis',
        detail: 'Heel drops only, kept gentle',
    },
    {
        value: 'off',
        title: 'A spinal fracture, or advice to avoid impact',
        detail: 'Impact off: balance work takes its place',
    },
];

const replaceValue = (current, pressed) => pressed;

const ChoiceFields = ({ field, options, applyPress = replaceValue, label, answers, error, onChange }) => (
    <>
        <FieldError message={error} />
        <OptionList
            label={label}
            options={options}
            value={answers[field]}
            onSelect={(pressed) => onChange({ [field]: applyPress(answers[field], pressed) })}
        />
    </>
);

export const EquipmentFields = (props) => (
    <ChoiceFields field="equipment" options={EQUIPMENT_OPTIONS} applyPress={toggleEquipment} {...props} />
);

export const ExperienceFields = (props) => <ChoiceFields field="experience" options={EXPERIENCE_OPTIONS} {...props} />;

export const SessionsPerWeekFields = (props) => (
    <ChoiceFields field="sessionsPerWeek" options={SESSIONS_PER_WEEK_OPTIONS} {...props} />
);

export const JointFields = (props) => (
    <ChoiceFields field="jointFlags" options={JOINT_OPTIONS} applyPress={toggleItem} {...props} />
);

export const ImpactFields = (props) => <ChoiceFields field="impact" options={IMPACT_OPTIONS} {...props} />;
