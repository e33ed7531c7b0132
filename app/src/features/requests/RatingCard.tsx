import {
  AUTO_CLOSE_DAYS,
  DAY_MS,
  MAX_REQUEST_TEXT_LENGTH,
  type ServiceRequest,
} from '@podyezd/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Caption, Card, Icon, Text, TextField, Touchable } from '@/shared/components/ui';
import { useTransitionRequest } from '@/shared/hooks/useRequests';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { playHaptic } from '@/shared/platform/haptics';

const RATINGS = [1, 2, 3, 4, 5];

export function RatingCard({ request }: { request: ServiceRequest }): ReactNode {
  const t = useTranslation();
  const { formatDate } = useFormatters();
  const applyTransition = useTransitionRequest();
  const [rating, setRating] = useState(0);
  const [comment, setComment] = useState('');
  const closingTime = new Date(
    Date.parse(request.updatedAt) + AUTO_CLOSE_DAYS * DAY_MS,
  ).toISOString();

  function selectRating(value: number): void {
    playHaptic('selection');
    setRating(value);
  }

  return (
    <Card isRaised>
      <Text variant="heading" className="text-center">
        {t('requests.rateTitle')}
      </Text>
      <View
        role="radiogroup"
        aria-label={t('requests.rateTitle')}
        className="flex-row justify-center"
      >
        {RATINGS.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === rating}
            aria-label={t('requests.stars', { count: value })}
            onPress={() => selectRating(value)}
            className="h-12 w-12 items-center justify-center"
          >
            <Icon
              name={value <= rating ? 'star' : 'star-outline'}
              size={38}
              color={value <= rating ? 'chartAmber' : 'outline'}
            />
          </Touchable>
        ))}
      </View>
      <TextField
        isLabelHidden
        label={t('requests.rateComment')}
        value={comment}
        onChangeText={setComment}
        maxLength={MAX_REQUEST_TEXT_LENGTH}
      />
      <Button
        label={t('requests.rate')}
        isDisabled={rating === 0}
        onPress={() =>
          applyTransition(request, { action: 'rate', rating, text: comment.trim() || undefined })
        }
      />
      <Caption className="text-center">
        {t('requests.closesOn', { date: formatDate(closingTime) })}
      </Caption>
    </Card>
  );
}
