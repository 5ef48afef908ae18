import {
  changeEmployeeEmailContract,
  deactivateEmployeeContract,
  inviteEmployeeContract,
  reactivateEmployeeContract,
  updateEmployeeContract,
} from '@larkshift/domain/employees/contracts';

import { createCallable } from '../core/createCallable';
import { handleChangeEmployeeEmail } from './handleChangeEmployeeEmail';
import { handleDeactivateEmployee } from './handleDeactivateEmployee';
import { handleInviteEmployee } from './handleInviteEmployee';
import { handleReactivateEmployee } from './handleReactivateEmployee';
import { handleUpdateEmployee } from './handleUpdateEmployee';

export const inviteEmployee = createCallable(inviteEmployeeContract, handleInviteEmployee);
export const updateEmployee = createCallable(updateEmployeeContract, handleUpdateEmployee);
export const changeEmployeeEmail = createCallable(
  changeEmployeeEmailContract,
  handleChangeEmployeeEmail,
);
export const deactivateEmployee = createCallable(
  deactivateEmployeeContract,
  handleDeactivateEmployee,
);
export const reactivateEmployee = createCallable(
  reactivateEmployeeContract,
  handleReactivateEmployee,
);
