import {
  SIGN_ID,
  answerQuiz,
  createCourse,
  createTeacher,
  enrollLearner,
  getField,
  getRow,
  getVisibleText,
  openAcademy,
  openCourse,
  openTeacherSection,
  uploadVideo,
} from '../support/academy';
import { callApi, createAccount } from '../support/accounts';
import { getButton, test } from '../support/fixtures';
import { payThroughApi } from '../support/payments';
import {
  createSegment,
  interceptStream,
  setUpCameraFile,
} from '../support/signing';

test.describe.configure({ timeout: 300_000 });
setUpCameraFile('academy', [SIGN_ID]);

async function submitSign(account, lesson) {
  return callApi(account, 'POST', '/submissions', {
    lessonId: lesson.id,
    videoId: await uploadVideo(account, 'submission'),
  });
}

/** Keeps `course` out of the list that the next variant captures. */
function unpublishCourse(teacher, course) {
  return callApi(teacher, 'PUT', `/teacher/courses/${course.id}/publication`, {
    published: false,
  });
}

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

  await getButton(page, t('common.back')).click();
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
  const goBack = () => getButton(page, t('common.back')).click();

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
  await captureScreen('academy-feedback');

  await goBack();
  await goBack();
  await getButton(page, t('course.continue.recorded')).click();
  await getButton(page, t('lesson.watchFirst')).waitFor();
  await captureScreen('academy-lesson');

  await getRow(page, t('practice.title')).click();
  await getButton(page, t('practice.start')).click();
  await stream.sendSegment(createSegment('صديق'));
  await page.getByText('صديق').waitFor();
  await captureScreen('academy-practice');

  await stream.sendSegment(createSegment('شكراً', 0.9, { signId: SIGN_ID }));
  await getButton(page, t('practice.again')).waitFor();
  await captureScreen('academy-practice-done');

  await goBack();
  await goBack();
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
  await goBack();
  await getRow(page, 'اختبار قصير').click();
  await page.getByRole('radio', { name: 'شكراً' }).click();
  await captureScreen('academy-quiz');

  await answerQuiz(page, t, ['شكراً', 'إلى الأرض']);
  await getVisibleText(page, t('quiz.failed')).waitFor();
  await captureScreen('academy-quiz-failed');

  await getButton(page, t('quiz.retake')).click();
  await answerQuiz(page, t, ['شكراً', 'إلى الوجه']);
  await getVisibleText(page, t('quiz.passed')).waitFor();
  await captureScreen('academy-quiz-passed');

  await getButton(page, t('course.viewCertificate')).click();
  await getButton(page, t('certificate.share')).waitFor();
  await captureScreen('academy-certificate');
});

test('a teacher with learners', async ({
  page,
  browser,
  t,
  language,
  account,
  captureScreen,
}) => {
  const teacher = createTeacher();
  const course = await createCourse(teacher, {
    title: 'الإشارة في العمل',
    price: 7900,
    liveInMinutes: 5,
    questions: [
      { prompt: 'أين تنظر وأنت تشير؟', options: ['إلى الوجه', 'إلى الأرض'] },
    ],
  });
  const [lesson, liveLesson] = course.lessons;
  for (const learner of [
    account,
    await createAccount('سالم الكعبي'),
    await createAccount('هند'),
  ]) {
    const purchasePath = `/courses/${course.id}/purchase`;
    await payThroughApi(
      learner,
      await callApi(learner, 'POST', purchasePath, { price: 7900 }),
    );
    await callApi(learner, 'PUT', `/live-lessons/${liveLesson.id}/seat`);
  }
  await submitSign(account, lesson);
  const goBack = () => getButton(page, t('common.back')).click();
  const openSection = (name) =>
    getRow(page, t(`providerDashboard.${name}`)).click();

  const learnerContext = await browser.newContext();
  const learnerPage = await learnerContext.newPage();
  await openCourse(learnerPage, t, account, course, language);
  await getButton(learnerPage, t('chat.open')).click();
  await getField(learnerPage, t('chat.message')).fill(
    'هل أستخدم يدي اليسرى في إشارة «شكراً»؟',
  );
  await getButton(learnerPage, t('chat.send')).click();

  await openTeacherSection(page, t, teacher, 'chats', language);
  await getRow(page, account.user.name).waitFor();
  await captureScreen('academy-teacher-chats');

  await getRow(page, account.user.name).click();
  await getField(page, t('chat.message')).fill('استخدمي اليد التي تكتبين بها.');
  await getButton(page, t('chat.send')).click();
  await learnerPage.getByText('استخدمي اليد').waitFor();
  await captureScreen('academy-chat', learnerPage);

  await goBack();
  await goBack();
  await openSection('feedback');
  await getRow(page, lesson.title).waitFor();
  await captureScreen('academy-teacher-queue');

  await getRow(page, lesson.title).click();
  await getButton(page, t('feedback.send')).waitFor();
  await captureScreen('academy-teacher-feedback');

  await goBack();
  await goBack();
  await openSection('courseEarnings');
  await getVisibleText(page, t('courseEarnings.sales')).waitFor();
  await captureScreen('academy-teacher-earnings');

  await goBack();
  await openSection('courses');
  await getRow(page, course.title).waitFor();
  await captureScreen('academy-teacher-courses');

  await getRow(page, course.title).click();
  await getButton(page, t('builder.arrange')).waitFor();
  await captureScreen('academy-teacher-builder');

  await getButton(page, t('builder.arrange')).click();
  await captureScreen('academy-teacher-reorder');

  await getButton(page, t('common.done')).click();
  const forms = {
    course: getButton(page, t('builder.editDetails')),
    lesson: getRow(page, lesson.title),
    quiz: getRow(page, 'اختبار قصير'),
    live: getButton(page, t('builder.add.live')),
  };
  for (const [name, button] of Object.entries(forms)) {
    await button.click();
    await getButton(page, t('common.save')).waitFor();
    await captureScreen(`academy-teacher-${name}-form`);
    await goBack();
  }

  await getRow(page, 'درس مباشر').click();
  await getButton(page, t('attendance.mark')).first().waitFor();
  await captureScreen('academy-teacher-attendance');

  await getButton(page, t('liveLesson.start')).click();
  await getButton(learnerPage, t('common.back')).click();
  await getRow(learnerPage, 'درس مباشر').click();
  await getButton(learnerPage, t('liveLesson.join')).click();
  await page.getByTestId('peer-video').locator('video').waitFor();
  await captureScreen('academy-teacher-live-room');

  await getButton(
    page,
    t('liveRoom.enlarge', { name: account.user.name }),
  ).click();
  await captureScreen('academy-teacher-live-room-enlarged');
  await captureScreen('academy-live-room', learnerPage);
  await learnerContext.close();
  await unpublishCourse(teacher, course);
});
