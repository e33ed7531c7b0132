import { MAX_REQUEST_TEXT_LENGTH, type Assignee, type ServiceRequest } from '@podyezd/domain';
import { useState, type ReactNode } from 'react';
import { Avatar, Button, ChoiceRow, PagedRows, Sheet, TextField } from '@/shared/components/ui';
import { useAssignees, useTransitionRequest } from '@/shared/hooks/useRequests';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function AssignmentSheet({
  request,
  onClose,
}: {
  request: ServiceRequest;
  onClose(): void;
}): ReactNode {
  const t = useTranslation();
  const { formatDecimal } = useFormatters();
  const assignees = useAssignees();
  const applyTransition = useTransitionRequest();
  const [assigneeId, setAssigneeId] = useState<string>();
  const [comment, setComment] = useState('');

  function describeAssignee({ role, activeRequestCount: count, averageRating }: Assignee): string {
    const details = [
      role === 'staff' && t('team.role_staff'),
      t('requests.workload', { count }),
      averageRating && t('requests.rating', { rating: formatDecimal(averageRating) }),
    ];
    return details.filter(Boolean).join(' · ');
  }

  return (
    <Sheet title={t('requests.assignTo')} onClose={onClose}>
      <PagedRows
        query={assignees}
        renderItem={(assignee) => (
          <ChoiceRow
            role="radio"
            leading={<Avatar name={assignee.name} />}
            title={assignee.name}
            subtitle={describeAssignee(assignee)}
            isChecked={assignee.id === assigneeId}
            onChange={() => setAssigneeId(assignee.id)}
          />
        )}
      />
      <TextField
        label={t('requests.assignComment')}
        value={comment}
        onChangeText={setComment}
        maxLength={MAX_REQUEST_TEXT_LENGTH}
      />
      <Button
        size="large"
        label={t('requests.assign')}
        isDisabled={!assigneeId}
        onPress={() =>
          assigneeId &&
          applyTransition(request, {
            action: 'assign',
            assigneeId,
            text: comment.trim() || undefined,
          }).then(onClose)
        }
      />
    </Sheet>
  );
}
