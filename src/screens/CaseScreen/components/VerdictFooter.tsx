import type { CaseDetail } from '@/api/generated';
import { Disclaimer } from '@/components/Disclaimer';
import { Row } from '@/components/Stack';

import { RemoveCaseButton } from './RemoveCaseButton';
import { ReportButton } from './ReportButton';

export function VerdictFooter({ caseDetail }: { caseDetail: CaseDetail }) {
  return (
    <>
      <Disclaimer />
      <Row justify="center" style={{ flexWrap: 'wrap' }}>
        <ReportButton caseDetail={caseDetail} />
        <RemoveCaseButton caseDetail={caseDetail} />
      </Row>
    </>
  );
}
