import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import VolumeX from 'lucide-react-native/icons/volume-x';

import { Badge } from '@/src/components/atoms/Badge';
import { Notice } from '@/src/components/atoms/Notice';
import { Row } from '@/src/components/atoms/Stack';
import type { Speech } from '@/src/hooks/useSpeech';

import { FullScreenText } from './FullScreenText';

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
      {speech.status === 'noVoice' && <UnspokenText speech={speech} />}
    </Row>
  );
}

function UnspokenText({ speech }: { speech: Speech }) {
  const { t } = useTranslation();
  const problem = t(`speech.noVoice.${speech.language}`);
  const hint = t(
    Platform.OS === 'ios' ? 'speech.installIos' : 'speech.installAndroid',
  );
  return (
    <FullScreenText
      text={speech.text}
      footer={<Notice icon={VolumeX} message={`${problem}\n${hint}`} />}
      onClose={speech.stop}
    />
  );
}
