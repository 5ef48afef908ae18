import { screen, waitFor } from '@testing-library/react-native';

import {
  createTestActivity,
  createTestCenter,
  createTestCompany,
  createTestEmployee,
} from '../../dev/fixtures/records';
import { signInAs } from '../support/renderApp';
import { findRecords, readRecord } from '../support/serverRecords';
import {
  enterText,
  openPath,
  pressButton,
  selectOption,
  setOnline,
  toggleSwitch,
} from '../support/userActions';

let company;
let phone;

beforeEach(async () => {
  company = await createTestCompany();
  const hr = await createTestEmployee(company, { fullName: 'Elena Ruiz', role: 'hr' });
  ({ phone } = await signInAs(company, hr));
});

test('a changed setting appears in the activity log with its value before and after', async () => {
  openPath('/admin/settings');
  await selectOption(/^Only at the center/);
  openPath('/admin/activity-log');
  await screen.findByText('Settings changed');
  await selectOption('Company');
  await pressButton(/^Settings changed, Harbour Foods, By Elena Ruiz/);
  expect(
    await screen.findByLabelText('Location check: from Don’t check to Only at the center'),
  ).toBeOnTheScreen();
});

test('a switch returns to its saved value when the phone is offline', async () => {
  openPath('/admin/settings');
  setOnline(phone, false);
  await toggleSwitch('Allocate time by center');
  await screen.findByText('You are offline');
  expect(screen.getByRole('switch', { name: 'Allocate time by center' })).not.toBeChecked();
});

test('says what a new timezone does to shifts before it is saved', async () => {
  openPath('/admin/settings');
  await pressButton('Edit');
  await pressButton('Timezone, Europe/Madrid');
  await enterText('Search', 'new york');
  await selectOption('America/New York');
  await screen.findByText(/09:00 stays 09:00 in America\/New York/);
  await pressButton('Save');
  await screen.findByText('Changes saved');
  expect((await readRecord('companies', company.id)).timezone).toBe('America/New_York');
});

test('deactivates an activity', async () => {
  await createTestActivity(company);
  openPath('/admin/settings');
  await pressButton('On site, Requires location');
  await toggleSwitch('Active');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: 'On site, Inactive' })).toBeOnTheScreen();
});

test("adds a center at the phone's location", async () => {
  phone.location.moveTo({ lat: 39.5, lng: -0.4 });
  openPath('/admin/centers/new');
  await enterText('Name', 'Depot');
  await pressButton('Use my location');
  await screen.findByDisplayValue('39.5, -0.4');
  await selectOption('500 m');
  await pressButton('Save');
  await screen.findByText('Work center saved');
  expect(await findRecords('centers', { companyId: company.id })).toMatchObject([
    { name: 'Depot', lat: 39.5, lng: -0.4, radiusM: 500 },
  ]);
});

test('explains unreadable coordinates and a radius out of range', async () => {
  openPath('/admin/centers/new');
  await enterText('Coordinates', 'Valencia');
  await enterText('Radius in meters', '20');
  await pressButton('Save');
  expect(await screen.findByText(/^Enter latitude and longitude/)).toBeOnTheScreen();
  expect(screen.getByText('Enter 50 or more.')).toBeOnTheScreen();
});

test('deletes an unused center and returns to the list', async () => {
  await createTestCenter(company);
  openPath('/admin/centers');
  await pressButton(/^Harbour Warehouse/);
  await pressButton('Remove work center');
  await pressButton('Remove');
  await screen.findByText('Harbour Warehouse was deleted');
  expect(await screen.findByText('No work centers yet')).toBeOnTheScreen();
});

test('restores an archived center', async () => {
  const { id } = await createTestCenter(company, { archived: true });
  openPath('/admin/centers');
  await pressButton('Harbour Warehouse, Restore');
  await pressButton('Restore work center');
  await waitFor(async () => expect((await readRecord('centers', id)).archived).toBe(false));
});
