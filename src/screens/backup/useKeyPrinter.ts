import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { deleteRecoveryKeyPdf, shareRecoveryKeyPdf } from '../../services/backup/recoveryKeyPdf';

/** Returns the function that offers a key for printing. Its PDF is deleted when the calling component unmounts. */
export function useKeyPrinter(): (recoveryKey: string) => Promise<void> {
  const services = useServices();
  useEffect(() => () => void deleteRecoveryKeyPdf(services).catch(() => undefined), [services]);
  return (recoveryKey) => shareRecoveryKeyPdf(services, recoveryKey);
}
