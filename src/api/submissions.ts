import { type Schemas, callApi } from './client';
import { getLessonParams } from './courses';

export type Submission = Schemas['Submission'];
export type SubmissionStatus = Submission['status'];

function getSubmissionParams(submissionId: string) {
  return { path: { submission_id: submissionId } };
}

export function createSubmission(
  body: Schemas['SubmissionInput'],
): Promise<Submission> {
  return callApi((client) => client.POST('/submissions', { body }));
}

export function fetchSubmission(submissionId: string): Promise<Submission> {
  return callApi((client) =>
    client.GET('/submissions/{submission_id}', {
      params: getSubmissionParams(submissionId),
    }),
  );
}

export async function deleteSubmission(submissionId: string): Promise<void> {
  await callApi((client) =>
    client.DELETE('/submissions/{submission_id}', {
      params: getSubmissionParams(submissionId),
    }),
  );
}

export function giveFeedback(
  submissionId: string,
  body: Schemas['FeedbackInput'],
): Promise<Submission> {
  return callApi((client) =>
    client.PUT('/submissions/{submission_id}/feedback', {
      params: getSubmissionParams(submissionId),
      body,
    }),
  );
}

export function fetchOwnSubmissions(
  lessonId: string,
  cursor?: string,
): Promise<Schemas['SubmissionSummaryPage']> {
  return callApi((client) =>
    client.GET('/lessons/{lesson_id}/submissions', {
      params: { ...getLessonParams(lessonId), query: { cursor, limit: 5 } },
    }),
  );
}

export function fetchFeedbackQueue(
  status: SubmissionStatus,
  cursor?: string,
): Promise<Schemas['SubmissionSummaryPage']> {
  return callApi((client) =>
    client.GET('/teacher/submissions', {
      params: { query: { status, cursor } },
    }),
  );
}
