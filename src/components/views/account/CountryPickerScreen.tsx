import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import globeWithMeridians from '@iconify-icons/fluent-emoji-flat/globe-with-meridians';
import { StackActions, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';

import { Badge } from '@/src/components/atoms/Badge';
import { Card } from '@/src/components/atoms/Card';
import { Icon } from '@/src/components/atoms/Icon';
import { Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { TextField } from '@/src/components/atoms/TextField';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { Screen } from '@/src/components/blocks/Screen';
import { useRouteParams } from '@/src/hooks/useRouteParams';
import { getLanguage } from '@/src/locale/i18n';
import { sizes, spacing } from '@/src/theme';

import { getCountryName, listCountryCodes, matchesCountry } from './countries';

export function CountryPickerScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selectedCode } = useRouteParams<'CountryPicker'>();
  const language = getLanguage();
  const [searchText, setSearchText] = useState('');
  const allCodes = useMemo(() => listCountryCodes(language), [language]);

  function renderCountry(countryCode: string) {
    const isSelected = countryCode === selectedCode;
    return (
      <View style={{ paddingBottom: spacing.xs }}>
        <Card
          role="radio"
          aria-checked={isSelected}
          padding="sm"
          isSelected={isSelected}
          onPress={() =>
            navigation.dispatch(
              StackActions.popTo('EditProfile', { countryCode }),
            )
          }
        >
          <Row gap="sm">
            <Row aria-hidden style={{ minWidth: sizes.touchTarget }}>
              <Badge tone="brand" label={countryCode} />
            </Row>
            <Text variant="bodyStrong" style={{ flex: 1 }}>
              {getCountryName(countryCode, language)}
            </Text>
            {isSelected && <Icon icon={Check} color="brand" />}
          </Row>
        </Card>
      </View>
    );
  }

  return (
    <Screen title={t('profile.country')} isScrollable={false}>
      <TextField
        label={t('countryPicker.search')}
        placeholder={t('countryPicker.search')}
        isLabelHidden
        icon={Search}
        autoCorrect={false}
        returnKeyType="search"
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlashList
        data={allCodes.filter((code) => matchesCountry(code, searchText))}
        keyExtractor={(code) => code}
        renderItem={({ item }) => renderCountry(item)}
        ListEmptyComponent={
          <EmptyState
            emoji={globeWithMeridians}
            title={t('countryPicker.emptyTitle')}
            message={t('countryPicker.emptyMessage')}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </Screen>
  );
}
