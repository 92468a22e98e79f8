import {useState} from 'react';
import {Keyboard} from 'react-native';

import {selectAreas} from '../../../features/areas/areas';
import {
  fetchSyncSetSummary,
  joinSyncSet,
  selectSyncCode,
} from '../../../features/devices/devices';
import {
  normalizeSyncCode,
  SYNC_CODE_LENGTH,
} from '../../../features/devices/syncCode';
import {selectIsOnboarded} from '../../../features/settings/localSlice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {describeError, getFailure} from '../../api/errors';
import type {SyncSetSummary} from '../../api/generated';
import {Button} from '../../components/Button';
import {StackHeader} from '../../components/Header';
import {RequestSheet} from '../../components/RequestSheet';
import {BottomBar, Screen, ScreenScrollView} from '../../components/Screen';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {useToast} from '../../components/Toast';
import type {RootScreenProps} from '../../navigation/types';
import {formatCount} from '../../utils/text';
import {PLAN_DETAILS} from '../plans/planText';
import {
  describeMalformedCode,
  removeSharePrefix,
  SYNC_CODE_STYLE,
} from './syncCodeText';

interface ValidatedSet extends SyncSetSummary {
  syncCode: string;
  /** Read at validation, because a join clears the areas before it completes. */
  hasLocalAreas: boolean;
}

function describeJoin(set: ValidatedSet): string {
  const areas = formatCount(set.areaCount, 'area');
  const devices = formatCount(set.deviceCount, 'device');
  const planName = PLAN_DETAILS[set.plan].name;
  const consequence = set.hasLocalAreas
    ? 'Joining replaces the areas and alert settings on this device.'
    : 'This device will share its areas, feed and alert settings.';
  return `It has ${areas} and ${devices}, on the ${planName} plan. ${consequence}`;
}

function describeLookupError(error: unknown): string {
  return getFailure(error).code === 'invalid_credentials'
    ? "That code doesn't match a set. Check it on your other device: it changes whenever a device is removed."
    : describeError(error);
}

export function JoinSetScreen({navigation}: RootScreenProps<'JoinSet'>) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const currentSyncCode = useAppSelector(selectSyncCode);
  const hasLocalAreas = useAppSelector(selectAreas).length > 0;
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isValidating, setIsValidating] = useState(false);
  const [validatedSet, setValidatedSet] = useState<ValidatedSet | null>(null);
  const syncCode = normalizeSyncCode(text);

  function leaveScreen(message: string) {
    showToast({message, isRaised: !isOnboarded});
    if (isOnboarded) {
      navigation.popTo('Tabs', {screen: 'Areas'});
    } else {
      navigation.popTo('Onboarding', {hasJoined: true});
    }
  }

  async function validateCode() {
    const malformedMessage = describeMalformedCode(text);
    setErrorMessage(malformedMessage);
    if (malformedMessage) {
      return;
    }
    if (syncCode === currentSyncCode) {
      leaveScreen('This device is already in that set.');
      return;
    }
    setIsValidating(true);
    try {
      const summary = await dispatch(fetchSyncSetSummary(syncCode));
      Keyboard.dismiss();
      setValidatedSet({
        ...summary,
        syncCode,
        hasLocalAreas,
      });
    } catch (error) {
      setErrorMessage(describeLookupError(error));
    }
    setIsValidating(false);
  }

  async function confirmJoin(set: ValidatedSet) {
    await dispatch(joinSyncSet(set.syncCode));
    leaveScreen('This device is now linked.');
  }

  return (
    <Screen>
      <StackHeader title="Join a set" />
      <ScreenScrollView contentContainerClassName="gap-5">
        <Text color="foregroundSecondary">
          On your other device, open Settings, then Devices. Type or paste the
          code you see there.
        </Text>
        <TextField
          label="Sync code"
          value={text}
          placeholder="XXXX XXXX XXXX"
          counter={`${syncCode.length}/${SYNC_CODE_LENGTH}`}
          error={errorMessage ?? undefined}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          keyboardType="ascii-capable"
          enterKeyHint="go"
          className="text-[18px] font-bold"
          style={SYNC_CODE_STYLE}
          onChangeText={newText => {
            setText(removeSharePrefix(newText));
            setErrorMessage(null);
          }}
          onSubmitEditing={validateCode}
        />
      </ScreenScrollView>
      <BottomBar hasBorder={false}>
        <Button
          label="Continue"
          isLoading={isValidating}
          onPress={validateCode}
        />
      </BottomBar>
      {validatedSet && (
        <RequestSheet
          title="Join this set?"
          message={describeJoin(validatedSet)}
          confirmLabel={
            validatedSet.hasLocalAreas ? 'Replace and join' : 'Join'
          }
          isDestructive={validatedSet.hasLocalAreas}
          onConfirm={() => confirmJoin(validatedSet)}
          onClose={() => setValidatedSet(null)}
        />
      )}
    </Screen>
  );
}
