/** The values and validation rules of the builder's forms. */
import { randomUUID } from 'expo-crypto';
import { array, number, object, string } from 'yup';

import type { TeacherQuiz } from '@/src/api/teacherCourses';
import { parseAmount } from '@/src/helpers/money';
import { normalizeDigits, removeInvisibleCharacters } from '@/src/helpers/text';
import { i18n } from '@/src/locale/i18n';

export const MAX_TITLE_LENGTH = 80;
export const MAX_QUESTION_COUNT = 30;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 4;
export const MAX_PRACTICE_SIGN_COUNT = 12;
export const NO_CORRECT_INDEX = -1;

const DEFAULT_PASS_MARK = 70;
const MIN_PAID_PRICE = 200;
const MAX_PRICE = 500_000;

export interface ItemFormParams {
  courseId: string;
  /** Undefined creates an item. */
  itemId?: string;
}

export interface DescribedValues {
  id: string;
  title: string;
  description: string;
}

export interface QuestionValues {
  prompt: string;
  mediaKind: 'text' | 'quiz_image' | 'quiz_video';
  mediaId: string;
  options: { text: string }[];
  correctIndex: number;
}

export interface QuizValues {
  id: string;
  title: string;
  passMark: string;
  questions: QuestionValues[];
}

/** A new row gets its id here, and the draft keeps it, so that saving twice creates one row. */
export function createDescribedValues(
  saved?: DescribedValues,
): DescribedValues {
  return {
    id: saved?.id ?? randomUUID(),
    title: saved?.title ?? '',
    description: saved?.description ?? '',
  };
}

export function createQuestionValues(): QuestionValues {
  return {
    prompt: '',
    mediaKind: 'text',
    mediaId: '',
    options: [{ text: '' }, { text: '' }],
    correctIndex: NO_CORRECT_INDEX,
  };
}

export function createQuizValues(quiz?: TeacherQuiz): QuizValues {
  const questions = quiz?.questions.map(
    ({ prompt, media, options, correctIndex }): QuestionValues => ({
      prompt,
      mediaKind: (media?.kind ?? 'text') as QuestionValues['mediaKind'],
      mediaId: media?.id ?? '',
      options: options.map((text) => ({ text })),
      correctIndex,
    }),
  );
  return {
    id: quiz?.id ?? randomUUID(),
    title: quiz?.title ?? '',
    passMark: String(quiz?.passMark ?? DEFAULT_PASS_MARK),
    questions: questions ?? [createQuestionValues()],
  };
}

/** Keeps the same option marked as correct when another one is removed. */
export function shiftCorrectIndex(
  correctIndex: number,
  removedIndex: number,
): number {
  if (correctIndex === removedIndex) {
    return NO_CORRECT_INDEX;
  }
  return correctIndex > removedIndex ? correctIndex - 1 : correctIndex;
}

/** Returns fils, or NaN unless `text` is empty, 0 or a chargeable price. */
export function parsePrice(text: string): number {
  const price = text.trim() === '' ? 0 : (parseAmount(text) ?? NaN);
  return price === 0 || (price >= MIN_PAID_PRICE && price <= MAX_PRICE)
    ? price
    : NaN;
}

/** Returns NaN unless `text` is a whole percentage from 1 to 100. */
export function parsePassMark(text: string): number {
  const digits = normalizeDigits(removeInvisibleCharacters(text)).replace(
    /[%٪]/,
    '',
  );
  const passMark = /^\d+$/.test(digits) ? Number(digits) : NaN;
  return passMark >= 1 && passMark <= 100 ? passMark : NaN;
}

function createRequiredText() {
  return string().trim().required(i18n.t('common.required'));
}

function createParsedText(parse: (text: string) => number, message: string) {
  return string().test('parsable', message, (text = '') =>
    Number.isFinite(parse(text)),
  );
}

export function createCourseSchema() {
  return object({
    title: createRequiredText(),
    price: createParsedText(parsePrice, i18n.t('courseForm.invalidPrice')),
  });
}

export function createLessonSchema() {
  return object({
    title: createRequiredText(),
    videoId: string().required(i18n.t('lessonForm.videoRequired')),
  });
}

export function createLiveLessonSchema(savedLiveAt?: string | null) {
  return object({
    title: createRequiredText(),
    liveAt: string().test(
      'future',
      i18n.t('errors.live_time_invalid'),
      (liveAt = '') =>
        liveAt === savedLiveAt || Date.parse(liveAt) > Date.now(),
    ),
  });
}

export function createQuizSchema() {
  return object({
    title: createRequiredText(),
    passMark: createParsedText(
      parsePassMark,
      i18n.t('quizForm.invalidPassMark'),
    ),
    questions: array(
      object({
        prompt: createRequiredText(),
        mediaId: string().when('mediaKind', {
          is: 'text',
          otherwise: (schema) =>
            schema.required(i18n.t('quizForm.mediaRequired')),
        }),
        options: array(object({ text: createRequiredText() })),
        correctIndex: number().min(0, i18n.t('quizForm.answerRequired')),
      }),
    ),
  });
}
