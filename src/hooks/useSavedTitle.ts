import { useSaved } from '../state/saved';

export function useSavedTitle(savedKey: string | undefined): string | undefined {
  return useSaved(({ entries }) =>
    savedKey ? entries.find(({ key }) => key === savedKey)?.problem?.title : undefined,
  );
}
