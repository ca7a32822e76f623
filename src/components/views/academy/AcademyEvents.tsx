import { invalidateQueries } from '@/src/hooks/useRevalidation';
import { useSocketEvent } from '@/src/hooks/useSocketEvent';
import { flushOutbox, receiveMessage } from '@/src/store/chatStore';

const ACADEMY_NOTIFICATION_TYPE =
  /^(certificate|submission|feedback|learner|live_lesson|course)_/;

/** Keeps the academy's screens current, and sends waiting messages, from any screen. */
export function AcademyEvents() {
  useSocketEvent('connect', flushOutbox);
  useSocketEvent('chat:message', (message) => {
    receiveMessage(message);
    invalidateQueries('academy/courses');
    invalidateQueries('academy/teacherThreads');
  });
  useSocketEvent('notification:new', ({ type }) => {
    if (ACADEMY_NOTIFICATION_TYPE.test(type)) {
      invalidateQueries('academy/');
    }
  });
  return null;
}
