import {useState, type ComponentType} from 'react';
import {View, type LayoutChangeEvent} from 'react-native';

import type {MapProps} from './types';
import type {Size} from './viewport';

export interface MapContentProps extends MapProps {
  size: Size;
}

interface Props extends MapProps {
  Content: ComponentType<MapContentProps>;
}

/** Labels a map for screen readers, and renders `Content` once its size is known. */
export function MapFrame({Content, ...props}: Props) {
  const [size, setSize] = useState<Size | null>(null);
  const isEditable = props.onCenterChange !== undefined;

  const handleLayout = ({nativeEvent}: LayoutChangeEvent) => {
    const {width, height} = nativeEvent.layout;
    // A hidden view measures zero, which has no zoom level.
    if (width > 0 && height > 0) {
      setSize({width, height});
    }
  };

  return (
    <View
      accessible={!isEditable}
      role={isEditable ? 'group' : 'img'}
      aria-label={props.label}
      onLayout={handleLayout}
      className={`flex-1 overflow-hidden bg-map-placeholder ${
        isEditable ? '' : 'pointer-events-none'
      }`}>
      {size && <Content {...props} size={size} />}
    </View>
  );
}
