import {useSyncExternalStore} from 'react';
import {Appearance, type ViewStyle} from 'react-native';

import tokens from './tokens.json';

export type Colors = typeof tokens.light;
export type ColorName = keyof Colors;

const TINT_OPACITY = 0.14;
const TINT_BORDER_OPACITY = 0.35;

// Cached, because Chromium drops a change event if the scheme is read just before it.
let isDarkScheme = Appearance.getColorScheme() === 'dark';
Appearance.addChangeListener(({colorScheme}) => {
  isDarkScheme = colorScheme === 'dark';
});

function subscribeToAppearance(onChange: () => void) {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

export function useIsDarkScheme(): boolean {
  return useSyncExternalStore(subscribeToAppearance, () => isDarkScheme);
}

/** Returns the current scheme's colours, for props that take no class name. */
export function useColors(): Colors {
  return useIsDarkScheme() ? tokens.dark : tokens.light;
}

/** Appends `opacity`, from 0 to 1, to a `#RRGGBB` colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

/** Returns the background and border of a surface tinted with `color`. */
export function useTintStyle(color: ColorName): ViewStyle {
  const hexColor = useColors()[color];
  return {
    backgroundColor: applyOpacity(hexColor, TINT_OPACITY),
    borderColor: applyOpacity(hexColor, TINT_BORDER_OPACITY),
  };
}
