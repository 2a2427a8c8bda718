import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Text from '../base/Text';

/** Text that a screen reader speaks as soon as it appears or changes. iOS has no live regions. */
const Announcement = ({ message, role = 'status', ...textProps }) => {
    useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
    return (
        <Text role={role} {...textProps}>
            {message}
        </Text>
    );
};

export default Announcement;
