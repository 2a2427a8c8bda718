import { useRef } from 'react';
import { SPACE } from '../../constants/theme';

// Leaves the field's label visible above it.
const LABEL_CLEARANCE = SPACE.xxl;

/** Props for a ScrollView that brings the focused input to its top when the keyboard shrinks it. */
export const useFocusedInputScroll = () => {
    const scrollRef = useRef(null);
    const focusedInputRef = useRef(null);
    const heightRef = useRef(0);

    const onLayout = ({ nativeEvent: { layout } }) => {
        const hasShrunk = layout.height < heightRef.current;
        heightRef.current = layout.height;
        if (!hasShrunk || !scrollRef.current) return;
        focusedInputRef.current?.measureLayout(scrollRef.current.getInnerViewRef(), (x, y) =>
            scrollRef.current?.scrollTo({ y: Math.max(0, y - LABEL_CLEARANCE), animated: false }),
        );
    };

    // Focus events bubble up from the inputs, and would go on through a sheet to the screen under it.
    const onFocus = (event) => {
        event.stopPropagation();
        focusedInputRef.current = event.target;
    };
    const onBlur = () => {
        focusedInputRef.current = null;
    };

    return { ref: scrollRef, onLayout, onFocus, onBlur };
};
