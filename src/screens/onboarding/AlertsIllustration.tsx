import {View} from 'react-native';

import {AwningIcon} from '../../components/brand/AwningIcon';
import {RadarRings} from '../../components/brand/RadarRings';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';

const SAMPLE_NOTIFICATIONS = [
  {
    title: 'Now open: Kiln',
    body: 'Cafe · 240 m from Home',
    time: 'now',
  },
  {
    title: 'Coming soon: Petit Verre',
    body: 'Wine bar · 610 m from Work',
    time: '3 h',
  },
];

/** Sample notifications. They are part of the picture, so their text does not scale. */
export function AlertsIllustration({size}: {size: number}) {
  return (
    <RadarRings size={size}>
      <View className="min-w-[280px] gap-2.5" style={{width: size}}>
        {SAMPLE_NOTIFICATIONS.map(({title, body, time}) => (
          <Card key={title} className="flex-row items-center gap-3 p-3">
            <AwningIcon size={40} />
            <View className="flex-1">
              <View className="flex-row justify-between gap-2">
                <Text
                  variant="control"
                  allowFontScaling={false}
                  numberOfLines={1}
                  className="shrink">
                  {title}
                </Text>
                <Text
                  variant="detail"
                  color="foregroundSecondary"
                  allowFontScaling={false}>
                  {time}
                </Text>
              </View>
              <Text
                variant="detail"
                color="foregroundSecondary"
                allowFontScaling={false}>
                {body}
              </Text>
            </View>
          </Card>
        ))}
      </View>
    </RadarRings>
  );
}
