import { isActionAvailable, MAX_REQUEST_TEXT_LENGTH, type ServiceRequest } from '@podyezd/domain';
import { useState, type ReactNode } from 'react';
import { PhotoPicker } from '@/shared/components/photos/PhotoPicker';
import { Button, ButtonRow, Card, TextField, type ButtonProps } from '@/shared/components/ui';
import { useReasonPrompt } from '@/shared/forms/useReasonPrompt';
import { useUploadPhoto } from '@/shared/hooks/usePhotos';
import { useTransitionRequest } from '@/shared/hooks/useRequests';
import { useAppMode } from '@/shared/hooks/useScope';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { playHaptic } from '@/shared/platform/haptics';
import { confirmAction } from '@/store/overlayStore';
import { AssignmentSheet } from './AssignmentSheet';

export interface WorkReport {
  text: string;
  photoUris: string[];
}

export function WorkReportCard({
  report,
  onChange,
}: {
  report: WorkReport;
  onChange(report: WorkReport): void;
}): ReactNode {
  const t = useTranslation();
  return (
    <Card>
      <TextField
        label={t('requests.report')}
        hint={t('requests.reportHint')}
        multiline
        maxLength={MAX_REQUEST_TEXT_LENGTH}
        value={report.text}
        onChangeText={(text) => onChange({ ...report, text })}
      />
      <PhotoPicker
        uris={report.photoUris}
        maxCount={1}
        onChange={(photoUris) => onChange({ ...report, photoUris })}
      />
    </Card>
  );
}

function AssignButton({ request, ...props }: { request: ServiceRequest } & ButtonProps): ReactNode {
  // The version that was on screen when the sheet opened detects a colleague's concurrent change.
  const [openedRequest, setOpenedRequest] = useState<ServiceRequest | null>(null);
  return (
    <>
      <Button {...props} onPress={() => setOpenedRequest(request)} />
      {openedRequest && (
        <AssignmentSheet request={openedRequest} onClose={() => setOpenedRequest(null)} />
      )}
    </>
  );
}

/** The team's next step for an active request. */
export function NextStepButton({
  request,
  report,
}: {
  request: ServiceRequest;
  report: WorkReport;
}): ReactNode {
  const t = useTranslation();
  const applyTransition = useTransitionRequest();
  const uploadPhoto = useUploadPhoto();

  async function completeWork(): Promise<void> {
    const [photoUri] = report.photoUris;
    const photoUrl = photoUri ? await uploadPhoto(photoUri) : undefined;
    await applyTransition(request, {
      action: 'complete',
      text: report.text.trim() || undefined,
      photoUrl,
    });
    playHaptic('success');
  }

  if (request.status === 'new')
    return <AssignButton request={request} size="large" label={t('requests.assignTradesperson')} />;
  if (request.status === 'assigned')
    return (
      <Button
        size="large"
        icon="play"
        label={t('requests.start')}
        onPress={() => applyTransition(request, { action: 'start' })}
      />
    );
  return (
    <Button
      size="large"
      icon="checkmark-circle"
      label={t('requests.complete')}
      onPress={completeWork}
    />
  );
}

export function SecondaryActions({ request }: { request: ServiceRequest }): ReactNode {
  const t = useTranslation();
  const mode = useAppMode();
  const applyTransition = useTransitionRequest();
  const askForReason = useReasonPrompt();

  async function cancelRequest(): Promise<void> {
    if (await confirmAction({ title: t('requests.cancelTitle'), label: t('requests.cancel') }))
      await applyTransition(request, { action: 'cancel' });
  }

  if (mode === 'resident')
    return (
      isActionAvailable('cancel', request.status) && (
        <Button variant="danger" label={t('requests.cancel')} onPress={cancelRequest} />
      )
    );
  if (mode !== 'staff' || !isActionAvailable('close', request.status)) return null;
  return (
    <ButtonRow>
      {request.assignee && isActionAvailable('assign', request.status) && (
        <AssignButton request={request} variant="secondary" label={t('requests.reassign')} />
      )}
      <Button
        variant="secondary"
        label={t('requests.close')}
        onPress={() =>
          askForReason(t('requests.close'), (text) =>
            applyTransition(request, { action: 'close', text }),
          )
        }
      />
    </ButtonRow>
  );
}
