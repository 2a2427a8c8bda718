/** Font files by family name. `npm run fonts` writes them. */
export const FONT_FILES = {
    InterRegular: require('../assets/fonts/Inter_400Regular.ttf'),
    InterMedium: require('../assets/fonts/Inter_500Medium.ttf'),
    InterSemiBold: require('../assets/fonts/Inter_600SemiBold.ttf'),
    InterBold: require('../assets/fonts/Inter_700Bold.ttf'),
    Ionicons: require('../assets/fonts/Ionicons.ttf'),
};
