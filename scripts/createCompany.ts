// Creates a company and its first HR administrator. Against a real project it uses Application
// Default Credentials; with both emulator variables set it uses the emulators.
import { ViolationError } from '@larkshift/domain/violations/violation';
import { deleteApp, initializeApp } from 'firebase-admin/app';

import { createCompany } from '../functions/src/company/createCompany';
import { createServerContext } from '../functions/src/core/context';
import { parseCreateCompanyOptions, USAGE } from './parseCreateCompanyOptions';

function prepareEmulatorEnvironment(): void {
  const firestoreHost = process.env.FIRESTORE_EMULATOR_HOST;
  const authHost = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  // With only one, the account and its records would be written to different backends.
  if (Boolean(firestoreHost) !== Boolean(authHost)) {
    throw new Error('set both FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST, or neither');
  }
  // The emulators need no credentials, so Google's auth library must not probe for any.
  if (firestoreHost) process.env.METADATA_SERVER_DETECTION = 'none';
}

function describeFailure(error: unknown): string {
  if (error instanceof ViolationError) {
    const { code, params } = error.violation;
    if (code === 'company_code_in_use') return `--code ${params.code} belongs to another company`;
    if (code === 'email_in_use') return `--admin-email ${params.email} already has an account`;
  }
  return (error instanceof Error ? error.message : String(error)).replace(/\s*\n\s*/g, ' ');
}

async function runCommand(): Promise<void> {
  const options = parseCreateCompanyOptions(process.argv.slice(2), process.env.GCLOUD_PROJECT);
  if (!options) return console.log(USAGE);
  prepareEmulatorEnvironment();

  const app = initializeApp({ projectId: options.project });
  try {
    const context = createServerContext(app, Date.now());
    const { company, administrator } = await createCompany(context, {
      name: options.name,
      code: options.code,
      timezone: options.timezone,
      administrator: {
        fullName: options['admin-name'],
        email: options['admin-email'],
        employeeNo: options['admin-employee-no'],
      },
    });
    console.log(`Created ${company.name} with the code ${company.code} in ${options.project}.`);
    const link = await context.auth.generatePasswordResetLink(administrator.email);
    console.log(`Set the password of ${administrator.email} at:\n${link}`);
  } finally {
    await deleteApp(app);
  }
}

runCommand().catch((error: unknown) => {
  console.error(`create-company: ${describeFailure(error)}`);
  process.exitCode = 1;
});
