import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import pointingDown from '@iconify-icons/fluent-emoji-flat/backhand-index-pointing-down';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Volume2 from 'lucide-react-native/icons/volume-2';

import { Emoji } from '@/src/components/atoms/Emoji';
import { IconButton } from '@/src/components/atoms/IconButton';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { FullScreenText } from '@/src/components/blocks/FullScreenText';
import { SpeechFeedback } from '@/src/components/blocks/SpeechFeedback';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import type { Speech } from '@/src/hooks/useSpeech';
import { useWording } from '@/src/hooks/useWording';
import { type Phrase, getWording } from '@/src/locale/phrases';
import { SYMBOLS } from '@/src/locale/phrases/symbols';
import { queuePhraseSave } from '@/src/store/phrasesStore';
import { usePreferencesStore } from '@/src/store/preferencesStore';
import { useIsSignedIn } from '@/src/store/sessionStore';
import { showToast } from '@/src/store/toastStore';
import { createStyles, radii, sizes, spacing } from '@/src/theme';

const MAX_TITLE_LENGTH = 13;
const MAX_FONT_SCALE = 1.5;
const TEXT_HEIGHT = 60;

interface PhrasePanelProps {
  phrase: Phrase | undefined;
  speech: Speech;
  onSpeak: (phrase: Phrase) => void;
}

/** Shows the tapped phrase. Its height is constant, so that a tap never moves the tiles. */
export function PhrasePanel({ phrase, speech, onSpeak }: PhrasePanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const { partnerLanguage, getPartnerWording, getUserWording } = useWording();
  const isFeminine = usePreferencesStore(
    (state) => state.grammaticalGender === 'feminine',
  );
  const [isFullScreen, setIsFullScreen] = useState(false);
  const textHeight =
    TEXT_HEIGHT * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const panelStyle = [
    styles.panel,
    { minHeight: textHeight + sizes.touchTarget + spacing.xxs + spacing.sm },
  ];

  if (!phrase) {
    return (
      <Row gap="md" justify="center" style={panelStyle}>
        <Emoji emoji={pointingDown} size={44} />
        <Text variant="subheading" maxFontSizeMultiplier={1.4}>
          {t('boards.hint')}
        </Text>
      </Row>
    );
  }

  const { text } = getPartnerWording(phrase);
  const isShort = text.length <= MAX_TITLE_LENGTH;
  const otherLanguage = partnerLanguage === 'ar' ? 'en' : 'ar';

  function savePhrase(savedPhrase: Phrase): void {
    queuePhraseSave(savedPhrase.id, getUserWording(savedPhrase).text);
    showToast(t(isOnline ? 'boards.saved' : 'boards.savedOffline'));
  }

  return (
    <Column style={panelStyle}>
      <Row gap="xs" style={{ height: textHeight }}>
        <Text
          testID="shown-phrase"
          variant={isShort ? 'title' : 'subheading'}
          numberOfLines={isShort ? 1 : 2}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={{ flex: 1 }}
        >
          {text}
        </Text>
        <IconButton
          icon={Volume2}
          label={t('boards.speakAgain')}
          variant="brand"
          onPress={() => onSpeak(phrase)}
          style={{ borderRadius: radii.card }}
        />
      </Row>
      <Row gap="xs">
        <Column grow>
          <SpeechFeedback speech={speech} />
        </Column>
        {isSignedIn && (
          <IconButton
            icon={Bookmark}
            label={t('boards.save')}
            onPress={() => savePhrase(phrase)}
            style={styles.action}
          />
        )}
        <IconButton
          icon={Maximize2}
          label={t('boards.fullScreen')}
          onPress={() => setIsFullScreen(true)}
          style={styles.action}
        />
      </Row>
      {isFullScreen && (
        <FullScreenText
          text={text}
          translation={getWording(phrase, otherLanguage, isFeminine).text}
          emoji={SYMBOLS[phrase.symbol]}
          onClose={() => setIsFullScreen(false)}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: colors.accentSurface,
  },
  action: { backgroundColor: colors.page },
}));
