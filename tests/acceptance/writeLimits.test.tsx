import { HOUR_MS } from '@larkshift/domain/time/durations';
import { screen } from '@testing-library/react-native';

import { createTestCompany, createTestEmployee } from '../../dev/fixtures/records';
import { signInAs } from '../support/renderApp';
import { enterText, openPath, pressButton } from '../support/userActions';

const LIMIT_MESSAGE = 'You’ve sent a lot in a short time. Wait 10 minutes, then send this again.';

beforeEach(async () => {
  const blockEndsAt = Date.now() + HOUR_MS;
  const company = await createTestCompany();
  const employee = await createTestEmployee(company, {
    requestBlockEndsAt: blockEndsAt,
    messageBlockEndsAt: blockEndsAt,
  });
  await signInAs(company, employee);
});

test('a request over the limit says when to send it again, and keeps its note', async () => {
  openPath('/requests/new?category=sick');
  await enterText('Note', 'Flu');
  await pressButton('Send request');

  expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Flu');
});

test('a message over the limit says when to send it again, and keeps its text', async () => {
  await pressButton('Messages');
  await enterText('Message HR', 'Is Friday a holiday?');
  await pressButton('Send');

  expect(await screen.findByText(`Not sent. ${LIMIT_MESSAGE}`)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message HR')).toHaveDisplayValue('Is Friday a holiday?');
});
