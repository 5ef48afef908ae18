import type { CallableContract } from '@larkshift/domain/records/callableContract';
import type { exportedFileSchema } from '@larkshift/domain/spreadsheets/exportedFile';
import type { z } from 'zod';

import { callFunction } from '@/services/callFunction';

import { type ServerMutation, useServerMutation } from '../queries/useServerMutation';
import { useDependencies } from '../useDependencies';

/** Has the server write a spreadsheet, and opens the share sheet with it. */
export function useSpreadsheetShare<Input extends z.ZodType>(
  contract: CallableContract<Input, typeof exportedFileSchema>,
): ServerMutation<z.input<Input>, void> {
  const { localFiles } = useDependencies();
  return useServerMutation(async (backend, input) => {
    const spreadsheet = await callFunction(backend, contract, input);
    await localFiles.shareFile(await localFiles.writeFile(spreadsheet), spreadsheet.name);
  });
}
