import type { Role } from '@larkshift/domain/employees/employee';

export const SEED_TIMEZONE = 'Europe/Madrid';

/** They are over 2 km apart, so a fix 1 km from one center is inside no other. */
export const CENTERS = {
  warehouse: { name: 'Harbour Warehouse', lat: 39.4486, lng: -0.3262, radiusM: 200 },
  store: { name: 'Old Town Store', lat: 39.4753, lng: -0.3768, radiusM: 100 },
  office: { name: 'Head Office', lat: 39.4961, lng: -0.4012, radiusM: 150 },
};
export type CenterKey = keyof typeof CENTERS;

type Person = [
  fullName: string,
  employeeNo: string,
  position: string,
  center: CenterKey,
  role: Role,
  manager: 'elena' | 'marco' | 'carmen' | null,
];

/** The key is the local part of the e-mail address. Managers come before their reports. */
export const PEOPLE = {
  elena: ['Elena Ruiz', 'E-0001', 'People manager', 'office', 'hr', null],
  david: ['David Soler', 'E-0006', 'Payroll specialist', 'office', 'hr', 'elena'],
  marco: ['Marco Bianchi', 'E-0009', 'Warehouse lead', 'warehouse', 'manager', 'elena'],
  carmen: ['Carmen Vidal', 'E-0014', 'Store manager', 'store', 'manager', 'elena'],
  lucia: ['Lucía Moreno', 'E-0142', 'Warehouse operator', 'warehouse', 'employee', 'marco'],
  amara: ['Amara Diallo', 'E-0087', 'Forklift driver', 'warehouse', 'employee', 'marco'],
  jonas: ['Jonas Keller', 'E-0113', 'Night operator', 'warehouse', 'employee', 'marco'],
  priya: ['Priya Nair', 'E-0141', 'Stock controller', 'warehouse', 'employee', 'marco'],
  omar: ['Omar Haddad', 'E-0098', 'Night operator', 'warehouse', 'employee', 'marco'],
  tomas: ['Tomás Ferrer', 'E-0120', 'Delivery driver', 'store', 'employee', 'marco'],
  inmaculada: [
    'María Inmaculada Fernández de Córdoba y Villanueva',
    'E-0133',
    'Customer service and returns coordinator',
    'store',
    'employee',
    'carmen',
  ],
  mei: ['Mei Chen', 'E-0127', 'Sales assistant', 'store', 'employee', 'carmen'],
  pau: ['Pau Navarro', 'E-0135', 'Sales assistant', 'store', 'employee', 'carmen'],
  sofia: ['Sofia Petrova', 'E-0042', 'Accountant', 'office', 'employee', 'elena'],
  hugo: ['Hugo Martín', 'E-0051', 'Buyer', 'office', 'employee', 'elena'],
} satisfies Record<string, Person>;
export type PersonKey = keyof typeof PEOPLE;

export const DEPARTMENTS = { warehouse: 'Logistics', store: 'Retail', office: 'Administration' };
