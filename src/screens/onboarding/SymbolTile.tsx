import {View} from 'react-native';

import {Icon, type IconName} from '../../components/Icon';

interface Props {
  icon: IconName;
  size: number;
  isMuted?: boolean;
}

/** An icon on a solid tile shaped like the app icon, for the centre of an illustration. */
export function SymbolTile({icon, size, isMuted = false}: Props) {
  return (
    <View
      className={`items-center justify-center ${
        isMuted ? 'bg-border' : 'bg-accent'
      }`}
      style={{width: size, height: size, borderRadius: size / 4}}>
      <Icon
        name={icon}
        size={Math.round(size * 0.55)}
        color={isMuted ? 'foregroundSecondary' : 'onAccent'}
      />
    </View>
  );
}
