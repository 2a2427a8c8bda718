import { Platform } from 'react-native';

/** What differs between the dev app in a browser and on a phone: `services` and the panel's `PanelHost`. */
export const { platform } = Platform.OS === 'web' ? require('./browser/platform') : require('./phone/platform');
