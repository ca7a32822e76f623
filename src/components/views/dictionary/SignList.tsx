import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';

import type { SignFilter } from '@/src/api/signs';
import { PagedList } from '@/src/components/blocks/PagedList';
import { SignRow } from '@/src/components/blocks/SignRow';
import { NoSignFound } from '@/src/components/blocks/SignSearch';
import { useSigns } from '@/src/hooks/useSigns';

export function SignList(filter: SignFilter) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      query={useSigns(filter)}
      renderItem={(sign) => (
        <SignRow
          sign={sign}
          onPress={() =>
            navigation.navigate('DictionarySign', { signId: sign.id })
          }
        />
      )}
      empty={
        <NoSignFound
          action={{
            label: t('signSearch.teach'),
            onPress: () =>
              navigation.navigate('Contribute', undefined, { pop: true }),
          }}
        />
      }
    />
  );
}
