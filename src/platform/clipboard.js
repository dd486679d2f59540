import Clipboard from '@react-native-clipboard/clipboard';

export const clipboard = {
  copyText: (text) => Clipboard.setString(text),
};
