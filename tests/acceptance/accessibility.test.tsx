import { readdirSync } from 'node:fs';

import { addDaysToDate, getDateYear } from '@larkshift/domain/time/calendarDates';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Pressable, Text, TextInput } from 'react-native';

import { createCallerContext } from '../../dev/fixtures/context';
import { createTestMessage } from '../../dev/fixtures/messages';
import {
  createTestActivity,
  createTestEmployee,
  createTestHoliday,
  createTestShift,
} from '../../dev/fixtures/records';
import { createApprovedTestRequest, submitTestRequest } from '../../dev/fixtures/requests';
import { addFileStore } from '../../functions/src/files/addFileStore';
import { handlePutFile } from '../../functions/src/files/handlePutFile';
import { saveMessageWithAttachment } from '../support/attachmentRecords';
import { createClockWorkplace } from '../support/createClockWorkplace';
import { createPdfFile, uploadTestDocument } from '../support/fileFixtures';
import { findUnlabelledControls } from '../support/findUnlabelledControls';
import { recordClockDay } from '../support/recordClockDay';
import { renderApp, signInAs } from '../support/renderApp';
import { openPath } from '../support/userActions';

/** Each poll searches every mounted screen, and delays the responses that it waits for. */
const POLL_INTERVAL_MS = 200;

const FAILURE_TEXTS = /went wrong|didn’t load|doesn’t exist|don’t have access|isn’t available/;

/** Returns the path pattern of each route file in a group, such as /requests/[id]. */
function listRoutes(group) {
  return readdirSync(`src/app/${group}`, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
    .map((filePath) => `/${filePath}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
}

/** Creates an HR administrator with a record of each kind, and the value of each route parameter. */
async function createPopulatedCompany() {
  const workplace = await createClockWorkplace({ allocateByCenter: true }, { role: 'hr' });
  const { company, center, employee: hr, today, getInstant } = workplace;
  const report = await createTestEmployee(company, { fullName: 'Amara Diallo', manager: hr });
  const hours = { centerId: center.id, start: getInstant('09:00'), end: getInstant('17:00') };
  const buildLeave = (dayOffset) => ({
    category: 'sick',
    startDate: addDaysToDate(today, dayOffset),
    endDate: addDaysToDate(today, dayOffset + 6),
  });

  const activity = await createTestActivity(company);
  const holiday = await createTestHoliday(company, { date: addDaysToDate(today, 1) });
  const shift = await createTestShift(company, { ...hours, employeeId: report.id });
  await createTestShift(company, { ...hours, employeeId: hr.id });
  await recordClockDay(hr, [{ type: 'in', at: hours.start }]);
  const leave = await createApprovedTestRequest(report, hr, buildLeave(2));
  const request = await submitTestRequest(report, buildLeave(10));
  await submitTestRequest(hr, buildLeave(10));
  const document = await uploadTestDocument(hr, hr);
  await createTestMessage(report);
  const { base64 } = await createPdfFile();
  const { url } = await handlePutFile(addFileStore(createCallerContext(hr)), { base64 });
  const message = await saveMessageWithAttachment(hr, url);

  const paramValues = {
    'activities/[id]': activity.id,
    'centers/[id]': center.id,
    'documents/[id]': document.id,
    'employees/[id]': report.id,
    'history/[date]': today,
    'holidays/[id]': holiday.id,
    'leave/[id]': leave.id,
    'messages/[employeeId]': report.id,
    'requests/[id]': request.id,
    'shifts/[id]': shift.id,
    'attachments/[collectionName]/[id]': `messages/${message.id}`,
  };
  return { company, hr, paramValues, year: getDateYear(today) };
}

function fillRouteParams(route, paramValues) {
  return route.replace(/(\w+)(\/\[\w+\])+/g, (pattern, directory) => {
    if (!paramValues[pattern]) throw new Error(`paramValues has no value for ${pattern}`);
    return `${directory}/${paramValues[pattern]}`;
  });
}

async function findProblemsWhenLoaded(route) {
  // toHaveLength would format the elements, and so their whole trees, on each failed poll.
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0), {
    interval: POLL_INTERVAL_MS,
  });
  const hasFailed = screen.queryAllByText(FAILURE_TEXTS).length > 0;
  const problems = hasFailed ? ['did not load'] : findUnlabelledControls();
  return problems.map((problem) => `${route}: ${problem}`);
}

test('the check reports controls without a role or a label', () => {
  render(
    <>
      <Pressable role="button" aria-label="Save" />
      <Pressable aria-label="Share" />
      <Pressable role="button">
        <Text>Delete</Text>
      </Pressable>
      <TextInput />
    </>,
  );
  expect(findUnlabelledControls()).toEqual([
    'View "Share" has no role',
    'View "Delete" has no label',
    'TextInput "" has no label',
  ]);
});

test.each(listRoutes('(auth)'))('every control of %s has a role and a label', async (path) => {
  await renderApp({ path });
  await screen.findByLabelText('E-mail');
  expect(findUnlabelledControls()).toEqual([]);
});

test('every control of every signed-in route has a role and a label', async () => {
  const { company, hr, paramValues, year } = await createPopulatedCompany();
  await signInAs(company, hr);

  const problems = [];
  for (const route of listRoutes('(app)')) {
    // The balance adjustment form requires `year`.
    openPath(`${fillRouteParams(route, paramValues)}?year=${year}`);
    problems.push(...(await findProblemsWhenLoaded(route)));
    if (router.canDismiss()) act(() => router.dismissAll());
    expect(screen.getByLabelText('Profile')).toBeOnTheScreen();
  }

  expect(problems).toEqual([]);
}, 300_000);
