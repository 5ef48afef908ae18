import { MINUTE_MS } from '../time/durations';
import { getLocalDate } from '../time/wallClock';
import type { Message } from './message';

const MAX_GROUP_GAP_MS = 10 * MINUTE_MS;

export interface TimelineEntry {
  message: Message;
  date: string;
  isFirstOfDate: boolean;
  /** Consecutive messages of one sender share the caption under the last of them. */
  isLastOfGroup: boolean;
}

/** Takes and returns the messages newest first. */
export function buildTimeline(messages: Message[], timezone: string): TimelineEntry[] {
  const dates = messages.map(({ sentAt }) => getLocalDate(sentAt, timezone));
  return messages.map((message, index) => {
    const date = dates[index] ?? '';
    const nextMessage = messages[index - 1];
    const isContinued =
      nextMessage?.senderId === message.senderId &&
      dates[index - 1] === date &&
      nextMessage.sentAt - message.sentAt <= MAX_GROUP_GAP_MS &&
      (nextMessage.readAt === null) === (message.readAt === null);
    return { message, date, isFirstOfDate: dates[index + 1] !== date, isLastOfGroup: !isContinued };
  });
}
