import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import stethoscope from '@iconify-icons/fluent-emoji-flat/stethoscope';
import writingHand from '@iconify-icons/fluent-emoji-flat/writing-hand';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';

import type { MedicalDetails } from '@/src/api/emergency';
import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { Emoji } from '@/src/components/atoms/Emoji';
import { IconButton } from '@/src/components/atoms/IconButton';
import { KeepAwake } from '@/src/components/atoms/KeepAwake';
import { Notice } from '@/src/components/atoms/Notice';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { EmptyState } from '@/src/components/blocks/EmptyState';
import { Screen } from '@/src/components/blocks/Screen';
import { SyncStatus } from '@/src/components/blocks/SyncStatus';
import { formatPhone } from '@/src/helpers/phone';
import { isolateLeftToRight } from '@/src/helpers/text';
import { type TranslationKey, i18n } from '@/src/locale/i18n';
import {
  useMedicalCardDraftStore,
  useMedicalCardStore,
} from '@/src/store/medicalCardStore';
import { useSyncErrorStore } from '@/src/store/offlineSync';
import { usePreferencesStore } from '@/src/store/preferencesStore';
import { type ColorRole, radii, spacing } from '@/src/theme';

import { FailedContactSheet } from './FailedContactSheet';
import {
  LIST_NAMES,
  findMedicalTerm,
  removeContradictions,
} from './medicalTerms';
import { useEmergencyActions } from './useEmergencyActions';

function translateToBoth(key: TranslationKey): string {
  return `${i18n.t(key, { lng: 'ar' })}  ·  ${i18n.t(key, { lng: 'en' })}`;
}

/** The two languages wrap as wholes, since a mixed line would wrap out of order. */
function FieldValue({ value }: { value: string }) {
  const term = findMedicalTerm(value);
  return (
    <Row wrap style={{ columnGap: spacing.sm }}>
      <Text variant="heading" maxFontSizeMultiplier={1.5} selectable>
        {term?.ar ?? value}
      </Text>
      {term && (
        <Text
          variant="subheading"
          color="secondaryText"
          maxFontSizeMultiplier={1.5}
          selectable
        >
          {term.en}
        </Text>
      )}
    </Row>
  );
}

interface FieldCardProps {
  labelKey: TranslationKey;
  values: string[];
  tint?: ColorRole;
  action?: ReactNode;
}

function FieldCard({ labelKey, values, tint, action }: FieldCardProps) {
  return (
    <Card tint={tint} padding="sm" style={{ paddingHorizontal: spacing.md }}>
      <Row gap="xs">
        <Column grow>
          <Text
            variant="captionStrong"
            color={tint ? 'danger' : 'brand'}
            maxFontSizeMultiplier={1.5}
          >
            {translateToBoth(labelKey)}
          </Text>
          {values.map((value, index) => (
            <FieldValue key={index} value={value} />
          ))}
          {/* An empty list is unknown, which a paramedic must not read as "none". */}
          {values.length === 0 && (
            <Text color="secondaryText" maxFontSizeMultiplier={1.5}>
              {translateToBoth('medicalCard.notRecorded')}
            </Text>
          )}
        </Column>
        {action}
      </Row>
    </Card>
  );
}

function DeafBanner() {
  const { t } = useTranslation();
  const gender = usePreferencesStore((state) => state.grammaticalGender);
  return (
    <Card tint="emergency" style={{ borderRadius: radii.hero }}>
      <Row gap="sm">
        <Emoji emoji={writingHand} size={48} />
        <Column grow align="flex-start">
          {['ar', 'en'].map((lng) => (
            <Text
              key={lng}
              variant="subheading"
              color="onDark"
              maxFontSizeMultiplier={1.5}
            >
              {t(`medicalCard.deaf.${gender}`, { lng })}
            </Text>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

function DetailCards({ details }: { details: MedicalDetails }) {
  const { t } = useTranslation();
  const { callNumber, failedContact, setFailedContact } = useEmergencyActions();
  const { fullName, bloodType, contactName, contactPhone } = details;
  return (
    <>
      {!!fullName && (
        <FieldCard labelKey="medicalCard.name" values={[fullName]} />
      )}
      <FieldCard
        labelKey="medicalCard.bloodType"
        values={
          bloodType ? [isolateLeftToRight(bloodType.replace('-', '−'))] : []
        }
      />
      {LIST_NAMES.map((name) => (
        <FieldCard
          key={name}
          labelKey={`medicalCard.${name}`}
          values={removeContradictions(details[name])}
          tint={name === 'allergies' ? 'dangerTint' : undefined}
        />
      ))}
      <FieldCard
        labelKey="medicalCard.contact"
        values={
          contactPhone
            ? [contactName, formatPhone(contactPhone)].filter(Boolean)
            : []
        }
        action={
          !!contactPhone && (
            <IconButton
              icon={Phone}
              label={t('emergency.callContact')}
              variant="emergency"
              onPress={() => callNumber(contactPhone)}
            />
          )
        }
      />
      {failedContact && (
        <FailedContactSheet
          contact={failedContact}
          onClose={() => setFailedContact(undefined)}
        />
      )}
    </>
  );
}

/** The card in large type and both languages, to hand to a paramedic. */
export function MedicalCardScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const record = useMedicalCardStore((state) => state.record);
  const hasDraft = useMedicalCardDraftStore(
    (state) => state.draft !== undefined,
  );
  const syncError = useSyncErrorStore((errors) => errors.medicalCard);
  const openEditor = () => navigation.navigate('MedicalCardEditor');

  return (
    <Screen
      title={t('medicalCard.title')}
      headerActions={
        record && (
          <IconButton
            icon={Pencil}
            label={t('common.edit')}
            onPress={openEditor}
          />
        )
      }
    >
      <KeepAwake />
      <DeafBanner />
      {hasDraft && (
        <Notice
          icon={Pencil}
          message={t('medicalCard.unsavedChanges')}
          action={
            <Button
              label={t('common.continue')}
              variant="neutral"
              isCompact
              onPress={openEditor}
            />
          }
        />
      )}
      {record ? (
        <>
          <DetailCards details={record.value.details} />
          <SyncStatus records={[record]} error={syncError} />
        </>
      ) : (
        <EmptyState
          emoji={stethoscope}
          title={t('medicalCard.empty')}
          message={t('medicalCard.emptyHint')}
          action={{
            label: t('medicalCard.create'),
            variant: 'primary',
            onPress: openEditor,
          }}
        />
      )}
    </Screen>
  );
}
