import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { yupResolver } from '@hookform/resolvers/yup';
import Percent from 'lucide-react-native/icons/percent';
import { number, object, string } from 'yup';

import type { Schemas } from '@/src/api/client';
import { removeService, saveService } from '@/src/api/providerAccount';
import { type ServiceType, findService } from '@/src/api/providers';
import { Button } from '@/src/components/atoms/Button';
import { Notice } from '@/src/components/atoms/Notice';
import { ChipGroup } from '@/src/components/blocks/ChipGroup';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { FormTextField } from '@/src/components/blocks/FormTextField';
import { Sheet } from '@/src/components/blocks/Sheet';
import { formatAmount, parseAmount } from '@/src/helpers/money';
import { useAction } from '@/src/hooks/useAction';

import type { ApprovedAccount } from './ProviderScreen';

type MinMinutes = NonNullable<Schemas['ServiceInput']['minMinutes']>;

const MIN_MINUTES_CHOICES: MinMinutes[] = [15, 30, 45, 60, 90, 120];
const DEFAULT_MIN_MINUTES = 30;

interface ServiceSheetProps {
  account: ApprovedAccount;
  type: ServiceType;
  onClose: () => void;
}

export function ServiceSheet({ account, type, onClose }: ServiceSheetProps) {
  const { t } = useTranslation();
  const { profile, terms, applyChange } = account;
  const service = findService(profile, type);
  const isCapped = type === 'instant' && profile.hasEmergencyDuty;
  const maxRate = isCapped ? terms.maxEmergencyRate : terms.maxRate;
  const rangeText = t(
    isCapped ? 'providerServices.cappedRange' : 'providerServices.range',
    { min: formatAmount(terms.minRate), max: formatAmount(maxRate) },
  );

  const { control, handleSubmit } = useForm({
    defaultValues: {
      rate: service ? formatAmount(service.ratePerMinute) : '',
      minMinutes: (service?.minMinutes ?? DEFAULT_MIN_MINUTES) as MinMinutes,
    },
    resolver: yupResolver(
      object({
        rate: string()
          .defined()
          .test('range', rangeText, (text) => {
            const rate = parseAmount(text) ?? 0;
            return rate >= terms.minRate && rate <= maxRate;
          }),
        minMinutes: number<MinMinutes>().required(),
      }),
    ),
  });
  const submission = useAction(
    handleSubmit(async ({ rate, minMinutes }) => {
      const ratePerMinute = parseAmount(rate) ?? 0;
      await applyChange(saveService({ type, ratePerMinute, minMinutes }));
      onClose();
    }),
  );
  const removal = useAction(async () => {
    await applyChange(removeService(type));
    onClose();
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(`providerServices.${type}`)}
      footer={
        <>
          <ErrorNotice error={submission.error ?? removal.error} />
          <Button
            label={t('common.save')}
            isLoading={submission.isPending}
            onPress={() => submission.run()}
          />
          {service && (
            <Button
              label={t('providerServices.remove')}
              variant="danger"
              isLoading={removal.isPending}
              onPress={() => removal.run()}
            />
          )}
        </>
      }
    >
      <FormTextField
        control={control}
        name="rate"
        label={t('providerServices.rate')}
        hint={rangeText}
        inputMode="decimal"
        isLeftToRight
        maxLength={10}
      />
      {type !== 'instant' && (
        <Controller
          control={control}
          name="minMinutes"
          render={({ field }) => (
            <ChipGroup
              kind="radio"
              label={t('providerServices.minMinutes')}
              values={MIN_MINUTES_CHOICES}
              selectedValues={[field.value]}
              getLabel={(count) => t('common.minutes', { count })}
              onPress={field.onChange}
            />
          )}
        />
      )}
      <Notice
        tone="brand"
        icon={Percent}
        message={t('providerServices.commission', {
          percent: terms.commissionPercent,
        })}
      />
    </Sheet>
  );
}
