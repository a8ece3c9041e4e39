import { useTranslation } from 'react-i18next';

import { ActionCard } from '@/components/ActionCard';
import { SectionHeading } from '@/components/SectionHeading';
import type { DraftSummary } from '@/features/drafts/drafts';

interface DraftListProps {
  drafts: DraftSummary[];
  onOpen: (draft: DraftSummary) => void;
}

export function DraftList({ drafts, onOpen }: DraftListProps) {
  const { t } = useTranslation('home');
  if (drafts.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('drafts.heading')} />
      {drafts.map((draft) => (
        <ActionCard
          key={draft.caseId ?? draft.type}
          icon="create-outline"
          tone="viewer"
          title={draft.title.trim() || t('drafts.untitled')}
          subtitle={t(`drafts.${draft.type}`)}
          onPress={() => onOpen(draft)}
        />
      ))}
    </>
  );
}
