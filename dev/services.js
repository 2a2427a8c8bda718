import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDays } from 'date-fns/addDays';
import { createId } from '../device/ids';
import { openObservedConnection } from './observedConnection';
import { platform } from './platform';
import { getSettings } from './settings';
import { createBillingStandIn } from './standIns/billing';
import { createRemindersStandIn } from './standIns/reminders';
import { createStepsStandIn } from './standIns/steps';

const clock = { now: () => addDays(new Date(), getSettings().dayOffset) };

/** @type {import('../services/services').Services} */
export const services = {
    billing: createBillingStandIn({ storage: AsyncStorage, clock, getSettings }),
    reminders: createRemindersStandIn({ getSettings }),
    steps: createStepsStandIn({ clock, getSettings }),
    privacyLink: { subscribe: () => () => {} },
    flags: AsyncStorage,
    openConnection: openObservedConnection,
    clock,
    createId,
    ...platform.services,
};
