import {
  createCourse,
  createTeacher,
  enrollLearner,
  getField,
  getRow,
  getVisibleText,
  goBack,
  openAcademy,
  openCourse,
  unpublishCourse,
  waitForVideos,
} from '../support/academy';
import { callApi } from '../support/accounts';
import { getButton, test } from '../support/fixtures';
import { blockApi, configureFake } from '../support/offline';
import { urls } from '../support/stack';

test.describe.configure({ timeout: 300_000 });

let teacher;
let course;

test.beforeAll(() => {
  teacher = createTeacher();
});

test.beforeEach(async ({ account }) => {
  course = await createCourse(teacher, {
    title: 'الإشارة للمبتدئين',
    liveInMinutes: 5,
  });
  await enrollLearner(account, course);
  await callApi(account, 'PUT', `/live-lessons/${course.lessons[1].id}/seat`);
});

test.afterEach(() => unpublishCourse(teacher, course));

test('the academy without a server', async ({
  page,
  t,
  language,
  account,
  captureScreen,
}) => {
  const listPattern = `${urls.api}/courses?*`;
  const heldRoute = new Promise((resolve) =>
    page.route(listPattern, resolve, { times: 1 }),
  );
  await openAcademy(page, t, account, language);
  await page.getByRole('progressbar', { name: t('common.loading') }).waitFor();
  await captureScreen('academy-loading');

  await page.route(listPattern, (route) => route.abort());
  await (await heldRoute).abort();
  await getVisibleText(page, t('common.loadFailed')).waitFor();
  await captureScreen('academy-error');

  await page.unroute(listPattern);
  await page.reload();
  await page.getByRole('tab', { name: t('tabs.academy') }).click();
  await getRow(page, course.title).click();
  await getButton(page, t('chat.open')).click();
  await getVisibleText(page, t('chat.empty')).waitFor();
  await blockApi(page);
  await page.reload();
  await page.getByRole('tab', { name: t('tabs.academy') }).click();
  await getVisibleText(page, t('common.readOnly')).waitFor();
  await captureScreen('academy-offline');

  await getRow(page, course.title).click();
  await getButton(page, t('chat.open')).waitFor();
  await getVisibleText(page, t('common.readOnly')).waitFor();
  await captureScreen('academy-course-offline');

  await getButton(page, t('course.continue.recorded')).click();
  await getVisibleText(page, t('common.loadFailed')).waitFor();
  await captureScreen('academy-lesson-offline');

  await goBack(page, t);
  await getButton(page, t('chat.open')).click();
  await getField(page, t('chat.message')).fill('متى الدرس المباشر؟');
  await getButton(page, t('chat.send')).click();
  await getButton(page, t('chat.resend')).waitFor();
  await captureScreen('academy-chat-offline');
});

test('the academy without a camera', async ({
  page,
  t,
  language,
  account,
  captureScreen,
}) => {
  await page.context().clearPermissions();
  await openCourse(page, t, account, course, language);
  await configureFake(page, 'fakeCamera', { isPermissionDenied: true });
  await getButton(page, t('course.continue.recorded')).click();
  await getRow(page, t('lesson.record')).click();
  await getButton(page, t('common.openSettings')).waitFor();
  await captureScreen('academy-record-denied');

  await goBack(page, t);
  await getRow(page, t('practice.title')).click();
  await getButton(page, t('common.openSettings')).waitFor();
  await captureScreen('academy-practice-denied');

  await goBack(page, t);
  await goBack(page, t);
  await getRow(page, 'درس مباشر').click();
  await getButton(page, t('liveLesson.join')).click();
  await getButton(page, t('common.openSettings')).waitFor();
  await captureScreen('academy-live-room-denied');
});

test('the academy without the teacher', async ({
  page,
  t,
  language,
  account,
  captureScreen,
}) => {
  await callApi(teacher, 'PUT', `/blocked-users/${account.user.id}`);
  const notice = getVisibleText(page, t('academy.teacherUnavailable'));
  await openCourse(page, t, account, course, language);
  await notice.waitFor();
  await captureScreen('academy-course-unavailable');

  await getButton(page, t('course.continue.recorded')).click();
  await getVisibleText(page, t('lesson.watchFirst')).waitFor();
  await notice.scrollIntoViewIfNeeded();
  await waitForVideos(page);
  await captureScreen('academy-lesson-unavailable');

  await goBack(page, t);
  await getRow(page, 'درس مباشر').click();
  await getButton(page, t('liveLesson.release')).waitFor();
  await captureScreen('academy-live-lesson-unavailable');

  await getButton(page, t('chat.open')).click();
  await getVisibleText(page, t('chat.unavailable', teacher.user)).waitFor();
  await captureScreen('academy-chat-unavailable');
});
