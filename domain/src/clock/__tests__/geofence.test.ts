import { calculateDistanceM } from '../calculateDistanceM';
import { decideClockEvents } from '../decideClockEvents';
import {
  buildOnlineTap,
  buildRecords,
  buildShift,
  CENTER,
  listOutcomes,
  parseTime,
} from './clockFixtures';

const NOW = parseTime('2026-11-16 09:00');
const BLOCK = { company: { locationPolicy: 'block' } };
const FLAG = { company: { locationPolicy: 'flag' } };

function buildFix(lat, overrides = {}) {
  return { lat, lng: -3, accuracyM: 10, capturedAt: NOW, isMocked: false, ...overrides };
}

function decideClockIn(recordOverrides, tapOverrides) {
  const tap = buildOnlineTap('in', NOW, tapOverrides);
  return decideClockEvents(buildRecords(recordOverrides), [tap]);
}

function getEvent(recordOverrides, tapOverrides) {
  return decideClockIn(recordOverrides, tapOverrides).results[0].event;
}

test.each([
  [{ lat: 40, lng: -3 }, { lat: 40.002, lng: -3 }, 222],
  [{ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 }, 222],
  [{ lat: 0, lng: 0 }, { lat: 0, lng: 180 }, 20_015_087],
])('the distance from %j to %j is %i m', (from, to, expectedDistanceM) => {
  expect(Math.round(calculateDistanceM(from, to))).toBe(expectedDistanceM);
});

test.each([
  [222, 30, 'inside', 40.002],
  [222, 20, 'outside', 40.002],
  [222, null, 'outside', 40.002],
  [334, 500, 'outside', 40.003],
])('a fix %i m away with accuracy %s m is %s', (distanceM, accuracyM, locationStatus, lat) => {
  const event = getEvent(FLAG, { fix: buildFix(lat, { accuracyM }) });
  expect(event).toMatchObject({ distanceM, locationStatus });
});

test('the policy "block" rejects a fix outside, with its distance', () => {
  expect(getEvent(BLOCK, { fix: buildFix(40.003) }).violation).toEqual({
    code: 'clock_outside_geofence',
    params: { distanceM: 334, radiusM: 200, centerName: 'Harbour Warehouse' },
  });
});

test('the policy "flag" flags a fix outside', () => {
  expect(getEvent(FLAG, { fix: buildFix(40.003) }).flags).toEqual(['outside_geofence']);
});

describe.each([
  ['a missing fix', null, 'no_location'],
  ["yesterday's fix", buildFix(40, { capturedAt: NOW - 86_400_000 }), 'no_location'],
  ['a mocked fix', buildFix(40, { isMocked: true }), 'mock_location'],
])('%s', (_title, fix, expectedFlag) => {
  test('is rejected under the policy "block"', () => {
    expect(listOutcomes(decideClockIn(BLOCK, { fix }))).toEqual(['clock_location_required']);
  });

  test(`is flagged ${expectedFlag} under the policy "flag"`, () => {
    expect(getEvent(FLAG, { fix })).toMatchObject({
      locationStatus: 'none',
      flags: [expectedFlag],
    });
  });
});

test('the policy "off" stores no coordinates', () => {
  expect(getEvent({}, { fix: buildFix(40) })).toMatchObject({ lat: null, lng: null, flags: [] });
});

test.each([
  [{ requiresLocation: false, active: true }, 'stored'],
  [{ requiresLocation: false, active: false }, 'clock_location_required'],
  [{ requiresLocation: true, active: true }, 'clock_location_required'],
])('without a fix, the activity %j gives %s', (activity, expectedOutcome) => {
  const activities = [{ id: 'activity', ...activity }];
  const decision = decideClockIn({ ...BLOCK, activities }, { activityId: 'activity' });
  expect(listOutcomes(decision)).toEqual([expectedOutcome]);
});

describe('the center of a clock-in', () => {
  const defaultCenter = { ...CENTER, id: 'default', lat: 41 };
  const nearestCenter = { ...CENTER, id: 'nearest', lat: 42 };
  const records = {
    ...FLAG,
    centers: [CENTER, defaultCenter, nearestCenter],
    shifts: [buildShift('2026-11-16 09:00', '2026-11-16 17:00')],
    employee: { id: 'lucia', companyId: 'harbour', defaultCenterId: 'default' },
  };
  const fix = buildFix(42);

  test('is the chosen one with allocation by center', () => {
    const company = { allocateByCenter: true };
    expect(getEvent({ ...records, company }, { centerId: 'nearest' }).centerId).toBe('nearest');
  });

  test("is the shift's without allocation, whatever the phone names", () => {
    expect(getEvent(records, { fix, centerId: 'nearest' }).centerId).toBe('center-a');
  });

  test('is the default one without a shift', () => {
    expect(getEvent({ ...records, shifts: [] }, { fix }).centerId).toBe('default');
  });

  test('is the nearest without a shift or a default', () => {
    expect(getEvent({ ...FLAG, centers: records.centers }, { fix }).centerId).toBe('nearest');
  });

  test('is never an archived one', () => {
    const centers = [{ ...CENTER, archived: true }, defaultCenter];
    expect(getEvent({ ...records, centers }, { fix }).centerId).toBe('default');
  });
});
