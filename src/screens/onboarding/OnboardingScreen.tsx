import {useState} from 'react';

import {onboardingCompleted} from '../../../features/settings/localSlice';
import {useAppDispatch} from '../../../redux/hooks';
import {Screen} from '../../components/Screen';
import type {RootScreenProps} from '../../navigation/types';
import {Introduction} from './Introduction';
import {PermissionStep} from './PermissionStep';
import {ProgressHeader} from './ProgressHeader';

const PERMISSION_NAMES = ['notifications', 'location'] as const;

function Permissions() {
  const dispatch = useAppDispatch();
  const [stepIndex, setStepIndex] = useState(0);
  const name = PERMISSION_NAMES[stepIndex];

  function completeStep() {
    if (stepIndex + 1 < PERMISSION_NAMES.length) {
      setStepIndex(stepIndex + 1);
    } else {
      dispatch(onboardingCompleted());
    }
  }

  return (
    <>
      <ProgressHeader
        stepIndex={stepIndex}
        stepCount={PERMISSION_NAMES.length}
      />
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
