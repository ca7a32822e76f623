import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import openHands from '@iconify-icons/fluent-emoji-flat/open-hands';
import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';

import { Button } from '@/src/components/atoms/Button';
import { Emoji } from '@/src/components/atoms/Emoji';
import { Gradient } from '@/src/components/atoms/Gradient';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { createStyles, radii, spacing } from '@/src/theme';

export function TranslateHero() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();

  return (
    <Row gap="xs" style={styles.hero}>
      <Gradient from="heroStart" to="heroEnd" />
      <Column grow gap="sm" align="flex-start">
        <Column>
          <Text variant="heading" color="onDark" maxFontSizeMultiplier={1.3}>
            {t('home.heroTitle')}
          </Text>
          <Text variant="caption" color="onDark">
            {t('home.heroMessage')}
          </Text>
        </Column>
        <Button
          isCompact
          label={t('home.heroAction')}
          icon={Camera}
          onPress={() => navigation.navigate('Tabs', { screen: 'Translate' })}
        />
      </Column>
      <Column style={styles.halo}>
        <Emoji emoji={openHands} size={width / fontScale < 360 ? 40 : 72} />
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: {
    padding: spacing.md + spacing.xxs,
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: colors.heroStart,
  },
  halo: {
    padding: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.heroHighlight,
  },
}));
