import { useState } from 'react';
import {
  type Control,
  type UseFormReturn,
  useController,
  useFieldArray,
  useWatch,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';

import { getMediaUrl } from '@/src/api/media';
import type { TeacherQuiz } from '@/src/api/teacherCourses';
import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { IconButton } from '@/src/components/atoms/IconButton';
import { Notice } from '@/src/components/atoms/Notice';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { ConfirmSheet } from '@/src/components/blocks/ConfirmSheet';
import { FormTextField } from '@/src/components/blocks/FormTextField';
import { PhotoPicker } from '@/src/components/blocks/PhotoPicker';

import { VideoField } from '../shared/VideoField';
import { ChoiceField } from './ChoiceField';
import {
  MAX_OPTION_COUNT,
  MIN_OPTION_COUNT,
  type QuizValues,
  shiftCorrectIndex,
} from './forms';

const MEDIA_KINDS = ['text', 'quiz_image', 'quiz_video'] as const;

interface QuestionFieldProps {
  control: Control<QuizValues>;
  index: number;
  savedQuiz?: TeacherQuiz;
}

function MediaField({ control, index, savedQuiz }: QuestionFieldProps) {
  const { t } = useTranslation();
  const kind = useWatch({ control, name: `questions.${index}.mediaKind` });
  const { field, fieldState } = useController({
    control,
    name: `questions.${index}.mediaId`,
  });
  const savedMedia = savedQuiz?.questions.find(
    ({ media }) => media?.id === field.value,
  )?.media;
  const error = fieldState.error?.message;

  if (kind === 'text') {
    return null;
  }
  return kind === 'quiz_video' ? (
    <VideoField
      kind={kind}
      value={field.value}
      savedVideo={savedMedia}
      error={error}
      onChange={field.onChange}
    />
  ) : (
    <PhotoPicker
      kind={kind}
      label={t('quizForm.picture')}
      value={field.value || undefined}
      imageUrl={savedMedia ? getMediaUrl(savedMedia.url) : undefined}
      error={error}
      onChange={(media) => field.onChange(media?.id ?? '')}
    />
  );
}

function OptionsField({ control, index }: QuestionFieldProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control,
    name: `questions.${index}.options`,
  });
  const { field: correctIndex, fieldState } = useController({
    control,
    name: `questions.${index}.correctIndex`,
  });

  function removeOption(optionIndex: number): void {
    remove(optionIndex);
    correctIndex.onChange(shiftCorrectIndex(correctIndex.value, optionIndex));
  }

  return (
    <Column gap="xs">
      <Text variant="captionStrong">{t('quizForm.options')}</Text>
      {fields.map(({ id }, optionIndex) => {
        const number = optionIndex + 1;
        const isCorrect = optionIndex === correctIndex.value;
        return (
          <Row key={id} gap="xxs" align="flex-start">
            <IconButton
              role="radio"
              aria-checked={isCorrect}
              icon={isCorrect ? CircleCheck : Circle}
              variant={isCorrect ? 'brand' : 'neutral'}
              label={t('quizForm.markCorrect', { number })}
              onPress={() => correctIndex.onChange(optionIndex)}
            />
            <Column grow>
              <FormTextField
                control={control}
                name={`questions.${index}.options.${optionIndex}.text`}
                label={t('quizForm.option', { number })}
                isLabelHidden
                placeholder={t('quizForm.option', { number })}
                maxLength={80}
              />
            </Column>
            {fields.length > MIN_OPTION_COUNT && (
              <IconButton
                icon={X}
                variant="link"
                label={t('quizForm.removeOption', { number })}
                onPress={() => removeOption(optionIndex)}
              />
            )}
          </Row>
        );
      })}
      {!!fieldState.error?.message && (
        <Notice tone="danger" message={fieldState.error.message} />
      )}
      {fields.length < MAX_OPTION_COUNT && (
        <Button
          isCompact
          variant="link"
          icon={Plus}
          label={t('quizForm.addOption')}
          onPress={() => append({ text: '' })}
        />
      )}
    </Column>
  );
}

interface QuestionEditorProps extends Omit<QuestionFieldProps, 'control'> {
  form: UseFormReturn<QuizValues>;
  onRemove?: () => void;
}

export function QuestionEditor({
  form: { control, setValue, clearErrors },
  index,
  savedQuiz,
  onRemove,
}: QuestionEditorProps) {
  const { t } = useTranslation();
  const [isRemoving, setIsRemoving] = useState(false);
  const title = t('quizForm.question', { number: index + 1 });

  function clearMedia(): void {
    setValue(`questions.${index}.mediaId`, '');
    clearErrors(`questions.${index}.mediaId`);
  }

  return (
    <Card role="group" aria-label={title} padding="sm" gap="sm">
      <Row justify="space-between">
        <Text variant="subheading" color="brand">
          {title}
        </Text>
        {onRemove && (
          <IconButton
            icon={Trash2}
            label={t('builder.deleteItem', { title })}
            onPress={() => setIsRemoving(true)}
          />
        )}
      </Row>
      <FormTextField
        control={control}
        name={`questions.${index}.prompt`}
        label={t('quizForm.prompt')}
        maxLength={200}
      />
      <ChoiceField
        control={control}
        name={`questions.${index}.mediaKind`}
        label={t('quizForm.mediaKind')}
        choices={MEDIA_KINDS}
        getLabel={(kind) => t(`quizForm.mediaKind.${kind}`)}
        onChange={clearMedia}
      />
      <MediaField control={control} index={index} savedQuiz={savedQuiz} />
      <OptionsField control={control} index={index} />
      <ConfirmSheet
        isOpen={isRemoving}
        onClose={() => setIsRemoving(false)}
        title={t('builder.deleteItem', { title })}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => onRemove?.()}
      />
    </Card>
  );
}
