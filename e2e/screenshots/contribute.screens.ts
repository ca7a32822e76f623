import { openConsole } from '../support/console';
import {
  addTake,
  chooseClip,
  contributeClip,
  createFigureClip,
  createHandlessClip,
  getConsentBox,
  openContribute,
  openRow,
  replaceCampaigns,
} from '../support/contribute';
import { getButton, openApp, test } from '../support/fixtures';

const SLOW = { timeout: 60_000 };

function goBack(page, t) {
  return getButton(page, t('common.back')).click();
}

test('contributing', async ({
  page,
  t,
  language,
  account,
  captureScreen,
}, testInfo) => {
  test.slow();
  replaceCampaigns();
  await openApp(page, account, language);
  await page.getByText(t('campaign.endsIn')).scrollIntoViewIfNeeded();
  await captureScreen('home-campaign');

  await openContribute(page, t);
  await getButton(page, t('contribute.record')).waitFor();
  await captureScreen('contribute');

  await openRow(page, t('contributions.title'));
  await page.getByText(t('contributions.emptyTitle')).waitFor();
  await captureScreen('contributions-empty');

  await goBack(page, t);
  await getButton(page, t('signPicker.title')).click();
  await page.getByRole('dialog').getByText('please').waitFor();
  await captureScreen('contribute-picker');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('contribute.record')).click();
  await chooseClip(page, t, createHandlessClip(testInfo.outputPath('a.mp4')));
  await getConsentBox(page, t).click();
  await getButton(page, t('contributionRecorder.submit')).click();
  await page.getByText(t('clipRefusal.no_hands')).waitFor(SLOW);
  await captureScreen('contribute-no-hands');

  await chooseClip(page, t, createFigureClip('karsl-115'));
  await captureScreen('contribute-review');

  await getButton(page, t('contributionRecorder.submit')).click();
  await page.getByText(t('contributionRecorder.sentTitle')).waitFor(SLOW);
  await captureScreen('contribute-sent');

  await getButton(page, t('contributions.title')).click();
  await page.getByText(t('contributionStatus.uploaded')).waitFor();
  await captureScreen('contributions');

  await page.getByText(t('contributionStatus.uploaded')).click();
  await page.getByText(t('contributions.uploaded')).waitFor();
  await captureScreen('contribution-in-review');

  await getButton(page, t('common.close')).click();
  await page.getByText(t('contributionStatus.rejected')).click();
  await page.getByText(t('clipRefusal.no_hands')).waitFor();
  await captureScreen('contribution-rejected');
});

test('dictionary', async ({ page, t, language, account, captureScreen }) => {
  await openApp(page, account, language);
  await openContribute(page, t);
  await openRow(page, t('dictionary.title'));
  await page.getByText(t('signCategory.health')).waitFor();
  await captureScreen('dictionary');

  await page.getByLabel(t('signSearch.label')).fill('zzz');
  await page.getByText(t('signSearch.emptyTitle')).waitFor();
  await captureScreen('dictionary-no-results');

  await page.getByLabel(t('signSearch.label')).fill('');
  await openRow(page, t('signCategory.social'));
  await page.getByText('thank you').waitFor();
  await captureScreen('dictionary-category');

  await page.getByText('thank you').click();
  await getButton(page, t('videoPlayer.play')).waitFor();
  await captureScreen('dictionary-sign');

  await page.context().setOffline(true);
  await page.getByText(t('common.readOnly')).last().waitFor();
  await captureScreen('dictionary-sign-offline');
});

test('personal signs', async ({
  page,
  t,
  language,
  account,
  captureScreen,
}) => {
  test.slow();
  const text = language === 'ar' ? 'أختي سارة' : 'My sister Sara';
  const clip = createFigureClip('karsl-115');
  await openApp(page, account, language);
  await openContribute(page, t);
  await openRow(page, t('personalSigns.title'));
  await page.getByText(t('personalSigns.emptyTitle')).waitFor();
  await captureScreen('personal-signs-empty');

  await getButton(page, t('personalSigns.add')).click();
  await page.getByLabel(t('personalSigns.text')).fill(text);
  await addTake(page, t, 1, clip);
  await captureScreen('personal-sign-new');

  await addTake(page, t, 2, clip);
  await getButton(page, t('common.save')).click();
  await page.getByRole('button', { name: text }).waitFor();
  await captureScreen('personal-signs');

  await openRow(page, text);
  await getButton(page, t('videoPlayer.play')).waitFor();
  await captureScreen('personal-sign');
});

test('console', async ({ browser, account, captureScreen }, testInfo) => {
  test.skip(
    testInfo.project.name !== 'screenshots-ar-light',
    'The console has one language and size',
  );
  test.slow();
  const clip = createFigureClip('karsl-293');
  const takeover = await contributeClip(account, 'everyday-yes', clip);
  const match = await contributeClip(account, 'karsl-293', clip);
  const page = await openConsole(browser);
  const pathsByName = {
    'console-campaigns': '/campaigns',
    'console-campaign-form': '/campaigns/new',
    'console-vocabulary': '/vocabulary',
    'console-contributions': '/contributions',
    'console-contribution': `/contributions/${match.id}`,
    'console-contribution-takeover': `/contributions/${takeover.id}`,
  };
  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(path);
    await captureScreen(name, page);
  }
});
