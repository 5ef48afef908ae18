import type * as en from '../en/files';

export const files: typeof en.files = {};

export const filesViolations: typeof en.filesViolations = {};
