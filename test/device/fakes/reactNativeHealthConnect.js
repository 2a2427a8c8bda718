// Follows HealthConnectManager.kt and ReactStepsRecord.kt of react-native-health-connect 4.1.3.
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import { createBuckets, healthStore, showPermissionPrompt } from './healthStore';
import { createNativeError } from './nativeCalls';

export const SdkAvailabilityStatus = {
    SDK_UNAVAILABLE: 1,
    SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
    SDK_AVAILABLE: 3,
};
const SDK_STATUSES = { unavailable: 1, needsInstall: 2, available: 3 };

const formatLocalDateTime = (instant) => format(instant, "yyyy-MM-dd'T'HH:mm");

const assertInitialized = () => {
    if (!healthStore.isInitialized) throw createNativeError('CLIENT_NOT_INITIALIZED');
};

const listPermissions = () => (healthStore.isPermitted ? [{ accessType: 'read', recordType: 'Steps' }] : []);

export const getSdkStatus = jest.fn(async () => SDK_STATUSES[healthStore.availability]);

export const initialize = jest.fn(async () => {
    if (healthStore.availability !== 'available') throw createNativeError('SERVICE_UNAVAILABLE');
    healthStore.isInitialized = true;
    return true;
});

export const getGrantedPermissions = jest.fn(async () => {
    assertInitialized();
    return listPermissions();
});

export const requestPermission = jest.fn(async () => {
    assertInitialized();
    showPermissionPrompt();
    return listPermissions();
});

export const aggregateGroupByPeriod = jest.fn(async ({ timeRangeFilter: { startTime, endTime }, timeRangeSlicer }) => {
    assertInitialized();
    if (!healthStore.isPermitted) throw createNativeError('PERMISSION_ERROR');
    const getNextStart = (start) => addDays(start, timeRangeSlicer.length);
    return createBuckets(new Date(startTime), new Date(endTime), getNextStart).map(({ start, end, steps }) => ({
        startTime: formatLocalDateTime(start),
        endTime: formatLocalDateTime(end),
        result: { COUNT_TOTAL: steps, dataOrigins: [] },
    }));
});

export const openHealthConnectSettings = jest.fn();
