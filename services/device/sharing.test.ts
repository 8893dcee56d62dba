import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { deviceSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('text goes to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await deviceSharing.shareText('Olive: 250 kg/ha');

  expect(share).toHaveBeenCalledWith({ message: 'Olive: 250 kg/ha' });
});

test('a file is shared under its title, without path separators', async () => {
  const storedFile = new File(Paths.document, 'abc.pdf');
  await storedFile.write('%PDF');

  await deviceSharing.shareFile(storedFile.uri, 'Ficha de segurança · N/P');

  const sharedUri = jest.mocked(shareAsync).mock.calls[0][0];
  expect(decodeURI(sharedUri)).toMatch(/cache\/Ficha de segurança N P\.pdf$/);
});
