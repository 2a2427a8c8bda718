import Text from '../base/Text';
import Announcement from '../feedback/Announcement';
import Column from '../layout/Column';

/** A visible label above a control, and its error message under it. */
const Field = ({ label, error, children }) => (
    <Column gap="xs">
        <Text variant="strong">{label}</Text>
        {children}
        {error ? <Announcement role="alert" variant="small" color="danger" message={error} /> : null}
    </Column>
);

export default Field;
