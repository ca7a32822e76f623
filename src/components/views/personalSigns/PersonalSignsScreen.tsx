import { useTranslation } from 'react-i18next';

import raisedHand from '@iconify-icons/fluent-emoji-flat/raised-hand';
import { useNavigation } from '@react-navigation/native';
import Hand from 'lucide-react-native/icons/hand';
import Plus from 'lucide-react-native/icons/plus';

import { fetchPersonalSigns } from '@/src/api/personalSigns';
import { Button } from '@/src/components/atoms/Button';
import { IconTile } from '@/src/components/atoms/IconTile';
import { ListRow } from '@/src/components/atoms/ListRow';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { PagedList } from '@/src/components/blocks/PagedList';
import { Screen } from '@/src/components/blocks/Screen';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { formatDate } from '@/src/locale/format';

export function PersonalSignsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery('personal-signs', fetchPersonalSigns);
  return (
    <Screen
      title={t('personalSigns.title')}
      isScrollable={false}
      footer={
        <Button
          icon={Plus}
          label={t('personalSigns.add')}
          disabled={query.isReadOnly}
          onPress={() => navigation.navigate('NewPersonalSign')}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={({ id, text, createdAt }) => (
          <ListRow
            title={text}
            subtitle={formatDate(createdAt, 'd MMMM')}
            leading={<IconTile icon={Hand} tone="accent" />}
            onPress={() => navigation.navigate('PersonalSign', { signId: id })}
          />
        )}
        empty={
          <EmptyState
            emoji={raisedHand}
            title={t('personalSigns.emptyTitle')}
            message={t('personalSigns.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
