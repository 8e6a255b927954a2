import { useStoreSelector } from '../../hooks/store';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { selectSettings } from '../../redux/selectors/settings';
import { changeSettings } from '../../redux/thunks/settings';
import type { Settings } from '../../types/settings';

export function useSettings() {
  const runCommand = useCommandRunner();
  return {
    settings: useStoreSelector(selectSettings),
    saveSettings: (changes: Partial<Settings>) => runCommand(changeSettings(changes)),
  };
}
