import IconBadge from '../../components/base/IconBadge';
import LinkCard from '../../components/layout/LinkCard';
import { hasStrongJointPain } from '../../training/checkInForm';

const JOINT_PAIN_ADVICE = 'With sore joints, choose Low, swap or rest. Tell a clinician if it lasts.';

/** Asks for today's check-in, or confirms it. */
const CheckInCard = ({ checkIn, onPress }) =>
    checkIn ? (
        <LinkCard
            leading={<IconBadge icon="checkmark" tone="plum" />}
            title="Checked in today"
            detail={hasStrongJointPain(checkIn) ? JOINT_PAIN_ADVICE : 'Tap to edit it'}
            onPress={onPress}
        />
    ) : (
        <LinkCard
            background="plumWash"
            leading={<IconBadge icon="sunny" tone="plum" isFilled />}
            title="How are you today?"
            detail="A check-in takes a moment"
            onPress={onPress}
        />
    );

export default CheckInCard;
