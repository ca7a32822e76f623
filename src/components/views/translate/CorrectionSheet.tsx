import { useTranslation } from 'react-i18next';

import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';

import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { Chip } from '@/src/components/atoms/Chip';
import { Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { Sheet } from '@/src/components/blocks/Sheet';
import { groupIntoWords, isUncertain } from '@/src/helpers/transcript';

import {
  type Transcript,
  type TranscriptSegment,
  listChoices,
} from './useTranscript';

interface CorrectionSheetProps {
  transcript: Transcript;
  segment: TranscriptSegment;
  onSelect: (segment: TranscriptSegment) => void;
  onClose: () => void;
}

/** Replaces a segment with one of its alternatives, or deletes it. */
export function CorrectionSheet({
  transcript,
  segment,
  onSelect,
  onClose,
}: CorrectionSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const letters =
    groupIntoWords(transcript.segments).find((word) =>
      word.includes(segment),
    ) ?? [];
  const isSpelled = letters.length > 1;

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('translate.correctTitle')}
      footer={
        <>
          <Button
            label={t(
              isSpelled ? 'translate.deleteLetter' : 'translate.deleteWord',
            )}
            icon={Trash}
            variant="danger"
            onPress={() => {
              transcript.deleteSegment(segment);
              onClose();
            }}
          />
          {!isSpelled && (
            <Button
              label={t('translate.teachSign')}
              icon={Sparkles}
              variant="link"
              onPress={() => {
                onClose();
                navigation.navigate('PersonalSigns');
              }}
            />
          )}
        </>
      }
    >
      {isSpelled && (
        <Row
          role="radiogroup"
          aria-label={t('translate.chooseLetter')}
          gap="xs"
          wrap
          style={{ direction: 'rtl' }}
        >
          {letters.map((letter) => (
            <Chip
              key={letter.id}
              label={letter.text}
              isSelected={letter === segment}
              onPress={() => onSelect(letter)}
            />
          ))}
        </Row>
      )}
      <Text color="secondaryText">{t('translate.didYouMean')}</Text>
      <Row gap="xs" wrap>
        {listChoices(segment).map((choice, index) => (
          <Card
            key={choice.text}
            padding="sm"
            isSelected={index === 0 && !isUncertain(segment)}
            onPress={() => {
              transcript.confirmSegment(segment, choice);
              onClose();
            }}
            style={{ flexGrow: 1, minWidth: '30%', maxWidth: '100%' }}
          >
            <Text variant="subheading" align="center">
              {choice.text}
            </Text>
          </Card>
        ))}
      </Row>
    </Sheet>
  );
}
