import type { ChatMessage } from '@podyezd/domain';
import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { PhotoGallery } from '@/shared/components/photos/PhotoGallery';
import { Icon, Text, useContentWidthClass } from '@/shared/components/ui';
import { useCurrentUser } from '@/shared/hooks/useScope';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { capitalizeText } from '@/shared/utils/text';

interface MessageBubbleProps {
  message: ChatMessage;
  isOutgoing: boolean;
  isRead: boolean;
  /** The time of the preceding message; a day marker is drawn when the day differs. */
  previousTime: string | undefined;
}

export const MessageBubble = memo(function MessageBubble({
  message,
  isOutgoing,
  isRead,
  previousTime,
}: MessageBubbleProps): ReactNode {
  const t = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const widthClass = useContentWidthClass(true);
  const isOwn = useCurrentUser().id === message.senderId;
  const day = formatDay(message.createdAt);
  return (
    <View className={clsx('gap-2 pb-2', widthClass)}>
      {(!previousTime || formatDay(previousTime) !== day) && (
        <View className="mt-2 self-center rounded-full bg-divider px-3 py-1">
          <Text variant="tinyStrong" color="textSecondary">
            {capitalizeText(day)}
          </Text>
        </View>
      )}
      <View
        className={clsx(
          'max-w-[82%] gap-1 rounded-card px-3.5 py-2',
          isOutgoing ? 'self-end rounded-br-md bg-link' : 'self-start rounded-bl-md bg-surface',
        )}
      >
        {!isOwn && (
          <Text variant="tinyStrong" color={isOutgoing ? 'onPrimary' : 'primary'}>
            {message.senderName ?? t('common.deletedUser')}
          </Text>
        )}
        {message.photoUrl && (
          <View className="-mx-1.5">
            <PhotoGallery urls={[message.photoUrl]} thumbnailClassName="h-36 min-w-48 grow" />
          </View>
        )}
        {message.text !== '' && (
          <Text selectable color={isOutgoing ? 'onPrimary' : 'textPrimary'}>
            {message.text}
          </Text>
        )}
        <View className="flex-row items-center justify-end gap-1">
          <Text variant="tiny" color={isOutgoing ? 'onPrimary' : 'textMuted'}>
            {formatTime(message.createdAt)}
          </Text>
          {isOutgoing && (
            <View accessible role="img" aria-label={t(isRead ? 'chat.read' : 'chat.sent')}>
              <Icon name={isRead ? 'checkmark-done' : 'checkmark'} size={15} color="onPrimary" />
            </View>
          )}
        </View>
      </View>
    </View>
  );
});
