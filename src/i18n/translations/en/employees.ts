export const employees = {};

export const employeesViolations = {};
