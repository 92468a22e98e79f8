import Svg, {Path, Rect} from 'react-native-svg';

/** Back to front, in a 100 by 100 view box. The colours are the same in both schemes. */
const SHAPES = {
  wall: {
    fill: '#0E2052',
    d: 'M25 44h50v32a3 3 0 0 1 -3 3h-44a3 3 0 0 1 -3 -3z',
  },
  window: {
    fill: '#86A9F6',
    d: 'M34 59h10a2 2 0 0 1 2 2v8a2 2 0 0 1 -2 2h-10a2 2 0 0 1 -2 -2v-8a2 2 0 0 1 2 -2z',
  },
  door: {
    fill: '#F5B759',
    d: 'M54 59h11a2 2 0 0 1 2 2v18h-15v-18a2 2 0 0 1 2 -2z',
  },
  blueStripes: {
    fill: '#A9C1FA',
    d: 'M35 23h10l-2 23a7 7 0 0 1 -14 0zM55 23h10l6 23a7 7 0 0 1 -14 0z',
  },
  whiteStripes: {
    fill: '#FFFFFF',
    d: 'M25 23h10l-6 23a7 7 0 0 1 -14 0zM45 23h10l2 23a7 7 0 0 1 -14 0zM65 23h10l10 23a7 7 0 0 1 -14 0z',
  },
};

export function AwningIcon({size}: {size: number}) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill="#3D6BD9" />
      {Object.entries(SHAPES).map(([name, shape]) => (
        <Path key={name} {...shape} />
      ))}
    </Svg>
  );
}
