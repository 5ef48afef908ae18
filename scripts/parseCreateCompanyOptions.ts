import { parseArgs } from 'node:util';

import { companyCodeSchema } from '@larkshift/domain/company/company';
import { timezoneSchema } from '@larkshift/domain/company/timezoneSchema';
import { employeeSchema } from '@larkshift/domain/employees/employee';
import { emailSchema, nameSchema } from '@larkshift/domain/records/fieldSchemas';
import { z } from 'zod';

const optionsSchema = z.object({
  name: nameSchema.describe('the company name, 1 to 120 characters'),
  code: companyCodeSchema.describe('the sign-in code, 2 to 20 letters, digits or hyphens'),
  timezone: timezoneSchema.describe('an IANA timezone, such as Europe/Madrid'),
  'admin-name': nameSchema.describe("the first HR administrator's name, 1 to 120 characters"),
  'admin-email': emailSchema.describe("the first HR administrator's e-mail address"),
  'admin-employee-no': employeeSchema.shape.employeeNo
    .default('HR-1')
    .describe("the administrator's employee number, 1 to 30 characters (default: HR-1)"),
  project: z.string().min(1).describe('the Firebase project id (default: $GCLOUD_PROJECT)'),
});

const OPTION_NAMES = optionsSchema.keyof().options;

export const USAGE = [
  'Usage: npm run create-company -- <options>',
  ...OPTION_NAMES.map((name) => `  --${name.padEnd(19)}${optionsSchema.shape[name].description}`),
].join('\n');

/** Returns null for --help. Throws an Error with a one-line message for an invalid option. */
export function parseCreateCompanyOptions(
  args: string[],
  defaultProject: string | undefined,
): z.infer<typeof optionsSchema> | null {
  const stringOptions = OPTION_NAMES.map((name) => [name, { type: 'string' }] as const);
  const { values } = parseArgs({
    args,
    options: { ...Object.fromEntries(stringOptions), help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return null;

  const options: Record<string, unknown> = { project: defaultProject, ...values };
  for (const name of OPTION_NAMES) {
    const schema = optionsSchema.shape[name];
    const value = options[name];
    if (schema.safeParse(value).success) continue;
    const problem = value === undefined ? 'is missing' : `${JSON.stringify(value)} is invalid`;
    throw new Error(`--${name} ${problem}: expected ${schema.description}`);
  }
  return optionsSchema.parse(options);
}
