import {
  SIGN_ID,
  answerQuiz,
  createCourse,
  createTeacher,
  enrollLearner,
  getRow,
  getVisibleText,
  goBack,
  openAcademy,
  submitSign,
  unpublishCourse,
  uploadVideo,
  waitForVideos,
} from '../support/academy';
import { callApi } from '../support/accounts';
import { expect, getButton, test } from '../support/fixtures';
import {
  createSegment,
  interceptStream,
  setUpCameraFile,
} from '../support/signing';

test.describe.configure({ timeout: 300_000 });
setUpCameraFile('academy', [SIGN_ID]);

test('the course list and enrolment', async ({
  page,
  t,
  language,
  account,
  captureScreen,
}) => {
  await openAcademy(page, t, account, language);
  await getRow(page, 'الإشارة في العيادة').waitFor();
  await captureScreen('academy');

  await page.getByRole('radio', { name: t('academy.scope.enrolled') }).click();
  await getButton(page, t('academy.browse')).waitFor();
  await captureScreen('academy-empty');

  await getButton(page, t('certificates.title')).click();
  await getVisibleText(page, t('certificates.emptyTitle')).waitFor();
  await captureScreen('academy-certificates-empty');

  await goBack(page, t);
  await getButton(page, t('academy.browse')).click();
  await getRow(page, 'الإشارة في العيادة').click();
  await getRow(page, '49.00').waitFor();
  await captureScreen('academy-course-offer');

  await getRow(page, '49.00').click();
  await getButton(page, t('checkout.pay')).waitFor();
  await captureScreen('academy-checkout');
});

test('a learner in a course', async ({
  page,
  t,
  language,
  account,
  captureScreen,
}) => {
  const teacher = createTeacher();
  const course = await createCourse(teacher, {
    title: 'الإشارة للمبتدئين',
    lessonTitles: ['التحية والتعارف', 'أفراد العائلة', 'في البيت'],
    liveInMinutes: 3 * 24 * 60,
    questions: [
      {
        prompt: 'ما معنى هذه الإشارة؟',
        mediaId: await uploadVideo(teacher, 'quiz_video'),
        options: ['شكراً', 'أهلاً', 'صديق'],
      },
      { prompt: 'أين تنظر وأنت تشير؟', options: ['إلى الوجه', 'إلى الأرض'] },
    ],
  });
  const [firstLesson, secondLesson, thirdLesson, liveLesson] = course.lessons;
  await enrollLearner(account, course);
  await unpublishCourse(teacher, course);
  for (const { id } of [firstLesson, secondLesson]) {
    await callApi(account, 'PUT', `/lessons/${id}/completion`);
  }
  const submission = await submitSign(account, firstLesson);
  await callApi(teacher, 'PUT', `/submissions/${submission.id}/feedback`, {
    text: 'أحسنتِ! ارفعي يدك قليلاً، وأبطئي الحركة في آخرها.',
  });
  await submitSign(account, firstLesson);

  const stream = await interceptStream(page);
  await openAcademy(page, t, account, language);
  await page.getByRole('radio', { name: t('academy.scope.enrolled') }).click();
  await getRow(page, course.title).waitFor();
  await captureScreen('academy-enrolled');

  await getRow(page, course.title).click();
  await getButton(page, t('course.continue.recorded')).waitFor();
  await captureScreen('academy-course');

  await getRow(page, firstLesson.title).click();
  await getRow(page, t('submission.status.reviewed')).click();
  await getButton(page, t('submission.enlarge')).waitFor();
  await waitForVideos(page);
  await captureScreen('academy-feedback');

  await getButton(page, t('submission.enlarge')).click();
  await captureScreen('academy-feedback-enlarged');

  await goBack(page, t);
  await getRow(page, t('lesson.record')).click();
  await expect(getButton(page, t('recorder.start'))).toBeEnabled();
  await captureScreen('academy-record');

  await goBack(page, t);
  await getRow(page, t('submission.status.submitted')).click();
  await getVisibleText(page, t('submission.waiting')).waitFor();
  await waitForVideos(page);
  await captureScreen('academy-feedback-waiting');

  await goBack(page, t);
  await goBack(page, t);
  await getButton(page, t('course.continue.recorded')).click();
  await getVisibleText(page, t('lesson.watchFirst')).waitFor();
  await waitForVideos(page);
  await captureScreen('academy-lesson');

  await getRow(page, t('practice.title')).click();
  await getButton(page, t('practice.start')).click();
  await stream.sendSegment(createSegment('صديق'));
  await page.getByText('صديق').waitFor();
  await captureScreen('academy-practice');

  await stream.sendSegment(createSegment('شكراً', 0.9, { signId: SIGN_ID }));
  await getButton(page, t('practice.again')).waitFor();
  await captureScreen('academy-practice-done');

  await goBack(page, t);
  await goBack(page, t);
  await getRow(page, 'درس مباشر').click();
  await getButton(page, t('liveLesson.reserve')).click();
  await getButton(page, t('liveLesson.release')).waitFor();
  await captureScreen('academy-live-lesson');

  await callApi(account, 'PUT', `/lessons/${thirdLesson.id}/completion`);
  await callApi(
    teacher,
    'PUT',
    `/live-lessons/${liveLesson.id}/attendees/${account.user.id}`,
  );
  await goBack(page, t);
  await getRow(page, 'اختبار قصير').click();
  await page.getByRole('radio', { name: 'شكراً' }).click();
  await waitForVideos(page);
  await captureScreen('academy-quiz');

  await answerQuiz(page, t, ['شكراً', 'إلى الأرض']);
  await getVisibleText(page, t('quiz.failed')).waitFor();
  await captureScreen('academy-quiz-failed');

  await getRow(page, 'ما معنى هذه الإشارة؟').click();
  await page.getByRole('dialog').waitFor();
  await waitForVideos(page);
  await captureScreen('academy-quiz-answer');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('quiz.retake')).click();
  await answerQuiz(page, t, ['شكراً', 'إلى الوجه']);
  await getVisibleText(page, t('quiz.passed')).waitFor();
  await captureScreen('academy-quiz-passed');

  await getButton(page, t('course.viewCertificate')).click();
  await getButton(page, t('certificate.share')).waitFor();
  await captureScreen('academy-certificate');

  await goBack(page, t);
  await goBack(page, t);
  await getVisibleText(page, t('course.completed')).waitFor();
  await captureScreen('academy-course-completed');

  await goBack(page, t);
  await getButton(page, t('certificates.title')).click();
  await getRow(page, course.title).waitFor();
  await captureScreen('academy-certificates');
});
