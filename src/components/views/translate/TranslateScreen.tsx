import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Camera from 'lucide-react-native/icons/camera';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';

import type { TranslationMode } from '@/src/api/translation';
import { Button } from '@/src/components/atoms/Button';
import { IconButton } from '@/src/components/atoms/IconButton';
import { SegmentedControl } from '@/src/components/atoms/SegmentedControl';
import { Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { Toggle } from '@/src/components/atoms/Toggle';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { Screen } from '@/src/components/blocks/Screen';
import { SignCapture } from '@/src/components/blocks/SignCapture';
import { SpeechFeedback } from '@/src/components/blocks/SpeechFeedback';
import { isUncertain } from '@/src/helpers/transcript';
import { useAction } from '@/src/hooks/useAction';
import { useSignCapture } from '@/src/hooks/useSignCapture';
import { useSpeech } from '@/src/hooks/useSpeech';
import { getLanguage } from '@/src/locale/i18n';
import { showToast } from '@/src/store/toastStore';
import {
  setIsAutoSpeaking,
  useTranslateSettingsStore,
} from '@/src/store/translateSettingsStore';
import { sizes } from '@/src/theme';

import { TranscriptCard } from './TranscriptCard';
import { useTranscript } from './useTranscript';

// The screen widths, at the normal text size, that fit the header and the actions on one row each.
const MIN_HEADER_WIDTHS = { ar: 320, en: 380 };
const MIN_ACTION_ROW_WIDTH = 280;

export function TranslateScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const [mode, setMode] = useState<TranslationMode>('words');
  const { isAutoSpeaking } = useTranslateSettingsStore();
  const speech = useSpeech();

  function announceWord(text: string, isCertain: boolean): void {
    if (isAutoSpeaking && mode === 'words' && isCertain) {
      speech.speak(text, { shouldQueue: true });
    } else if (speech.status === 'finished') {
      // "Spoken" would otherwise seem to cover the new word too.
      speech.stop();
    }
  }

  const transcript = useTranscript(({ text }) => announceWord(text, true));
  const capture = useSignCapture({
    mode,
    hasIdlePreview: true,
    onSegment(segment) {
      transcript.addSegment(segment);
      // A phone without a vibration motor rejects; the word is on the screen anyway.
      selectionAsync().catch(() => {});
      announceWord(segment.text, !isUncertain(segment));
    },
  });
  const saving = useAction(async () => {
    await transcript.save();
    showToast(t('translate.saved'));
  });
  const hasText = transcript.segments.length > 0;
  const isSpeaking = speech.status === 'speaking';
  const isModeInHeader = width / fontScale >= MIN_HEADER_WIDTHS[getLanguage()];
  const isTextLarge = width / fontScale < MIN_ACTION_ROW_WIDTH;
  const idlePlaceholderKey = capture.canStart
    ? 'translate.emptyIdle'
    : 'translate.emptyBlocked';
  // At a large text size the badge would cover the hands, so it leaves the picture.
  const speechFeedback = hasText && <SpeechFeedback speech={speech} />;
  const modeControl = (
    <SegmentedControl
      label={t('translate.mode')}
      value={mode}
      onChange={setMode}
      options={[
        { value: 'words', label: t('translate.words') },
        { value: 'letters', label: t('translate.letters') },
      ]}
    />
  );

  return (
    <Screen
      title={t('translate.title')}
      headerActions={
        <>
          {isModeInHeader && modeControl}
          <IconButton
            icon={BookOpen}
            label={t('translate.dictionary')}
            onPress={() => navigation.navigate('Dictionary')}
          />
        </>
      }
      footer={
        <>
          {isTextLarge && speechFeedback}
          <ErrorNotice error={saving.error} />
          <Row gap="xs" wrap={isTextLarge}>
            <Button
              label={t(
                capture.isRunning ? 'translate.stop' : 'translate.start',
              )}
              icon={capture.isRunning ? Square : Camera}
              disabled={!capture.isRunning && !capture.canStart}
              onPress={capture.isRunning ? capture.stop : capture.start}
              grow
              style={isTextLarge ? { minWidth: '100%' } : { flex: 1.3 }}
            />
            <Button
              label={t(
                isSpeaking ? 'translate.stopSpeaking' : 'translate.speak',
              )}
              icon={isSpeaking ? VolumeX : Volume2}
              variant="outline"
              disabled={!hasText && !isSpeaking}
              onPress={() =>
                isSpeaking ? speech.stop() : speech.speak(transcript.text)
              }
              grow
            />
            <IconButton
              icon={Bookmark}
              label={t(transcript.isSaved ? 'common.saved' : 'common.save')}
              variant="outline"
              size={sizes.button}
              isFilled={transcript.isSaved}
              isLoading={saving.isPending}
              disabled={!hasText}
              onPress={() => saving.run()}
            />
          </Row>
        </>
      }
    >
      {!isModeInHeader && modeControl}
      <SignCapture capture={capture} footer={!isTextLarge && speechFeedback} />
      <TranscriptCard
        transcript={transcript}
        placeholder={t(
          capture.isRunning ? 'translate.emptyStreaming' : idlePlaceholderKey,
        )}
      >
        {mode === 'words' ? (
          <Toggle
            kind="switch"
            label={t('translate.autoSpeak')}
            value={isAutoSpeaking}
            onChange={setIsAutoSpeaking}
          />
        ) : (
          <Text variant="caption" color="secondaryText">
            {t('translate.lettersHint')}
          </Text>
        )}
      </TranscriptCard>
    </Screen>
  );
}
