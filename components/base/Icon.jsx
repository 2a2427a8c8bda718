import createIconSet from '@expo/vector-icons/createIconSet';
import iconGlyphs from '../../assets/fonts/iconGlyphs.json';
import { FONT_FILES } from '../../constants/fonts';
import { useTheme } from '../../context/ThemeContext';

const Ionicons = createIconSet(iconGlyphs, 'Ionicons', FONT_FILES.Ionicons);

/** A decorative icon. `name` must be listed in scripts/fonts/iconNames.mjs. */
const Icon = ({ name, size = 22, color = 'ink' }) => {
    const { colors } = useTheme();
    return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
};

export default Icon;
