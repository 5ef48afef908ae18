/** Uses the url, because a document that is withdrawn and uploaded again keeps its id. */
export function getDocumentNotificationId({ fileUrl }: { fileUrl: string }): string {
  return `document_${fileUrl}`;
}
