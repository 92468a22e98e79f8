import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {FLOATING_SHADOW} from '../theme/shadows';
import {FadeIn} from './FadeIn';
import {Icon} from './Icon';
import {InlineAction, type Action} from './InlineAction';
import {Text} from './Text';

const DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
// Clears the tab bar and the bottom bar.
const BOTTOM_OFFSET = 84;
const RAISED_BOTTOM_OFFSET = 128;

interface Toast {
  message: string;
  isError?: boolean;
  /** Clears a bottom bar that holds two buttons. */
  isRaised?: boolean;
  action?: Action;
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns a stable function that shows a toast in place of the current one. */
export function useToast(): (toast: Toast) => void {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider ancestor.');
  }
  return showToast;
}

export function ToastProvider({children}: {children: ReactNode}) {
  const [toast, setToast] = useState<Toast | null>(null);
  const insets = useSafeAreaInsets();
  const bottomOffset = toast?.isRaised ? RAISED_BOTTOM_OFFSET : BOTTOM_OFFSET;

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_DURATION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext.Provider value={setToast}>
      {children}
      {toast && (
        <FadeIn
          key={toast.message}
          style={[styles.position, {bottom: insets.bottom + bottomOffset}]}>
          <ToastContent {...toast} onDismiss={() => setToast(null)} />
        </FadeIn>
      )}
    </ToastContext.Provider>
  );
}

function ToastContent({
  message,
  isError,
  action,
  onDismiss,
}: Toast & {onDismiss(): void}) {
  return (
    <View
      role="alert"
      className="min-h-[52px] flex-row items-center rounded-2xl border border-foreground-secondary/40 bg-surface-raised px-3.5"
      style={FLOATING_SHADOW}>
      <Icon
        name={isError ? 'alert-circle' : 'check-circle'}
        color={isError ? 'danger' : 'success'}
      />
      <Text variant="control" className="flex-1 py-3 pl-2.5">
        {message}
      </Text>
      {action && (
        <InlineAction
          label={action.label}
          color="accentForeground"
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  position: {position: 'absolute', left: 20, right: 20},
});
