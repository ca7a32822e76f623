import { ROOT_DIRECTORY } from '../dev/scripts/environment';
import {
  answerQuiz,
  buyCourse,
  createCourse,
  createTeacher,
  enrollLearner,
  getField,
  getRow,
  getVisibleText,
  openCourse,
  openTeacherSection,
  pickVideo,
  watchAndCompleteLesson,
} from './support/academy';
import { callApi, createAccount } from './support/accounts';
import { expect, getButton, test } from './support/fixtures';
import { payWithCard } from './support/payments';

const QUESTIONS = [
  { prompt: 'السؤال الأول', options: ['أب', 'أم'] },
  { prompt: 'السؤال الثاني', options: ['أخ', 'أخت'] },
  { prompt: 'السؤال الثالث', options: ['جد', 'جدة'] },
];

let teacher;

test.beforeAll(() => {
  teacher = createTeacher();
});

async function expectMovingVideos(page, expectedCount) {
  const videos = page.getByTestId('peer-video').locator('video');
  await expect(videos).toHaveCount(expectedCount);
  for (const video of await videos.all()) {
    const countFrames = () =>
      video.evaluate(
        (element) => element.getVideoPlaybackQuality().totalVideoFrames,
      );
    await expect.poll(countFrames).toBeGreaterThan((await countFrames()) + 3);
  }
}

test('acceptance 07 a certificate needs every lesson and a passed quiz', async ({
  page,
  t,
}) => {
  const learner = await createAccount('مريم <b>Ali</b>');
  const course = await createCourse(teacher, {
    lessonTitles: ['التحية', 'العائلة'],
    questions: QUESTIONS,
  });
  await enrollLearner(learner, course);
  await openCourse(page, t, learner, course);
  for (const { title } of course.lessons) {
    await getRow(page, title).click();
    await watchAndCompleteLesson(page, t);
  }
  await expect(getVisibleText(page, 'أنجزت درسين من 2')).toBeVisible();

  await getButton(page, t('course.continue.quiz')).click();
  await answerQuiz(page, t, ['أب', 'أخ', 'جدة']);
  await expect(getVisibleText(page, '66%')).toBeVisible();
  await getButton(page, t('quiz.backToCourse')).click();
  await expect(
    getRow(page, t('course.bestScore', { percent: 66 })),
  ).toBeVisible();
  await expect(getButton(page, t('course.viewCertificate'))).toHaveCount(0);
  expect((await callApi(learner, 'GET', '/certificates')).items).toEqual([]);

  await getButton(page, t('course.continue.quiz')).click();
  await answerQuiz(page, t, ['أب', 'أخ', 'جد']);
  await getButton(page, t('course.viewCertificate')).click();
  const popup = page.waitForEvent('popup');
  await getButton(page, t('certificate.viewPdf')).click();
  const document = await popup;

  await expect(document.getByText('مريم <b>Ali</b>')).toBeVisible();
  await expect(document.getByText(course.title)).toBeVisible();
  await document.evaluate('document.fonts.ready');
  const pdf = (await document.pdf({ preferCSSPageSize: true })).toString(
    'latin1',
  );
  expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(1);
  expect(pdf).toContain('BalooBhaijaan2');
  expect(pdf).toContain('IBMPlexSansArabic');
});

