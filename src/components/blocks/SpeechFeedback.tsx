import { useTranslation } from 'react-i18next';
import { Modal, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import VolumeX from 'lucide-react-native/icons/volume-x';

import { Badge } from '@/src/components/atoms/Badge';
import { Button } from '@/src/components/atoms/Button';
import { Notice } from '@/src/components/atoms/Notice';
import { Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import type { Speech } from '@/src/hooks/useSpeech';
import { createStyles, spacing } from '@/src/theme';

const FAILURE_BADGE = {
  labelKey: 'speech.failed',
  tone: 'danger',
  icon: VolumeX,
} as const;

const BADGES = {
  speaking: { labelKey: 'speech.speaking', tone: 'brand', icon: AudioLines },
  finished: { labelKey: 'speech.finished', tone: 'success', icon: CircleCheck },
  failed: FAILURE_BADGE,
  noVoice: FAILURE_BADGE,
} as const;

/** Shows whether speech is running, finished or failed, and the text itself when no voice can say it. */
export function SpeechFeedback({ speech }: { speech: Speech }) {
  const { t } = useTranslation();
  if (speech.status === 'idle') {
    return null;
  }
  const { labelKey, tone, icon } = BADGES[speech.status];
  return (
    <Row role="status" aria-live="polite" style={{ flexShrink: 1 }}>
      <Badge label={t(labelKey)} tone={tone} icon={icon} />
      {speech.status === 'noVoice' && <FullScreenText speech={speech} />}
    </Row>
  );
}

function FullScreenText({ speech }: { speech: Speech }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const title = t(`speech.noVoice.${speech.language}`);
  const hint = t(
    Platform.OS === 'ios' ? 'speech.installIos' : 'speech.installAndroid',
  );
  return (
    <Modal
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={speech.stop}
    >
      <View
        style={[
          styles.page,
          {
            paddingTop: insets.top + spacing.md,
            paddingBottom: insets.bottom + spacing.md,
          },
        ]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Text variant="display" align="center" style={styles.text}>
            {speech.text}
          </Text>
        </ScrollView>
        <Notice icon={VolumeX} message={`${title}\n${hint}`} />
        <Button label={t('common.close')} onPress={speech.stop} />
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, direction }) => ({
  page: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    direction,
    backgroundColor: colors.page,
  },
  content: { flexGrow: 1, justifyContent: 'center' },
  text: { fontSize: 48, lineHeight: 76 },
}));
