import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '@/dev/fakes/jest/FakeApi';
import { FAKE_MEDIA } from '@/dev/fakes/jest/media';
import { pressControl } from '@/dev/testing/interactions';
import { renderScreens, setIsOnline, setUpApp } from '@/dev/testing/renderApp';
import { CampaignBanner } from '@/src/components/blocks/CampaignBanner';

import { ContributeScreen } from './ContributeScreen';
import { ContributionRecorderScreen } from './ContributionRecorderScreen';
import { ContributionsScreen } from './ContributionsScreen';

const SIGN = {
  id: 'everyday-yes',
  textAr: 'نعم',
  textEn: 'yes',
  category: 'everyday',
  exampleCount: 0,
  isKnown: false,
  acceptsContributions: true,
};
const CONTRIBUTION = {
  id: '1',
  sign: SIGN,
  status: 'uploaded',
  refusal: null,
  rejectionReason: null,
  dictionaryConsent: false,
  createdAt: '2027-01-01T08:00:00+00:00',
};

let api;

beforeEach(async () => {
  ({ api } = await setUpApp());
  api.addRoute('get', '/signs/{sign_id}', () => ({ ...SIGN, animations: [] }));
});

afterEach(() => jest.useRealTimers());

describe('campaign banner', () => {
  // Years from the phone's clock, so that only the server's clock gives the right phase.
  const SERVER_TIME = '2040-01-01T00:00:00+00:00';

  async function renderBanner(startAt, endAt) {
    api.addRoute('get', '/campaigns/current', () => ({
      serverTime: SERVER_TIME,
      campaign: {
        titleEn: 'Spring',
        startAt,
        endAt,
        currentCount: 640,
        targetCount: 1000,
      },
    }));
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    });
    await renderScreens({ CampaignBanner });
    await screen.findByText('640 of 1,000 signs');
  }

  test('it switches to "ends in" at the start, by the server clock', async () => {
    await renderBanner(
      '2040-01-01T00:00:30+00:00',
      '2040-02-01T00:00:00+00:00',
    );
    expect(screen.getByText('starts in')).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(31_000));

    expect(screen.getByText('ends in')).toBeOnTheScreen();
  });

  test('it disappears at the end', async () => {
    await renderBanner(
      '2039-12-01T00:00:00+00:00',
      '2040-01-01T00:00:30+00:00',
    );
    api.isReachable = false;

    await act(() => jest.advanceTimersByTimeAsync(31_000));

    expect(screen.queryByText('Spring')).toBeNull();
  });
});

test('Skip shows the next prompt', async () => {
  api.addRoute('get', '/signs', () => ({
    items: [SIGN, { ...SIGN, id: 'everyday-no', textEn: 'no' }],
    nextCursor: null,
  }));
  await renderScreens({ ContributeScreen });

  await pressControl('Skip');

  expect(screen.getByText('no')).toBeOnTheScreen();
});

test('the recorder is not marked read-only while offline', async () => {
  setIsOnline(false);

  await renderScreens({ ContributionRecorderScreen }, { signId: SIGN.id });

  expect(await screen.findByRole('button', { name: 'Record' })).toBeEnabled();
  expect(screen.queryByText(/read-only/i)).toBeNull();
});

describe('recording', () => {
  beforeEach(async () => {
    api.addRoute('post', '/contributions', () => CONTRIBUTION);
    await renderScreens({ ContributionRecorderScreen }, { signId: SIGN.id });
    await pressControl('Pick a clip');
  });

  async function submitWithConsent() {
    await pressControl(/may learn from my clip/, 'checkbox');
    await pressControl('Submit');
  }

  test('a clip cannot be submitted without consent', () => {
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  test('the dictionary consent is separate and off by default', async () => {
    await submitWithConsent();

    expect(await screen.findByText('We got your sign')).toBeOnTheScreen();
    expect(api.findRequests('post', '/contributions')[0].body).toEqual({
      signId: SIGN.id,
      mediaId: FAKE_MEDIA.id,
      consent: true,
      dictionaryConsent: false,
    });
  });

  test('a failed submission keeps the clip for a retry', async () => {
    api.addRoute('post', '/contributions', () =>
      createErrorResponse(503, 'service_unavailable'),
    );
    await submitWithConsent();
    await screen.findByText(/service is down/);
    api.addRoute('post', '/contributions', () => CONTRIBUTION);

    await pressControl('Submit');

    expect(await screen.findByText('We got your sign')).toBeOnTheScreen();
  });
});

describe('my contributions', () => {
  async function openContribution(overrides) {
    let items = [{ ...CONTRIBUTION, ...overrides }];
    api.addRoute('get', '/contributions', () => ({ items, nextCursor: null }));
    api.addRoute('delete', '/contributions/{contribution_id}', () => {
      items = [];
    });
    await renderScreens({ ContributionsScreen });
    await pressControl(/yes/);
  }

  test('a rejected clip shows the reason', async () => {
    await openContribution({
      status: 'rejected',
      rejectionReason: 'wrong_sign',
    });

    expect(screen.getByText(/shows a different sign/)).toBeOnTheScreen();
  });

  test('a deleted clip leaves the list', async () => {
    await openContribution({ status: 'accepted' });

    await pressControl('Delete');
    await pressControl('Yes, delete');

    expect(await screen.findByText('No contributions yet')).toBeOnTheScreen();
  });
});
