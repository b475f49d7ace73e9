import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import type { Sharing } from '../device';

export const sharing: Sharing = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  async shareText(text) {
    await Share.share({ message: text });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
