import { MAX_MESSAGE_LENGTH, type ChatSide, type ChatThread } from '@podyezd/domain';
import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { PhotoPicker } from '@/shared/components/photos/PhotoPicker';
import { Callout, FieldError, IconButton } from '@/shared/components/ui';
import { usePalette } from '@/shared/design/theme';
import { useSendMessage } from '@/shared/hooks/useChat';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { usePickPhotos } from '@/shared/hooks/usePhotos';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { setChatDraft, useChatDraftStore } from '@/store/chatDraftStore';

export function Composer({
  thread: { id, apartmentId },
  side,
}: {
  thread: ChatThread;
  side: ChatSide;
}): ReactNode {
  const t = useTranslation();
  const palette = usePalette();
  const isOnline = useIsOnline();
  const pickPhotos = usePickPhotos();
  const sendMessage = useSendMessage(id, side);
  const text = useChatDraftStore((state) => state.textByApartmentId[apartmentId] ?? '');
  const [photoUris, setPhotoUris] = useState<string[]>([]);
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;
  const canSend = isOnline && !isTooLong && (text.trim() !== '' || photoUris.length > 0);

  /** The draft is cleared only after the server confirms, and text typed meanwhile is kept. */
  async function sendDraft(): Promise<void> {
    await sendMessage(text, photoUris[0]);
    setChatDraft(
      apartmentId,
      useChatDraftStore.getState().textByApartmentId[apartmentId]?.replace(text, '') ?? '',
    );
    setPhotoUris([]);
  }

  return (
    <>
      {!isOnline && <Callout tone="warning" icon="cloud-offline" message={t('chat.offline')} />}
      {isTooLong && (
        <FieldError message={t('validation.too_long', { limit: MAX_MESSAGE_LENGTH })} />
      )}
      {photoUris.length > 0 && (
        <PhotoPicker uris={photoUris} maxCount={1} onChange={setPhotoUris} />
      )}
      <View className="flex-row items-end gap-2">
        <IconButton
          icon="camera-outline"
          color="link"
          className="bg-surface"
          label={t('photos.add')}
          onPress={async () => setPhotoUris(await pickPhotos(1))}
        />
        <TextInput
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={palette.textMuted}
          value={text}
          onChangeText={(value) => setChatDraft(apartmentId, value)}
          className="max-h-32 min-h-11 flex-1 rounded-[22px] border border-outline bg-surface px-4 py-2.5 font-normal text-input text-textPrimary web:[field-sizing:content]"
        />
        <IconButton
          icon="arrow-up"
          color={canSend ? 'onPrimary' : 'textSecondary'}
          className={canSend ? 'bg-link' : 'bg-divider'}
          label={t('common.send')}
          isDisabled={!canSend}
          onPress={sendDraft}
        />
      </View>
    </>
  );
}
