export const shiftPlanning = {};
