import Text from '../base/Text';
import FieldError from '../feedback/FieldError';
import Column from '../layout/Column';

/** A visible label above a control, and its error message under it. */
const Field = ({ label, error, children }) => (
    <Column gap="xs">
        <Text variant="strong">{label}</Text>
        {children}
        <FieldError message={error} />
    </Column>
);

export default Field;
