import {
  uploadDocumentContract,
  withdrawDocumentContract,
} from '@larkshift/domain/documents/contracts';

import { createCallable } from '../core/createCallable';
import { addFileStore } from '../files/addFileStore';
import { handleUploadDocument } from './handleUploadDocument';
import { handleWithdrawDocument } from './handleWithdrawDocument';

export const uploadDocument = createCallable(uploadDocumentContract, (context, input) =>
  handleUploadDocument(addFileStore(context), input),
);

export const withdrawDocument = createCallable(withdrawDocumentContract, (context, input) =>
  handleWithdrawDocument(addFileStore(context), input),
);
