import { useTranslation } from 'react-i18next';

import { fetchSubmission } from '@/src/api/submissions';
import { useRouteParams } from '@/src/hooks/useRouteParams';
import { useSessionStore } from '@/src/store/sessionStore';

import { QueryScreen } from '../shared/QueryScreen';
import { useSignedQuery } from '../shared/useSignedQuery';
import { FeedbackForm } from './FeedbackForm';
import { LearnerFeedback } from './LearnerFeedback';

/** The learner reads the feedback here, and the teacher writes it. */
export function SubmissionScreen() {
  const { t } = useTranslation();
  const { submissionId } = useRouteParams<'Submission'>();
  const userId = useSessionStore((state) => state.userId);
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
