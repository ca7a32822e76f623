import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import X from 'lucide-react-native/icons/x';

import { Icon } from '@/src/components/atoms/Icon';
import { Pressable } from '@/src/components/atoms/Pressable';
import { Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { useWording } from '@/src/hooks/useWording';
import { type Phrase, QUICK_REPLIES } from '@/src/locale/phrases';
import { radii, spacing, useTheme } from '@/src/theme';

const REPLIES = [
  {
    phrase: QUICK_REPLIES.yes,
    icon: Check,
    fill: 'affirmative',
    color: 'onDark',
  },
  { phrase: QUICK_REPLIES.no, icon: X, fill: 'emergency', color: 'onDark' },
  {
    phrase: QUICK_REPLIES.stop,
    icon: Hand,
    fill: 'caution',
    color: 'onPrimary',
  },
] as const;

/** Yes, No and Stop. */
export function QuickReplyBar({
  onSelect,
}: {
  onSelect: (phrase: Phrase) => void;
}) {
  const { colors } = useTheme();
  const { getUserWording } = useWording();
  return (
    <Row gap="xs" align="stretch">
      {REPLIES.map(({ phrase, icon, fill, color }) => (
        <Pressable
          key={phrase.id}
          onPress={() => onSelect(phrase)}
          style={{
            flex: 1,
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            alignContent: 'center',
            justifyContent: 'center',
            columnGap: spacing.xxs,
            minHeight: 62,
            borderRadius: radii.panel,
            backgroundColor: colors[fill],
          }}
        >
          <Icon icon={icon} color={color} />
          <Text variant="subheading" color={color} maxFontSizeMultiplier={1.5}>
            {getUserWording(phrase).label}
          </Text>
        </Pressable>
      ))}
    </Row>
  );
}
