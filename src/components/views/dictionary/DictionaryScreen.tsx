import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';

import { IconButton } from '@/src/components/atoms/IconButton';
import { Screen } from '@/src/components/blocks/Screen';
import { SignSearchField } from '@/src/components/blocks/SignSearch';

import { CategoryGrid } from './CategoryGrid';
import { SignList } from './SignList';

export function DictionaryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  return (
    <Screen
      title={t('dictionary.title')}
      isScrollable={false}
      headerActions={
        <IconButton
          icon={UserRound}
          label={t('personalSigns.title')}
          onPress={() => navigation.navigate('PersonalSigns')}
        />
      }
    >
      <SignSearchField value={search} onChangeText={setSearch} />
      {search.trim() ? <SignList search={search} /> : <CategoryGrid />}
    </Screen>
  );
}
