import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { type Campaign, fetchCurrentCampaign } from '@/src/api/contributions';
import { Card } from '@/src/components/atoms/Card';
import { ProgressBar } from '@/src/components/atoms/ProgressBar';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { getCountdown } from '@/src/helpers/campaign';
import { useQuery } from '@/src/hooks/useQuery';
import { invalidateQueries } from '@/src/hooks/useRevalidation';
import { useServerTime } from '@/src/hooks/useServerTime';
import { useSocketEvent } from '@/src/hooks/useSocketEvent';
import { getLanguage } from '@/src/locale/i18n';
import { createStyles, spacing } from '@/src/theme';

const QUERY_KEY = 'campaigns/current';
const MIN_HEADING_WIDTH = 110;

interface CampaignBannerProps {
  onPress?: () => void;
}

/** The running or next campaign, counted down by the server's clock. Empty without one. */
export function CampaignBanner({ onPress }: CampaignBannerProps) {
  const { data, refresh } = useQuery(QUERY_KEY, fetchCurrentCampaign);
  useSocketEvent('campaign:update', refresh);
  useSocketEvent('contribution:update', refresh);
  return data?.campaign ? (
    <CampaignCard campaign={data.campaign} onPress={onPress} />
  ) : null;
}

function formatCount(count: number): string {
  return count.toLocaleString('en');
}

function CampaignCard({
  campaign,
  onPress,
}: CampaignBannerProps & { campaign: Campaign }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const countdown = getCountdown(campaign, useServerTime());
  const hasEnded = countdown === undefined;

  useEffect(() => {
    if (hasEnded) {
      invalidateQueries(QUERY_KEY);
    }
  }, [hasEnded]);

  if (!countdown) {
    return null;
  }
  const progressText = t('campaign.progress', {
    current: formatCount(campaign.currentCount),
    target: formatCount(campaign.targetCount),
    count: campaign.targetCount,
  });
  return (
    <Card tint="accentSurface" onPress={onPress}>
      <Row gap="xs" wrap>
        <Column
          style={[styles.heading, { flexBasis: MIN_HEADING_WIDTH * fontScale }]}
        >
          <Text variant="label">
            {getLanguage() === 'ar' ? campaign.titleAr : campaign.titleEn}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t(`campaign.${countdown.phase}`)}
          </Text>
        </Column>
        <Row gap="xs" wrap style={{ flexGrow: 1, flexShrink: 1 }}>
          {countdown.parts.map(({ unit, count }) => (
            <Column key={unit} align="center" style={styles.part}>
              <Text variant="subheading" color="accent">
                {count}
              </Text>
              <Text variant="tab" color="secondaryText">
                {t(`campaign.${unit}`, { count })}
              </Text>
            </Column>
          ))}
        </Row>
      </Row>
      <Column gap="xxs" style={{ paddingTop: spacing.xxs }}>
        <ProgressBar
          label={progressText}
          progress={campaign.currentCount / campaign.targetCount}
          trackColor="card"
        />
        <Text variant="caption" color="secondaryText">
          {progressText}
        </Text>
      </Column>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Takes the free width of a shared line; on its own line the countdown fills it.
  heading: { flexGrow: 100, flexShrink: 1 },
  part: {
    flexGrow: 1,
    minWidth: 52,
    paddingHorizontal: spacing.xxs,
    paddingBottom: spacing.xxs,
    borderRadius: spacing.sm,
    backgroundColor: colors.card,
  },
}));
