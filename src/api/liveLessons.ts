import { type Schemas, callApi } from './client';
import { getLessonParams } from './courses';

export type LiveLesson = Schemas['LiveLesson'];
export type LiveAttendee = Schemas['LiveAttendee'];
export type LiveRoom = Schemas['LiveRoom'];

export function fetchLiveLesson(lessonId: string): Promise<LiveLesson> {
  return callApi((client) =>
    client.GET('/live-lessons/{lesson_id}', {
      params: getLessonParams(lessonId),
    }),
  );
}

export function reserveSeat(lessonId: string): Promise<LiveLesson> {
  return callApi((client) =>
    client.PUT('/live-lessons/{lesson_id}/seat', {
      params: getLessonParams(lessonId),
    }),
  );
}

export function releaseSeat(lessonId: string): Promise<LiveLesson> {
  return callApi((client) =>
    client.DELETE('/live-lessons/{lesson_id}/seat', {
      params: getLessonParams(lessonId),
    }),
  );
}

export function fetchLiveRoom(lessonId: string): Promise<LiveRoom> {
  return callApi((client) =>
    client.GET('/live-lessons/{lesson_id}/room', {
      params: getLessonParams(lessonId),
    }),
  );
}

export function fetchAttendees(
  lessonId: string,
  cursor?: string,
): Promise<Schemas['LiveAttendeePage']> {
  return callApi((client) =>
    client.GET('/live-lessons/{lesson_id}/attendees', {
      params: { ...getLessonParams(lessonId), query: { cursor } },
    }),
  );
}

export async function recordAttendance(
  lessonId: string,
  learnerId: string,
): Promise<void> {
  await callApi((client) =>
    client.PUT('/live-lessons/{lesson_id}/attendees/{learner_id}', {
      params: { path: { lesson_id: lessonId, learner_id: learnerId } },
    }),
  );
}
