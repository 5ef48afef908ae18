import { parsePayslipFileName, splitTokens } from './parsePayslipFileName';

export type PayslipMatch<Person> =
  { status: 'matched'; employee: Person } | { status: 'unmatched' | 'ambiguous' | 'other_period' };

function listTokenRuns(tokens: string[], maxLength: number): string[] {
  return tokens.flatMap((_, startIndex) =>
    tokens
      .slice(startIndex, startIndex + maxLength)
      .map((__, offset, run) => run.slice(0, offset + 1).join(' ')),
  );
}

/**
 * Returns a function that finds the employee number in a file name, as whole tokens. A doubtful
 * name matches nobody, because a wrong match discloses a salary.
 */
export function createPayslipMatcher<Person extends { employeeNo: string }>(
  employees: Person[],
  period: string,
): (fileName: string) => PayslipMatch<Person> {
  const employeesByNumber = new Map<string, Person[]>();
  let maxTokenCount = 0;
  for (const employee of employees) {
    const tokens = splitTokens(employee.employeeNo);
    const key = tokens.join(' ');
    employeesByNumber.set(key, [...(employeesByNumber.get(key) ?? []), employee]);
    maxTokenCount = Math.max(maxTokenCount, tokens.length);
  }
  const periodParts = [...period.split('-'), String(Number(period.slice(5)))];

  return (fileName) => {
    const { tokens, namedPeriod } = parsePayslipFileName(fileName, period);
    if (namedPeriod === 'other') return { status: 'other_period' };

    const runs = [...new Set(listTokenRuns(tokens, maxTokenCount))].filter((run) =>
      employeesByNumber.has(run),
    );
    // Without a whole period in the name, a lone "2026" or "12" can be a part of it.
    const isCertain = (run: string): boolean =>
      namedPeriod === 'chosen' || !periodParts.includes(run);
    const [employee, ...otherEmployees] = runs.flatMap((run) => employeesByNumber.get(run) ?? []);

    if (otherEmployees.length > 0) return { status: 'ambiguous' };
    return employee && runs.every(isCertain)
      ? { status: 'matched', employee }
      : { status: 'unmatched' };
  };
}
