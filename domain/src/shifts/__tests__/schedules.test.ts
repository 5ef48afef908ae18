import { groupTeamByCenter } from '../groupTeamByCenter';
import { isNightShift } from '../isNightShift';
import { buildScheduleDay, listUpcomingDays } from '../scheduleDay';

const NO_RECORDS = { shifts: [], requests: [], holidays: [], defaultCenterId: 'a' };

function buildShift(date, end = `${date}T16:30Z`) {
  return { date, end: Date.parse(end), theoreticalMinutes: 480 };
}

const vacation = {
  category: 'vacation',
  status: 'approved',
  verified: true,
  halfDay: false,
  startDate: '2027-03-05',
  endDate: '2027-03-08',
  countedDates: ['2027-03-05', '2027-03-08'],
  halfCountedDates: [],
};

test.each([
  ['22:00', '06:00', true],
  ['00:30', '08:00', true],
  ['16:00', '00:00', false],
  ['06:00', '14:00', false],
])('isNightShift of %s–%s is %s', (startTime, endTime, expectedResult) => {
  expect(isNightShift({ startTime, endTime })).toBe(expectedResult);
});

describe('buildScheduleDay', () => {
  test('shows no leave on a day off inside a vacation', () => {
    expect(
      buildScheduleDay('2027-03-06', { ...NO_RECORDS, requests: [vacation] }).leave,
    ).toBeNull();
  });

  test('shows sick leave where it replaced a vacation day', () => {
    const requests = [
      { ...vacation, countedDates: [] },
      { ...vacation, category: 'sick' },
    ];
    expect(buildScheduleDay('2027-03-05', { ...NO_RECORDS, requests }).leave.category).toBe('sick');
  });

  test("omits another center's holiday", () => {
    const holidays = [{ date: '2027-03-05', centerId: 'b' }];
    expect(buildScheduleDay('2027-03-05', { ...NO_RECORDS, holidays }).holiday).toBeNull();
  });
});

describe('listUpcomingDays', () => {
  const nightShift = buildShift('2027-03-01', '2027-03-02T05:00Z');

  function listDates(records, now) {
    const time = { now: Date.parse(now), today: '2027-03-02' };
    return listUpcomingDays({ ...NO_RECORDS, ...records }, time).map(({ date }) => date);
  }

  test.each([
    ['2027-03-02T04:59Z', ['2027-03-01']],
    ['2027-03-02T05:00Z', []],
  ])("at %s lists yesterday's night shift as %j", (now, expectedDates) => {
    expect(listDates({ shifts: [nightShift] }, now)).toEqual(expectedDates);
  });

  test('includes leave up to the last shift', () => {
    const records = { shifts: [buildShift('2027-03-07')], requests: [vacation] };
    expect(listDates(records, '2027-03-02T09:00Z')).toEqual(['2027-03-05', '2027-03-07']);
  });
});

describe('groupTeamByCenter', () => {
  function buildMember(defaultCenterId, shiftCenterIds) {
    return {
      employee: { defaultCenterId },
      shifts: shiftCenterIds.map((centerId) => ({ centerId })),
    };
  }

  test.each([
    ['a', [], 'a'],
    ['a', ['b', 'a'], 'a'],
    ['a', ['b'], 'b'],
    [null, [], null],
  ])('puts default center %s with shifts at %j under %s', (defaultId, shiftIds, expectedId) => {
    expect([...groupTeamByCenter([buildMember(defaultId, shiftIds)], null).keys()]).toEqual([
      expectedId,
    ]);
  });

  test('includes a visitor with one shift at the filtered center', () => {
    const visitor = buildMember('a', ['a', 'b']);
    expect(groupTeamByCenter([visitor, buildMember('a', ['a'])], 'b').get('b')).toEqual([visitor]);
  });
});
