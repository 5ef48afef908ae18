import type { Message, MessageThread } from './message';

export type ThreadSide = Message['fromRole'];

/** In their own thread, an HR administrator is the employee. */
export function getThreadSide(threadEmployeeId: string, viewerId: string): ThreadSide {
  return threadEmployeeId === viewerId ? 'employee' : 'hr';
}

export function getUnreadMessageCount(thread: MessageThread, viewerId: string): number {
  return thread[`${getThreadSide(thread.employeeId, viewerId)}UnreadCount`];
}
