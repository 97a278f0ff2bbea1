export const clipboard = {
    copyText: (text) => navigator.clipboard.writeText(text),
};
