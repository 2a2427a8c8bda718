import { Linking } from 'react-native';

import { StepsError } from '../../services/steps';
import { withTimeout } from '../timeout';
import { getQueryRange, sumStepsByDate } from './stepDays';

const INSTALL_URL = 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';
const READ_STEPS = { accessType: 'read', recordType: 'Steps' };

// Loaded on first use, because importing the library can throw when its native module is not linked.
const loadLibrary = () => require('react-native-health-connect');

const includesReadSteps = (permissions) =>
    permissions.some(
        ({ accessType, recordType }) => accessType === READ_STEPS.accessType && recordType === READ_STEPS.recordType,
    );

const getAvailability = async () => {
    const { getSdkStatus, SdkAvailabilityStatus } = loadLibrary();
    const status = await withTimeout(getSdkStatus());
    if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return 'available';
    return status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED ? 'needsInstall' : 'unavailable';
};

const requestAccess = async () => {
    try {
        const availability = await getAvailability();
        if (availability !== 'available') return availability;
        const { initialize, getGrantedPermissions, requestPermission } = loadLibrary();
        await withTimeout(initialize());
        if (includesReadSteps(await withTimeout(getGrantedPermissions()))) return 'granted';
        return includesReadSteps(await requestPermission([READ_STEPS])) ? 'granted' : 'refused';
    } catch {
        return 'unavailable';
    }
};

// Aggregation deduplicates a walk that both a phone and a watch recorded; summing raw records would not.
const queryDays = async ({ start, end }) => {
    if ((await getAvailability()) !== 'available') throw new StepsError('unavailable');
    const { initialize, getGrantedPermissions, aggregateGroupByPeriod } = loadLibrary();
    await initialize();
    if (!includesReadSteps(await getGrantedPermissions())) throw new StepsError('refused');
    const buckets = await aggregateGroupByPeriod({
        recordType: READ_STEPS.recordType,
        timeRangeFilter: { operator: 'between', startTime: start, endTime: end },
        timeRangeSlicer: { period: 'DAYS', length: 1 },
    });
    return sumStepsByDate(
        buckets.map(({ startTime, result }) => ({ localStartTime: startTime, steps: result.COUNT_TOTAL })),
    );
};

// openHealthConnectSettings starts an activity without checking that it exists, which crashes the app if it does not.
const openSettings = async () => {
    if ((await getAvailability()) === 'available') {
        loadLibrary().openHealthConnectSettings();
    } else {
        await Linking.openURL(INSTALL_URL);
    }
};

/** @returns {import('../../services/steps').Steps} */
export const createHealthConnectSteps = ({ clock }) => {
    const readDays = async (dayCount) => {
        try {
            return await withTimeout(queryDays(getQueryRange(clock.now(), dayCount)));
        } catch (error) {
            // PERMISSION_ERROR after the permission check means that the app left the foreground, not a refusal.
            throw error instanceof StepsError ? error : new StepsError('unavailable', { cause: error });
        }
    };

    return { storeName: 'Health Connect', requestAccess, readDays, openSettings };
};
