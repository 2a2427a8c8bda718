import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import { createPortal } from 'react-dom';
import { feedback } from '../../device/feedback';
import { system } from '../../device/system';
import { browserFiles } from '../standIns/browserFiles';
import { emulateFontScale, useFontScale } from './fontScale';
import './phoneFrame.css';

// The body is the phone frame, so that sheets stay inside it. The panel therefore lives beside the body.
const panelElement = document.documentElement.appendChild(document.createElement('aside'));
const PanelHost = ({ children }) => createPortal(children, panelElement);

const TimePicker = ({ time, onChange }) => (
    <input
        type="time"
        aria-label="Reminder time"
        defaultValue={time}
        onChange={({ target }) => target.value && onChange(target.value)}
    />
);

const prepareCharts = async () => {
    const { LoadSkiaWeb } = require('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
    await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri });
};

// A browser logs an error for sound or vibration before the first tap, as when a rest ends after a reload.
const playChime = () => navigator.userActivation.hasBeenActive && feedback.playChime();

emulateFontScale();

export const platform = {
    PanelHost,
    services: {
        files: browserFiles,
        feedback: { ...feedback, playChime },
        system: { ...system, useFontScale, openSettings: async () => {} },
        TimePicker,
        prepareCharts,
    },
};
