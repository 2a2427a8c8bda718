/** Runs in the page. Lists small targets, small text, and text that is clipped, off screen or broken mid-word. */
export const findLayoutProblems = (fontScale) => {
    const MIN_TARGET = 47.5;
    const MIN_FONT_SIZE = 14;
    const NARROWEST_FULL_CALENDAR = 360;
    const CONTROLS =
        'input, textarea, [role=button], [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]';

    const root = document.querySelector('[role=dialog]') ?? document.body;
    const problems = [];

    for (const control of root.querySelectorAll(CONTROLS)) {
        const { width, height } = control.getBoundingClientRect();
        const name = control.getAttribute('aria-label') ?? control.textContent;
        const isNarrowCalendarDay = innerWidth < NARROWEST_FULL_CALENDAR && /^\w+day \d+ /.test(name);
        const isSmall = height < MIN_TARGET || (width < MIN_TARGET && !isNarrowCalendarDay);
        if (control.checkVisibility() && isSmall) problems.push(`small target: ${name}`);
    }

    const hasAncestor = (element, predicate) =>
        element !== root && (predicate(element) || hasAncestor(element.parentElement, predicate));
    const isSidewaysScroller = (element) => getComputedStyle(element).overflowX === 'auto';

    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
        const { currentNode: node } = walker;
        const element = node.parentElement;
        if (!element.checkVisibility() || element.tagName === 'TEXTAREA') continue;
        // Icons and tab labels keep their size.
        const isScaled = /\w/.test(node.data) && !element.closest('[role=tab]');
        const minFontSize = isScaled ? MIN_FONT_SIZE * fontScale : MIN_FONT_SIZE;
        if (parseFloat(getComputedStyle(element).fontSize) < minFontSize) problems.push(`small text: ${node.data}`);

        const bounds = (element.closest(CONTROLS) ?? element).getBoundingClientRect();
        for (const { 0: word, index } of node.data.matchAll(/\w+/g)) {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            const { left, right } = range.getBoundingClientRect();
            if (range.getClientRects().length > 1) problems.push(`broken word: ${word}`);
            if (left < bounds.left - 1 || right > bounds.right + 1) problems.push(`clipped: ${word}`);
            if ((left < 0 || right > innerWidth) && !hasAncestor(element, isSidewaysScroller))
                problems.push(`off screen: ${word}`);
        }
    }
    return problems;
};
