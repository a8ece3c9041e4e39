import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    listCases: build.query<ListCasesApiResponse, ListCasesApiArg>({
      query: (queryArg) => ({
        url: `/cases`,
        params: {
          scope: queryArg.scope,
          cursor: queryArg.cursor,
        },
      }),
    }),
    createCase: build.mutation<CreateCaseApiResponse, CreateCaseApiArg>({
      query: (queryArg) => ({ url: `/cases`, method: 'POST', body: queryArg }),
    }),
    getCase: build.query<GetCaseApiResponse, GetCaseApiArg>({
      query: (queryArg) => ({ url: `/cases/${encodeURIComponent(String(queryArg))}` }),
    }),
    removeCase: build.mutation<RemoveCaseApiResponse, RemoveCaseApiArg>({
      query: (queryArg) => ({
        url: `/cases/${encodeURIComponent(String(queryArg))}`,
        method: 'DELETE',
      }),
    }),
    replyToCase: build.mutation<ReplyToCaseApiResponse, ReplyToCaseApiArg>({
      query: (queryArg) => ({
        url: `/cases/${encodeURIComponent(String(queryArg.caseId))}/reply`,
        method: 'POST',
        body: queryArg.statementRequest,
      }),
    }),
    withdrawCase: build.mutation<WithdrawCaseApiResponse, WithdrawCaseApiArg>({
      query: (queryArg) => ({
        url: `/cases/${encodeURIComponent(String(queryArg))}/withdraw`,
        method: 'POST',
      }),
    }),
    retryCase: build.mutation<RetryCaseApiResponse, RetryCaseApiArg>({
      query: (queryArg) => ({
        url: `/cases/${encodeURIComponent(String(queryArg))}/retry`,
        method: 'POST',
      }),
    }),
    remindPartner: build.mutation<RemindPartnerApiResponse, RemindPartnerApiArg>({
      query: (queryArg) => ({
        url: `/cases/${encodeURIComponent(String(queryArg))}/remind`,
        method: 'POST',
      }),
    }),
    reconcileCase: build.mutation<ReconcileCaseApiResponse, ReconcileCaseApiArg>({
      query: (queryArg) => ({
        url: `/cases/${encodeURIComponent(String(queryArg))}/reconcile`,
        method: 'POST',
      }),
    }),
    reportCase: build.mutation<ReportCaseApiResponse, ReportCaseApiArg>({
      query: (queryArg) => ({
        url: `/cases/${encodeURIComponent(String(queryArg.caseId))}/report`,
        method: 'POST',
        body: queryArg.reportRequest,
      }),
    }),
    markCaseRead: build.mutation<MarkCaseReadApiResponse, MarkCaseReadApiArg>({
      query: (queryArg) => ({
        url: `/cases/${encodeURIComponent(String(queryArg))}/read`,
        method: 'POST',
      }),
    }),
    getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
      query: () => ({ url: `/me` }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: () => ({ url: `/me`, method: 'DELETE' }),
    }),
    updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
      query: (queryArg) => ({ url: `/me`, method: 'PATCH', body: queryArg }),
    }),
    exportAccount: build.query<ExportAccountApiResponse, ExportAccountApiArg>({
      query: () => ({ url: `/me/export` }),
    }),
    changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
      query: (queryArg) => ({ url: `/me/password`, method: 'POST', body: queryArg }),
    }),
    getEnergy: build.query<GetEnergyApiResponse, GetEnergyApiArg>({
      query: () => ({ url: `/energy` }),
    }),
    claimAdReward: build.mutation<ClaimAdRewardApiResponse, ClaimAdRewardApiArg>({
      query: (queryArg) => ({ url: `/energy/ad`, method: 'POST', body: queryArg }),
    }),
    redeemPurchase: build.mutation<RedeemPurchaseApiResponse, RedeemPurchaseApiArg>({
      query: (queryArg) => ({ url: `/energy/purchase`, method: 'POST', body: queryArg }),
    }),
    getBoard: build.query<GetBoardApiResponse, GetBoardApiArg>({
      query: () => ({ url: `/board` }),
    }),
    listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
      query: () => ({ url: `/notifications` }),
    }),
    acknowledgeNotifications: build.mutation<
      AcknowledgeNotificationsApiResponse,
      AcknowledgeNotificationsApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications/acknowledgements`,
        method: 'POST',
        body: queryArg,
      }),
    }),
    signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
      query: (queryArg) => ({ url: `/auth/signup`, method: 'POST', body: queryArg }),
    }),
    logIn: build.mutation<LogInApiResponse, LogInApiArg>({
      query: (queryArg) => ({ url: `/auth/login`, method: 'POST', body: queryArg }),
    }),
    refreshTokens: build.mutation<RefreshTokensApiResponse, RefreshTokensApiArg>({
      query: (queryArg) => ({ url: `/auth/refresh`, method: 'POST', body: queryArg }),
    }),
    logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
      query: (queryArg) => ({ url: `/auth/logout`, method: 'POST', body: queryArg }),
    }),
    requestSignInCode: build.mutation<RequestSignInCodeApiResponse, RequestSignInCodeApiArg>({
      query: (queryArg) => ({ url: `/auth/sign-in-codes`, method: 'POST', body: queryArg }),
    }),
    verifySignInCode: build.mutation<VerifySignInCodeApiResponse, VerifySignInCodeApiArg>({
      query: (queryArg) => ({ url: `/auth/sign-in-codes/verify`, method: 'POST', body: queryArg }),
    }),
    issueLinkCode: build.mutation<IssueLinkCodeApiResponse, IssueLinkCodeApiArg>({
      query: () => ({ url: `/links/code`, method: 'POST' }),
    }),
    getInviter: build.query<GetInviterApiResponse, GetInviterApiArg>({
      query: (queryArg) => ({ url: `/links/${encodeURIComponent(String(queryArg))}` }),
    }),
    createLink: build.mutation<CreateLinkApiResponse, CreateLinkApiArg>({
      query: (queryArg) => ({ url: `/links`, method: 'POST', body: queryArg }),
    }),
    deleteLink: build.mutation<DeleteLinkApiResponse, DeleteLinkApiArg>({
      query: () => ({ url: `/links`, method: 'DELETE' }),
    }),
    checkSafety: build.mutation<CheckSafetyApiResponse, CheckSafetyApiArg>({
      query: (queryArg) => ({ url: `/safety-checks`, method: 'POST', body: queryArg }),
    }),
    subscribeToEvents: build.query<SubscribeToEventsApiResponse, SubscribeToEventsApiArg>({
      query: () => ({ url: `/events` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ListCasesApiResponse = /** status 200 Successful Response */ CasePage;
export type ListCasesApiArg = {
  scope?: CaseScope | null;
  cursor?: string | null;
};
export type CreateCaseApiResponse = /** status 201 Successful Response */ CaseDetail;
export type CreateCaseApiArg =
  | ({
      mode: 'remote';
    } & RemoteCaseRequest)
  | ({
      mode: 'onePhone';
    } & OnePhoneCaseRequest);
export type GetCaseApiResponse = /** status 200 Successful Response */ CaseDetail;
export type GetCaseApiArg = string;
export type RemoveCaseApiResponse = unknown;
export type RemoveCaseApiArg = string;
export type ReplyToCaseApiResponse = /** status 200 Successful Response */ CaseDetail;
export type ReplyToCaseApiArg = {
  caseId: string;
  statementRequest: StatementRequest;
};
export type WithdrawCaseApiResponse = /** status 200 Successful Response */ CaseDetail;
export type WithdrawCaseApiArg = string;
export type RetryCaseApiResponse = /** status 200 Successful Response */ CaseDetail;
export type RetryCaseApiArg = string;
export type RemindPartnerApiResponse = /** status 200 Successful Response */ CaseDetail;
export type RemindPartnerApiArg = string;
export type ReconcileCaseApiResponse = /** status 200 Successful Response */ CaseDetail;
export type ReconcileCaseApiArg = string;
export type ReportCaseApiResponse = /** status 200 Successful Response */ CaseDetail;
export type ReportCaseApiArg = {
  caseId: string;
  reportRequest: ReportRequest;
};
export type MarkCaseReadApiResponse = /** status 200 Successful Response */ CaseDetail;
export type MarkCaseReadApiArg = string;
export type GetProfileApiResponse = /** status 200 Successful Response */ Profile;
export type GetProfileApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type UpdateProfileApiResponse = /** status 200 Successful Response */ Profile;
export type UpdateProfileApiArg = ProfileUpdate;
export type ExportAccountApiResponse = /** status 200 Successful Response */ AccountExport;
export type ExportAccountApiArg = void;
export type ChangePasswordApiResponse = /** status 200 Successful Response */ TokenPair;
export type ChangePasswordApiArg = PasswordChange;
export type GetEnergyApiResponse = /** status 200 Successful Response */ Energy;
export type GetEnergyApiArg = void;
export type ClaimAdRewardApiResponse = /** status 200 Successful Response */ Energy;
export type ClaimAdRewardApiArg = AdRewardRequest;
export type RedeemPurchaseApiResponse = /** status 200 Successful Response */ Energy;
export type RedeemPurchaseApiArg = PurchaseRequest;
export type GetBoardApiResponse = /** status 200 Successful Response */ Board;
export type GetBoardApiArg = void;
export type ListNotificationsApiResponse = /** status 200 Successful Response */ NotificationList;
export type ListNotificationsApiArg = void;
export type AcknowledgeNotificationsApiResponse = unknown;
export type AcknowledgeNotificationsApiArg = NotificationAcknowledgement;
export type SignUpApiResponse = /** status 201 Successful Response */ TokenPair;
export type SignUpApiArg = SignUpRequest;
export type LogInApiResponse = /** status 200 Successful Response */ TokenPair;
export type LogInApiArg = LoginRequest;
export type RefreshTokensApiResponse = /** status 200 Successful Response */ TokenPair;
export type RefreshTokensApiArg = RefreshTokenRequest;
export type LogOutApiResponse = unknown;
export type LogOutApiArg = RefreshTokenRequest;
export type RequestSignInCodeApiResponse = unknown;
export type RequestSignInCodeApiArg = SignInCodeRequest;
export type VerifySignInCodeApiResponse = /** status 200 Successful Response */ TokenPair;
export type VerifySignInCodeApiArg = SignInCodeVerification;
export type IssueLinkCodeApiResponse = /** status 200 Successful Response */ LinkCode;
export type IssueLinkCodeApiArg = void;
export type GetInviterApiResponse = /** status 200 Successful Response */ Inviter;
export type GetInviterApiArg = string;
export type CreateLinkApiResponse = /** status 200 Successful Response */ Profile;
export type CreateLinkApiArg = LinkRequest;
export type DeleteLinkApiResponse = unknown;
export type DeleteLinkApiArg = void;
export type CheckSafetyApiResponse = /** status 200 Successful Response */ SafetyCheckResult;
export type CheckSafetyApiArg = SafetyCheckRequest;
export type SubscribeToEventsApiResponse = unknown;
export type SubscribeToEventsApiArg = void;
export type CaseMode = 'remote' | 'onePhone';
export type CaseStatus =
  'awaitingReply' | 'judging' | 'judged' | 'failed' | 'withdrawn' | 'expired';
export type Side = 'A' | 'B';
export type CaseSummary = {
  id: string;
  mode: CaseMode;
  title: string;
  status: CaseStatus;
  viewerSide: Side;
  nameA: string;
  nameB: string;
  createdAt: string;
  judgedAt: string | null;
  /** The reply deadline, or the retry deadline of a failed case, until it passes. */
  expiresAt: string | null;
  /** The case has a verdict that the viewer has not read. */
  isUnread: boolean;
  /** Null unless the case is judged and scored. */
  faultA: number | null;
  isReconciled: boolean;
};
export type CasePage = {
  items: CaseSummary[];
  nextCursor: string | null;
};
export type ErrorCode =
  | 'validation_failed'
  | 'body_too_large'
  | 'unauthorized'
  | 'not_found'
  | 'method_not_allowed'
  | 'rate_limited'
  | 'service_unavailable'
  | 'internal_error'
  | 'underage'
  | 'email_taken'
  | 'invalid_credentials'
  | 'wrong_password'
  | 'invalid_sign_in_code'
  | 'sign_in_codes_unavailable'
  | 'link_code_invalid'
  | 'link_code_expired'
  | 'link_code_used'
  | 'own_link_code'
  | 'already_linked'
  | 'partner_already_linked'
  | 'not_linked'
  | 'open_case_exists'
  | 'case_withdrawn'
  | 'case_expired'
  | 'case_state_conflict'
  | 'reminder_limit_reached'
  | 'insufficient_energy'
  | 'ad_limit_reached'
  | 'energy_cap_reached'
  | 'purchases_unavailable'
  | 'purchase_rejected';
export type ErrorResponse = {
  code: ErrorCode;
  message: string;
  fields?: {
    [key: string]: string;
  } | null;
};
export type CaseScope = 'open' | 'finished';
export type Statements = {
  textA: string | null;
  textB: string | null;
};
export type Verdict = {
  isScored: boolean;
  faultA: number;
  faultB: number;
  summary: string;
  hurtA: string | null;
  hurtB: string | null;
  adviceA: string | null;
  adviceB: string | null;
  jointAction: string | null;
};
export type WithdrawalReason = 'complainant' | 'respondent' | 'unlinked';
export type CaseDetail = {
  id: string;
  mode: CaseMode;
  title: string;
  status: CaseStatus;
  viewerSide: Side;
  nameA: string;
  nameB: string;
  createdAt: string;
  judgedAt: string | null;
  /** The reply deadline, or the retry deadline of a failed case, until it passes. */
  expiresAt: string | null;
  /** The case has a verdict that the viewer has not read. */
  isUnread: boolean;
  /** Null unless the case is judged and scored. */
  statements: Statements | null;
  verdict: Verdict | null;
  number: number;
  /** Rises with each change that this viewer can see. */
  revision: number;
  repliedAt: string | null;
  withdrawalReason: WithdrawalReason | null;
  isReadyA: boolean;
  isReadyB: boolean;
  canRetry: boolean;
  /** False once the viewer is ready, or after unlinking. */
  canReconcile: boolean;
  remainingReminderCount: number;
  nextReminderAt: string | null;
  isReported: boolean;
  shareUrl: string;
};
export type RemoteCaseRequest = {
  statement: string;
  privateNote?: string | null;
  id: string;
  mode: 'remote';
  title: string;
};
export type OnePhoneSide = {
  statement: string;
  privateNote?: string | null;
  name: string;
};
export type OnePhoneCaseRequest = {
  id: string;
  mode: 'onePhone';
  title: string;
  sides: OnePhoneSide[];
};
export type StatementRequest = {
  statement: string;
  privateNote?: string | null;
};
export type ReportReason = 'unfair' | 'hurtful' | 'unsafe' | 'privacy' | 'other';
export type ReportRequest = {
  reason: ReportReason;
};
export type Partner = {
  displayName: string;
  linkedAt: string;
};
export type Profile = {
  id: string;
  email: string;
  displayName: string;
  pushEnabled: boolean;
  timeZone: string;
  partner: Partner | null;
};
export type ProfileUpdate = {
  displayName?: string | null;
  pushEnabled?: boolean | null;
  timeZone?: string | null;
};
export type Energy = {
  balance: number;
  nextRefillAt: string;
  remainingAdCount: number;
};
export type Board = {
  caseCount: number;
  viewerLossCount: number;
  partnerLossCount: number;
  drawCount: number;
  reconciledCount: number;
  /** The last 12, oldest first. */
  recentViewerFaults: number[];
};
export type ExportedPurchase = {
  productId: string;
  storeTransactionId: string;
  energyAdded: number;
  createdAt: string;
};
export type AccountExport = {
  exportedAt: string;
  profile: Profile;
  birthYear: number;
  energy: Energy;
  board: Board;
  purchases: ExportedPurchase[];
  cases: CaseDetail[];
};
export type TokenPair = {
  accessToken: string;
  refreshToken: string;
  userId: string;
};
export type PasswordChange = {
  currentPassword: string;
  newPassword: string;
};
export type AdRewardRequest = {
  rewardId: string;
};
export type PurchaseRequest = {
  productId: 'coffee';
  storeTransactionId: string;
};
export type Notification = {
  id: string;
  title: string;
  body: string;
  caseId: string;
  createdAt: string;
};
export type NotificationList = {
  items: Notification[];
};
export type NotificationAcknowledgement = {
  ids: string[];
};
export type SignUpRequest = {
  email: string;
  password: string;
  displayName: string;
  birthYear: number;
  timeZone: string;
};
export type LoginRequest = {
  email: string;
  password: string;
};
export type RefreshTokenRequest = {
  refreshToken: string;
};
export type SignInCodeRequest = {
  email: string;
};
export type SignInCodeVerification = {
  email: string;
  code: string;
  newPassword?: string | null;
};
export type LinkCode = {
  code: string;
  expiresAt: string;
  inviteUrl: string;
};
export type Inviter = {
  displayName: string;
};
export type LinkRequest = {
  /** A typed code or an invite URL. */
  code: string;
};
export type SafetyCheckResult = {
  isSupportSuggested: boolean;
};
export type SafetyCheckRequest = {
  texts: string[];
};
export type UserEvent = {
  type: 'connected' | 'caseChanged' | 'accountChanged' | 'notificationCreated';
  /** With `caseChanged`, null means that any of the user's cases may have changed. */
  caseId: string | null;
};
