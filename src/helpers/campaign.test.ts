import { getCountdown } from './campaign';

const campaign = {
  startAt: '2027-03-01T08:00:00+00:00',
  endAt: '2027-03-04T22:22:00+00:00',
};
const startMs = Date.parse(campaign.startAt);

test('the last millisecond before the start shows one second to go', () => {
  expect(getCountdown(campaign, startMs - 1)).toEqual({
    phase: 'startsIn',
    parts: [
      { unit: 'hours', count: 0 },
      { unit: 'minutes', count: 0 },
      { unit: 'seconds', count: 1 },
    ],
  });
});

test('the start itself counts down to the end', () => {
  expect(getCountdown(campaign, startMs)).toEqual({
    phase: 'endsIn',
    parts: [
      { unit: 'days', count: 3 },
      { unit: 'hours', count: 14 },
      { unit: 'minutes', count: 22 },
    ],
  });
});

test('there is no countdown at the end', () => {
  expect(getCountdown(campaign, Date.parse(campaign.endAt))).toBeUndefined();
});
