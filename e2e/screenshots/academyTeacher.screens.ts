import {
  SIGN_ID,
  buyCourse,
  createCourse,
  createTeacher,
  getField,
  getRow,
  getVisibleText,
  goBack,
  openCourse,
  openTeacherSection,
  submitSign,
  unpublishCourse,
  waitForVideos,
} from '../support/academy';
import { callApi, createAccount } from '../support/accounts';
import { getButton, test } from '../support/fixtures';
import { setUpCameraFile } from '../support/signing';

test.describe.configure({ timeout: 300_000 });
setUpCameraFile('academy', [SIGN_ID]);

test('a new teacher', async ({ page, t, language, captureScreen }) => {
  const emptyTitles = {
    feedback: 'feedbackQueue.empty.submitted',
    chats: 'teacherChats.emptyTitle',
    courseEarnings: 'courseEarnings.empty',
    courses: 'teacherCourses.emptyTitle',
  };
  await openTeacherSection(page, t, createTeacher(), 'courses', language);
  for (const [section, titleKey] of Object.entries(emptyTitles)) {
    await goBack(page, t);
    await getRow(page, t(`providerDashboard.${section}`)).click();
    await getVisibleText(page, t(titleKey)).waitFor();
    await captureScreen(`academy-teacher-${section}-empty`);
  }

  await getButton(page, t('teacherCourses.create')).click();
  await getField(page, t('courseForm.price')).fill('1');
  await getButton(page, t('common.continue')).click();
  await getVisibleText(page, t('courseForm.invalidPrice')).waitFor();
  await captureScreen('academy-teacher-course-invalid');

  await getField(page, t('builder.titleField')).fill(
    'إشارات السفر والمطار والفندق للمبتدئين وعائلاتهم',
  );
  await getField(page, t('courseForm.price')).fill('49');
  await goBack(page, t);
  await getButton(page, t('teacherCourses.create')).click();
  await getVisibleText(page, t('draft.restored')).waitFor();
  await captureScreen('academy-teacher-course-draft');

  await getButton(page, t('common.continue')).click();
  await getVisibleText(page, t('builder.addFirstLesson')).waitFor();
  await captureScreen('academy-teacher-builder-empty');

  for (const kind of ['recorded', 'quiz']) {
    await getButton(page, t(`builder.add.${kind}`)).click();
    await getButton(page, t('common.save')).click();
    await getVisibleText(page, t('errors.invalid_input')).waitFor();
    await captureScreen(`academy-teacher-${kind}-invalid`);
    await goBack(page, t);
  }

  await getButton(page, t('builder.deleteCourse')).click();
  await getVisibleText(page, t('builder.deleteCourseMessage')).waitFor();
  await captureScreen('academy-teacher-course-delete');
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
    await buyCourse(learner, course);
    await callApi(learner, 'PUT', `/live-lessons/${liveLesson.id}/seat`);
  }
  await submitSign(account, lesson);
  const openSection = (name) =>
    getRow(page, t(`providerDashboard.${name}`)).click();

  const learnerContext = await browser.newContext();
  const learnerPage = await learnerContext.newPage();
  await openCourse(learnerPage, t, account, course, language);
  await getButton(learnerPage, t('chat.open')).click();
  await getVisibleText(learnerPage, t('chat.empty')).waitFor();
  await captureScreen('academy-chat-empty', learnerPage);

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

  await goBack(page, t);
  await goBack(page, t);
  await openSection('feedback');
  await getRow(page, lesson.title).waitFor();
  await captureScreen('academy-teacher-queue');

  await getRow(page, lesson.title).click();
  await getButton(page, t('feedback.send')).waitFor();
  await waitForVideos(page);
  await captureScreen('academy-teacher-feedback');

  await goBack(page, t);
  await goBack(page, t);
  await openSection('courseEarnings');
  await getVisibleText(page, t('courseEarnings.sales')).waitFor();
  await captureScreen('academy-teacher-earnings');

  await goBack(page, t);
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
    await goBack(page, t);
  }

  await getRow(page, 'درس مباشر').click();
  await getButton(page, t('attendance.mark')).first().waitFor();
  await captureScreen('academy-teacher-attendance');

  await getButton(page, t('liveLesson.start')).click();
  await goBack(learnerPage, t);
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
