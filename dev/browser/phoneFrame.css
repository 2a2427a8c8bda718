/* Tab labels keep their size on a phone too. */
aside,
[role='tab'] {
    --font-scale: 1;
}

aside {
    display: none;
}

* {
    scrollbar-width: none;
}

input[type='time'] {
    min-height: 56px;
    font-size: 22px;
    text-align: center;
}

@media (min-width: 760px) {
    html {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 40px;
        background: #d9d6ce;
    }

    /* The transform makes the body the containing block of fixed elements, such as sheets. */
    html > body {
        width: 390px;
        height: min(844px, 100% - 32px);
        box-sizing: border-box;
        padding: 24px 0 8px;
        border-radius: 40px;
        color-scheme: light dark;
        background: light-dark(#f4f2ed, #0f1615);
        box-shadow: 0 0 0 8px #17211f;
        contain: paint;
        transform: translateZ(0);
    }

    aside {
        display: flex;
        width: 300px;
        max-height: calc(100% - 32px);
    }
}
