import { useState, type ReactElement } from 'react';

import { Chip, ChipGroup, listChoices, QueryContent, Row, Sheet, type Choice } from '../../components';
import { EXPENSE_STATUS_LABELS, type ExpenseStatus } from '../../domain/money';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { listUsedCategories } from '../../services/money';
import { useExpenseFilterStore } from '../../stores/expenseFilterStore';

const STATUS_CHOICES: Choice<ExpenseStatus | null>[] = [
  { value: null, label: 'All' },
  ...listChoices(EXPENSE_STATUS_LABELS),
];
const ALL_CATEGORIES: Choice<string | null> = { value: null, label: 'All categories' };

const updateFilter = useExpenseFilterStore.setState;

export function ExpenseFilterBar(): ReactElement {
  const filter = useExpenseFilterStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ChipGroup
        scrollable
        label="Status"
        choices={STATUS_CHOICES}
        value={filter.status}
        onChange={(status) => updateFilter({ status })}
      />
      <Row>
        <Chip
          icon="pricetag-outline"
          label={filter.category ?? ALL_CATEGORIES.label}
          isSelected={filter.category !== null}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {isSheetOpen && <CategorySheet value={filter.category} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function CategorySheet({ value, onClose }: { value: string | null; onClose(): void }): ReactElement {
  const query = useServiceQuery(listUsedCategories, { topics: ['expense'] });

  function selectCategory(category: string | null): void {
    updateFilter({ category });
    onClose();
  }

  return (
    <Sheet title="Category" onClose={onClose}>
      <QueryContent query={query} placeholderCount={1}>
        {(categories) => (
          <ChipGroup
            label="Category"
            choices={[ALL_CATEGORIES, ...categories.map((category) => ({ value: category, label: category }))]}
            value={value}
            onChange={selectCategory}
          />
        )}
      </QueryContent>
    </Sheet>
  );
}
