import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import Eraser from 'lucide-react-native/icons/eraser';

import { Card } from '@/src/components/atoms/Card';
import { Chip } from '@/src/components/atoms/Chip';
import { IconButton } from '@/src/components/atoms/IconButton';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { ConfirmSheet } from '@/src/components/blocks/ConfirmSheet';
import { isUncertain } from '@/src/helpers/transcript';
import { sizes, spacing } from '@/src/theme';

import { CorrectionSheet } from './CorrectionSheet';
import { TranscriptWords } from './TranscriptWords';
import { type Transcript, listChoices } from './useTranscript';

const MIN_WIDTH_FOR_THREE_SUGGESTIONS = 360;

interface TranscriptCardProps {
  transcript: Transcript;
  placeholder: string;
  /** Fills the bottom row while there is nothing to suggest. */
  children: ReactNode;
}

export function TranscriptCard({
  transcript,
  placeholder,
  children,
}: TranscriptCardProps) {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  const [isClearing, setIsClearing] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const suggestionCount =
    width / fontScale < MIN_WIDTH_FOR_THREE_SUGGESTIONS ? 2 : 3;
  const { segments } = transcript;
  const selectedSegment = segments.find(({ id }) => id === selectedId);
  const lastSegment = segments[segments.length - 1];

  return (
    <Card gap="xxs" style={{ paddingVertical: spacing.xs }}>
      <Row align="flex-end" style={{ minHeight: sizes.touchTarget }}>
        {lastSegment ? (
          <>
            <TranscriptWords
              segments={segments}
              onSelect={({ id }) => setSelectedId(id)}
            />
            <IconButton
              icon={Eraser}
              variant="link"
              label={t('translate.clear')}
              onPress={() =>
                transcript.isSaved ? transcript.clear() : setIsClearing(true)
              }
              style={{ marginEnd: -spacing.xs }}
            />
          </>
        ) : (
          <Text
            variant="subheading"
            color="lowConfidenceText"
            maxFontSizeMultiplier={1.4}
            style={{ alignSelf: 'center' }}
          >
            {placeholder}
          </Text>
        )}
      </Row>
      <Column justify="center" style={{ minHeight: sizes.touchTarget }}>
        {lastSegment && isUncertain(lastSegment) ? (
          <Row gap="xs" wrap>
            <Text variant="caption" color="secondaryText">
              {t('translate.didYouMean')}
            </Text>
            {listChoices(lastSegment)
              .slice(0, suggestionCount)
              .map((choice) => (
                <Chip
                  key={choice.text}
                  label={choice.text}
                  onPress={() => transcript.confirmSegment(lastSegment, choice)}
                  style={{ minWidth: 64, paddingHorizontal: spacing.sm }}
                />
              ))}
          </Row>
        ) : (
          children
        )}
      </Column>
      {selectedSegment && (
        <CorrectionSheet
          transcript={transcript}
          segment={selectedSegment}
          onSelect={({ id }) => setSelectedId(id)}
          onClose={() => setSelectedId(undefined)}
        />
      )}
      <ConfirmSheet
        isOpen={isClearing}
        onClose={() => setIsClearing(false)}
        title={t('translate.clearTitle')}
        message={t('translate.clearMessage')}
        confirmLabel={t('translate.clear')}
        isDestructive
        onConfirm={transcript.clear}
      />
    </Card>
  );
}
