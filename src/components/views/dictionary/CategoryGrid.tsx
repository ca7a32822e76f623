import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { fetchSignCategories } from '@/src/api/signs';
import { Card } from '@/src/components/atoms/Card';
import { Emoji } from '@/src/components/atoms/Emoji';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { QueryState } from '@/src/components/blocks/QueryState';
import { CATEGORY_EMOJIS } from '@/src/components/blocks/SignRow';
import { useQuery } from '@/src/hooks/useQuery';
import { radii, spacing, useTheme } from '@/src/theme';

const MIN_TILE_WIDTH = 104;

export function CategoryGrid() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const query = useQuery('signs/categories', fetchSignCategories);
  const { width, fontScale } = useWindowDimensions();
  // Each tile is followed by one gap, except the last of a row.
  const rowWidth = width - 2 * spacing.md + spacing.xs;
  const columnCount = Math.max(
    1,
    Math.floor(rowWidth / (MIN_TILE_WIDTH * fontScale + spacing.xs)),
  );
  const tileStyle = {
    width: Math.floor(rowWidth / columnCount) - spacing.xs,
    alignItems: 'center',
    borderColor: colors.brandTint,
    borderRadius: radii.card,
  } as const;

  return (
    <QueryState query={query}>
      {({ items }) => (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
        >
          <Row gap="xs" align="stretch" wrap>
            {items.map(({ category, signCount }) => (
              <Card
                key={category}
                tint="brandSurface"
                padding="sm"
                style={tileStyle}
                onPress={() =>
                  navigation.navigate('DictionaryCategory', { category })
                }
              >
                <Emoji emoji={CATEGORY_EMOJIS[category]} size={48} />
                <Column>
                  <Text variant="bodyStrong" align="center">
                    {t(`signCategory.${category}`)}
                  </Text>
                  <Text variant="caption" color="secondaryText" align="center">
                    {t('dictionary.signCount', { count: signCount })}
                  </Text>
                </Column>
              </Card>
            ))}
          </Row>
        </ScrollView>
      )}
    </QueryState>
  );
}
