import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, RefreshControl, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';

import { IconButton } from '@/src/components/atoms/IconButton';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { useAction } from '@/src/hooks/useAction';
import { createStyles, sizes, spacing } from '@/src/theme';

interface ScreenProps {
  /** Without a title the screen has no header. */
  title?: string;
  headerActions?: ReactNode;
  children: ReactNode;
  /** Stays visible under the content and above the keyboard. */
  footer?: ReactNode;
  /** False for content that fills the screen or scrolls by itself, such as PagedList. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
}

/** The frame of every screen: safe areas, header, back button and keyboard avoidance. */
export function Screen({
  title,
  headerActions,
  children,
  footer,
  isScrollable = true,
  onRefresh,
}: ScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInTab ? 0 : insets.bottom;
  const refresh = useAction(async () => onRefresh?.());

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which would otherwise be a gap above it.
      keyboardVerticalOffset={-bottomInset}
      style={styles.page}
    >
      <Column
        grow
        style={{
          paddingTop: insets.top + spacing.xs,
          paddingBottom: bottomInset,
        }}
      >
        {title !== undefined && (
          <Row gap="sm" style={styles.header}>
            {!isInTab && navigation.canGoBack() && (
              <IconButton
                icon={ChevronLeft}
                isDirectional
                label={t('common.back')}
                onPress={() => navigation.goBack()}
              />
            )}
            <Text
              role="heading"
              variant="heading"
              color="brand"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
              style={{ flex: 1 }}
            >
              {title}
            </Text>
            {headerActions && <Row gap="xs">{headerActions}</Row>}
          </Row>
        )}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { flexGrow: 1 }]}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={refresh.isPending}
                  onRefresh={refresh.run}
                />
              )
            }
          >
            {children}
          </ScrollView>
        ) : (
          <Column grow style={styles.content}>
            {children}
          </Column>
        )}
        {footer && (
          <Column gap="xs" style={styles.footer}>
            {footer}
          </Column>
        )}
      </Column>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xxs,
  },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.sm,
  },
  footer: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.sm,
  },
}));
