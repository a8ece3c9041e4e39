import type { CaseDetail, CaseSummary, Side, Verdict } from '@/api/generated';
import type { ParticipantTone } from '@/theme';

export interface Participant {
  name: string;
  tone: ParticipantTone;
  faultPercent: number;
  hurt: string | null;
  advice: string | null;
  statement: string | null;
  isReady: boolean;
}

export function getPartnerName({
  viewerSide,
  nameA,
  nameB,
}: Pick<CaseSummary, 'viewerSide' | 'nameA' | 'nameB'>): string {
  return viewerSide === 'A' ? nameB : nameA;
}

export function getSideTone(side: Side, viewerSide: Side): ParticipantTone {
  return side === viewerSide ? 'viewer' : 'partner';
}

/** Returns the viewer, then the partner. */
export function getParticipants(
  caseDetail: CaseDetail,
  verdict: Verdict,
): [Participant, Participant] {
  const getParticipant = (side: Side): Participant => ({
    name: caseDetail[`name${side}`],
    tone: getSideTone(side, caseDetail.viewerSide),
    faultPercent: verdict[`fault${side}`],
    hurt: verdict[`hurt${side}`],
    advice: verdict[`advice${side}`],
    statement: caseDetail.statements?.[`text${side}`] ?? null,
    isReady: caseDetail[`isReady${side}`],
  });
  const partnerSide = caseDetail.viewerSide === 'A' ? 'B' : 'A';
  return [getParticipant(caseDetail.viewerSide), getParticipant(partnerSide)];
}
