import { employeeSchema } from '../employee';

const VERSION_1_0_0_RECORD = {
  id: 'lucia',
  companyId: 'harbour',
  fullName: 'Lucía Moreno',
  email: 'lucia@example.com',
  employeeNo: 'E-1',
  position: '',
  department: '',
  defaultCenterId: null,
  pastDefaultCenters: [],
  managerId: null,
  managerName: null,
  reportIds: [],
  role: 'employee',
  annualLeaveDays: 22,
  pastAllowances: [],
  workWeekdays: [1, 2, 3],
  active: true,
  invitedAt: 0,
  firstSignInAt: null,
  deactivatedAt: null,
  sortName: 'lucia moreno',
  employeeNoKey: 'e-1',
  searchPrefixes: ['l'],
};

test('a record of version 1.0.0 has no earlier weekdays and no write block', () => {
  expect(employeeSchema.parse(VERSION_1_0_0_RECORD)).toEqual({
    ...VERSION_1_0_0_RECORD,
    pastWorkWeekdays: [],
    requestBlockEndsAt: null,
    messageBlockEndsAt: null,
  });
});
