import { useTranslation } from 'react-i18next';

import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';

import {
  MAX_TAKE_COUNT,
  MIN_TAKE_COUNT,
  type Take,
} from '@/src/api/personalSigns';
import { Icon } from '@/src/components/atoms/Icon';
import { IconButton } from '@/src/components/atoms/IconButton';
import { Pressable } from '@/src/components/atoms/Pressable';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { FigureThumbnail } from '@/src/components/blocks/signFigure/FigureThumbnail';
import { createStyles, radii } from '@/src/theme';

interface TakeSlotsProps {
  takes: Take[];
  onRecord: () => void;
  onRemove: (take: Take) => void;
}

/** A square for each take: its still figure, or a place to record it. */
export function TakeSlots({ takes, onRecord, onRemove }: TakeSlotsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xs" align="flex-start">
      {Array.from({ length: MAX_TAKE_COUNT }, (_, index) => {
        const take = takes[index];
        const label = t('personalSigns.take', { number: index + 1 });
        return (
          <Column key={index} grow gap="xxs" align="center">
            {take?.keyframes ? (
              <FigureThumbnail keyframes={take.keyframes} width="100%" />
            ) : (
              <Pressable
                aria-label={label}
                disabled={index > takes.length}
                onPress={onRecord}
                style={styles.slot}
              >
                <Icon icon={Video} size={28} color="brand" />
              </Pressable>
            )}
            <Text variant="caption" color="secondaryText" align="center">
              {index < MIN_TAKE_COUNT || take
                ? label
                : t('personalSigns.optional')}
            </Text>
            {take && (
              <IconButton
                icon={X}
                label={t('personalSigns.removeTake', { number: index + 1 })}
                onPress={() => onRemove(take)}
              />
            )}
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slot: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    backgroundColor: colors.brandSurface,
  },
}));
