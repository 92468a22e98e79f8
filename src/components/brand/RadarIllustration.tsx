import type {ReactNode} from 'react';
import {View} from 'react-native';

import {CategoryTile} from '../IconTile';
import {AwningIcon} from './AwningIcon';
import {RadarRings} from './RadarRings';

// Sizes and offsets are fractions of the illustration's size.
const ICON_SIZE = 0.24;
const TILE_SIZE = 0.145;
const TILES = [
  {category: 'cafe', left: 0.115, top: 0.2},
  {category: 'wine_bar', left: 0.7, top: 0.12},
  {category: 'bakery', left: 0.755, top: 0.58},
  {category: 'gallery', left: 0.155, top: 0.64},
] as const;

interface Props {
  size: number;
  /** Replaces the Awning icon in the centre. */
  children?: ReactNode;
}

export function RadarIllustration({size, children}: Props) {
  const tileSize = size * TILE_SIZE;
  return (
    <RadarRings size={size}>
      {children ?? <AwningIcon size={size * ICON_SIZE} />}
      {TILES.map(({category, left, top}) => (
        <View
          key={category}
          className="absolute bg-background"
          style={{
            left: size * left,
            top: size * top,
            borderRadius: tileSize / 4,
          }}>
          <CategoryTile category={category} size={tileSize} />
        </View>
      ))}
    </RadarRings>
  );
}
