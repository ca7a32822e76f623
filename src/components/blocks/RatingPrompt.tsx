import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Star from 'lucide-react-native/icons/star';

import { type Booking, rateBooking } from '@/src/api/bookings';
import { Button } from '@/src/components/atoms/Button';
import { Card } from '@/src/components/atoms/Card';
import { Icon } from '@/src/components/atoms/Icon';
import { Pressable } from '@/src/components/atoms/Pressable';
import { Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { useAction } from '@/src/hooks/useAction';
import { invalidateQueries } from '@/src/hooks/useRevalidation';

import { ErrorNotice } from './ErrorNotice';

const STAR_COUNTS = [1, 2, 3, 4, 5];

interface RatingPromptProps {
  booking: Booking;
  /** Receives the stars before they are sent. */
  onSelect?: (rating: number) => void;
}

/** Asks the user of a completed booking for its one rating, and then shows it. */
export function RatingPrompt({ booking, onSelect }: RatingPromptProps) {
  const { t } = useTranslation();
  const [selectedRating, setSelectedRating] = useState(0);
  const submission = useAction(async () => {
    await rateBooking(booking.id, selectedRating);
    invalidateQueries('bookings');
  });
  const isRated = booking.rating !== null;
  const rating = booking.rating ?? selectedRating;

  return (
    <Card padding="sm">
      <Text variant="label" align="center" aria-live="polite">
        {t(isRated ? 'rating.thanks' : 'rating.prompt')}
      </Text>
      <Row
        role="radiogroup"
        aria-label={t('rating.prompt')}
        justify="center"
        pointerEvents={isRated ? 'none' : 'auto'}
      >
        {STAR_COUNTS.map((starCount) => (
          <Pressable
            key={starCount}
            role="radio"
            aria-checked={starCount === rating}
            aria-label={t('rating.stars', { stars: starCount })}
            onPress={() => {
              setSelectedRating(starCount);
              onSelect?.(starCount);
            }}
            style={{ padding: 7 }}
          >
            <Icon
              icon={Star}
              size={34}
              color={starCount <= rating ? 'primaryStart' : 'inputBorder'}
              isFilled={starCount <= rating}
            />
          </Pressable>
        ))}
      </Row>
      <ErrorNotice error={submission.error} />
      {!isRated && rating > 0 && (
        <Button
          variant="brand"
          label={t('rating.submit')}
          isLoading={submission.isPending}
          onPress={() => submission.run()}
        />
      )}
    </Card>
  );
}
