import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { callApi } from './accounts';
import { expect, getButton, openApp } from './fixtures';
import { payThroughApi } from './payments';
import { createProvider } from './providers';
import { runServerModule } from './stack';

/** "Thank you", as the dictionary's figure signs it. */
export const SIGN_ID = 'karsl-293';

let videoPath;

export function getVideoPath() {
  videoPath ??= runServerModule('dev.print_sign_video', SIGN_ID).trim();
  return videoPath;
}

export function createTeacher(name = 'خالد منصور') {
  return createProvider({ name, kinds: ['teacher'], rate: null });
}

export async function uploadVideo(account, kind) {
  const form = new FormData();
  form.append('file', new Blob([readFileSync(getVideoPath())]), 'video.mp4');
  return (await callApi(account, 'POST', `/media?kind=${kind}`, form)).id;
}

/** Builds and publishes a course through the API. The first option of each question is right. */
export async function createCourse(
  teacher,
  {
    title = `دورة ${randomUUID().slice(0, 4)}`,
    price = 0,
    lessonTitles = ['التحية والتعارف'],
    liveInMinutes = undefined,
    questions = [],
  } = {},
) {
  const path = `/teacher/courses/${randomUUID()}`;
  const saveItem = (type, body) =>
    callApi(teacher, 'PUT', `${path}/${type}/${randomUUID()}`, body);

  await callApi(teacher, 'PUT', path, {
    title,
    price,
    level: 'beginner',
    topic: 'general',
  });
  const videoId = await uploadVideo(teacher, 'lesson_video');
  for (const lessonTitle of lessonTitles) {
    await saveItem('recorded-lessons', {
      title: lessonTitle,
      videoId,
      signIds: [SIGN_ID],
    });
  }
  if (liveInMinutes) {
    await saveItem('live-lessons', {
      title: 'درس مباشر',
      liveAt: new Date(Date.now() + liveInMinutes * 60_000).toISOString(),
      durationMinutes: 30,
    });
  }
  if (questions.length > 0) {
    await saveItem('quizzes', {
      title: 'اختبار قصير',
      passMark: 67,
      questions: questions.map((question) => ({
        ...question,
        correctIndex: 0,
      })),
    });
  }
  return callApi(teacher, 'PUT', `${path}/publication`, { published: true });
}

export function enrollLearner(account, course) {
  return callApi(account, 'POST', `/courses/${course.id}/enrollment`);
}

export async function buyCourse(account, { id, price }) {
  await payThroughApi(
    account,
    await callApi(account, 'POST', `/courses/${id}/purchase`, { price }),
  );
}

export async function submitSign(account, lesson) {
  return callApi(account, 'POST', '/submissions', {
    lessonId: lesson.id,
    videoId: await uploadVideo(account, 'submission'),
  });
}

/** Keeps `course` out of the list that the next variant captures. */
export function unpublishCourse(teacher, course) {
  return callApi(teacher, 'PUT', `/teacher/courses/${course.id}/publication`, {
    published: false,
  });
}

export function goBack(page, t) {
  return getButton(page, t('common.back')).click();
}

/** Screens under the current one stay in the page, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** A row's accessible name is its title followed by its subtitle. */
export function getRow(page, title) {
  return page.getByRole('button', { name: title }).first();
}

export function getField(scope, label) {
  return scope.getByRole('textbox', { name: label, exact: true });
}

export async function openAcademy(page, t, account, language = 'ar') {
  await openApp(page, account, language);
  await page.getByRole('tab', { name: t('tabs.academy') }).click();
}

export async function openCourse(page, t, account, course, language = 'ar') {
  await openAcademy(page, t, account, language);
  await getRow(page, course.title).click();
}

/** Opens `section` of the provider dashboard: courses, feedback, chats or courseEarnings. */
export async function openTeacherSection(
  page,
  t,
  teacher,
  section,
  language = 'ar',
) {
  await openApp(page, teacher, language);
  await page.getByRole('tab', { name: t('tabs.account') }).click();
  await getRow(page, t('account.ProviderDashboard')).click();
  await getRow(page, t(`providerDashboard.${section}`)).click();
}

/** Picks `file` in the recorder that is open. */
export async function pickVideo(page, t, file = getVideoPath()) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('recorder.pick')).click();
  await (await fileChooser).setFiles(file);
}

/** Waits until each visible video has a frame to show. */
export async function waitForVideos(page) {
  const videos = page.locator('video').filter({ visible: true });
  await videos.first().waitFor();
  await expect
    .poll(() =>
      videos.evaluateAll((elements) =>
        elements.every(({ readyState }) => readyState >= 2),
      ),
    )
    .toBe(true);
}

export async function watchAndCompleteLesson(page, t) {
  await getVisibleText(page, t('lesson.watchFirst')).waitFor();
  await expect(getButton(page, t('lesson.complete'))).toHaveCount(0);
  await getButton(page, t('videoPlayer.play')).click();
  await getButton(page, t('lesson.complete')).click();
}

export async function answerQuiz(page, t, options) {
  for (const [index, name] of options.entries()) {
    await page.getByRole('radio', { name, exact: true }).click();
    const isLast = index === options.length - 1;
    await getButton(page, t(isLast ? 'quiz.submit' : 'quiz.next')).click();
  }
}
