import { getFileContract, putFileContract } from '@larkshift/domain/files/contracts';

import { createCallable } from '../core/createCallable';
import { addFileStore } from './addFileStore';
import { handleGetFile } from './handleGetFile';
import { handlePutFile } from './handlePutFile';

export const putFile = createCallable(putFileContract, (context, input) =>
  handlePutFile(addFileStore(context), input),
);

export const getFile = createCallable(getFileContract, (context, input) =>
  handleGetFile(addFileStore(context), input),
);
