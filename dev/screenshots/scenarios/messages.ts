import { MAX_MESSAGE_LENGTH } from '@larkshift/domain/messages/message';

import { chooseFiles } from '../chooseFiles';
import { updateSettings } from '../previewBrowser';
import type { Scenario, ScenarioStep } from '../scenario';
import { buildPressStep, pressButton } from '../scenarioSteps';

const OWN_THREAD = { login: 'employee', path: '/messages' } as const;
const INBOX = { login: 'hr', path: '/admin/messages' } as const;

const writeDraft: ScenarioStep = async (page, translate) => {
  const file = { name: 'signed-form.pdf', mimeType: 'application/pdf' };
  await page.getByRole('textbox').fill('Here it is, signed.');
  await pressButton(page, translate('messages.attach'));
  await chooseFiles(page, translate('files.attach.pickFile'), [
    { ...file, buffer: Buffer.from('%PDF-1.7'.padEnd(148_000)) },
  ]);
  await page.getByText(file.name).waitFor();
};

const startSending: ScenarioStep = async (page, translate) => {
  await writeDraft(page, translate);
  // The stalled upload never reaches the server, so the seed stays unchanged.
  await page.route('**/putFile', () => undefined);
  await pressButton(page, translate('messages.send'));
};

const sendOffline: ScenarioStep = async (page, translate) => {
  await updateSettings(page, { isOnline: false });
  await page.getByRole('textbox').fill('Thank you!');
  await pressButton(page, translate('messages.send'));
};

export const scenarios: Scenario[] = [
  { name: 'messages', ...OWN_THREAD, hasQueryStates: true },
  { name: 'messages-empty', ...OWN_THREAD, login: 'newCompanyHr' },
  {
    name: 'messages-awaiting-reply',
    ...OWN_THREAD,
    login: 'longName',
    settings: { notificationPermission: 'undetermined' },
  },
  { name: 'messages-draft', ...OWN_THREAD, prepare: writeDraft },
  { name: 'messages-sending', ...OWN_THREAD, prepare: startSending },
  { name: 'messages-send-failed', ...OWN_THREAD, prepare: sendOffline },
  {
    name: 'messages-too-long',
    ...OWN_THREAD,
    prepare: (page) => page.getByRole('textbox').fill('Hello. '.repeat(MAX_MESSAGE_LENGTH / 5)),
  },
  { name: 'messages-inbox', ...INBOX, hasQueryStates: true },
  { name: 'messages-inbox-empty', ...INBOX, login: 'newCompanyHr' },
  { name: 'messages-inbox-new', ...INBOX, prepare: buildPressStep('messages.newMessage') },
  {
    name: 'messages-hr-thread',
    ...INBOX,
    prepare: (page) => pressButton(page, 'Lucía Moreno'),
    hasQueryStates: true,
  },
];
