// Health Connect sends the first action up to Android 13 and the second from Android 14.
const PRIVACY_ACTIONS = [
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
];

// Android sets this flag when it replays the original intent for a launch from the recent apps list.
const FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY = 0x00100000;

const isPrivacyIntent = ({ action, flags }) =>
    PRIVACY_ACTIONS.includes(action) && (flags & FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) === 0;

/**
 * @param {{nativeModule: object|null}} dependencies With a null `nativeModule`, listeners are never called.
 * @returns {import('../services/services').PrivacyLink}
 */
export const createPrivacyLink = ({ nativeModule }) => ({
    subscribe: (listener) => {
        if (!nativeModule) return () => {};
        const handleIntent = () => {
            const intent = nativeModule.consumeIntent();
            if (intent && isPrivacyIntent(intent)) listener();
        };
        const subscription = nativeModule.addListener('onNewIntent', handleIntent);
        handleIntent();
        return () => subscription.remove();
    },
});
