// Follows RCTAppleHealthKit.m and RCTAppleHealthKit+Queries.m of react-native-health 1.19.0.
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';

import { createBuckets, healthStore, showPermissionPrompt } from './healthStore';

const formatTimestamp = (instant) => format(instant, "yyyy-MM-dd'T'HH:mm:ss.SSSxx");

export default {
    isAvailable: jest.fn((callback) => callback(null, healthStore.availability === 'available')),

    initHealthKit: jest.fn((options, callback) => {
        if (healthStore.availability !== 'available') return callback({ message: 'HealthKit data is not available' });
        showPermissionPrompt();
        return callback(null, true);
    }),

    // Returns non-empty buckets, newest first. Without permission the result is empty, not an error.
    getDailyStepCountSamples: jest.fn(({ startDate, endDate, period = 60 }, callback) => {
        if (!healthStore.isPermitted) return callback(null, []);
        const samples = createBuckets(new Date(startDate), new Date(endDate), (start) => addMinutes(start, period))
            .filter(({ steps }) => steps > 0)
            .map(({ start, end, steps }) => ({
                value: steps,
                startDate: formatTimestamp(start),
                endDate: formatTimestamp(end),
            }));
        return callback(null, samples.reverse());
    }),
};
