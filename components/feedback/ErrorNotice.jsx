import { UserError } from '../../utils/UserError';
import Notice from './Notice';

const WRITE_FALLBACK = 'That was not saved. Check that your phone has free storage, then try again.';

/** Shows a UserError's own message, `fallback` for any other error, and nothing without an error. */
const ErrorNotice = ({ error, fallback = WRITE_FALLBACK, children }) =>
    error ? (
        <Notice
            role="alert"
            tone="clay"
            icon="alert-circle"
            iconColor="danger"
            message={error instanceof UserError ? error.message : fallback}
        >
            {children}
        </Notice>
    ) : null;

export default ErrorNotice;
