import { fireEvent, screen } from '@testing-library/react-native';

import { buildTestEmployee, createTestHoliday, saveRecord } from '../../dev/fixtures/records';
import { saveShiftPlan } from '../../functions/src/shifts';
import { signInAs } from '../support/renderApp';
import { findRecords, runCallable } from '../support/serverRecords';
import {
  buildPlan,
  createDayShift,
  createPlanningCompany,
  findShifts,
  listShiftDates,
} from '../support/shiftPlanning';
import {
  enterText,
  openPath,
  pickDateTime,
  pressButton,
  selectOption,
  setOnline,
  toggleSwitch,
} from '../support/userActions';

let fixture;
let phone;

beforeEach(async () => {
  fixture = await createPlanningCompany();
  ({ phone } = await signInAs(fixture.company, fixture.hr));
});

function openAssignForm() {
  openPath(`/admin/shifts/new?employeeId=${fixture.employee.id}&date=2027-03-01`);
}

/** Opens the second of three Monday shifts. */
async function openSeriesShift() {
  const plan = buildPlan(fixture, { repeat: { weekdays: [1], endDate: '2027-03-15' } });
  await runCallable(saveShiftPlan, fixture.hr, plan);
  openPath(`/admin/shifts?employeeId=${fixture.employee.id}&date=2027-03-08`);
  await pressButton(/^Monday 8 March, 09:00 – 17:30/);
}

test('assigns a weekly night shift and shows the skipped holiday first', async () => {
  await createTestHoliday(fixture.company, { date: '2027-03-02' });
  openPath('/admin/shifts');
  await pressButton('Assign shifts');
  await pressButton('People, Choose');
  fireEvent.press(await screen.findByRole('checkbox', { name: /^Lucía Moreno/ }));
  await pressButton('Done');
  await pickDateTime('Date', '2027-03-01');
  await pickDateTime('Start', '22:00');
  await pickDateTime('End', '06:00');
  await toggleSwitch('Repeat weekly');
  await pickDateTime('Until', '2027-03-03');
  await pressButton('Review');
  await screen.findByText('Holiday, skipped: 2 Mar');
  await pressButton('Save 2 shifts');
  await screen.findByText('2 shifts saved');

  expect(await findShifts(fixture.employee)).toMatchObject([
    { date: '2027-03-01', end: Date.parse('2027-03-02T05:00Z'), theoreticalMinutes: 450 },
    { date: '2027-03-03' },
  ]);
});

test('says beside the button that a picker above it has no value', async () => {
  openPath('/admin/shifts/new');
  await pressButton('Review');
  expect(await screen.findByText('Some details above are missing or wrong.')).toBeOnTheScreen();
});

test('explains a break that is as long as the shift', async () => {
  openAssignForm();
  await enterText('Break (minutes)', '510');
  await pressButton('Review');
  expect(await screen.findByText('The break must be shorter than the shift.')).toBeOnTheScreen();
});

test('adds a center from the form when none can be chosen', async () => {
  await saveRecord('centers', { ...fixture.center, archived: true });
  openAssignForm();
  await pressButton('Center, Add a work center');
  await enterText('Name', 'Depot');
  await enterText('Coordinates', '39.5, -0.4');
  await pressButton('Save');
  await pressButton('Center, Choose');
  await selectOption('Depot');
  await pressButton('Review');
  expect(await screen.findByRole('button', { name: 'Save 1 shift' })).toBeOnTheScreen();
});

test('says "You are offline" and keeps the form', async () => {
  openAssignForm();
  await enterText('Note', 'Dock 3');
  setOnline(phone, false);
  await pressButton('Review');
  await screen.findByText('You are offline');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Dock 3');
});

test('shows the progress of an interrupted save, and a retry finishes it once', async () => {
  const agents = Array.from({ length: 10 }, (_, index) =>
    buildTestEmployee(fixture.company, { fullName: `Agent ${index}` }),
  );
  await Promise.all(agents.map((agent) => saveRecord('employees', agent)));
  openPath('/admin/shifts/new?date=2027-03-01');
  await pressButton('People, Choose');
  await pressButton('Select all');
  await screen.findByRole('button', { name: 'People, 12 people', includeHiddenElements: true });
  await pressButton('Done');
  await pressButton('Review');
  await screen.findByText('Before you save');

  await saveRecord('employees', { ...fixture.employee, active: false });
  await pressButton('Save 12 shifts');
  await screen.findByText(/^Saved for 10 of 12 people/);
  await saveRecord('employees', fixture.employee);
  await pressButton('Try again');
  await screen.findByText('12 shifts saved');

  expect(await findRecords('shifts', { companyId: fixture.company.id })).toHaveLength(12);
  expect(await findRecords('notifications', { companyId: fixture.company.id })).toHaveLength(12);
});

test('copies a week to the next', async () => {
  await createDayShift(fixture, '2027-03-03');
  openPath('/admin/shifts/copy?date=2027-03-03');
  await pressButton('Review');
  await pressButton('Save 1 shift');
  await screen.findByText('1 shift saved');
  expect(await listShiftDates(fixture.employee)).toEqual(['2027-03-03', '2027-03-10']);
});

test('shortens this and the following shifts, and drops the suggested break', async () => {
  await openSeriesShift();
  await selectOption('This and following');
  await pickDateTime('End', '14:00');
  await pressButton('Save');
  await screen.findByText('Changes saved');
  const shifts = await findShifts(fixture.employee);
  expect(shifts.map((shift) => shift.theoreticalMinutes)).toEqual([480, 300, 300]);
});

test('reopens a shift with the times that an edit of its series gave it', async () => {
  await openSeriesShift();
  await screen.findByRole('button', { name: 'End, 17:30' });
  await pressButton('Cancel');
  await pressButton('Previous week');
  await pressButton(/^Monday 1 March/);
  await selectOption('This and following');
  await pickDateTime('End', '14:00');
  await pressButton('Save');
  await pressButton('Next week');
  await pressButton(/^Monday 8 March, 09:00 – 14:00/);
  expect(await screen.findByRole('button', { name: /^End, / })).toHaveAccessibleName('End, 14:00');
});

test('deletes one shift after a confirmation', async () => {
  await openSeriesShift();
  await pressButton('Delete this shift');
  await pressButton('Delete');
  await screen.findByText('Deleted from the schedule');
  expect(await listShiftDates(fixture.employee)).toEqual(['2027-03-01', '2027-03-15']);
});
