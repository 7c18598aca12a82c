import escapeHtml from 'escape-html';
import {
  createMapUrl,
  formatAge,
  formatCoordinates,
  formatPositionDetails,
  formatSosTime,
  isPositionFresh,
} from '../../../shared/sosMessage.js';
import {renderLayout} from './layout.js';

const CHECK_ICON = '<svg viewBox="0 0 24 24"><path d="M4 13l5 5L20 7"/></svg>';

const CODE_ERRORS = {
  wrong: 'That code isn’t right. Check the text message and try again.',
  malformed: 'Enter the 6 digits from the text message.',
};

const renderForm = ({action, label, tone, fields = ''}) => `
  <form method="post">
    <input type="hidden" name="action" value="${action}">
    ${fields}
    <button class="button ${tone}">${label}</button>
  </form>`;

const renderRevocation = (sender, summary = 'Stop getting these alerts') => `
  <details>
    <summary>${summary}</summary>
    ${renderForm({
      action: 'revoke',
      label: 'Don’t send me alerts',
      tone: 'danger',
      fields: `<p>We’ll tell ${sender} that you won’t get their SOS.</p>`,
    })}
  </details>`;

const renderAcknowledgement = ({sender, isSeen}) =>
  isSeen
    ? `<p role="status">✓ Marked as seen for ${sender}.</p>`
    : renderForm({
        action: 'acknowledge',
        label: 'I’ve seen this',
        tone: 'success',
      });

const renderCodeField = codeResult => `
  <label for="code">6-digit code from the text message</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code"
    placeholder="••••••" aria-invalid="${Boolean(codeResult)}" required>
  ${codeResult ? `<p class="error" role="alert">${CODE_ERRORS[codeResult]}</p>` : ''}`;

const renderPosition = ({position, nowMs}) =>
  position
    ? `<div class="card">
        <strong>${isPositionFresh(position, nowMs) ? 'Latest location' : 'Last known location'}</strong>
        ${formatCoordinates(position, ', ')}
        <p>${formatPositionDetails(position, nowMs)}</p>
      </div>
      <a class="button primary" href="${createMapUrl(position)}">Open in maps</a>`
    : `<div class="card">
        <strong>Location unavailable</strong>
        <p>It will appear here if their phone finds it.</p>
      </div>`;

const renderStartTime = ({startedAt, timeZone}) =>
  formatSosTime(startedAt, timeZone);

const PAGES_BY_NAME = {
  invitation: ({sender, codeResult}) => ({
    tone: 'primary',
    title: `Be an SOS contact for ${sender}?`,
    content: `
      <p>If they ever send an SOS, you’ll get a text with their location. You don’t need the app or an account.</p>
      ${renderForm({action: 'confirm', label: 'Confirm', tone: 'primary', fields: renderCodeField(codeResult)})}
      ${renderRevocation(sender, 'Decline')}`,
  }),
  codeExpired: ({sender}) => ({
    tone: 'neutral',
    title: 'This code no longer works',
    content: `
      <p>A code lasts 10 minutes and 5 tries. Ask ${sender} to invite you again.</p>
      ${renderRevocation(sender, 'Decline')}`,
  }),
  confirmed: ({sender}) => ({
    tone: 'success',
    emblem: CHECK_ICON,
    title: 'You’re confirmed',
    content: `
      <p>You’ll get a text if ${sender} sends an SOS. Come back to this link to stop at any time.</p>
      ${renderRevocation(sender)}`,
  }),
  alert: view => ({
    tone: 'danger',
    isLive: true,
    title: `${view.sender} needs help`,
    content: `
      <p>SOS sent ${formatAge(view.nowMs - view.startedAt)} ago, at ${renderStartTime(view)}. This page updates every 30 seconds.</p>
      ${renderPosition(view)}
      ${renderAcknowledgement(view)}
      <p>If you can’t reach them, call emergency services.</p>
      ${renderRevocation(view.sender)}`,
  }),
  test: view => ({
    tone: 'primary',
    emblem: 'TEST',
    title: `Test alert from ${view.sender}`,
    content: `
      <p>There is no emergency. In a real SOS, this page shows their location.</p>
      ${renderAcknowledgement(view)}
      ${renderRevocation(view.sender)}`,
  }),
  ended: view => ({
    tone: 'success',
    emblem: CHECK_ICON,
    title: 'This SOS has ended',
    content: `
      <p>${view.sender} ended the SOS sent at ${renderStartTime(view)}. Its location is no longer shared.</p>
      ${renderRevocation(view.sender)}`,
  }),
  superseded: ({sender}) => ({
    tone: 'danger',
    title: `${sender} sent a newer SOS`,
    content: `
      <p>They need help now. Open the link in the latest text message.</p>
      ${renderRevocation(sender)}`,
  }),
  linkExpired: ({sender}) => ({
    tone: 'neutral',
    title: 'This link has expired',
    content: `
      <p>Contact ${sender} directly to check on them.</p>
      ${renderRevocation(sender)}`,
  }),
  revoked: ({sender}) => ({
    tone: 'neutral',
    title: 'Alerts are off',
    content: `<p>You won’t get SOS alerts from ${sender}. To change that, ask them to invite you again.</p>`,
  }),
  unavailable: () => ({
    tone: 'neutral',
    isLive: true,
    title: 'This page couldn’t load',
    content:
      '<p>It tries again every 30 seconds. If you got an SOS, call the sender or emergency services now.</p>',
  }),
  notFound: () => ({
    tone: 'neutral',
    title: 'This link doesn’t work',
    content:
      '<p>It may be incomplete or out of date. Open the whole link from the latest text message.</p>',
  }),
};

/** Returns the HTML for a result of readPageView. */
export const renderPage = ({name, displayName = '', ...view}) =>
  renderLayout(
    PAGES_BY_NAME[name]({
      ...view,
      sender: `<bdi>${escapeHtml(displayName)}</bdi>`,
    }),
  );
