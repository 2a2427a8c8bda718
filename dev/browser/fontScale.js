import { useStore } from 'zustand';
import { MAX_FONT_SCALES, TEXT_STYLES } from '../../constants/theme';
import { settingsState } from '../settings';

const SCALED_PROPERTIES = ['fontSize', 'lineHeight'];

export const useFontScale = () => useStore(settingsState, (settings) => settings.fontScale);

const scaleRule = ({ style }) => {
    for (const property of SCALED_PROPERTIES) {
        const variant = Object.keys(TEXT_STYLES).find(
            (name) => style?.[property] === `${TEXT_STYLES[name][property]}px`,
        );
        if (variant)
            style[property] =
                `calc(${style[property]} * min(var(--font-scale), ${MAX_FONT_SCALES[variant] ?? 'infinity'}))`;
    }
};

/** A browser has no system text size, so this scales the type styles in react-native-web's style sheet as a phone would. */
export const emulateFontScale = () => {
    const { sheet } = document.getElementById('react-native-stylesheet');
    let scaledRuleCount = 0;

    const scaleNewRules = () => {
        if (settingsState.getState().fontScale === 1 || sheet.cssRules.length === scaledRuleCount) return;
        scaledRuleCount = sheet.cssRules.length;
        [...sheet.cssRules].forEach(scaleRule);
    };

    new MutationObserver(scaleNewRules).observe(document.body, { childList: true, subtree: true });
    settingsState.subscribe(({ fontScale }) => {
        document.body.style.setProperty('--font-scale', fontScale);
        scaleNewRules();
    });
};
