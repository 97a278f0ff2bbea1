@font-face {
    font-family: Inter-Regular;
    src: url('../../mobile/assets/fonts/Inter-Regular.ttf');
}

@font-face {
    font-family: Inter-SemiBold;
    src: url('../../mobile/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
    font-family: Inter-Bold;
    src: url('../../mobile/assets/fonts/Inter-Bold.ttf');
}

@font-face {
    font-family: Inter-ExtraBold;
    src: url('../../mobile/assets/fonts/Inter-ExtraBold.ttf');
}

@font-face {
    font-family: Ionicons;
    src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

* {
    scrollbar-width: none;
}

html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: hidden;
}

#root {
    display: flex;
    -webkit-font-smoothing: antialiased;
}

input:focus,
textarea:focus,
select:focus {
    outline: none;
}

body:has(.phone-frame) {
    background: #d8d8de;
}

.phone-frame {
    width: 390px;
    height: min(844px, 100vh - 48px);
    margin: auto;
    border: 10px solid #111114;
    border-radius: 32px;
    box-shadow: 0 16px 48px #0005;
}

/* The rest stands in for the operating system's own interface. */

.system-dialog,
.system-notification,
.web-page {
    box-sizing: border-box;
    color-scheme: light dark;
    color: CanvasText;
    background: Canvas;
    font:
        15px/22px Inter-Regular,
        sans-serif;

    strong {
        display: block;
        font-family: Inter-Bold, sans-serif;
        font-weight: normal;
    }
}

.system-dialog {
    width: 300px;
    padding: 20px 20px 8px;
    border: 0;
    border-radius: 20px;

    &::backdrop {
        background: #0008;
    }

    input {
        box-sizing: border-box;
        width: 100%;
        height: 48px;
        margin-top: 12px;
        padding: 0 12px;
        border: 1px solid GrayText;
        border-radius: 12px;
        font: inherit;
    }

    footer {
        display: flex;
        flex-direction: row-reverse;
        margin-top: 8px;
    }

    button {
        min-width: 64px;
        height: 44px;
        border: 0;
        color: light-dark(#0062cb, #4db6ff);
        background: none;
        font:
            15px Inter-SemiBold,
            sans-serif;
        cursor: pointer;
    }
}

.system-notification {
    position: fixed;
    inset: 8px 8px auto;
    z-index: 10000;
    padding: 12px 16px;
    border-radius: 18px;
    box-shadow: 0 4px 24px #0006;
    pointer-events: none;
}

.web-page {
    flex: 1;
    padding: 48px 24px;
    text-align: center;
    overflow-wrap: anywhere;

    a {
        display: inline-block;
        padding: 12px;
    }
}

/* A multiline field grows with its text on a phone. */
textarea {
    field-sizing: content;
}

/* A phone detaches inactive tabs. Here they stay behind the active one, where focus could reach. */
[style*='z-index: -1'] > [aria-hidden='true'] {
    visibility: hidden;
}
