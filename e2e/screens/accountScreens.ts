import { DEMO_LOGIN } from "./demo";
import { LIST_STATES, type RecordIds, type Route, type Screen, type Step } from "./types";

const { password, ...account } = DEMO_LOGIN;
const signInSteps: Step[] = [
  { fill: "auth.fields.orgCode", text: account.orgCode },
  { fill: "auth.fields.email", text: account.email },
  { fill: "auth.fields.password", text: password },
  { press: "auth.signIn.submit" },
];
const twoFactorSetupSteps: Step[] = [
  { fill: "auth.fields.password", text: password },
  { press: "settings.twoFactor.setUp" },
];
const recoveryCodes = Array.from({ length: 10 }, (_, index) => `MW4KD-7HXQ${index}`);
const getMemberRoute = ({ memberId }: RecordIds): Route => ["MemberDetail", { memberId }];

const signedOutScreens: Screen[] = [
  { name: "sign-in", route: ["SignIn"], states: ["offline"], isScrolled: true },
  { name: "sign-in-invalid", route: ["SignIn"], steps: [{ press: "auth.signIn.submit" }] },
  {
    name: "two-factor",
    route: ["SignIn"],
    steps: signInSteps,
    override: {
      path: /^\/auth\/sign-in$/,
      fields: { status: "2fa_required", challengeToken: "unused" },
    },
  },
  {
    name: "account-locked",
    route: ["SignIn"],
    steps: [...signInSteps, { waitFor: "auth.lock.title" }],
    stub: {
      path: /^\/auth\/sign-in$/,
      status: 423,
      json: { code: "account_locked", retryAt: "2999-01-01T00:00:00Z" },
    },
  },
  { name: "forgot-password", route: ["ForgotPassword", account] },
  { name: "reset-password", route: ["ResetPassword", account] },
  { name: "accept-invitation", route: ["AcceptInvitation"] },
];

export const SIGNED_OUT_SCREENS = signedOutScreens.map((screen) => ({
  ...screen,
  isSignedOut: true,
}));

export const ACCOUNT_SCREENS: Screen[] = [
  { name: "settings", route: ["Settings"], states: ["offline", "long"], isScrolled: true },
  { name: "language-drawer", route: ["Settings"], steps: [{ press: "auth.language" }] },
  { name: "sign-out", route: ["Settings"], steps: [{ press: "settings.signOut.label" }] },
  { name: "password", route: ["PasswordEditor"] },
  { name: "two-factor-settings", route: ["TwoFactorSettings"] },
  {
    name: "two-factor-setup",
    route: ["TwoFactorSettings"],
    steps: twoFactorSetupSteps,
    isScrolled: true,
  },
  {
    name: "recovery-codes",
    route: ["TwoFactorSettings"],
    steps: [
      ...twoFactorSetupSteps,
      { fill: "auth.twoFactor.code", text: "123456" },
      { waitFor: "auth.recoveryCodes.title" },
    ],
    stub: { path: /^\/auth\/2fa\/confirm$/, status: 200, json: { recoveryCodes } },
    isScrolled: true,
  },
  { name: "members", route: ["Admin"], states: LIST_STATES },
  {
    name: "organisation",
    route: ["Admin"],
    steps: [{ selectTab: "admin.tabs.organisation" }],
    isScrolled: true,
  },
  {
    name: "require-two-factor",
    route: ["Admin"],
    steps: [
      { selectTab: "admin.tabs.organisation" },
      { toggle: "admin.organisation.requireTwoFactor" },
    ],
  },
  { name: "member", route: getMemberRoute, states: ["loading", "error", "unavailable", "long"] },
  { name: "member-rename", route: getMemberRoute, steps: [{ press: "admin.rename" }] },
  { name: "member-role", route: getMemberRoute, steps: [{ press: "admin.role" }] },
  {
    name: "member-deactivate",
    route: getMemberRoute,
    steps: [{ press: "admin.member.deactivate" }],
  },
  {
    name: "member-reassign",
    route: getMemberRoute,
    steps: [{ press: "admin.member.reassign" }, { waitFor: "tasks.reassign.intro" }],
    override: {
      path: /^\/members\/[^/]+(\/open-work)?$/,
      fields: { active: false, taskCount: 12, reviewCount: 3, riskCount: 1 },
    },
    needsRestart: true,
  },
  { name: "invitation", route: ["InvitationEditor"] },
  { name: "audit-log", route: ["AuditLog"], states: LIST_STATES },
  { name: "audit-filters", route: ["AuditLog"], steps: [{ press: "history.audit.filters" }] },
];
