import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { SPACE } from '../../constants/theme';
import ScreenFrame, { useBottomClearance } from './ScreenFrame';
import ScreenHeader from './ScreenHeader';

/** The props that every screen's scroll view or list takes. */
export const useScrollProps = ({ hasTabBar, hasFooter }) => {
    const bottomClearance = useBottomClearance(hasTabBar);
    return {
        keyboardShouldPersistTaps: 'handled',
        // Lets a hardware keyboard scroll a page that has no control.
        tabIndex: 0,
        contentContainerStyle: {
            flexGrow: 1,
            gap: SPACE.m,
            paddingHorizontal: SPACE.l,
            paddingTop: SPACE.m,
            paddingBottom: hasFooter ? SPACE.m : bottomClearance,
        },
    };
};

/** A scrolling screen. `isEndPinned` keeps the last field and its button in view when the keyboard takes room. */
const Screen = ({ overline, title, action, onBack, topBar, footer, hasTabBar, isEndPinned, children }) => {
    const scrollRef = useRef(null);
    const scrollProps = useScrollProps({ hasTabBar, hasFooter: Boolean(footer) });
    const pinEnd = () => isEndPinned && scrollRef.current.scrollToEnd({ animated: false });
    return (
        <ScreenFrame onBack={onBack} topBar={topBar} footer={footer}>
            <ScrollView ref={scrollRef} onLayout={pinEnd} onContentSizeChange={pinEnd} {...scrollProps}>
                {title && <ScreenHeader overline={overline} title={title} action={action} />}
                {children}
            </ScrollView>
        </ScreenFrame>
    );
};

export default Screen;
