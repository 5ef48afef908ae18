import type { Employee } from '@larkshift/domain/employees/employee';
import type { DeviceToken } from '@larkshift/domain/notifications/notification';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { z } from 'zod';

import { readStoredValue, writeStoredValue } from './localStorage.service';

const INSTALLATION_ID = { key: 'larkshift.installationId', version: 1, schema: z.uuid() };

/** With no push vendor to issue one, the token is a random id of this installation. */
export async function loadDeviceToken({
  id: employeeId,
  companyId,
}: Pick<Employee, 'id' | 'companyId'>): Promise<DeviceToken> {
  const storedToken = await readStoredValue(INSTALLATION_ID);
  const token = storedToken ?? randomUUID();
  if (!storedToken) await writeStoredValue(INSTALLATION_ID, token);
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return { id: `${employeeId}_${token}`, companyId, employeeId, token, platform };
}
