import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui/Sheet';
import { ReportForm, type ReportedThing } from './ReportForm';

interface ReportDialogProps {
  /** `null` keeps it closed. */
  target: ReportedThing | null;
  onClose: () => void;
}

export function ReportDialog({ target, onClose }: ReportDialogProps): ReactNode {
  const { t } = useTranslation();
  if (!target) return null;
  return (
    <Sheet title={t(`reports.title.${target.type}`)} onClose={onClose}>
      <ReportForm target={target} onSent={onClose} />
    </Sheet>
  );
}
