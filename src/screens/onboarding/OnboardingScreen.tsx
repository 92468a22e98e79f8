import {useState} from 'react';
import {View} from 'react-native';

import {onboardingCompleted} from '../../../features/settings/localSlice';
import {useAppDispatch} from '../../../redux/hooks';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import type {RootScreenProps} from '../../navigation/types';
import {Introduction} from './Introduction';
import {PermissionStep} from './PermissionStep';
import {useBackAction} from './useBackAction';

const PERMISSION_NAMES = ['notifications', 'location'] as const;

function Permissions() {
  const dispatch = useAppDispatch();
  const [stepIndex, setStepIndex] = useState(0);
  const name = PERMISSION_NAMES[stepIndex];

  useBackAction(stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : null);

  function completeStep() {
    if (stepIndex + 1 < PERMISSION_NAMES.length) {
      setStepIndex(stepIndex + 1);
    } else {
      dispatch(onboardingCompleted());
    }
  }

  return (
    <>
      <View className="mt-2 min-h-11 justify-center px-5">
        <Text variant="overline" color="foregroundSecondary">
          Almost there · {stepIndex + 1} of {PERMISSION_NAMES.length}
        </Text>
      </View>
      <PermissionStep key={name} name={name} onComplete={completeStep} />
    </>
  );
}

export function OnboardingScreen({route}: RootScreenProps<'Onboarding'>) {
  const [isIntroductionComplete, setIsIntroductionComplete] = useState(false);
  return (
    <Screen>
      {isIntroductionComplete || route.params?.hasJoined ? (
        <Permissions />
      ) : (
        <Introduction onComplete={() => setIsIntroductionComplete(true)} />
      )}
    </Screen>
  );
}
