import type { ReactElement } from 'react';

import { AppText, DetailCard, DetailRow, Notice } from '../../components';
import { FILE_PROBLEM_LABELS, type FileProblem } from '../../domain/backup/backupContents';
import { formatCount } from '../../domain/text';

const MAX_LISTED_PROBLEMS = 20;

export function FileProblemList({ problems }: { problems: FileProblem[] }): ReactElement | null {
  if (problems.length === 0) return null;
  return (
    <>
      <Notice
        icon="warning"
        tone="caution"
        title={`${formatCount(problems.length, 'file')} missing or damaged`}
        message="Everything else is in this backup. Keep your earlier backups: they may hold a good copy."
      />
      <DetailCard title="Files with a problem">
        {problems.slice(0, MAX_LISTED_PROBLEMS).map(({ path, fileName, kind }) => (
          <DetailRow key={path} label={FILE_PROBLEM_LABELS[kind]} value={fileName} />
        ))}
        {problems.length > MAX_LISTED_PROBLEMS && (
          <AppText color="onSurfaceVariant">{`And ${problems.length - MAX_LISTED_PROBLEMS} more`}</AppText>
        )}
      </DetailCard>
    </>
  );
}
