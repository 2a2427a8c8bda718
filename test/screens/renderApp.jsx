import { act, fireEvent, render, screen } from '@testing-library/react-native';
import RootLayout from '../../app/RootLayout';
import { openTestApp } from '../support/testApp';

const subscribeToNothing = () => () => {};

/** Renders the whole app with React Native's own components, on real SQLite. */
export const renderApp = async (records) => {
    const app = await openTestApp({ records });
    await app.stores.profile.acceptDisclaimer();
    const services = {
        ...app.services,
        system: { ...app.services.system, useFontScale: () => 1, subscribeToForeground: subscribeToNothing },
        privacyLink: { subscribe: jest.fn(subscribeToNothing) },
        feedback: { playTick: jest.fn(), playChime: jest.fn() },
        prepareCharts: async () => {},
    };
    render(<RootLayout services={services} />);
    return { ...app, services };
};

export const pressControl = async (name, role = 'button') => {
    const control = await screen.findByRole(role, { name });
    await act(async () => {
        fireEvent.press(control);
    });
};

export const openTab = (name) => pressControl(name, /tab|button/);

export const findHeading = (name) => screen.findByRole('heading', { name });
