import { useEffect } from 'react';
import { useStore } from 'zustand';
import RootLayout from '../app/RootLayout';
import { controls, launchState } from './controls';
import DevPanel from './DevPanel';
import { platform } from './platform';
import { services } from './services';

// Browser tests and the benchmark drive the same controls as the panel.
globalThis.oakriseDev = controls;

const DevRoot = () => {
    const launchId = useStore(launchState, (state) => state.launchId);

    useEffect(() => {
        controls.launchApp();
    }, []);

    return (
        <>
            {launchId !== null && <RootLayout key={launchId} services={services} />}
            <platform.PanelHost>
                <DevPanel />
            </platform.PanelHost>
        </>
    );
};

export default DevRoot;
