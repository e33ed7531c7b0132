import { requestCommentSchema, type RequestEvent, type ServiceRequest } from '@podyezd/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PhotoGallery } from '@/shared/components/photos/PhotoGallery';
import {
  Avatar,
  Caption,
  Card,
  Divider,
  Icon,
  IconButton,
  ItemRow,
  QueryContent,
  SpacedRow,
  Text,
} from '@/shared/components/ui';
import { FormField } from '@/shared/forms/FormField';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useAddRequestComment, useRequestEvents } from '@/shared/hooks/useRequests';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';

function TimelineEntry({ event, isLast }: { event: RequestEvent; isLast: boolean }): ReactNode {
  const t = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const actorName = event.actorName ?? t('common.deletedUser');
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <View
          className={clsx(
            'h-6 w-6 items-center justify-center rounded-full',
            isLast ? 'bg-primary' : 'bg-greenTint',
          )}
        >
          <Icon
            name={event.toStatus ? 'checkmark' : 'chatbubble'}
            size={13}
            color={isLast ? 'onPrimary' : 'success'}
          />
        </View>
        {!isLast && <View className="w-0.5 flex-1 bg-greenTint" />}
      </View>
      <View className={clsx('flex-1 gap-1', !isLast && 'pb-4')}>
        <SpacedRow>
          <Text variant="bodyStrong">
            {event.toStatus ? t(`requests.status_${event.toStatus}`) : actorName}
          </Text>
          <Text variant="tiny" color="textMuted">
            {formatDayAndTime(event.at)}
          </Text>
        </SpacedRow>
        {event.text && (
          <Caption color="textSecondary" selectable>
            {event.toStatus ? `${actorName}: ${event.text}` : event.text}
          </Caption>
        )}
        {event.photoUrl && <PhotoGallery urls={[event.photoUrl]} />}
      </View>
    </View>
  );
}

function CommentField({ requestId }: { requestId: string }): ReactNode {
  const t = useTranslation();
  const addComment = useAddRequestComment();
  const form = useZodForm(requestCommentSchema, { text: '' });
  const sendComment = form.handleSubmit(({ text }) =>
    addComment(requestId, text).then(() => form.reset()),
  );
  return (
    <FormField
      control={form.control}
      name="text"
      isLabelHidden
      label={t('requests.addComment')}
      accessory={
        <IconButton
          icon="arrow-up-circle"
          color="link"
          label={t('common.send')}
          onPress={sendComment}
        />
      }
    />
  );
}

export function RequestTimeline({
  request: { id, assignee, status },
}: {
  request: ServiceRequest;
}): ReactNode {
  const t = useTranslation();
  const query = useRequestEvents(id);
  return (
    <Card>
      {assignee && (
        <>
          <ItemRow
            leading={<Avatar name={assignee.name} />}
            title={assignee.name}
            subtitle={t('requests.assignee')}
          />
          <Divider />
        </>
      )}
      <QueryContent query={query}>
        {(events) => (
          <View>
            {events.map((event, index) => (
              <TimelineEntry key={event.id} event={event} isLast={index === events.length - 1} />
            ))}
          </View>
        )}
      </QueryContent>
      {status !== 'closed' && status !== 'cancelled' && <CommentField requestId={id} />}
    </Card>
  );
}
