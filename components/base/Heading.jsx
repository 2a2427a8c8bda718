import Text from './Text';

const Heading = ({ level = 2, variant = 'heading', ...props }) => (
    <Text role="heading" aria-level={level} variant={variant} {...props} />
);

export default Heading;
