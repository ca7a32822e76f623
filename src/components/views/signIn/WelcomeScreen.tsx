import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LogIn from 'lucide-react-native/icons/log-in';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Siren from 'lucide-react-native/icons/siren';

import { Button } from '@/src/components/atoms/Button';
import { Gradient } from '@/src/components/atoms/Gradient';
import { Logo } from '@/src/components/atoms/Logo';
import { Notice } from '@/src/components/atoms/Notice';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { ButtonRow } from '@/src/components/blocks/ButtonRow';
import { LanguageSwitch } from '@/src/components/blocks/LanguageSwitch';
import { Screen } from '@/src/components/blocks/Screen';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';
import { usePoliceSmsNumber } from '@/src/hooks/usePoliceSmsNumber';
import { useSessionStore } from '@/src/store/sessionStore';
import { createStyles, radii, spacing } from '@/src/theme';

const MIN_FULL_HERO_HEIGHT = 720;
// The hero must fit above the buttons, whose text scales in full.
const MAX_TITLE_FONT_SCALE = 1.3;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasExpiredSession = useSessionStore((state) => state.userId !== null);
  const isTextLarge = useIsTextLarge();
  const isCompact = useWindowDimensions().height < MIN_FULL_HERO_HEIGHT;
  // Caches the number while there is a connection, ahead of an emergency without one.
  usePoliceSmsNumber();

  return (
    <Screen
      footer={
        <>
          <Text
            variant="caption"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={1.5}
          >
            {t('welcome.withoutAccount')}
          </Text>
          <Button
            label={t('home.emergency')}
            icon={Siren}
            variant="emergency"
            onPress={() => navigation.navigate('Emergency')}
            style={styles.emergencyButton}
          />
          <ButtonRow>
            <Button
              label={t('home.boards')}
              icon={LayoutGrid}
              variant="outline"
              grow
              onPress={() => navigation.navigate('GuestBoards')}
            />
            <Button
              label={t('home.conversation')}
              icon={MessagesSquare}
              variant="outline"
              grow
              onPress={() => navigation.navigate('Conversation')}
            />
          </ButtonRow>
          <View style={styles.divider} />
          <Button
            label={t('welcome.signIn')}
            icon={LogIn}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      <Row justify="space-between" gap="sm" wrap>
        <Text
          role="heading"
          variant="title"
          color="brand"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {t('common.appName')}
        </Text>
        <LanguageSwitch />
      </Row>
      {hasExpiredSession && <Notice message={t('errors.unauthorized')} />}
      <Column gap="md" align="center" justify="center" style={styles.hero}>
        <Gradient from="heroStart" to="heroEnd" />
        {!isTextLarge && (
          <Column style={styles.halo}>
            <Logo size={isCompact ? 48 : 104} color="onDark" />
          </Column>
        )}
        <Column>
          <Text
            variant="title"
            color="onDark"
            align="center"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {t('welcome.title')}
          </Text>
          <Text color="onDark" align="center" maxFontSizeMultiplier={1.5}>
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
  emergencyButton: { minHeight: 64 },
  divider: {
    height: 1,
    marginVertical: spacing.xxs,
    backgroundColor: colors.border,
  },
  halo: {
    padding: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.heroHighlight,
  },
}));
