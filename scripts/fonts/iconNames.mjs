/** The Ionicons glyphs that the app draws. */
export const ICON_NAMES = `
    add alert-circle arrow-up barbell barbell-outline book book-outline bulb-outline calendar-outline checkmark
    checkmark-circle chevron-back chevron-down chevron-forward close create-outline document-text-outline
    download-outline footsteps hand-left-outline home home-outline information-circle-outline leaf-outline
    lock-closed-outline medkit moon open-outline pause play refresh remove restaurant search settings-outline
    share-outline stats-chart stats-chart-outline stop sunny sunny-outline swap-horizontal thermometer time-outline
    timer-outline trash-outline trending-up trophy walk
`
    .trim()
    .split(/\s+/);
