import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';

import { IconButton } from '@/src/components/atoms/IconButton';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { createStyles, radii, spacing } from '@/src/theme';

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  leading?: ReactNode;
  children: ReactNode;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
}

/** A bottom sheet. It uses Modal because gluestack's overlays can stick on phones. */
export function Sheet({
  isOpen,
  onClose,
  title,
  leading,
  children,
  footer,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A Modal would stay above a screen that opens over this one, such as an incoming call.
  const isFocused = useIsFocused();
  if (!isOpen || !isFocused) {
    return null;
  }
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.backdrop, { paddingTop: insets.top + spacing.lg }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          entering={SlideInDown.duration(200)}
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <View style={styles.handle} />
          <Row gap="sm" style={styles.section}>
            {leading}
            <Text
              role="heading"
              variant="subheading"
              color="brand"
              style={{ flex: 1 }}
            >
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={{ flexGrow: 0 }}
            contentContainerStyle={[styles.section, styles.content]}
          >
            {children}
          </ScrollView>
          {footer && (
            <Column gap="xs" style={styles.section}>
              {footer}
            </Column>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, direction }) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    direction,
    backgroundColor: colors.backdrop,
  },
  sheet: {
    flexShrink: 1,
    gap: spacing.xs,
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.page,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  section: { paddingHorizontal: spacing.md },
  content: { gap: spacing.sm, paddingVertical: spacing.xxs },
}));
