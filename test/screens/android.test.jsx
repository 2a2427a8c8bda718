import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';
import { findHeading, openTab, pressControl, renderApp } from './renderApp';

const pressHardwareBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

const layOutSheet = () => {
    const views = screen.UNSAFE_getByType(Modal).findAll((node) => node.type === 'View' && node.props.onLayout);
    views.forEach((view) => fireEvent(view, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } }));
};

describe('the back button', () => {
    test('goes one Onboarding question back', async () => {
        await renderApp(null);
        await pressControl(/^Gym/, 'checkbox');
        await pressControl('Continue');
        await findHeading('Have you lifted before?');
        await pressHardwareBack();
        expect(await screen.findByRole('checkbox', { name: /^Gym/ })).toBeChecked();
    });

    test('goes from a tab to Home', async () => {
        await renderApp();
        await openTab('Check-in');
        await findHeading('Check-in');
        await pressHardwareBack();
        expect(await findHeading('Good morning')).toBeOnTheScreen();
    });

    test('leaves a session open', async () => {
        await renderApp();
        await pressControl('Start session');
        await pressControl('Confirm Steady');
        await findHeading('Full body');
        await pressHardwareBack();
        expect(await screen.findByRole('button', { name: 'Resume session' })).toBeOnTheScreen();
    });

    test('asks before it discards an edit', async () => {
        await renderApp();
        await pressControl('Settings');
        await pressControl('Joints, None');
        await pressControl(/^Knee/, 'checkbox');
        await pressHardwareBack();
        expect(await findHeading('Leave without saving?')).toBeOnTheScreen();
    });

    test('works at the first press after a sheet has saved', async () => {
        await renderApp();
        await pressControl('Settings');
        await pressControl('Daily reminder, Off');
        layOutSheet();
        await pressControl('Remind me at 08:00');
        await screen.findByRole('button', { name: 'Daily reminder, 08:00' });
        await pressHardwareBack();
        expect(await findHeading('Good morning')).toBeOnTheScreen();
    });
});
