import {
  NOTICE_KINDS,
  noticeInputSchema,
  timestampSchema,
  type Notice,
  type NoticeInput,
} from '@podyezd/domain';
import { useState, type ReactNode } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';
import { type z } from 'zod';
import { NoticeRow } from '@/features/notices/NoticeRow';
import { useAppNavigation, type StackScreenProps } from '@/navigation/routes';
import { Callout, Card, QueryScreen, Text } from '@/shared/components/ui';
import { FormChips } from '@/shared/forms/FormChips';
import { FormField } from '@/shared/forms/FormField';
import { FormScreen } from '@/shared/forms/FormScreen';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useToday } from '@/shared/hooks/useClock';
import {
  useCorrectNotice,
  useNotice,
  useNoticeReach,
  usePublishNotice,
} from '@/shared/hooks/useNotices';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { createClientKey } from '@/shared/utils/clientKey';
import { AudienceCard } from './AudienceCard';
import { DateTimeField } from './DateTimeField';

function NoticePreview({
  control,
}: {
  control: Control<z.input<typeof noticeInputSchema>, unknown, NoticeInput>;
}): ReactNode {
  const t = useTranslation();
  const today = useToday();
  const [kind, title, body, startsAt, endsAt, buildingIds] = useWatch({
    control,
    name: ['kind', 'title', 'body', 'startsAt', 'endsAt', 'buildingIds'],
  });
  const count = useNoticeReach({ buildingIds }).data?.residentCount;
  const toValidTime = (text: unknown): string | null =>
    timestampSchema.safeParse(text).data ?? null;
  return (
    <Card title={t('notices.preview')}>
      <NoticeRow
        notice={{
          kind,
          title: title || t(`notices.kind_${kind}`),
          startsAt: toValidTime(startsAt),
          endsAt: toValidTime(endsAt),
          publishedAt: today,
        }}
      />
      {body !== '' && <Text color="textSecondary">{body}</Text>}
      {count !== undefined && (
        <Callout tone="info" icon="people" message={t('notices.reach', { count })} />
      )}
    </Card>
  );
}

function NoticeForm({ notice }: { notice?: Notice }): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const publishNotice = usePublishNotice();
  const correctNotice = useCorrectNotice();
  const [clientKey] = useState(createClientKey);
  const form = useZodForm(
    noticeInputSchema,
    notice ?? {
      kind: 'water_outage',
      title: '',
      body: '',
      buildingIds: [],
      startsAt: null,
      endsAt: null,
    },
  );
  const { control } = form;

  async function saveNotice(input: NoticeInput): Promise<void> {
    await (notice ? correctNotice(notice.id, input) : publishNotice({ ...input, clientKey }));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t(notice ? 'notices.notice' : 'notices.new')}
      submitLabel={t(notice ? 'common.save' : 'common.publish')}
      onSubmit={saveNotice}
    >
      <Card>
        <FormChips
          control={control}
          name="kind"
          label={t('notices.kind')}
          options={NOTICE_KINDS}
          getLabel={(kind) => t(`notices.kind_${kind}`)}
        />
        <FormField control={control} name="title" label={t('notices.headline')} />
        <FormField control={control} name="body" label={t('notices.body')} multiline />
        <FormField
          control={control}
          name="startsAt"
          isNullable
          label={t('notices.start')}
          Input={DateTimeField}
        />
        <FormField
          control={control}
          name="endsAt"
          isNullable
          label={t('notices.end')}
          Input={DateTimeField}
        />
      </Card>
      <Controller
        control={control}
        name="buildingIds"
        render={({ field, fieldState }) => (
          <AudienceCard
            buildingIds={field.value}
            issue={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <NoticePreview control={control} />
    </FormScreen>
  );
}

function NoticeCorrection({ noticeId }: { noticeId: string }): ReactNode {
  const t = useTranslation();
  const query = useNotice(noticeId);
  return (
    <QueryScreen query={query} title={t('notices.notice')}>
      {(notice) => <NoticeForm notice={notice} />}
    </QueryScreen>
  );
}

export function NoticeEditorScreen({ route }: StackScreenProps<'NoticeEditor'>): ReactNode {
  return route.params?.noticeId ? (
    <NoticeCorrection noticeId={route.params.noticeId} />
  ) : (
    <NoticeForm />
  );
}
