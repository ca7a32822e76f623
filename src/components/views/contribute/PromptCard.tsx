import { useTranslation } from 'react-i18next';

import Video from 'lucide-react-native/icons/video';

import type { SignSummary } from '@/src/api/signs';
import { Badge } from '@/src/components/atoms/Badge';
import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { Emoji } from '@/src/components/atoms/Emoji';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { ButtonRow } from '@/src/components/blocks/ButtonRow';
import { CATEGORY_EMOJIS } from '@/src/components/blocks/SignRow';
import { getSignTexts } from '@/src/locale/signText';
import { createStyles, radii, spacing } from '@/src/theme';

interface PromptCardProps {
  sign: SignSummary;
  isRecordDisabled: boolean;
  onRecord: () => void;
  onSkip: () => void;
}

export function PromptCard({
  sign,
  isRecordDisabled,
  onRecord,
  onSkip,
}: PromptCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, subtitle } = getSignTexts(sign);
  return (
    <Card tint="brandSurface" gap="md" style={styles.card}>
      <Row gap="sm">
        <Column grow gap="xxs" align="flex-start" aria-live="polite">
          <Badge
            tone="brand"
            label={
              sign.isKnown
                ? t('contribute.examples', { count: sign.exampleCount })
                : t('contribute.unknown')
            }
          />
          <Text color="secondaryText">{t('contribute.prompt')}</Text>
          <Column>
            <Text variant="display">{title}</Text>
            <Text color="secondaryText">{subtitle}</Text>
          </Column>
        </Column>
        <Column style={styles.halo}>
          <Emoji emoji={CATEGORY_EMOJIS[sign.category]} size={56} />
        </Column>
      </Row>
      <ButtonRow>
        <Button
          grow
          icon={Video}
          label={t('contribute.record')}
          disabled={isRecordDisabled}
          onPress={onRecord}
          style={{ flex: 2 }}
        />
        <Button
          grow
          variant="outline"
          label={t('contribute.skip')}
          onPress={onSkip}
        />
      </ButtonRow>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: radii.hero, borderColor: colors.brandTint },
  halo: {
    padding: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.brandTint,
  },
}));