test('a teacher builds and publishes a course', async ({
  page,
  browser,
  t,
  account,
}) => {
  const title = `دورة ${account.user.id.slice(0, 4)}`;
  await openTeacherSection(page, t, teacher, 'courses');
  await getButton(page, t('teacherCourses.create')).click();
  await getField(page, t('builder.titleField')).fill(title);
  await getField(page, t('courseForm.price')).fill('٤٩٫٥٠');
  await getButton(page, t('common.continue')).click();
  await expect(getButton(page, t('builder.publish'))).toBeDisabled();

  await getButton(page, t('builder.add.quiz')).click();
  await getField(page, t('builder.titleField')).fill('اختبار التحية');
  await getField(page, t('quizForm.prompt')).fill('ما معنى الإشارة؟');
  await getField(page, t('quizForm.option', { number: 1 })).fill('أهلاً');
  await getField(page, t('quizForm.option', { number: 2 })).fill('شكراً');
  await page
    .getByRole('radio', {
      name: t('quizForm.mediaKind.quiz_image'),
      exact: true,
    })
    .click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('photoPicker.pick')).click();
  await (await fileChooser).setFiles(`${ROOT_DIRECTORY}/assets/icon.png`);
  await getVisibleText(page, t('photoPicker.uploaded')).waitFor();
  await getButton(page, t('common.save')).click();
  await expect(
    getVisibleText(page, t('quizForm.answerRequired')),
  ).toBeVisible();
  await page
    .getByRole('radio', { name: t('quizForm.markCorrect', { number: 2 }) })
    .click();
  await getButton(page, t('common.save')).click();

  await getButton(page, t('builder.add.recorded')).click();
  await getField(page, t('builder.titleField')).fill('درس الشكر');
  await getButton(page, t('videoField.add')).click();
  await pickVideo(page, t, {
    name: 'broken.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.from('not a video'),
  });
  await getButton(page, t('videoField.use')).click();
  await expect(getVisibleText(page, t('errors.media_not_video'))).toBeVisible();
  await getButton(page, t('recorder.retake')).click();
  await pickVideo(page, t);
  await getButton(page, t('videoField.use')).click();
  await getButton(page, t('common.save')).click();

  await getButton(page, t('builder.add.live')).click();
  await getField(page, t('builder.titleField')).fill('لقاء الخميس');
  await getButton(page, t('common.save')).click();

  await getButton(page, t('builder.arrange')).click();
  const moveUpButton = getButton(
    page,
    t('builder.moveUp', { title: 'درس الشكر' }),
  );
  await moveUpButton.click();
  await expect(moveUpButton).toBeDisabled();
  await getButton(page, t('builder.publish')).click();
  await getButton(page, t('builder.unpublish')).waitFor();

  const [{ id }] = (await callApi(account, 'GET', '/courses')).items;
  expect(await callApi(account, 'GET', `/courses/${id}`)).toMatchObject({
    course: { title, price: 4950 },
    lessons: [
      { title: 'درس الشكر', position: 0 },
      { title: 'لقاء الخميس', position: 2, liveAt: expect.any(String) },
    ],
    quizzes: [{ title: 'اختبار التحية', position: 1 }],
  });

  await buyCourse(account, { id, price: 4950 });
  const learnerPage = await browser.newPage();
  await openCourse(learnerPage, t, account, { title });
  await getRow(learnerPage, 'اختبار التحية').click();
  const picture = learnerPage.getByRole('img', { name: 'ما معنى الإشارة؟' });
  await expect
    .poll(() => picture.evaluate((element) => element.naturalWidth))
    .toBeGreaterThan(0);
  await learnerPage.close();
});

test('a learner sees the full price, pays and is enrolled', async ({
  page,
  t,
  account,
}) => {
  const course = await createCourse(teacher, { price: 4900 });
  await openCourse(page, t, account, course);

  await getButton(page, t('course.enrollFor', { price: '49.00 درهم' })).click();
  await expect(page.getByTestId('price-breakdown')).toContainText(
    `${t('price.full')}49.00`,
  );
  await getButton(page, t('checkout.pay')).click();
  await payWithCard(page);

  await expect(getButton(page, t('course.continue.recorded'))).toBeVisible();
  const { items } = await callApi(teacher, 'GET', '/teacher/course-earnings');
  expect(items[0]).toMatchObject({ id: course.id, amount: 3920 });
});

