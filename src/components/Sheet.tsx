import {type ReactNode, useEffect} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from './Button';
import {FadeIn} from './FadeIn';
import {IconButton} from './IconButton';
import {BottomInset} from './Screen';
import {Text} from './Text';

interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Called for the close button, the backdrop and Android's back action. */
  onClose(): void;
  children: ReactNode;
  /** Actions that stay visible while `children` scroll. */
  footer?: ReactNode;
}

export function Sheet({
  isVisible,
  title,
  onClose,
  children,
  footer,
}: SheetProps) {
  const insets = useSafeAreaInsets();

  // `KeyboardAvoidingView` does not avoid a keyboard that was open before it mounted.
  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  if (!isVisible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-black/60">
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          className="grow outline-none"
          style={{minHeight: insets.top}}
        />
        <FadeIn style={styles.panel}>
          <View
            onAccessibilityEscape={onClose}
            className="shrink rounded-t-3xl border border-b-0 border-border bg-surface">
            <View className="flex-row items-center pb-1 pl-5 pr-2 pt-3">
              <Text role="heading" variant="heading" className="flex-1 py-2">
                {title}
              </Text>
              <IconButton
                icon="close"
                label="Close"
                variant="plain"
                onPress={onClose}
              />
            </View>
            <ScrollView
              tabIndex={0}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="px-5 pb-2">
              {children}
            </ScrollView>
            {footer && <View className="gap-1 px-5 pt-3">{footer}</View>}
            <BottomInset />
          </View>
        </FadeIn>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
  /** Content below the message, such as an error banner. */
  children?: ReactNode;
}

export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps) {
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="text" onPress={onCancel} />
        </>
      }>
      <View className="gap-3">
        <Text color="foregroundSecondary">{message}</Text>
        {children}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({panel: {flexShrink: 1}});
