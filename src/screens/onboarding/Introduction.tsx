import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {
  ScrollView,
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {RadarIllustration} from '../../components/brand/RadarIllustration';
import {Button} from '../../components/Button';
import {BottomBar} from '../../components/Screen';
import {AlertsIllustration} from './AlertsIllustration';
import {Panel} from './Panel';
import {ProgressHeader} from './ProgressHeader';
import {SyncIllustration} from './SyncIllustration';
import {useBackAction} from './useBackAction';

const PANELS = [
  {
    title: 'Be the first\nthrough the door',
    message:
      "Draw a circle around the streets you love. We'll tell you when something new opens there.",
    renderIllustration: (size: number) => <RadarIllustration size={size} />,
  },
  {
    title: 'Hear about it\nat your pace',
    message:
      'A monthly digest is free. With Pro you hear straight away, sometimes before opening day.',
    renderIllustration: (size: number) => <AlertsIllustration size={size} />,
  },
  {
    title: 'No account,\nno tracking',
    message:
      'Awning watches your areas, never you. A private code keeps them in sync on all your devices.',
    renderIllustration: (size: number) => <SyncIllustration size={size} />,
  },
];

/** The three opening panels. Continue and a swipe both turn the page. */
export function Introduction({onComplete}: {onComplete(): void}) {
  const navigation = useNavigation();
  const {width} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [panelIndex, setPanelIndex] = useState(0);

  function showPanel(index: number) {
    setPanelIndex(index);
    pagerRef.current?.scrollTo({x: index * width, animated: !isMotionReduced});
  }

  function showNextPanel() {
    if (panelIndex + 1 < PANELS.length) {
      showPanel(panelIndex + 1);
    } else {
      onComplete();
    }
  }

  useBackAction(panelIndex > 0 ? () => showPanel(panelIndex - 1) : null);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    const offset = event.nativeEvent.contentOffset.x;
    const nearestIndex = Math.round(offset / width);
    // An offset between two pages would revert the index that Continue has just set.
    if (Math.abs(offset - nearestIndex * width) < 1) {
      setPanelIndex(nearestIndex);
    }
  }

  return (
    <>
      <ProgressHeader
        stepIndex={panelIndex}
        stepCount={PANELS.length}
        onSkip={onComplete}
      />
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        className="flex-1">
        {PANELS.map((panel, index) => (
          <Panel key={panel.title} {...panel} isActive={index === panelIndex} />
        ))}
      </ScrollView>
      <BottomBar hasBorder={false}>
        <Button label="Continue" onPress={showNextPanel} />
        <Button
          label="I have a sync code"
          variant="text"
          onPress={() => navigation.navigate('JoinSet')}
        />
      </BottomBar>
    </>
  );
}
