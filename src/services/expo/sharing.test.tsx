import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import { sharing } from './sharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares a file with its MIME type', async () => {
  await sharing.shareFile('file:///cache/media/march.csv', 'text/csv');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/media/march.csv', {
    mimeType: 'text/csv',
  });
});

test('shares text as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await sharing.shareText('Join code: ABC123');

  expect(share).toHaveBeenCalledWith({ message: 'Join code: ABC123' });
});

test('copies text to the clipboard', async () => {
  await sharing.copyText('ABC123');

  expect(setStringAsync).toHaveBeenCalledWith('ABC123');
});

test('opens a URL', async () => {
  await sharing.openUrl('tel:5550100');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:5550100');
});
