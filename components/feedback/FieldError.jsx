import Announcement from './Announcement';

const FieldError = ({ message }) =>
    message ? <Announcement role="alert" variant="small" color="danger" message={message} /> : null;

export default FieldError;
