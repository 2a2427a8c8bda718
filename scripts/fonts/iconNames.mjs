/** The Ionicons glyphs that the app draws. */
export const ICON_NAMES = `
    add alert-circle arrow-down arrow-up bag-handle-outline barbell barbell-outline book book-outline bulb-outline
    calendar-outline card-outline checkmark checkmark-circle chevron-back chevron-down chevron-forward chevron-up close create-outline
    document-text-outline download-outline fitness-outline footsteps home home-outline information-circle-outline
    leaf-outline list-outline lock-closed-outline hand-left-outline medkit moon restaurant thermometer notifications-outline open-outline pause
    play refresh remove school-outline search settings-outline share-outline stats-chart stats-chart-outline stop
    sunny sunny-outline swap-horizontal time-outline timer-outline trash-outline trending-up trophy walk
`
    .trim()
    .split(/\s+/);
