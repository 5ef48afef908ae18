import { markMessagesReadContract } from '@larkshift/domain/messages/contracts';

import { createCallable } from '../core/createCallable';
import { createTrigger } from '../core/createTrigger';
import { handleMarkMessagesRead } from './handleMarkMessagesRead';
import { handleMessageWritten } from './handleMessageWritten';

export const markMessagesRead = createCallable(markMessagesReadContract, handleMarkMessagesRead);

export const onMessageWritten = createTrigger('messages', handleMessageWritten);
