import Clipboard from '@react-native-clipboard/clipboard';

export const clipboard = {
    copyText: async (text) => Clipboard.setString(text),
};
