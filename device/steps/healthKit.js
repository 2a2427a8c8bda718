import { Linking } from 'react-native';
import AppleHealthKit from 'react-native-health';

import { StepsError } from '../../services/steps';
import { withTimeout } from '../timeout';
import { getQueryRange, sumStepsByDate } from './stepDays';

const HEALTH_APP_URL = 'x-apple-health://';
const PERMISSIONS = { read: ['StepCount'], write: [] };
const ACCESS_CHECK_DAY_COUNT = 14;

const callHealthKit = (methodName, ...args) =>
    new Promise((resolve, reject) => {
        AppleHealthKit[methodName](...args, (error, result) => (error ? reject(error) : resolve(result)));
    });

// HealthKit deduplicates sources within each bucket. The buckets stay hourly because the `period` option counts
// minutes, and a day with a clock change is not 1440 minutes long.
const queryDays = async ({ start, end }) => {
    if (!(await callHealthKit('isAvailable'))) throw new Error('HealthKit is not available on this device');
    const buckets = await callHealthKit('getDailyStepCountSamples', { startDate: start, endDate: end });
    return sumStepsByDate(buckets.map(({ startDate, value }) => ({ localStartTime: startDate, steps: value })));
};

/** @returns {import('../../services/steps').Steps} */
export const createHealthKitSteps = ({ clock }) => {
    const readDays = async (dayCount) => {
        try {
            return await withTimeout(queryDays(getQueryRange(clock.now(), dayCount)));
        } catch (error) {
            throw new StepsError('unavailable', { cause: error });
        }
    };

    const requestAccess = async () => {
        try {
            await callHealthKit('initHealthKit', { permissions: PERMISSIONS });
            // After a refusal, authorization still succeeds and every query is empty.
            const days = await readDays(ACCESS_CHECK_DAY_COUNT);
            return days.length > 0 ? 'granted' : 'noData';
        } catch {
            return 'unavailable';
        }
    };

    return { storeName: 'Apple Health', requestAccess, readDays, openSettings: () => Linking.openURL(HEALTH_APP_URL) };
};
