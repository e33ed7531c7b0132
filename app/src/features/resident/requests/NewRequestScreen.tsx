import {
  MAX_REQUEST_PHOTOS,
  MAX_REQUEST_TEXT_LENGTH,
  phoneNumberSchema,
  REQUEST_CATEGORIES,
  REQUEST_TYPES,
  requestContentSchema,
  type RequestCategory,
  type RequestType,
} from '@podyezd/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { CATEGORY_APPEARANCES } from '@/features/requests/requestAppearance';
import type { StackScreenProps } from '@/navigation/routes';
import { PhotoPicker, UploadProgress } from '@/shared/components/photos/PhotoPicker';
import {
  Button,
  Callout,
  ChipGroup,
  FieldLabel,
  Icon,
  IconTile,
  Text,
  Touchable,
} from '@/shared/components/ui';
import { SHADOWS } from '@/shared/design/tokens';
import { FormField } from '@/shared/forms/FormField';
import { FormScreen } from '@/shared/forms/FormScreen';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useOfflineQueue } from '@/shared/hooks/useOfflineQueue';
import { useCurrentApartment, useCurrentCompany, useCurrentUser } from '@/shared/hooks/useScope';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { playHaptic } from '@/shared/platform/haptics';
import { createClientKey } from '@/shared/utils/clientKey';
import { callPhone } from '@/shared/utils/phone';
import { VisitTimePicker, type VisitTime } from './VisitTimePicker';

const requestFormSchema = requestContentSchema.extend({
  contactPhone: phoneNumberSchema.nullable(),
  photoUris: z.array(z.string()),
  visitTime: z.custom<VisitTime | null>(),
});

function CategoryGrid({
  value,
  onChange,
}: {
  value: RequestCategory;
  onChange(category: RequestCategory): void;
}): ReactNode {
  const t = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('requests.category')}
      className="flex-row flex-wrap gap-2"
    >
      {REQUEST_CATEGORIES.map((category) => (
        <Touchable
          key={category}
          role="radio"
          aria-checked={category === value}
          onPress={() => onChange(category)}
          style={SHADOWS.card}
          className={clsx(
            'min-w-[30%] grow items-center gap-1.5 rounded-button border-2 bg-surface px-1 py-2.5',
            category === value ? 'border-primary' : 'border-surface',
          )}
        >
          <IconTile {...CATEGORY_APPEARANCES[category]} />
          <Text variant="smallStrong" className="min-w-[78px] text-center">
            {t(`requests.category_${category}`)}
          </Text>
          {category === value && (
            <View className="absolute right-1.5 top-1.5">
              <Icon name="checkmark-circle" size={18} color="primary" />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

export function NewRequestScreen({
  navigation,
  route: { params },
}: StackScreenProps<'NewRequest'>): ReactNode {
  const t = useTranslation();
  const queue = useOfflineQueue();
  const apartmentId = useCurrentApartment().id;
  const { emergencyPhone } = useCurrentCompany();
  const { phone } = useCurrentUser();
  const form = useZodForm(requestFormSchema, {
    type: 'work',
    category: params?.category ?? 'plumbing',
    description: params?.description ?? '',
    contactPhone: phone,
    photoUris: [],
    visitTime: null,
  });
  const { control, setValue } = form;
  const [type, category, description, photoUris] = useWatch({
    control,
    name: ['type', 'category', 'description', 'photoUris'],
  });

  function selectType(newType: RequestType): void {
    setValue('type', newType);
    if (newType === 'complaint') setValue('category', 'complaint');
    else if (category === 'complaint') setValue('category', 'other');
  }

  function selectCategory(newCategory: RequestCategory): void {
    playHaptic('selection');
    setValue('category', newCategory);
    if (newCategory === 'complaint') setValue('type', 'complaint');
  }

  async function submitRequest({
    photoUris: uris,
    visitTime,
    ...content
  }: z.infer<typeof requestFormSchema>): Promise<void> {
    const input = {
      ...content,
      ...(content.type === 'work' && visitTime),
      apartmentId,
      clientKey: createClientKey(),
    };
    const request = await queue.submit({ kind: 'request', apartmentId, input }, uris);
    if (!request) return navigation.popTo('Main', { screen: 'Requests' });
    playHaptic('success');
    navigation.replace('Request', { requestId: request.id });
  }

  return (
    <FormScreen
      form={form}
      title={t('requests.new')}
      onClose={navigation.goBack}
      submitLabel={t('requests.submit')}
      onSubmit={submitRequest}
      footer={<UploadProgress />}
      hero={
        <ChipGroup
          placement="header"
          label={t('requests.type')}
          options={REQUEST_TYPES}
          value={type}
          getLabel={(option) => t(`requests.type_${option}`)}
          onChange={selectType}
        />
      }
    >
      {type === 'work' && emergencyPhone && (
        <Callout tone="warning" message={t('requests.emergency')}>
          <Button
            variant="text"
            label={t('common.call', { phone: emergencyPhone })}
            onPress={() => callPhone(emergencyPhone)}
          />
        </Callout>
      )}
      <CategoryGrid value={category} onChange={selectCategory} />
      <FormField
        control={control}
        name="description"
        label={t('requests.description')}
        hint={`${description.length} / ${MAX_REQUEST_TEXT_LENGTH}`}
        multiline
      />
      <FieldLabel label={t('photos.title')} hint={`${photoUris.length} / ${MAX_REQUEST_PHOTOS}`} />
      <PhotoPicker
        uris={photoUris}
        maxCount={MAX_REQUEST_PHOTOS}
        onChange={(uris) => setValue('photoUris', uris, { shouldDirty: true })}
      />
      {type === 'work' && (
        <Controller
          control={control}
          name="visitTime"
          render={({ field }) => <VisitTimePicker value={field.value} onChange={field.onChange} />}
        />
      )}
      <FormField
        control={control}
        name="contactPhone"
        isNullable
        label={t('requests.contactPhone')}
        hint={t('common.optional')}
        inputMode="tel"
        autoComplete="tel"
      />
    </FormScreen>
  );
}
