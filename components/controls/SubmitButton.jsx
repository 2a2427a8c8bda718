import ErrorNotice from '../feedback/ErrorNotice';
import Button from './Button';

/** A Button that runs `submission`, a result of useSubmit, and shows its error. */
const SubmitButton = ({ submission, label, pendingLabel = label, errorFallback, ...buttonProps }) => (
    <>
        <ErrorNotice error={submission.error} fallback={errorFallback} />
        <Button
            label={submission.isPending ? pendingLabel : label}
            aria-busy={submission.isPending}
            onPress={submission.run}
            {...buttonProps}
        />
    </>
);

export default SubmitButton;
