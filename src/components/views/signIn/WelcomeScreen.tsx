import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';

import { Button } from '@/src/components/atoms/Button';
import { Gradient } from '@/src/components/atoms/Gradient';
import { Logo } from '@/src/components/atoms/Logo';
import { Notice } from '@/src/components/atoms/Notice';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { LanguageSwitch } from '@/src/components/blocks/LanguageSwitch';
import { Screen } from '@/src/components/blocks/Screen';
import { useSessionStore } from '@/src/store/sessionStore';
import { createStyles, radii, spacing } from '@/src/theme';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasExpiredSession = useSessionStore((state) => state.userId !== null);

  return (
    <Screen
      footer={
        <Button
          label={t('welcome.signIn')}
          icon={LogIn}
          onPress={() => navigation.navigate('SignIn')}
        />
      }
    >
      <Row justify="space-between" gap="sm" wrap>
        <Text role="heading" variant="title" color="brand">
          {t('common.appName')}
        </Text>
        <LanguageSwitch />
      </Row>
      {hasExpiredSession && <Notice message={t('errors.unauthorized')} />}
      <Column gap="md" align="center" justify="center" style={styles.hero}>
        <Gradient from="heroStart" to="heroEnd" />
        <Column style={styles.halo}>
          <Logo size={104} color="onDark" />
        </Column>
        <Column>
          <Text variant="title" color="onDark" align="center">
            {t('welcome.title')}
          </Text>
          <Text color="onDark" align="center">
            {t('welcome.subtitle')}
          </Text>
        </Column>
      </Column>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: {
    flexGrow: 1,
    padding: spacing.lg,
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: colors.heroStart,
  },
  halo: {
    padding: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.heroHighlight,
  },
}));
