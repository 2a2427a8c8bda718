import { activityIntentModule } from '../modules/privacy';
import { playModule } from '../modules/store-billing';
import { createPlayStoreAdapter } from './billing/playStore';
import { createStoreBilling } from './billing/storeBilling';
import { createPrivacyLink } from './privacyLink';
import { openConnection } from './sqlite';
import { createHealthConnectSteps } from './steps/healthConnect';

export const createPlatformServices = ({ clock }) => {
    const adapter = playModule && createPlayStoreAdapter({ nativeModule: playModule, clock });
    return {
        billing: createStoreBilling({ adapter, clock }),
        steps: createHealthConnectSteps({ clock }),
        privacyLink: createPrivacyLink({ nativeModule: activityIntentModule }),
        openConnection,
    };
};
