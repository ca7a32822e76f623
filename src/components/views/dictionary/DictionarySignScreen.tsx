import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';

import { Badge } from '@/src/components/atoms/Badge';
import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { QueryState } from '@/src/components/blocks/QueryState';
import { Screen } from '@/src/components/blocks/Screen';
import { SignVariants } from '@/src/components/blocks/SignFigure';
import { useRouteParams } from '@/src/hooks/useRouteParams';
import { useSign } from '@/src/hooks/useSigns';
import { getSignTexts } from '@/src/locale/signText';

export function DictionarySignScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signId } = useRouteParams<'DictionarySign'>();
  const query = useSign(signId);
  return (
    <Screen
      title={t('dictionary.title')}
      footer={
        query.data?.acceptsContributions && (
          <Button
            variant="outline"
            icon={Video}
            label={t('dictionary.contribute')}
            disabled={query.isReadOnly}
            onPress={() =>
              navigation.navigate('ContributionRecorder', { signId })
            }
          />
        )
      }
    >
      <QueryState query={query}>
        {(sign) => (
          <>
            <Card tint="accentSurface">
              <Row gap="xs" justify="space-between" wrap>
                <Column style={{ flexShrink: 1 }}>
                  <Text role="heading" variant="title">
                    {getSignTexts(sign).title}
                  </Text>
                  <Text color="secondaryText">
                    {getSignTexts(sign).subtitle}
                  </Text>
                </Column>
                <Badge
                  tone="brand"
                  label={t(`signCategory.${sign.category}`)}
                />
              </Row>
            </Card>
            <SignVariants key={sign.id} sign={sign} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
