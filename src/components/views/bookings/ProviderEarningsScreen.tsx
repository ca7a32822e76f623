import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import bank from '@iconify-icons/fluent-emoji-flat/bank';
import coin from '@iconify-icons/fluent-emoji-flat/coin';
import Landmark from 'lucide-react-native/icons/landmark';

import {
  EARNINGS_SUMMARY_QUERY_KEY,
  fetchEarnings,
  fetchEarningsSummary,
  fetchPayouts,
} from '@/src/api/payments';
import { Card } from '@/src/components/atoms/Card';
import { Emoji } from '@/src/components/atoms/Emoji';
import { IconTile } from '@/src/components/atoms/IconTile';
import { ListRow } from '@/src/components/atoms/ListRow';
import { SegmentedControl } from '@/src/components/atoms/SegmentedControl';
import { Skeleton } from '@/src/components/atoms/Skeleton';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { PagedList } from '@/src/components/blocks/PagedList';
import { formatDeduction } from '@/src/components/blocks/PriceBreakdown';
import { PurchaseIcon } from '@/src/components/blocks/PurchaseIcon';
import { Screen } from '@/src/components/blocks/Screen';
import { formatAmount } from '@/src/helpers/money';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useQuery } from '@/src/hooks/useQuery';
import { invalidateQueries } from '@/src/hooks/useRevalidation';
import { formatDate, formatPrice } from '@/src/locale/format';

const TABS = ['entries', 'payouts'] as const;
const SUMMARY_HEIGHT = 170;

function BalanceCard() {
  const { t } = useTranslation();
  const { data: summary, error } = useQuery(
    EARNINGS_SUMMARY_QUERY_KEY,
    fetchEarningsSummary,
  );
  if (!summary) {
    return error === undefined && <Skeleton height={SUMMARY_HEIGHT} />;
  }
  return (
    <Card tint="accentSurface">
      <Row gap="sm">
        <Column grow>
          <Text variant="captionStrong">{t('earnings.unpaid')}</Text>
          <Text variant="title" maxFontSizeMultiplier={1.3}>
            {formatPrice(summary.unpaidAmount)}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t('earnings.paid', { price: formatPrice(summary.paidAmount) })}
          </Text>
        </Column>
        <Emoji emoji={coin} size={64} />
      </Row>
      <Text variant="caption" color="secondaryText">
        {t('earnings.commission', { percent: summary.commissionPercent })}
      </Text>
    </Card>
  );
}

/** A paged list whose pull to refresh also updates the balance. */
function useLedger<Item>(
  ...[key, fetchPage]: Parameters<typeof usePagedQuery<Item>>
) {
  const query = usePagedQuery(key, fetchPage);
  function refresh(): Promise<unknown> {
    invalidateQueries(EARNINGS_SUMMARY_QUERY_KEY);
    return query.refresh();
  }
  return { ...query, refresh };
}

function Amount({ fils }: { fils: number }) {
  return (
    <Text variant="label" color={fils < 0 ? 'danger' : 'success'}>
      {fils < 0 ? formatDeduction(-fils) : formatAmount(fils)}
    </Text>
  );
}

function EarningList({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useLedger('earnings/entries', fetchEarnings)}
      header={header}
      renderItem={(earning) => (
        <ListRow
          leading={<PurchaseIcon kind={earning.kind} />}
          title={earning.title ?? t(`purchase.${earning.kind}`)}
          subtitle={[
            formatDate(earning.createdAt, 'd MMMM y'),
            earning.amount < 0
              ? t('earnings.reversal')
              : t('earnings.detail', {
                  gross: formatAmount(earning.grossAmount),
                  commission: formatAmount(earning.commission),
                }),
          ].join('\n')}
          trailing={<Amount fils={earning.amount} />}
        />
      )}
      empty={
        <EmptyState
          emoji={coin}
          title={t('earnings.empty')}
          message={t('earnings.emptyHint')}
        />
      }
    />
  );
}

function PayoutList({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useLedger('earnings/payouts', fetchPayouts)}
      header={header}
      renderItem={(payout) => (
        <ListRow
          leading={<IconTile icon={Landmark} />}
          title={formatDate(payout.createdAt, 'd MMMM y')}
          subtitle={payout.reference}
          trailing={<Amount fils={payout.amount} />}
        />
      )}
      empty={<EmptyState emoji={bank} title={t('earnings.noPayouts')} />}
    />
  );
}

export function ProviderEarningsScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('entries');
  const List = tab === 'entries' ? EarningList : PayoutList;
  return (
    <Screen title={t('earnings.title')} isScrollable={false}>
      <List
        header={
          <>
            <BalanceCard />
            <SegmentedControl
              label={t('earnings.title')}
              options={TABS.map((value) => ({
                value,
                label: t(`earnings.${value}`),
              }))}
              value={tab}
              onChange={setTab}
            />
          </>
        }
      />
    </Screen>
  );
}
