import { defaultDatabaseDirectory } from 'expo-sqlite';

import { backupExclusionModule } from '../modules/privacy';
import { appStoreModule } from '../modules/store-billing';
import { createAppStoreAdapter } from './billing/appStore';
import { createStoreBilling } from './billing/storeBilling';
import { createPrivacyLink } from './privacyLink';
import { openConnection } from './sqlite';
import { createHealthKitSteps } from './steps/healthKit';

// File operations can reset the exclusion flag, so it is set at every launch.
const openConnectionWithoutBackup = async () => {
    await backupExclusionModule?.excludeDirectory(defaultDatabaseDirectory);
    return openConnection();
};

export const createPlatformServices = ({ clock }) => {
    const adapter = appStoreModule && createAppStoreAdapter({ nativeModule: appStoreModule });
    return {
        billing: createStoreBilling({ adapter, clock }),
        steps: createHealthKitSteps({ clock }),
        privacyLink: createPrivacyLink({ nativeModule: null }),
        openConnection: openConnectionWithoutBackup,
    };
};
