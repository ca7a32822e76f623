import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsFocused } from '@react-navigation/native';

import { Button } from '@/src/components/atoms/Button';
import { Emoji, type EmojiData } from '@/src/components/atoms/Emoji';
import { KeepAwake } from '@/src/components/atoms/KeepAwake';
import { Text } from '@/src/components/atoms/Text';
import { createStyles, spacing } from '@/src/theme';

const MAX_SHORT_TEXT_LENGTH = 24;

interface FullScreenTextProps {
  text: string;
  translation?: string;
  emoji?: EmojiData;
  /** Shown above the close button. */
  footer?: ReactNode;
  onClose: () => void;
}

/** Text large enough to read across a counter. */
export function FullScreenText({
  text,
  translation,
  emoji,
  footer,
  onClose,
}: FullScreenTextProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A Modal would stay above a screen that opens over this one, such as an incoming call.
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      aria-label={text}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.page,
          {
            paddingTop: insets.top + spacing.md,
            paddingBottom: insets.bottom + spacing.md,
          },
        ]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          {emoji && <Emoji emoji={emoji} size={128} />}
          <Text
            variant="display"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={
              text.length > MAX_SHORT_TEXT_LENGTH
                ? styles.longText
                : styles.shortText
            }
          >
            {text}
          </Text>
          {!!translation && translation !== text && (
            <Text variant="heading" color="brand" align="center">
              {translation}
            </Text>
          )}
        </ScrollView>
        <KeepAwake />
        {footer}
        <Button label={t('common.close')} onPress={onClose} />
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, direction }) => ({
  page: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    direction,
    backgroundColor: colors.page,
  },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  shortText: { fontSize: 60, lineHeight: 96 },
  longText: { fontSize: 44, lineHeight: 70 },
}));
