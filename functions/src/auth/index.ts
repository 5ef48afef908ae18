import {
  checkCompanyCodeContract,
  recordFirstSignInContract,
} from '@larkshift/domain/auth/contracts';

import { getCollection } from '../core/collections';
import { createCallable, createPublicCallable } from '../core/createCallable';

export const checkCompanyCode = createPublicCallable(
  checkCompanyCodeContract,
  async ({ db }, { code }) => {
    const { exists } = await getCollection(db, 'companyCodes').doc(code).get();
    return { exists };
  },
);

export const recordFirstSignIn = createCallable(
  recordFirstSignInContract,
  async ({ db, caller, now }) => {
    if (caller.firstSignInAt === null) {
      await getCollection(db, 'employees')
        .doc(caller.id)
        .update({ firstSignInAt: new Date(now) });
    }
    return null;
  },
);
