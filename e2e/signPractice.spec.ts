import {
  createCourse,
  createTeacher,
  enrollLearner,
  getRow,
  getVisibleText,
  openCourse,
} from './support/academy';
import { expect, getButton, test } from './support/fixtures';
import {
  DATASET_DIRECTORY,
  getKarslClipPath,
  setUpCameraFile,
} from './support/signing';

test.skip(!DATASET_DIRECTORY, 'SIGN_DATASET_DIR is not set');
// "Thank you", by a take that training leaves out.
setUpCameraFile('practice', [getKarslClipPath('0293_01_1.mp4')]);

test('practice recognises the lesson’s sign at the camera', async ({
  page,
  t,
  account,
}) => {
  const course = await createCourse(createTeacher());
  await enrollLearner(account, course);
  await openCourse(page, t, account, course);
  await getButton(page, t('course.continue.recorded')).click();

  await getRow(page, t('practice.title')).click();
  await getButton(page, t('practice.start')).click();

  await expect(
    getVisibleText(
      page,
      t('practice.summary', { recognisedCount: 1, total: 1 }),
    ),
  ).toBeVisible({ timeout: 60_000 });
});
