import Share from 'react-native-share';

import type {ShareService} from '../types';

export const share: ShareService = {
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },
};
