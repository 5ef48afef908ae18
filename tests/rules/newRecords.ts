import { NO_ATTACHMENT } from '@larkshift/domain/files/storedFile';
import { serverTimestamp } from 'firebase/firestore';

export const OWNED_FIELDS = { companyId: 'harbour', employeeId: 'owner' };

/** A request that "owner" may create. */
export const NEW_REQUEST = {
  ...OWNED_FIELDS,
  ...NO_ATTACHMENT,
  category: 'vacation',
  startDate: '2027-03-22',
  endDate: '2027-03-26',
  halfDay: false,
  note: '',
  correction: null,
  status: 'pending',
  verified: false,
  createdAt: serverTimestamp(),
};

/** A message that "owner" may create. */
export const NEW_MESSAGE = {
  ...OWNED_FIELDS,
  ...NO_ATTACHMENT,
  senderId: 'owner',
  senderName: 'owner',
  fromRole: 'employee',
  body: 'Hello',
  sentAt: serverTimestamp(),
  readAt: null,
};
