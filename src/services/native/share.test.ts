import Share from 'react-native-share';

import {share} from './share';

test('does not treat a dismissed sheet as a failure', async () => {
  await share.shareText('Kiln');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'Kiln',
    failOnCancel: false,
  });
});

test('rejects if the sheet cannot open', async () => {
  Share.open.mockRejectedValueOnce(new Error('no activity'));

  await expect(share.shareText('Kiln')).rejects.toThrow('no activity');
});
