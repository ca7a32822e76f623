import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useNavigation } from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import FlipVertical2 from 'lucide-react-native/icons/flip-vertical-2';
import Settings2 from 'lucide-react-native/icons/settings-2';
import X from 'lucide-react-native/icons/x';

import { IconButton } from '@/src/components/atoms/IconButton';
import { Column, Row } from '@/src/components/atoms/Stack';
import { ConfirmSheet } from '@/src/components/blocks/ConfirmSheet';
import { WordingSheet } from '@/src/components/blocks/WordingSheet';
import {
  clearConversation,
  toggleRotation,
  useConversationStore,
} from '@/src/store/conversationStore';
import { stopSpeech } from '@/src/store/speechStore';
import { createStyles, sizes, spacing } from '@/src/theme';

// Each half keeps this clear, for the controls that straddle the boundary.
const BOUNDARY_PADDING = sizes.touchTarget / 2 + spacing.xs;

interface SplitViewProps {
  hearingHalf: ReactNode;
  deafHalf: ReactNode;
}

export function SplitView({ hearingHalf, deafHalf }: SplitViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isRotated = useConversationStore((state) => state.isRotated);
  const hasTurns = useConversationStore((state) => state.turns.length > 0);
  const [openSheet, setOpenSheet] = useState<'wording' | 'clear'>();
  const closeSheet = () => setOpenSheet(undefined);
  const controls = [
    { icon: X, label: t('common.close'), onPress: () => navigation.goBack() },
    {
      icon: FlipVertical2,
      label: t(
        isRotated ? 'conversation.sideBySide' : 'conversation.faceToFace',
      ),
      onPress: toggleRotation,
    },
    {
      icon: Settings2,
      label: t('wording.title'),
      onPress: () => setOpenSheet('wording'),
    },
    ...(hasTurns
      ? [
          {
            icon: Eraser,
            label: t('conversation.clear'),
            onPress: () => setOpenSheet('clear'),
          },
        ]
      : []),
  ];

  return (
    <Column grow>
      <View style={[styles.topHalf, { paddingTop: insets.top + spacing.sm }]}>
        <Column
          testID="hearing-half"
          gap="xs"
          grow
          style={isRotated && { transform: [{ rotate: '180deg' }] }}
        >
          {hearingHalf}
        </Column>
      </View>
      <Row gap="xs" justify="center" style={styles.controls}>
        {controls.map((control, index) => (
          <IconButton key={index} {...control} style={styles.control} />
        ))}
      </Row>
      <Column
        gap="xs"
        style={[
          styles.bottomHalf,
          { paddingBottom: insets.bottom + spacing.sm },
        ]}
      >
        {deafHalf}
      </Column>
      <WordingSheet isOpen={openSheet === 'wording'} onClose={closeSheet} />
      <ConfirmSheet
        isOpen={openSheet === 'clear'}
        onClose={closeSheet}
        title={t('conversation.clearTitle')}
        message={t('conversation.clearMessage')}
        confirmLabel={t('conversation.clearConfirm')}
        isDestructive
        onConfirm={() => {
          stopSpeech();
          return clearConversation();
        }}
      />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  topHalf: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingBottom: BOUNDARY_PADDING,
    backgroundColor: colors.brandSurface,
  },
  bottomHalf: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingTop: BOUNDARY_PADDING,
  },
  controls: { zIndex: 1, marginVertical: -sizes.touchTarget / 2 },
  control: {
    overflow: 'visible',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.1)',
  },
}));
