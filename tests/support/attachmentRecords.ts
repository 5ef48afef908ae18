import { employeeRequestSchema } from '@larkshift/domain/requests/employeeRequest';

import { createRandomId, saveRecord } from '../../dev/fixtures/records';

function buildAttachmentRecord(employee, attachmentUrl) {
  return {
    id: createRandomId(),
    companyId: employee.companyId,
    employeeId: employee.id,
    attachmentUrl,
    attachmentName: 'note.pdf',
    attachmentSizeBytes: 64,
  };
}

export function saveRequestWithAttachment(employee, attachmentUrl, overrides = {}) {
  const request = employeeRequestSchema.parse({
    ...buildAttachmentRecord(employee, attachmentUrl),
    category: 'training',
    startDate: '2026-05-04',
    endDate: '2026-05-04',
    halfDay: false,
    note: '',
    correction: null,
    status: 'pending',
    verified: true,
    createdAt: Date.now(),
    ...overrides,
  });
  return saveRecord('requests', request);
}

export function saveMessageWithAttachment(employee, attachmentUrl, sender = employee) {
  return saveRecord('messages', {
    ...buildAttachmentRecord(employee, attachmentUrl),
    senderId: sender.id,
    senderName: sender.fullName,
    fromRole: sender === employee ? 'employee' : 'hr',
    body: '',
    sentAt: Date.now(),
    readAt: null,
  });
}
