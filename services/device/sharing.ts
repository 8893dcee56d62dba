import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { toFileName, type Sharing } from '../sharing';

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
    return 'shared';
  },
  async shareFile(localUri, title) {
    // The recipient sees the file's name, and a stored file is named by its hash.
    const storedFile = new File(localUri);
    const namedCopy = new File(Paths.cache, toFileName(title) + (storedFile.extension || '.pdf'));
    await storedFile.copy(namedCopy, { overwrite: true });
    await shareAsync(namedCopy.uri, { dialogTitle: title });
  },
  previewFile: (localUri) => new File(localUri).preview(),
};
