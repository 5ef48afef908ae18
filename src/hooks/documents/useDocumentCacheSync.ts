export function useDocumentCacheSync(): void {}