test('a recorded sign gets feedback beside the teacher’s video', async ({
  page,
  browser,
  t,
  account,
}) => {
  const course = await createCourse(teacher);
  await enrollLearner(account, course);
  await openCourse(page, t, account, course);
  await getButton(page, t('course.continue.recorded')).click();
  await getRow(page, t('lesson.record')).click();
  await getButton(page, t('recorder.start')).click();
  await page.getByText(/00:28/).waitFor();
  await getButton(page, t('recorder.stop')).click();
  await getButton(page, t('lesson.submit')).waitFor();
  await getButton(page, t('common.back')).click();
  await expect(getVisibleText(page, t('discardGuard.title'))).toBeVisible();
  await getButton(page, t('common.close')).click();
  await getButton(page, t('lesson.submit')).click();
  await getRow(page, t('submission.status.submitted')).waitFor();

  const teacherPage = await browser.newPage();
  await openTeacherSection(teacherPage, t, teacher, 'feedback');
  await getRow(teacherPage, account.user.name).click();
  await getField(teacherPage, t('feedback.text')).fill('ارفعي يدك قليلاً');
  await getButton(teacherPage, t('videoField.add')).click();
  await pickVideo(teacherPage, t);
  await getButton(teacherPage, t('videoField.use')).click();
  await getButton(teacherPage, t('feedback.send')).click();

  await getRow(page, t('submission.status.reviewed')).click();
  await expect(getVisibleText(page, 'ارفعي يدك قليلاً')).toBeVisible();
  const [teacherVideo, ownVideo] = ['teacherVideo', 'ownVideo'].map((name) =>
    page.getByRole('group', { name: t(`submission.${name}`) }).locator('video'),
  );
  for (const video of [teacherVideo, ownVideo]) {
    await expect
      .poll(() => video.evaluate((element) => element.videoWidth))
      .toBeGreaterThan(0);
  }
  expect((await teacherVideo.boundingBox()).y).toBe(
    (await ownVideo.boundingBox()).y,
  );
  await teacherPage.close();
});

test('chat resends a message once after a lost acknowledgement', async ({
  page,
  browser,
  t,
  account,
}) => {
  const course = await createCourse(teacher);
  await enrollLearner(account, course);
  let sendCount = 0;
  await page.routeWebSocket(/socket\.io/, (route) => {
    const server = route.connectToServer();
    route.onMessage((message) => {
      server.send(message);
      if (String(message).includes('"chat:message"') && ++sendCount === 1) {
        void route.close();
      }
    });
  });
  await openCourse(page, t, account, course);
  await getButton(page, t('chat.open')).click();
  await getField(page, t('chat.message')).fill('متى الدرس؟');
  await getButton(page, t('chat.send')).click();

  const teacherPage = await browser.newPage();
  await openTeacherSection(teacherPage, t, teacher, 'chats');
  await getRow(teacherPage, 'متى الدرس؟').click();
  await expect.poll(() => sendCount).toBe(2);
  await getButton(page, t('common.back')).click();
  await getField(teacherPage, t('chat.message')).fill('يوم الخميس');
  await getButton(teacherPage, t('chat.send')).click();
  await getButton(page, t('chat.unreadCount', { count: 1 })).click();

  for (const chatPage of [page, teacherPage]) {
    await expect(getVisibleText(chatPage, 'يوم الخميس')).toHaveCount(1);
    await expect(getVisibleText(chatPage, 'متى الدرس؟')).toHaveCount(1);
  }
  await teacherPage.close();
});

test('two learners attend a live lesson, and the teacher enlarges one', async ({
  page,
  browser,
  t,
}) => {
  const course = await createCourse(teacher, { liveInMinutes: 5 });
  const learnerPages = [];
  for (const name of ['هند', 'سالم']) {
    const learner = await createAccount(name);
    await enrollLearner(learner, course);
    const learnerPage = await browser.newPage();
    await openCourse(learnerPage, t, learner, course);
    await getRow(learnerPage, 'درس مباشر').click();
    await getButton(learnerPage, t('liveLesson.reserve')).click();
    learnerPages.push(learnerPage);
  }
  await getButton(learnerPages[0], t('liveLesson.join')).click();
  await openTeacherSection(page, t, teacher, 'courses');
  await getRow(page, course.title).click();
  await getRow(page, 'درس مباشر').click();
  await getButton(page, t('liveLesson.start')).click();
  await getButton(learnerPages[1], t('liveLesson.join')).click();

  await expectMovingVideos(page, 2);
  for (const learnerPage of learnerPages) {
    await expectMovingVideos(learnerPage, 1);
  }
  const tile = getButton(page, t('liveRoom.enlarge', { name: 'هند' }));
  const gridHeight = (await tile.boundingBox()).height;
  await tile.click();
  const enlargedTile = getButton(page, t('liveRoom.showAll'));
  expect((await enlargedTile.boundingBox()).height).toBeGreaterThan(gridHeight);

  for (const learnerPage of learnerPages) {
    await getButton(learnerPage, t('liveRoom.leave')).click();
    await expect(
      getVisibleText(learnerPage, t('liveLesson.attended')),
    ).toBeVisible();
    await learnerPage.close();
  }
  await expectMovingVideos(page, 0);
});
