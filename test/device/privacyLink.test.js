import { createPrivacyLink } from '../../device/privacyLink';
import { createEventEmitter } from './fakes/eventEmitter';

const FLAG_NEW_TASK = 0x10000000;
const FLAG_LAUNCHED_FROM_HISTORY = 0x00100000;
const LAUNCHER_INTENT = { action: 'android.intent.action.MAIN', flags: FLAG_NEW_TASK };
const RATIONALE_INTENT = { action: 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE', flags: FLAG_NEW_TASK };
const USAGE_INTENT = { action: 'android.intent.action.VIEW_PERMISSION_USAGE', flags: FLAG_NEW_TASK };

const launchApp = (launchIntent) => {
    const { addListener, emit } = createEventEmitter();
    const unconsumedIntents = [launchIntent];
    const nativeModule = { addListener, consumeIntent: () => unconsumedIntents.pop() ?? null };
    const sendIntent = (intent) => {
        unconsumedIntents.push(intent);
        emit('onNewIntent', {});
    };
    const listener = jest.fn();
    const unsubscribe = createPrivacyLink({ nativeModule }).subscribe(listener);
    return { listener, sendIntent, unsubscribe };
};

test.each([RATIONALE_INTENT, USAGE_INTENT])('reports a launch by $action', (intent) => {
    expect(launchApp(intent).listener).toHaveBeenCalledTimes(1);
});

test('ignores a launch from the home screen', () => {
    expect(launchApp(LAUNCHER_INTENT).listener).not.toHaveBeenCalled();
});

test('ignores a privacy intent replayed from the recent apps list', () => {
    const { listener } = launchApp({ ...USAGE_INTENT, flags: FLAG_NEW_TASK | FLAG_LAUNCHED_FROM_HISTORY });
    expect(listener).not.toHaveBeenCalled();
});

test('reports the link while the app is running', () => {
    const { listener, sendIntent } = launchApp(LAUNCHER_INTENT);
    sendIntent(USAGE_INTENT);
    expect(listener).toHaveBeenCalledTimes(1);
});

test('stops reporting after unsubscribe', () => {
    const { listener, sendIntent, unsubscribe } = launchApp(LAUNCHER_INTENT);
    unsubscribe();
    sendIntent(USAGE_INTENT);
    expect(listener).not.toHaveBeenCalled();
});
