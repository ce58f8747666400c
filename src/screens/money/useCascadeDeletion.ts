import { useRef } from 'react';

import { useServices } from '../../context/ServicesContext';
import { deleteWithPayments, undeleteWithPayments, type CascadeDeletion } from '../../services/money';

type DeletionProps = { message: string; onDelete(): Promise<void>; onUndo(): Promise<void> };

/** Returns RecordDetailScreen's `deletion` members for a record that has payments. */
export function useCascadeDeletion(entityType: CascadeDeletion['entityType'], id: string): DeletionProps {
  const services = useServices();
  const deletionRef = useRef<CascadeDeletion>({ entityType, id, paymentIds: [] });
  return {
    message: 'It and its payments will no longer appear in lists, balances or reports.',
    async onDelete() {
      deletionRef.current = await deleteWithPayments(services, entityType, id);
    },
    onUndo: () => undeleteWithPayments(services, deletionRef.current),
  };
}
