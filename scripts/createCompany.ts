// Creates a company and its first HR administrator.
import { ViolationError } from '@larkshift/domain/violations/violation';

import { createCompany } from '../functions/src/company/createCompany';
import { parseCreateCompanyOptions, USAGE } from './parseCreateCompanyOptions';
import { runOperatorCommand } from './runOperatorCommand';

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

  await runOperatorCommand(options.project, async (context) => {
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
  });
}

runCommand().catch((error: unknown) => {
  console.error(`create-company: ${describeFailure(error)}`);
  process.exitCode = 1;
});
