import { useTranslation } from 'react-i18next';

import moneyBag from '@iconify-icons/fluent-emoji-flat/money-bag';
import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';

import {
  type CourseEarning,
  fetchCourseEarnings,
} from '@/src/api/teacherCourses';
import { Card } from '@/src/components/atoms/Card';
import { IconTile } from '@/src/components/atoms/IconTile';
import { ListRow } from '@/src/components/atoms/ListRow';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { PagedList } from '@/src/components/blocks/PagedList';
import {
  AmountRow,
  formatDeduction,
} from '@/src/components/blocks/PriceBreakdown';
import { Screen } from '@/src/components/blocks/Screen';
import { formatAmount } from '@/src/helpers/money';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { formatPrice } from '@/src/locale/format';

import { TopicTile } from '../shared/TopicTile';

function EarningCard({ earning }: { earning: CourseEarning }) {
  const { t } = useTranslation();
  const { course, grossAmount, amount } = earning;
  return (
    <Card padding="sm" gap="sm">
      <Row gap="sm">
        <TopicTile topic={course.topic} />
        <Column grow>
          <Text variant="label">{course.title}</Text>
          <Text variant="caption" color="secondaryText">
            {t('courseEarnings.counts', {
              learnerCount: earning.learnerCount,
              certificateCount: earning.certificateCount,
            })}
          </Text>
        </Column>
      </Row>
      <Card tint="inset" padding="sm" gap="xxs">
        <AmountRow
          label={t('courseEarnings.sales')}
          value={formatAmount(grossAmount)}
        />
        <AmountRow
          label={t('courseEarnings.commission')}
          value={
            grossAmount > amount
              ? formatDeduction(grossAmount - amount)
              : formatAmount(0)
          }
        />
        <AmountRow
          variant="label"
          label={t('courseEarnings.earned')}
          value={formatPrice(amount)}
        />
      </Card>
    </Card>
  );
}

export function CourseEarningsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const earnings = usePagedQuery('academy/earnings', fetchCourseEarnings);
  return (
    <Screen title={t('courseEarnings.title')} isScrollable={false}>
      <PagedList
        query={earnings}
        header={
          <ListRow
            title={t('courseEarnings.balance')}
            subtitle={t('courseEarnings.balanceHint')}
            leading={<IconTile icon={Wallet} tone="success" />}
            onPress={() => navigation.navigate('ProviderEarnings')}
          />
        }
        renderItem={(earning) => <EarningCard earning={earning} />}
        empty={
          <EmptyState
            emoji={moneyBag}
            title={t('courseEarnings.empty')}
            action={{
              label: t('teacherCourses.create'),
              onPress: () => navigation.navigate('CourseForm', {}),
            }}
          />
        }
      />
    </Screen>
  );
}
