import { useTranslation } from 'react-i18next';

import Award from 'lucide-react-native/icons/award';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';

import {
  type Course,
  enrollInFreeCourse,
  startCoursePurchase,
} from '@/src/api/courses';
import { Button } from '@/src/components/atoms/Button';
import { Icon } from '@/src/components/atoms/Icon';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { CheckoutButton } from '@/src/components/blocks/CheckoutButton';
import { ErrorNotice } from '@/src/components/blocks/ErrorNotice';
import { PriceBreakdown } from '@/src/components/blocks/PriceBreakdown';
import { Sheet } from '@/src/components/blocks/Sheet';
import { useAction } from '@/src/hooks/useAction';
import { useCheckout } from '@/src/hooks/useCheckout';
import { showToast } from '@/src/store/toastStore';

import { TopicTile } from '../shared/TopicTile';

const BENEFITS = [
  { name: 'lessons', icon: InfinityIcon },
  { name: 'feedback', icon: MessageSquareText },
  { name: 'certificate', icon: Award },
] as const;

interface EnrollmentSheetProps {
  course: Course;
  /** Fetches the course again. The sheet is unmounted once the user is enrolled. */
  onRefresh: () => Promise<unknown>;
  onClose: () => void;
}

export function EnrollmentSheet({
  course,
  onRefresh,
  onClose,
}: EnrollmentSheetProps) {
  const { t } = useTranslation();
  const { price } = course;

  async function finishEnrollment(): Promise<void> {
    await onRefresh();
    showToast(t('enrollment.done'));
    onClose();
  }

  /** A refusal means that the price or the enrolment on screen is out of date. */
  function refreshAndRethrow(error: unknown): never {
    void onRefresh();
    throw error;
  }

  const checkout = useCheckout({
    createPayment: () => startCoursePurchase(course).catch(refreshAndRethrow),
    onPaid: finishEnrollment,
  });
  const freeEnrollment = useAction(() =>
    enrollInFreeCourse(course.id).then(finishEnrollment, refreshAndRethrow),
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={course.title}
      leading={<TopicTile topic={course.topic} size={48} />}
      footer={
        <>
          <ErrorNotice error={freeEnrollment.error} />
          {price > 0 ? (
            <CheckoutButton checkout={checkout} total={price} />
          ) : (
            <Button
              label={t('enrollment.start')}
              isLoading={freeEnrollment.isPending}
              onPress={() => freeEnrollment.run()}
            />
          )}
        </>
      }
    >
      <Column gap="xs">
        {BENEFITS.map(({ name, icon }) => (
          <Row key={name} gap="sm">
            <Icon icon={icon} size={20} color="brand" />
            <Text>{t(`enrollment.${name}`)}</Text>
          </Row>
        ))}
      </Column>
      {price > 0 && (
        <PriceBreakdown price={{ priceFull: price, total: price }} />
      )}
    </Sheet>
  );
}
