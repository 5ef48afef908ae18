import type { Violation } from '../violations/violation';
import type { RequestDraft } from './employeeRequest';

/** The note of a documentation request is the only statement of which document is needed. */
export function findDocumentationViolation({
  category,
  note,
}: Pick<RequestDraft, 'category' | 'note'>): Violation | null {
  return category === 'documentation' && note.trim() === ''
    ? { code: 'document_description_required', params: {} }
    : null;
}
