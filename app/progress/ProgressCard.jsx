import Heading from '../../components/base/Heading';
import Card from '../../components/layout/Card';

const ProgressCard = ({ title, children }) => (
    <Card>
        <Heading variant="strong">{title}</Heading>
        {children}
    </Card>
);

export default ProgressCard;
