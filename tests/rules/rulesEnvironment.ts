import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';

// The SDK logs each denied request, and most of these tests expect a denial.
setLogLevel('silent');

const ACTIVE_MEMBER = { companyId: 'harbour', active: true, managerId: null, reportIds: [] };

/** The employee records, by uid. Each test record belongs to "owner". */
export const EMPLOYEES = {
  owner: { ...ACTIVE_MEMBER, role: 'employee', managerId: 'manager' },
  colleague: { ...ACTIVE_MEMBER, role: 'employee', managerId: 'manager' },
  manager: { ...ACTIVE_MEMBER, role: 'manager', reportIds: ['owner', 'colleague'] },
  otherManager: { ...ACTIVE_MEMBER, role: 'manager' },
  demotedManager: { ...ACTIVE_MEMBER, role: 'employee', reportIds: ['owner'] },
  hr: { ...ACTIVE_MEMBER, role: 'hr' },
  deactivatedHr: { ...ACTIVE_MEMBER, role: 'hr', active: false },
  otherCompanyHr: { ...ACTIVE_MEMBER, role: 'hr', companyId: 'other' },
};

const CALLERS = [...Object.keys(EMPLOYEES), 'noEmployeeRecord', 'signedOut'];

/** Loads the real rules into a project of its own, so that test files can run in parallel. */
export async function createRulesEnvironment(projectId) {
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  const databases = Object.fromEntries(
    CALLERS.map((caller) => [
      caller,
      caller === 'signedOut'
        ? environment.unauthenticatedContext().firestore()
        : environment.authenticatedContext(caller).firestore(),
    ]),
  );
  const seedDocuments = (fieldsByPath) =>
    environment.withSecurityRulesDisabled(async (context) => {
      const db = context.firestore();
      await Promise.all(
        Object.entries(fieldsByPath).map(([path, fields]) => setDoc(doc(db, path), fields)),
      );
    });

  await environment.clearFirestore();
  await seedDocuments(
    Object.fromEntries(
      Object.entries(EMPLOYEES).map(([uid, fields]) => [
        `employees/${uid}`,
        { ...fields, fullName: uid },
      ]),
    ),
  );

  /** Returns the callers for whom `runOperation(db)` is allowed. */
  async function listAllowedCallers(runOperation) {
    const allowedCallers = [];
    for (const caller of CALLERS) {
      try {
        await runOperation(databases[caller]);
        allowedCallers.push(caller);
      } catch (error) {
        if (error.code !== 'permission-denied') throw error;
      }
    }
    return allowedCallers;
  }

  return { databases, seedDocuments, listAllowedCallers, cleanup: () => environment.cleanup() };
}
