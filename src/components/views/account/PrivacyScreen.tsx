import { useTranslation } from 'react-i18next';

import camera from '@iconify-icons/fluent-emoji-flat/camera';
import creditCard from '@iconify-icons/fluent-emoji-flat/credit-card';
import identificationCard from '@iconify-icons/fluent-emoji-flat/identification-card';
import microphone from '@iconify-icons/fluent-emoji-flat/microphone';
import openHands from '@iconify-icons/fluent-emoji-flat/open-hands';
import raisedHand from '@iconify-icons/fluent-emoji-flat/raised-hand';
import raisingHands from '@iconify-icons/fluent-emoji-flat/raising-hands';
import roundPushpin from '@iconify-icons/fluent-emoji-flat/round-pushpin';
import stethoscope from '@iconify-icons/fluent-emoji-flat/stethoscope';
import videoCamera from '@iconify-icons/fluent-emoji-flat/video-camera';
import wastebasket from '@iconify-icons/fluent-emoji-flat/wastebasket';
import wrappedGift from '@iconify-icons/fluent-emoji-flat/wrapped-gift';
import wrench from '@iconify-icons/fluent-emoji-flat/wrench';

import { Screen } from '@/src/components/blocks/Screen';

import { TopicList } from './TopicList';

const TOPICS = [
  ['camera', camera],
  ['translation', openHands],
  ['dictation', microphone],
  ['calls', videoCamera],
  ['contributions', raisingHands],
  ['personalSigns', raisedHand],
  ['medicalCard', stethoscope],
  ['location', roundPushpin],
  ['documents', identificationCard],
  ['payments', creditCard],
  ['crashes', wrench],
  ['deletion', wastebasket],
  ['offers', wrappedGift],
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      <TopicList
        topics={TOPICS.map(([name, emoji]) => ({
          emoji,
          title: t(`privacy.${name}.title`),
          message: t(`privacy.${name}.message`),
        }))}
      />
    </Screen>
  );
}
