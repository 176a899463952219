import Clipboard from '@react-native-clipboard/clipboard';
import { clipboard } from './clipboard.js';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
  setString: jest.fn(),
}));

test('getText returns the clipboard string', async () => {
  Clipboard.getString.mockResolvedValue('+919800000001');

  await expect(clipboard.getText()).resolves.toBe('+919800000001');
});

test('setText writes the clipboard string', async () => {
  await clipboard.setText('Hi Asha');

  expect(Clipboard.setString).toHaveBeenCalledWith('Hi Asha');
});
