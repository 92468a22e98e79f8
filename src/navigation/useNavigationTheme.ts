import {DefaultTheme, type Theme} from '@react-navigation/native';
import {useMemo} from 'react';

import {useColors, useIsDarkScheme} from '../theme/colors';

/** Maps the tokens to the colours that show between screens during a transition. */
export function useNavigationTheme(): Theme {
  const isDark = useIsDarkScheme();
  const colors = useColors();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accentForeground,
        background: colors.background,
        card: colors.background,
        text: colors.foreground,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, isDark],
  );
}
