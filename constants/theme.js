// Design tokens. LOOK.md explains their use and gives their contrast.

export const PALETTES = {
    light: {
        canvas: '#F4F2ED',
        card: '#FFFFFF',
        well: '#ECE9E2',
        raised: '#FFFFFF',
        ink: '#17211F',
        inkSoft: '#414C49',
        accent: '#0B5653',
        accentWash: '#DFEEEA',
        clay: '#9A4519',
        clayWash: '#F8E9D8',
        plum: '#5E3A72',
        plumWash: '#EBE7F2',
        ochre: '#7D5A00',
        ochreWash: '#F8EECF',
        ochreMark: '#A97A10',
        danger: '#A3261B',
        onFill: '#FFFFFF',
        outline: '#76817D',
        hairline: '#DDD9D0',
    },
    dark: {
        canvas: '#0F1615',
        card: '#1A2322',
        well: '#26312F',
        raised: '#26312F',
        ink: '#F1F3EF',
        inkSoft: '#BFCAC6',
        accent: '#74D3C6',
        accentWash: '#173734',
        clay: '#EDA66C',
        clayWash: '#38281D',
        plum: '#C0AEE8',
        plumWash: '#2C2740',
        ochre: '#E6C565',
        ochreWash: '#352D16',
        ochreMark: '#E6C565',
        danger: '#FF8F73',
        onFill: '#06211F',
        outline: '#7C8A86',
        hairline: '#33403D',
    },
};

export const ELEVATIONS = {
    light: {
        card: { boxShadow: '0 1px 3px rgba(23, 33, 31, 0.05)' },
        floating: { boxShadow: '0 4px 20px rgba(23, 33, 31, 0.16)' },
    },
    dark: { card: {}, floating: { boxShadow: '0 4px 20px rgba(0, 0, 0, 0.5)' } },
};

export const TEXT_STYLES = {
    figure: { fontFamily: 'InterBold', fontSize: 44, lineHeight: 48, letterSpacing: -1 },
    title: { fontFamily: 'InterBold', fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
    heading: { fontFamily: 'InterBold', fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
    strong: { fontFamily: 'InterSemiBold', fontSize: 17, lineHeight: 24 },
    body: { fontFamily: 'InterRegular', fontSize: 17, lineHeight: 24 },
    small: { fontFamily: 'InterMedium', fontSize: 15, lineHeight: 20 },
    label: { fontFamily: 'InterSemiBold', fontSize: 14, lineHeight: 18 },
    overline: {
        fontFamily: 'InterSemiBold',
        fontSize: 14,
        lineHeight: 18,
        letterSpacing: 1,
        textTransform: 'uppercase',
    },
};

/** Text that is already large follows the system size only this far, so that a word still fits on a line. */
export const MAX_FONT_SCALES = { figure: 1.2, title: 1.3, heading: 1.6 };

/** From this system text scale on, rows stack their content. */
export const LARGE_TEXT_SCALE = 1.3;

/** Below this window width, rows give their pictures and side columns less room. */
export const NARROW_WIDTH = 360;

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
export const CORNER = { tile: 12, card: 16, sheet: 24, capsule: 999 };
export const TOUCH_SIZE = 48;
export const ROW_HEIGHT = 56;
export const TAB_BAR_HEIGHT = 64;
export const MOTION_MS = 250;
export const DOUBLE_TAP_MS = 300;
