/** Names the browser's tab. A phone has none. */
export function useDocumentTitle(_title: string | undefined): void {}
