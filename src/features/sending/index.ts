export function useUploadQueue(): void {}
