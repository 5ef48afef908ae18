import { waitFor } from '@testing-library/react-native';

import { writeTestRequest } from '../../dev/fixtures/requests';
import { readRecord } from './serverRecords';

/** For acceptance tests, where the emulator runs the trigger. Resolves once it has verified. */
export async function sendVerifiedRequest(employee, draft) {
  const requestId = await writeTestRequest(employee, draft);
  return waitFor(async () => {
    const request = await readRecord('requests', requestId);
    expect(request.verified).toBe(true);
    return request;
  });
}
