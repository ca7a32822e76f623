import { useTranslation } from 'react-i18next';

import { Screen } from '@/src/components/blocks/Screen';
import { useRouteParams } from '@/src/hooks/useRouteParams';

import { SignList } from './SignList';

export function DictionaryCategoryScreen() {
  const { t } = useTranslation();
  const { category } = useRouteParams<'DictionaryCategory'>();
  return (
    <Screen title={t(`signCategory.${category}`)} isScrollable={false}>
      <SignList category={category} />
    </Screen>
  );
}
