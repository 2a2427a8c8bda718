import { act, fireEvent, screen } from '@testing-library/react-native';
import { generateHistory } from '../../dev/model/sampleHistory';
import * as setText from '../../utils/setText';
import { findHeading, openTab, pressControl, renderApp } from './renderApp';

const startSquat = async () => {
    await pressControl('Start session');
    await pressControl('Confirm Steady');
    await pressControl(/^Goblet squat/);
};

const tickFirstSet = async () => {
    await pressControl('Goblet squat, set 1, done', 'checkbox');
    await screen.findByRole('checkbox', { checked: true });
};

afterEach(() => jest.restoreAllMocks());

test.each([
    ['Train', 'Past sessions'],
    ['Check-in', 'Joint pain'],
    ['Progress', 'estimated strength'],
    ['Learn', 'Protein'],
])('the %s tab renders', async (tabName, expectedText) => {
    await renderApp(generateHistory({ today: '2027-01-07', weekCount: 4 }));
    await openTab(tabName);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('Exercise Detail renders with its body map', async () => {
    await renderApp();
    await startSquat();
    await pressControl(/how to do it$/);
    expect(await findHeading('Muscles worked')).toBeOnTheScreen();
});

test('a session runs to its summary', async () => {
    await renderApp();
    await startSquat();
    await tickFirstSet();
    await pressControl('Finish session');
    await pressControl('Finish now');
    expect(await screen.findByText('100 kg')).toBeOnTheScreen();
});

test('ticking a set redraws no other exercise', async () => {
    await renderApp();
    await startSquat();
    const formatPrescription = jest.spyOn(setText, 'formatPrescription');
    await tickFirstSet();
    expect(new Set(formatPrescription.mock.calls.map(([{ exerciseId }]) => exerciseId))).toEqual(
        new Set(['goblet-squat']),
    );
});

test('a screen reader adjusts the dial', async () => {
    await renderApp();
    await pressControl('Start session');
    fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
    });
    expect(await screen.findByText('5 lifts, 17 sets in all')).toBeOnTheScreen();
});

test('the health privacy link opens the policy before Onboarding is done', async () => {
    const { services } = await renderApp(null);
    await findHeading(/train with/);
    const [openPolicy] = services.privacyLink.subscribe.mock.lastCall;
    act(openPolicy);
    expect(await findHeading('Privacy policy')).toBeOnTheScreen();
});

test('a crash shows the recovery screen, and her set is there after Try again', async () => {
    await renderApp();
    await startSquat();
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const formatPrescription = jest.spyOn(setText, 'formatPrescription').mockImplementation(() => {
        throw new Error('injected render failure');
    });
    await pressControl('Goblet squat, set 1, done', 'checkbox');
    await findHeading('Something went wrong');

    formatPrescription.mockRestore();
    await pressControl('Try again');
    await pressControl('Resume session');
    expect(await screen.findByRole('checkbox', { name: 'Goblet squat, set 1, done' })).toBeChecked();
});
