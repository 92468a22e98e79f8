import {useState} from 'react';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {formatSyncCode} from '../../../features/devices/syncCode';
import {syncState} from '../../../features/sync/synchronize';
import {useAppDispatch} from '../../../redux/hooks';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {useServices} from '../../services/ServicesContext';
import {buildShareMessage, SYNC_CODE_STYLE} from './syncCodeText';

const QR_CODE_SIZE = 140;

export function SyncCodeCard({syncCode}: {syncCode: string}) {
  const {clipboard, share} = useServices();
  const showToast = useToast();

  function copyCode() {
    clipboard.copyText(formatSyncCode(syncCode));
    showToast({message: 'Sync code copied'});
  }

  function shareCode() {
    share.shareText(buildShareMessage(syncCode)).catch(() =>
      showToast({
        message: "Couldn't share the code. Copy it instead.",
        isError: true,
      }),
    );
  }

  return (
    <Card className="items-center p-4 pt-5">
      {/* Scanners need dark modules on a light ground, in both schemes. */}
      <View
        accessible
        role="img"
        aria-label="QR code of your sync code"
        className="rounded-2xl border border-border bg-white p-3.5">
        <QRCode value={syncCode} size={QR_CODE_SIZE} />
      </View>
      <Text
        selectable
        aria-label={`Sync code: ${[...syncCode].join(' ')}`}
        variant="heading"
        className="mt-3.5 text-center"
        style={SYNC_CODE_STYLE}>
        {formatSyncCode(syncCode)}
      </Text>
      <Text
        variant="detail"
        color="foregroundSecondary"
        className="mt-1.5 max-w-[280px] text-center">
        Anyone with this code can see your areas. Keep it to get them back on a
        new phone.
      </Text>
      <View className="mt-3.5 flex-row flex-wrap gap-2.5 self-stretch">
        <Button
          label="Copy"
          icon="content-copy"
          variant="secondary"
          className="min-w-[45%] grow"
          onPress={copyCode}
        />
        <Button
          label="Share"
          icon="share-variant"
          variant="secondary"
          className="min-w-[45%] grow"
          onPress={shareCode}
        />
      </View>
    </Card>
  );
}

/** Takes the code's position until the app has reached the server. */
export function PendingSyncCodeCard() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isRetrying, setIsRetrying] = useState(false);

  async function retrySync() {
    setIsRetrying(true);
    if (!(await dispatch(syncState()))) {
      showToast({message: "Still can't reach Awning.", isError: true});
    }
    setIsRetrying(false);
  }

  return (
    <Card className="px-4">
      <EmptyState
        icon="qrcode"
        title="No sync code yet"
        message="You'll get one as soon as Awning is online. Until then, your areas are saved on this device.">
        <Button
          label="Try again"
          icon="refresh"
          variant="secondary"
          isLoading={isRetrying}
          onPress={retrySync}
        />
      </EmptyState>
    </Card>
  );
}
