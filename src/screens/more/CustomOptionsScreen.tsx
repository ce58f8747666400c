import { useState, type ReactElement } from 'react';

import {
  AppText,
  Button,
  Card,
  ChipGroup,
  LabelEditor,
  listChoices,
  QueryContent,
  Screen,
  StatusMessage,
} from '../../components';
import { useServices } from '../../context/ServicesContext';
import { OPTION_LIST_LABELS, type CustomOption } from '../../domain/options/customOption';
import { INCIDENT_CATEGORY_CHOICES, type IncidentCategory } from '../../domain/options/incidentCategories';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { addCustomOption, listCustomOptions } from '../../services/options';
import { CustomOptionRow } from './CustomOptionRow';

export function CustomOptionsScreen(): ReactElement {
  const services = useServices();
  const query = useServiceQuery(listCustomOptions, { topics: ['customOption'] });
  const [list, setList] = useState<CustomOption['list']>('scenario');
  const [category, setCategory] = useState<IncidentCategory>('other');
  const [isAdding, setIsAdding] = useState(false);
  const parentKey = list === 'scenario' ? category : null;

  function renderOptions(allOptions: CustomOption[]): ReactElement[] | ReactElement | null {
    const options = allOptions.filter((option) => option.list === list);
    if (options.length > 0) return options.map((option) => <CustomOptionRow key={option.id} option={option} />);
    if (isAdding) return null;
    return (
      <StatusMessage
        icon="pricetags-outline"
        title={`No ${OPTION_LIST_LABELS[list].toLowerCase()} of your own`}
        message="Add one here, or from a form while you fill it in."
      />
    );
  }

  return (
    <Screen title="Custom options">
      <ChipGroup label="List" choices={listChoices(OPTION_LIST_LABELS)} value={list} onChange={setList} />
      <QueryContent query={query}>{renderOptions}</QueryContent>
      {isAdding ? (
        <Card gap="lg">
          {parentKey && (
            <ChipGroup label="Category" choices={INCIDENT_CATEGORY_CHOICES} value={category} onChange={setCategory} />
          )}
          <LabelEditor
            label="Your own label"
            submitLabel="Add"
            onSubmit={(label) => addCustomOption(services, { list, parentKey }, label)}
            onClose={() => setIsAdding(false)}
          />
        </Card>
      ) : (
        <Button variant="secondary" icon="add" label="Add your own" onPress={() => setIsAdding(true)} />
      )}
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        Saved entries keep their wording when you rename, hide or delete an option.
      </AppText>
    </Screen>
  );
}
