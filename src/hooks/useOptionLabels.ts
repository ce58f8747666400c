import type { OptionScope } from '../domain/options/customOption';
import { listPresetLabels } from '../domain/options/presets';
import { listCustomOptions } from '../services/options';
import { useServiceQuery } from './useServiceQuery';

/** Returns the preset labels of `scope`, followed by its custom labels that are not hidden. */
export function useOptionLabels(scope: OptionScope): string[] {
  const { data: options = [] } = useServiceQuery(listCustomOptions, { topics: ['customOption'] });
  const visibleOptions = options.filter(
    ({ list, parentKey, hidden }) => list === scope.list && parentKey === scope.parentKey && !hidden,
  );
  return [...listPresetLabels(scope), ...visibleOptions.map((option) => option.label)];
}
