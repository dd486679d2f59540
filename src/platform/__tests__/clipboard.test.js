import Clipboard from '@react-native-clipboard/clipboard';

import { clipboard } from '../clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

test('copies text to the system clipboard', () => {
  clipboard.copyText('https://crm.example.com/p/spring');

  expect(Clipboard.setString).toHaveBeenCalledWith('https://crm.example.com/p/spring');
});
