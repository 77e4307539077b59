/** Only a browser has a document title. */
export function useDocumentTitle(_title: string): void {}
