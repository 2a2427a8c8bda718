import { ScrollView } from 'react-native';
import { SPACE } from '../../constants/theme';
import ScreenFrame, { useBottomClearance } from './ScreenFrame';
import ScreenHeader from './ScreenHeader';
import { useFocusedInputScroll } from './useFocusedInputScroll';

/** The props that every screen's scroll view or list takes. */
export const useScrollProps = ({ hasTabBar, hasFooter, gap = SPACE.m }) => {
    const bottomClearance = useBottomClearance(hasTabBar);
    return {
        keyboardShouldPersistTaps: 'handled',
        // Lets a hardware keyboard scroll a page that has no control.
        tabIndex: 0,
        contentContainerStyle: {
            flexGrow: 1,
            gap,
            paddingHorizontal: SPACE.l,
            paddingTop: SPACE.m,
            paddingBottom: hasFooter ? SPACE.m : bottomClearance,
        },
    };
};

const Screen = ({ overline, title, action, onBack, topBar, footer, hasTabBar, children }) => {
    const inputScrollProps = useFocusedInputScroll();
    const scrollProps = useScrollProps({ hasTabBar, hasFooter: Boolean(footer) });
    return (
        <ScreenFrame onBack={onBack} topBar={topBar} footer={footer}>
            <ScrollView {...scrollProps} {...inputScrollProps}>
                {title && <ScreenHeader overline={overline} title={title} action={action} />}
                {children}
            </ScrollView>
        </ScreenFrame>
    );
};

export default Screen;
