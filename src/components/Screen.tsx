import type {ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 12;

interface ScreenProps {
  children: ReactNode;
  /** Lets a map run under the status bar. */
  isFullBleed?: boolean;
}

/** The root of every screen. It stays clear of the status bar and the keyboard. */
export function Screen({children, isFullBleed = false}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: isFullBleed ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View className="flex-1 bg-background" style={safeAreaStyle}>
      {/* Edge-to-edge Android does not resize the window, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A spacer as tall as the home indicator, for content that reaches the bottom edge. */
export function BottomInset() {
  const {bottom} = useSafeAreaInsets();
  return <View style={{height: Math.max(bottom, MIN_BOTTOM_PADDING)}} />;
}

/** Scrolling content with the standard gutters. */
export function ScreenScrollView({
  children,
  contentContainerClassName = '',
  ...props
}: ScrollViewProps) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName={`grow px-5 ${contentContainerClassName}`}
      {...props}>
      {children}
      <BottomInset />
    </ScrollView>
  );
}

interface BottomBarProps {
  children: ReactNode;
  hasBorder?: boolean;
}

/** Holds a screen's primary action above the home indicator. */
export function BottomBar({children, hasBorder = true}: BottomBarProps) {
  return (
    <View
      className={`border-border bg-background px-5 pt-3 ${
        hasBorder ? 'border-t' : ''
      }`}>
      <View className="gap-1">{children}</View>
      <BottomInset />
    </View>
  );
}
