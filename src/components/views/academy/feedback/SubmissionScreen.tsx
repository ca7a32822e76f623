import { useTranslation } from 'react-i18next';

import { fetchSubmission } from '@/src/api/submissions';
import { useProfile } from '@/src/hooks/useProfile';
import { useRouteParams } from '@/src/hooks/useRouteParams';

import { QueryScreen } from '../shared/QueryScreen';
import { useSignedQuery } from '../shared/useSignedQuery';
import { FeedbackForm } from './FeedbackForm';
import { LearnerFeedback } from './LearnerFeedback';

/** The learner reads the feedback here, and the teacher writes it. */
export function SubmissionScreen() {
  const { t } = useTranslation();
  const { submissionId } = useRouteParams<'Submission'>();
  const userId = useProfile().data?.id;
  const query = useSignedQuery(`academy/submissions/${submissionId}`, () =>
    fetchSubmission(submissionId),
  );
  return (
    <QueryScreen query={query} title={t('submission.title')}>
      {(submission) =>
        submission.teacher.id === userId ? (
          <FeedbackForm submission={submission} />
        ) : (
          <LearnerFeedback submission={submission} />
        )
      }
    </QueryScreen>
  );
}
