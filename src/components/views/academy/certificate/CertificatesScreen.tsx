import { useTranslation } from 'react-i18next';

import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';

import { fetchCertificates } from '@/src/api/courses';
import { IconTile } from '@/src/components/atoms/IconTile';
import { ListRow } from '@/src/components/atoms/ListRow';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { PagedList } from '@/src/components/blocks/PagedList';
import { Screen } from '@/src/components/blocks/Screen';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { formatDate } from '@/src/locale/format';

export function CertificatesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const certificates = usePagedQuery('academy/certificates', fetchCertificates);
  return (
    <Screen title={t('certificates.title')} isScrollable={false}>
      <PagedList
        query={certificates}
        renderItem={({ id, courseTitle, createdAt }) => (
          <ListRow
            title={courseTitle}
            subtitle={formatDate(createdAt, 'd MMMM yyyy')}
            leading={<IconTile icon={Award} tone="accent" />}
            onPress={() =>
              navigation.navigate('Certificate', { certificateId: id })
            }
          />
        )}
        empty={
          <EmptyState
            emoji={trophy}
            title={t('certificates.emptyTitle')}
            message={t('certificates.emptyMessage')}
            action={{
              label: t('academy.browse'),
              onPress: () => navigation.goBack(),
            }}
          />
        }
      />
    </Screen>
  );
}
