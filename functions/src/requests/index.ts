import {
  adjustLeaveBalanceContract,
  decideRequestContract,
  decideRequestsContract,
  fileRequestContract,
  revokeLeaveContract,
  shortenLeaveContract,
} from '@larkshift/domain/requests/contracts';

import { createCallable } from '../core/createCallable';
import { createTrigger } from '../core/createTrigger';
import { handleAdjustLeaveBalance } from './handleAdjustLeaveBalance';
import { handleDecideRequest } from './handleDecideRequest';
import { handleDecideRequests } from './handleDecideRequests';
import { handleFileRequest } from './handleFileRequest';
import { handleRequestWrite } from './handleRequestWrite';
import { handleRevokeLeave } from './handleRevokeLeave';
import { handleShortenLeave } from './handleShortenLeave';

export const onRequestWritten = createTrigger('requests', handleRequestWrite);

export const decideRequest = createCallable(decideRequestContract, handleDecideRequest);
export const decideRequests = createCallable(decideRequestsContract, handleDecideRequests);
export const shortenLeave = createCallable(shortenLeaveContract, handleShortenLeave);
export const revokeLeave = createCallable(revokeLeaveContract, handleRevokeLeave);
export const fileRequest = createCallable(fileRequestContract, handleFileRequest);
export const adjustLeaveBalance = createCallable(
  adjustLeaveBalanceContract,
  handleAdjustLeaveBalance,
);
