import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { randomUUID } from 'expo-crypto';
import { object, string } from 'yup';

import { Notice } from '@/src/components/atoms/Notice';
import { Column } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { BoardChips } from '@/src/components/blocks/BoardChips';
import { DraftFormScreen } from '@/src/components/blocks/DraftFormScreen';
import { FormTextField } from '@/src/components/blocks/FormTextField';
import { useDraftForm } from '@/src/hooks/useDraftForm';
import { useRouteParams } from '@/src/hooks/useRouteParams';
import { getLanguage } from '@/src/locale/i18n';
import { BOARD_CATEGORIES } from '@/src/locale/phrases';
import { DEFAULT_SYMBOL, parseSymbolName } from '@/src/locale/phrases/symbols';
import { useBoardsStore } from '@/src/store/boardsStore';
import {
  MAX_PHRASE_COUNT,
  NEW_PHRASE_KEY,
  type PhraseFields,
  savePhrase,
  setPhraseDraft,
  usePhrasesStore,
} from '@/src/store/phrasesStore';

import { SymbolPicker } from './SymbolPicker';

const MAX_TEXT_LENGTH = 200;

export interface PhraseEditorParams {
  /** The phrase to edit. Without it the editor adds one. */
  phraseId?: string;
  /** Fills a new phrase, such as with a search that found nothing. */
  initialText?: string;
}

/** Either text suffices. The error shows beside `firstName`, the form's first field. */
function createPhraseSchema(
  firstName: 'textAr' | 'textEn',
  requiredMessage: string,
) {
  const text = string()
    .trim()
    .defined()
    .test(
      'anyText',
      requiredMessage,
      (_text, { path, parent }) =>
        path !== firstName || `${parent.textAr}${parent.textEn}`.trim() !== '',
    );
  return object({
    textAr: text,
    textEn: text,
    vowelledText: string().trim().defined(),
    icon: string().defined(),
    boardCategory: string().oneOf(BOARD_CATEGORIES).defined(),
  });
}

function readSavedFields({
  phraseId,
  initialText = '',
}: PhraseEditorParams): PhraseFields {
  const { records } = usePhrasesStore.getState();
  const isEnglish = /^[^\u0600-\u06ff]+$/.test(initialText);
  const {
    textAr = isEnglish ? '' : initialText,
    textEn = isEnglish ? initialText : '',
    vowelledText = '',
    icon = DEFAULT_SYMBOL,
    boardCategory = 'custom',
  } = records.find(({ value }) => value.id === phraseId)?.value ?? {};
  return { textAr, textEn, vowelledText, icon, boardCategory };
}

export function PhraseEditorScreen() {
  const { t } = useTranslation();
  const params = useRouteParams<'PhraseEditor'>();
  const textNames =
    getLanguage() === 'ar'
      ? (['textAr', 'textEn'] as const)
      : (['textEn', 'textAr'] as const);
  const draftKey = params.phraseId ?? NEW_PHRASE_KEY;
  // A save that is retried reuses the id, so that it adds one phrase.
  const [phraseId] = useState(() => params.phraseId ?? randomUUID());
  const [savedFields] = useState(() => readSavedFields(params));
  const isFull = usePhrasesStore(
    ({ records }) =>
      records.length >= MAX_PHRASE_COUNT &&
      !records.some(({ value }) => value.id === phraseId),
  );
  const draftForm = useDraftForm({
    savedValues: savedFields,
    schema: createPhraseSchema(textNames[0], t('phraseEditor.textRequired')),
    readDraft: () => usePhrasesStore.getState().drafts[draftKey],
    writeDraft: (draft) => setPhraseDraft(draftKey, draft),
  });
  const { control } = draftForm.form;

  async function saveValues(fields: PhraseFields): Promise<void> {
    // A vowelled form that was left as it was would speak the previous wording.
    const isVowelledTextStale =
      params.phraseId !== undefined &&
      fields.textAr !== savedFields.textAr &&
      fields.vowelledText === savedFields.vowelledText;
    const vowelledText = isVowelledTextStale ? '' : fields.vowelledText;
    await savePhrase({ ...fields, vowelledText }, phraseId);
    useBoardsStore.setState({ category: 'custom' });
  }

  return (
    <DraftFormScreen
      title={t(
        params.phraseId ? 'phraseEditor.editTitle' : 'phraseEditor.addTitle',
      )}
      draftForm={draftForm}
      isSubmitDisabled={isFull}
      onSave={saveValues}
    >
      {isFull && (
        <Notice tone="danger" message={t('errors.phrase_limit_reached')} />
      )}
      <Controller
        control={control}
        name="icon"
        render={({ field }) => (
          <SymbolPicker
            value={parseSymbolName(field.value)}
            onChange={field.onChange}
          />
        )}
      />
      {textNames.map((name, index) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          dependentName={index > 0 ? textNames[0] : undefined}
          label={t(`phraseEditor.${name}`)}
          hint={index > 0 ? t('phraseEditor.translationHint') : undefined}
          maxLength={MAX_TEXT_LENGTH}
          isLeftToRight={name === 'textEn'}
        />
      ))}
      <FormTextField
        control={control}
        name="vowelledText"
        label={t('phraseEditor.vowelledText')}
        hint={t('phraseEditor.vowelledTextHint')}
        maxLength={2 * MAX_TEXT_LENGTH}
      />
      <Column gap="xxs">
        <Text variant="captionStrong">{t('phraseEditor.board')}</Text>
        <Controller
          control={control}
          name="boardCategory"
          render={({ field }) => (
            <BoardChips value={field.value} onChange={field.onChange} />
          )}
        />
      </Column>
    </DraftFormScreen>
  );
}
