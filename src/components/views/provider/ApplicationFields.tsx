import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import graduationCap from '@iconify-icons/fluent-emoji-flat/graduation-cap';
import openHands from '@iconify-icons/fluent-emoji-flat/open-hands';
import type { TFunction } from 'i18next';
import Lock from 'lucide-react-native/icons/lock';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type InferType, array, string } from 'yup';

import type { ProviderKind } from '@/src/api/providers';
import { Card } from '@/src/components/atoms/Card';
import { Emoji } from '@/src/components/atoms/Emoji';
import { Icon } from '@/src/components/atoms/Icon';
import { Notice } from '@/src/components/atoms/Notice';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { PhotoPicker } from '@/src/components/blocks/PhotoPicker';

import {
  createChoicesSchema,
  createProfileSchema,
  toggleValue,
} from './profileForm';

const MAX_CERTIFICATE_COUNT = 5;
const KINDS = [
  { kind: 'interpreter', emoji: openHands },
  { kind: 'teacher', emoji: graduationCap },
] as const;

export function createApplicationSchema(t: TFunction) {
  return createProfileSchema(t).shape({
    kinds: createChoicesSchema<ProviderKind>(t),
    idDocumentId: string().required(t('providerApplication.idRequired')),
    // One entry per picker; an empty picker holds ''.
    certificateIds: array(string().defined()).required(),
  });
}

export type ApplicationValues = InferType<
  ReturnType<typeof createApplicationSchema>
>;

export function KindFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<ApplicationValues>();
  const { field, fieldState } = useController({ control, name: 'kinds' });
  return (
    <>
      {KINDS.map(({ kind, emoji }) => {
        const isSelected = field.value.includes(kind);
        return (
          <Card
            key={kind}
            role="checkbox"
            aria-checked={isSelected}
            isSelected={isSelected}
            onPress={() => field.onChange(toggleValue(field.value, kind))}
          >
            <Row gap="sm">
              <Emoji emoji={emoji} size={48} />
              <Column grow>
                <Text variant="label">{t(`providerKind.${kind}`)}</Text>
                <Text variant="caption" color="secondaryText">
                  {t(`providerKind.${kind}Description`)}
                </Text>
              </Column>
              <Icon
                icon={isSelected ? SquareCheck : Square}
                color={isSelected ? 'brand' : 'inputBorder'}
              />
            </Row>
          </Card>
        );
      })}
      {fieldState.error?.message && (
        <Notice tone="danger" message={fieldState.error.message} />
      )}
    </>
  );
}

export function DocumentFields() {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<ApplicationValues>();
  const idDocument = useController({ control, name: 'idDocumentId' });
  const { field: certificates } = useController({
    control,
    name: 'certificateIds',
  });
  const hasRoom =
    certificates.value.length < MAX_CERTIFICATE_COUNT &&
    certificates.value.every(Boolean);
  const pickerValues = hasRoom
    ? [...certificates.value, '']
    : certificates.value;

  function setCertificate(index: number, mediaId: string): void {
    // Read at the end of the upload, during which another picker may have changed.
    const values = [...getValues('certificateIds')];
    values[index] = mediaId;
    certificates.onChange(values);
  }

  return (
    <>
      <Notice
        tone="brand"
        icon={Lock}
        message={t('providerApplication.privacy')}
      />
      <PhotoPicker
        kind="id_document"
        label={t('providerApplication.idDocument')}
        hint={t('providerApplication.idHint')}
        value={idDocument.field.value || undefined}
        onChange={(media) => idDocument.field.onChange(media?.id ?? '')}
        error={idDocument.fieldState.error?.message}
      />
      {pickerValues.map((mediaId, index) => (
        <PhotoPicker
          key={index}
          kind="certificate_photo"
          label={t('providerApplication.certificate', { number: index + 1 })}
          hint={t('providerApplication.certificateHint')}
          value={mediaId || undefined}
          onChange={(media) => setCertificate(index, media?.id ?? '')}
        />
      ))}
    </>
  );
}
